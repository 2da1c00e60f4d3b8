import type { screens as english } from '../en/screens.ts';
import type { Translation } from '../translation.ts';

export const screens: Translation<typeof english> = {
  app: {
    name: 'Jellyfish Beach Forecast',
    back: 'Zurück',
    close: 'Schließen',
    toMap: 'Zur Karte',
    notFound: 'Dieser Link führt ins Leere',
    notFoundText: 'Such deinen Strand auf der Karte nach Namen.',
    crashed: 'Etwas ist schiefgelaufen',
    saveFailed:
      'Dieses Gerät konnte deine Änderungen nicht speichern. Sie gehen beim Schließen der App verloren. Gib Speicherplatz frei.',
  },
  tabs: { map: 'Karte', nearby: 'In der Nähe', guide: 'Ratgeber', settings: 'Einstellungen' },
  search: {
    label: 'Strand suchen',
    clear: 'Suche löschen',
    none: 'Kein Strand mit diesem Namen.',
    noneHint: 'Versuch es mit dem Ferienort oder der Gemeinde.',
  },
  map: {
    title: 'Quallen heute',
    all: 'Alle',
    coast: {
      NORTH: 'Norden',
      NORTH_EAST: 'Nordosten',
      EAST: 'Osten',
      SOUTH: 'Süden',
      SOUTH_WEST: 'Südwesten',
      WEST: 'Westen',
      PALMA_BAY: 'Bucht von Palma',
    },
    showList: 'Als Liste anzeigen',
    showMap: 'Karte anzeigen',
    picture: 'Karte mit {{beaches}} Stränden nach heutiger Stufe. Die Liste enthält dieselben Strände.',
    hint: 'Tippe auf einen Strand für seine Prognose oder wähle eine Küste zum Vergrößern.',
    open: 'Details ansehen',
    previous: 'Vorheriger Strand an der Küste',
    next: 'Nächster Strand an der Küste',
  },
  beach: {
    unknown: 'Diesen Strand kennen wir nicht',
    directions: 'Route',
    directionsFailed: 'Es konnte keine Karten-App geöffnet werden.',
  },
  location: {
    title: 'Strände in deiner Nähe',
    why: 'Dein Standort wird nur auf diesem Gerät genutzt, um Strände nach Entfernung zu sortieren und zu erkennen, an welchem du bist. Er wird nie gesendet.',
    allow: 'Standort erlauben',
    notNow: 'Jetzt nicht',
    openSettings: 'Einstellungen öffnen',
    settingsByHand:
      'Erlaube dieser App den Standort in den Einstellungen deines Browsers oder Geräts und komm dann zurück.',
    waiting: 'Dein Standort wird ermittelt …',
    noFix: 'Dein Standort konnte nicht ermittelt werden. Prüfe, ob die Ortungsdienste eingeschaltet sind.',
    km: '{{km}} km',
  },
  report: {
    action: 'Melden',
    title: '{{beach}}: Was siehst du?',
    recent: 'Aktuelle Meldungen',
    none: 'Keine Meldungen in den letzten {{hours}} Stunden.',
    loading: 'Meldungen werden geladen …',
    unloaded: 'Die Meldungen konnten nicht geladen werden.',
    savedList: 'Gespeicherte Meldungen von {{when}}',
    entry: '{{type}}, {{age}}',
    type: {
      FLAG_GREEN: 'Grüne Flagge',
      FLAG_YELLOW: 'Gelbe Flagge',
      FLAG_RED: 'Rote Flagge',
      FLAG_JELLYFISH: 'Quallenflagge (weiß-lila)',
      JELLYFISH_SEEN: 'Quallen gesehen',
      NO_JELLYFISH: 'Keine Quallen',
    },
    anonymous: 'Anonym. Alle, die diesen Strand aufrufen, sehen die Meldung.',
    send: 'Senden',
    sending: 'Wird gesendet …',
    onlyFromBeach: 'Meldungen können nur vom Strand aus gesendet werden.',
    distance: 'Du bist {{km}} km entfernt.',
    needsLocation:
      'Erlaube den Standort, damit dieses Gerät prüfen kann, ob du am Strand bist. Dein Standort wird nie gesendet.',
    vagueFix:
      'Dein Standort ist zu ungenau, um zu erkennen, ob du am Strand bist. Schalte den genauen Standort ein.',
    guard: 'Von diesem Strand kannst du in {{minutes}} Min. wieder etwas melden.',
    status: {
      SENT: { title: 'Danke', text: 'Alle, die diesen Strand aufrufen, sehen deine Meldung.' },
      QUEUED: {
        title: 'Gespeichert, noch nicht gesendet',
        text: 'Sie wird gesendet, sobald eine Verbindung besteht und die App geöffnet ist, bis zu {{hours}} Stunden lang.',
      },
      UNDONE: { title: 'Meldung zurückgezogen', text: 'Sie wird niemandem angezeigt.' },
      UNCONFIRMED: {
        title: 'Meldung auf diesem Gerät verworfen',
        text: 'Der Server war nicht erreichbar. Falls sie dort schon angekommen ist, wird sie womöglich noch angezeigt.',
      },
      EXPIRED: {
        title: 'Meldung nicht gesendet',
        text: 'Es gab {{hours}} Stunden lang keine Verbindung, deshalb wurde sie verworfen.',
      },
      REFUSED: { title: 'Versuch es später noch einmal', text: 'Deine Meldung wurde nicht angenommen.' },
    },
    undo: 'Rückgängig',
    undoFailed: 'Die Meldung konnte nicht zurückgezogen werden und wird weiter angezeigt.',
  },
  onboarding: {
    step: 'Schritt {{step}} von {{steps}}',
    next: 'Weiter',
    forecast: {
      title: 'Eine Vorhersage, keine Beobachtung',
      text: 'Sieh, wie wahrscheinlich Quallen an {{beaches}} Stränden Mallorcas sind, heute und an den drei folgenden Tagen, und warum. Quallen können bei jeder Stufe auftauchen. Rettungsschwimmer und offizielle Flaggen haben Vorrang.',
    },
    languages: {
      title: 'In deiner Sprache',
      text: 'Die App folgt der Sprache deines Geräts. Du kannst hier oder später in den Einstellungen eine andere wählen.',
    },
    privacy: {
      title: 'Kein Konto, kein Tracking',
      text: 'Dein Standort verlässt dieses Gerät nie. Eine Meldung nennt ihren Strand und enthält nichts, was auf dich schließen lässt.',
    },
  },
  settings: {
    language: 'Sprache',
    system: 'Wie das Gerät',
    arrival: {
      title: 'Mitteilung bei Ankunft',
      label: 'Benachrichtigen, wenn ich einen Strand erreiche',
      text: 'Zeigt die Prognose bei deiner Ankunft, höchstens einmal am Tag. Dafür müssen Mitteilungen und der Standort („Immer“) erlaubt sein.',
      needsPhone: 'Dafür brauchst du die Handy-App.',
      off: {
        notifications: 'Ausgeschaltet, weil Mitteilungen nicht erlaubt sind.',
        location: 'Ausgeschaltet, weil der Standort nicht erlaubt ist.',
        backgroundLocation: 'Ausgeschaltet, weil der Standort nicht immer erlaubt ist.',
        unavailable:
          'Ausgeschaltet, weil dieses Gerät deinen Standort nicht ermitteln oder verfolgen konnte. Prüfe, ob die Ortungsdienste eingeschaltet sind.',
      },
    },
    freshness: {
      title: 'Stand der Daten',
      wind: 'Wind',
      waves: 'Wellen',
      sightings: 'Sichtungen',
      reports: 'Meldungen',
      never: 'Noch nicht geladen',
      stale: 'veraltet',
    },
    credits: {
      title: 'Quellen',
      weather:
        'Wind und Wellen aus Modellen von DWD, Météo-France, Copernicus Marine, ECMWF und NOAA. Von dieser App in Punkte umgerechnet.',
      sightings: 'Per Foto bestätigte Sichtungen der iNaturalist-Gemeinschaft.',
      beaches: 'Namen und Lage der Strände, für diese App ausgewählt und korrigiert.',
      ministry: 'Weitere Strände und Namen.',
      coastline: 'Die vereinfachte Küstenlinie und die Ausrichtung jedes Strandes.',
      map: 'Die Hintergrundkarte, sofern sie angezeigt wird.',
      reports:
        'Flaggen- und Quallenmeldungen stammen von Menschen, die diese App nutzen, und werden nicht geprüft.',
    },
    about: 'Über die App',
    version: 'Version {{version}}',
  },
};
