import type { reading as english } from '../en/reading.ts';
import type { Translation } from '../translation.ts';

// A month in {{month}} or {{from}} arrives with its preposition: "de maig", "d'agost".
export const reading: Translation<typeof english> = {
  format: {
    decimal: ',',
    day: 'EEE d MMM',
    spokenDay: '{{weekday}} {{day}} {{month}}',
    month: { consonant: 'de {{name}}', vowel: "d'{{name}}" },
    timeToday: 'avui, {{time}}',
    timeOnDay: '{{day}}, {{time}}',
    monthRange: '{{from}} a {{to}}',
  },
  age: {
    now: 'ara mateix',
    minutes: 'fa {{minutes}} min',
    hours: 'fa {{hours}} h',
    hoursMinutes: 'fa {{hours}} h {{minutes}} min',
  },
  level: { LOW: 'Baix', WATCH: 'Atenció', ELEVATED: 'Elevat', NONE: 'Sense previsió' },
  meaning: {
    LOW: "És menys probable que hi hagi meduses, però n'hi pot haver: mira l'aigua abans de banyar-te.",
    WATCH: "Podrien arribar meduses a aquesta platja: mira bé l'aigua abans de banyar-te.",
    ELEVATED: 'Aquí és més probable que hi hagi meduses: consulta el socorrista o tria una altra platja.',
    NONE: "No podem saber si és probable que hi hagi meduses: fixa't en les banderes i en l'aigua.",
    redFlag: 'Hi ha un avís de bandera vermella en aquesta platja: no et banyis mentre onegi.',
  },
  coast: {
    NORTH: 'Costa nord',
    NORTH_EAST: 'Costa nord-est',
    EAST: 'Costa est',
    SOUTH: 'Costa sud',
    SOUTH_WEST: 'Costa sud-oest',
    WEST: 'Costa oest',
    PALMA_BAY: 'Badia de Palma',
  },
  from: {
    N: 'del nord',
    NE: 'del nord-est',
    E: "de l'est",
    SE: 'del sud-est',
    S: 'del sud',
    SW: 'del sud-oest',
    W: "de l'oest",
    NW: 'del nord-oest',
  },
  reason: {
    none: 'Res de la previsió no fa augmentar la probabilitat.',
    unavailable: 'Dades de previsió no disponibles.',
    wind: {
      today: {
        straight: 'El vent {{from}}, de fins a {{speed}} km/h, bufa de cara cap a la platja.',
        angled: 'El vent {{from}}, de fins a {{speed}} km/h, bufa de biaix cap a la platja.',
      },
      later: {
        straight: "S'espera vent {{from}} de fins a {{speed}} km/h, de cara cap a la platja.",
        angled: "S'espera vent {{from}} de fins a {{speed}} km/h, de biaix cap a la platja.",
      },
    },
    swell: {
      today: 'Onades de fins a {{height}} m avancen cap a la costa.',
      later: "S'esperen onades de fins a {{height}} m cap a la costa.",
    },
    season: {
      peak: 'El mes {{month}} és plena temporada de meduses.',
      edge: 'El mes {{month}} és temporada mitjana de meduses.',
    },
    sighting: {
      today: "Avui s'ha vist {{animal}} {{distance}}.",
      yesterday: 'Ahir es va veure {{animal}} {{distance}}.',
      earlier: 'Fa {{days}} dies es va veure {{animal}} {{distance}}.',
      close: "a menys d'1 km",
      away: 'a uns {{km}} km',
      unlisted: 'una medusa ({{taxon}})',
      sting: {
        '1': 'La seva picada és lleu.',
        '2': 'La seva picada és moderada.',
        '3': 'La seva picada és dolorosa.',
        '4': 'La seva picada és greu.',
      },
      others_one: 'Hi ha hagut un altre albirament a prop.',
      others_other: 'Hi ha hagut {{count}} albiraments més a la zona.',
    },
    report: {
      FLAG_RED: "S'ha avisat de bandera vermella {{age}}: prohibit banyar-se.",
      FLAG_JELLYFISH: "S'ha avisat de bandera de meduses {{age}}.",
      JELLYFISH_SEEN: "S'ha avisat de meduses en aquesta platja {{age}}.",
      NO_JELLYFISH: 'Dos o més avisos indiquen que no hi ha meduses; el darrer, {{age}}.',
      RAISED: "Per això el nivell d'avui puja a Elevat.",
      KEPT: 'El nivell ja era Elevat.',
      LOWERED: "Per això el nivell d'avui baixa un graó.",
    },
  },
  reading: {
    today: 'Risc de meduses avui, {{day}}',
    score: '{{score}} de {{max}} punts',
    points: 'Punts: {{points}}',
    capped: 'Els punts sumen {{total}}; la puntuació es limita a {{max}}.',
    forecastAlone: 'Només amb la previsió: {{level}}',
    dated: 'Data de la previsió: {{when}}',
    arrival: '{{beach}}, risc de meduses: {{level}}',
    why: 'Per què',
    nextDays: 'Pròxims tres dies',
    todayShort: 'Avui',
    disclaimer:
      'És una previsió, no una observació. Els socorristes i les banderes oficials tenen prioritat.',
    weatherCredit: "Dades meteorològiques d'Open-Meteo.com",
  },
  data: {
    updated: 'Actualitzat: {{when}}',
    saved: 'Dades desades: {{when}}',
    sample: "Dades d'exemple",
    sampleDetail: 'No és la previsió real.',
    loading: "S'està carregant la previsió…",
    checking: "S'estan cercant albiraments i avisos recents…",
    refresh: 'Actualitza',
    retry: 'Torna-ho a provar',
    sightingsUnchecked: "No s'han pogut comprovar els albiraments recents.",
    reportsUnchecked: "No s'han pogut comprovar els avisos des de la platja.",
    bothUnchecked: "No s'han pogut comprovar els albiraments recents ni els avisos des de la platja.",
    gap: {
      tooOld: 'La darrera previsió ({{when}}) té més de {{hours}} hores.',
      unreachable: "No s'ha pogut carregar la previsió. Comprova la connexió.",
      missing: 'No ha arribat la previsió de vent i onatge per a aquest dia.',
    },
  },
  method: {
    title: 'Com es calcula',
    intro:
      'Les meduses es desplacen amb el vent i les onades. Per a cada platja i dia sumem punts per quatre factors, fins a un màxim de {{max}}.',
    upTo: 'Fins a {{points}} punts',
    wind: {
      title: 'Vent',
      text: 'El vent que arriba de la mar amb menys de {{degrees}}° de desviació suma {{rate}} punts per cada km/h, i menys com més de biaix bufa.',
    },
    swell: {
      title: 'Onades',
      text: "Les onades que arriben a la costa amb una desviació de fins a {{degrees}}° sumen {{rate}} punts per cada metre d'alçada.",
    },
    season: {
      title: 'Temporada',
      text: '{{peakMonths}}: {{peak}} punts. Mesos {{firstEdge}} i {{lastEdge}}: {{edge}} punts.',
    },
    sighting: {
      title: 'Albiraments',
      text: 'Cada albirament verificat amb foto dels darrers {{days}} dies en un radi de {{km}} km suma {{base}} punts, menys {{perKm}} per cada quilòmetre i {{perDay}} per cada dia transcorregut.',
    },
    levels: 'Dels punts al nivell',
    range: 'De {{from}} a {{to}} punts',
    noReading: "Falta la previsió de vent o d'onatge, o té més de {{hours}} hores.",
    reports: {
      title: 'Els avisos des de la platja van primer',
      text: "Un avís de bandera vermella, de bandera de meduses o de meduses vistes en les darreres {{hours}} hores posa el nivell d'avui a Elevat. Dos o més avisos de «Sense meduses», sense cap alerta, el fan baixar un graó.",
    },
    trust: {
      title: "Fins a quin punt te'n pots fiar",
      rough:
        "Pren-t'ho com una orientació. Vam comparar la puntuació amb un estiu de registres de platges de Catalunya, no de Mallorca, i sense onatge. Amb molts albiraments propers, els nivells més alts van coincidir més sovint amb meduses. Sense albiraments va ser només una mica millor que l'atzar, i és probable que a Mallorca n'hi hagi pocs.",
      coarse: 'Els models meteorològics no distingeixen una cala concreta ni els seus corrents.',
      allYear: "Hi ha meduses tot l'any, també els dies de nivell Baix.",
    },
  },
};
