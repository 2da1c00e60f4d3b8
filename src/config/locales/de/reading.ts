import type { reading as english } from '../en/reading.ts';
import type { Translation } from '../translation.ts';

export const reading: Translation<typeof english> = {
  format: {
    decimal: ',',
    day: 'EEE, d. MMM',
    spokenDay: '{{weekday}}, {{day}}. {{month}}',
    month: { consonant: '{{name}}', vowel: '{{name}}' },
    timeToday: 'heute, {{time}} Uhr',
    timeOnDay: '{{day}}, {{time}} Uhr',
    monthRange: '{{from}} bis {{to}}',
  },
  age: {
    now: 'gerade eben',
    minutes: 'vor {{minutes}} Min.',
    hours: 'vor {{hours}} Std.',
    hoursMinutes: 'vor {{hours}} Std. {{minutes}} Min.',
  },
  level: { LOW: 'Gering', WATCH: 'Aufpassen', ELEVATED: 'Erhöht', NONE: 'Keine Prognose' },
  meaning: {
    LOW: 'Quallen sind eher unwahrscheinlich, können aber trotzdem da sein: Schau vor dem Baden ins Wasser.',
    WATCH: 'Quallen könnten diesen Strand erreichen: Sieh dir das Wasser vor dem Baden genau an.',
    ELEVATED:
      'Hier ist eher mit Quallen zu rechnen: Frag die Rettungsschwimmer oder wähle einen anderen Strand.',
    NONE: 'Wir können nicht sagen, wie wahrscheinlich Quallen sind: Achte selbst auf die Flaggen und das Wasser.',
    redFlag: 'Hier wurde eine rote Flagge gemeldet: Geh nicht ins Wasser, solange sie weht.',
  },
  coast: {
    NORTH: 'Nordküste',
    NORTH_EAST: 'Nordostküste',
    EAST: 'Ostküste',
    SOUTH: 'Südküste',
    SOUTH_WEST: 'Südwestküste',
    WEST: 'Westküste',
    PALMA_BAY: 'Bucht von Palma',
  },
  from: {
    N: 'aus Norden',
    NE: 'aus Nordosten',
    E: 'aus Osten',
    SE: 'aus Südosten',
    S: 'aus Süden',
    SW: 'aus Südwesten',
    W: 'aus Westen',
    NW: 'aus Nordwesten',
  },
  reason: {
    none: 'Nichts in der Vorhersage macht Quallen wahrscheinlicher.',
    unavailable: 'Keine Vorhersagedaten verfügbar.',
    wind: {
      today: {
        straight: 'Wind {{from}} weht mit bis zu {{speed}} km/h direkt auf den Strand.',
        angled: 'Wind {{from}} weht mit bis zu {{speed}} km/h schräg auf den Strand.',
      },
      later: {
        straight: 'Wind {{from}} soll mit bis zu {{speed}} km/h direkt auf den Strand wehen.',
        angled: 'Wind {{from}} soll mit bis zu {{speed}} km/h schräg auf den Strand wehen.',
      },
    },
    swell: {
      today: 'Bis zu {{height}} m hohe Wellen laufen auf das Ufer zu.',
      later: 'Bis zu {{height}} m hohe Wellen sollen auf das Ufer zulaufen.',
    },
    season: {
      peak: 'Im {{month}} ist Hochsaison für Quallen.',
      edge: 'Der {{month}} liegt am Rand der Quallensaison.',
    },
    sighting: {
      today: 'Heute wurde {{distance}} {{animal}} gesichtet.',
      yesterday: 'Gestern wurde {{distance}} {{animal}} gesichtet.',
      earlier: 'Vor {{days}} Tagen wurde {{distance}} {{animal}} gesichtet.',
      close: 'weniger als 1 km entfernt',
      away: 'etwa {{km}} km entfernt',
      unlisted: 'eine Qualle ({{taxon}})',
      sting: {
        '1': 'Ihr Stich ist leicht.',
        '2': 'Ihr Stich ist mittelstark.',
        '3': 'Ihr Stich ist schmerzhaft.',
        '4': 'Ihr Stich ist schwer.',
      },
      others_one: 'In der Nähe gab es eine weitere Sichtung.',
      others_other: 'In der Nähe gab es {{count}} weitere Sichtungen.',
    },
    report: {
      FLAG_RED: 'Eine rote Flagge wurde {{age}} gemeldet: Badeverbot.',
      FLAG_JELLYFISH: 'Die Quallenflagge wurde {{age}} gemeldet.',
      JELLYFISH_SEEN: 'Hier wurden {{age}} Quallen gemeldet.',
      NO_JELLYFISH: 'Mindestens zwei Meldungen lauten „Keine Quallen“, die letzte kam {{age}} an.',
      RAISED: 'Damit steigt die heutige Stufe auf „Erhöht“.',
      KEPT: 'Die Stufe war bereits „Erhöht“.',
      LOWERED: 'Damit sinkt die heutige Einschätzung um eine Stufe.',
    },
  },
  reading: {
    today: 'Quallenrisiko heute, {{day}}',
    score: '{{score}} von {{max}} Punkten',
    points: 'Punkte: {{points}}',
    capped: 'Die Punkte ergeben zusammen {{total}}; gezählt werden höchstens {{max}}.',
    forecastAlone: 'Vorhersage allein: {{level}}',
    dated: 'Stand der Prognose: {{when}}',
    arrival: '{{beach}}, Quallenrisiko: {{level}}',
    why: 'Warum',
    nextDays: 'Die nächsten drei Tage',
    todayShort: 'Heute',
    disclaimer: 'Eine Vorhersage, keine Beobachtung. Rettungsschwimmer und offizielle Flaggen haben Vorrang.',
    weatherCredit: 'Wetterdaten von Open-Meteo.com',
  },
  data: {
    updated: 'Stand: {{when}}',
    saved: 'Gespeicherte Daten von {{when}}',
    sample: 'Beispieldaten',
    sampleDetail: 'Keine echte Vorhersage.',
    loading: 'Vorhersage wird geladen …',
    checking: 'Neue Sichtungen und Meldungen werden abgerufen …',
    refresh: 'Aktualisieren',
    retry: 'Erneut versuchen',
    sightingsUnchecked: 'Neue Sichtungen konnten nicht geprüft werden.',
    reportsUnchecked: 'Meldungen vom Strand konnten nicht geprüft werden.',
    bothUnchecked: 'Neue Sichtungen und Meldungen vom Strand konnten nicht geprüft werden.',
    gap: {
      tooOld: 'Die letzte Vorhersage ({{when}}) ist älter als {{hours}} Stunden.',
      unreachable: 'Die Vorhersage konnte nicht geladen werden. Prüfe deine Verbindung.',
      missing: 'Für diesen Tag liegt keine Wind- und Wellenvorhersage vor.',
    },
  },
  method: {
    title: 'So wird gerechnet',
    intro:
      'Quallen treiben mit Wind und Wellen. Für jeden Strand und Tag zählen wir Punkte für vier Dinge zusammen, höchstens {{max}}.',
    upTo: 'Bis zu {{points}} Punkte',
    wind: {
      title: 'Wind',
      text: 'Wind, der weniger als {{degrees}}° von der direkten Richtung auf den Strand abweicht, gibt {{rate}} Punkte je km/h. Je schräger er weht, desto weniger zählt er.',
    },
    swell: {
      title: 'Wellen',
      text: 'Wellen, die höchstens {{degrees}}° von der direkten Richtung auf den Strand abweichen, geben {{rate}} Punkte je Meter Höhe.',
    },
    season: {
      title: 'Saison',
      text: '{{peakMonths}}: {{peak}} Punkte. {{firstEdge}} und {{lastEdge}}: {{edge}} Punkte.',
    },
    sighting: {
      title: 'Sichtungen',
      text: 'Jede per Foto bestätigte Sichtung der letzten {{days}} Tage im Umkreis von {{km}} km gibt {{base}} Punkte, abzüglich {{perKm}} je Kilometer und {{perDay}} je vergangenem Tag.',
    },
    levels: 'Von den Punkten zur Stufe',
    range: '{{from}} bis {{to}} Punkte',
    noReading: 'Die Wind- oder Wellenvorhersage fehlt oder ist älter als {{hours}} Stunden.',
    reports: {
      title: 'Meldungen vom Strand gehen vor',
      text: 'Wurde in den letzten {{hours}} Stunden eine rote Flagge, die Quallenflagge oder eine Qualle gemeldet, gilt heute „Erhöht“. Mindestens zwei Meldungen „Keine Quallen“ ohne Warnung senken die heutige Einschätzung um eine Stufe.',
    },
    trust: {
      title: 'Wie verlässlich ist das?',
      rough:
        'Nimm es als grobe Orientierung. Wir haben die Punkte mit den Strandmeldungen eines Sommers verglichen, aus Katalonien statt Mallorca und ohne Wellen. Bei vielen Sichtungen in der Nähe gab es auf höheren Stufen tatsächlich öfter Quallen. Ohne Sichtungen war die Prognose nur wenig besser als der Zufall, und rund um Mallorca dürfte es nur wenige geben.',
      coarse: 'Wettermodelle erfassen weder eine einzelne Bucht noch ihre Strömungen.',
      allYear: 'Quallen kommen das ganze Jahr vor, auch an Tagen mit der Stufe „Gering“.',
    },
  },
};
