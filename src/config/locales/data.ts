import { inFourLanguages } from './translation.ts';

export const data = inFourLanguages({
  en: {
    data: {
      updated: 'Updated {{when}}',
      saved: 'Saved data from {{when}}',
      sample: 'Sample data',
      sampleDetail: 'Not the real forecast.',
      loading: 'Loading the forecast…',
      checking: 'Checking for recent sightings and reports…',
      refresh: 'Refresh',
      retry: 'Try again',
      sightingsUnchecked: 'Recent sightings could not be checked.',
      reportsUnchecked: 'Reports from the beach could not be checked.',
      bothUnchecked: 'Recent sightings and reports from the beach could not be checked.',
      gap: {
        tooOld: 'The last forecast, from {{when}}, is more than {{hours}} hours old.',
        unreachable: 'The forecast could not be loaded. Check your connection.',
        missing: 'No wind and wave forecast has arrived for this day.',
      },
    },
  },
  de: {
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
  },
  es: {
    data: {
      updated: 'Actualizado: {{when}}',
      saved: 'Datos guardados: {{when}}',
      sample: 'Datos de ejemplo',
      sampleDetail: 'No es la previsión real.',
      loading: 'Cargando la previsión…',
      checking: 'Buscando avistamientos y avisos recientes…',
      refresh: 'Actualizar',
      retry: 'Reintentar',
      sightingsUnchecked: 'No se han podido comprobar los avistamientos recientes.',
      reportsUnchecked: 'No se han podido comprobar los avisos desde la playa.',
      bothUnchecked: 'No se han podido comprobar los avistamientos recientes ni los avisos desde la playa.',
      gap: {
        tooOld: 'La última previsión ({{when}}) tiene más de {{hours}} horas.',
        unreachable: 'No se ha podido cargar la previsión. Comprueba tu conexión.',
        missing: 'No ha llegado la previsión de viento y oleaje para este día.',
      },
    },
  },
  ca: {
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
  },
});
