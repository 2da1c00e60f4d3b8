import { inFourLanguages } from './translation.ts';

export const app = inFourLanguages({
  en: {
    app: {
      name: 'Jellyfish Beach Forecast',
      back: 'Back',
      close: 'Close',
      toMap: 'Go to the map',
      notFound: 'This link leads nowhere',
      notFoundText: 'Search for your beach by name on the map.',
      crashed: 'Something went wrong',
      saveFailed:
        'This device could not save your changes, so they will be lost when the app closes. Free up some storage.',
    },
    tabs: { map: 'Map', nearby: 'Nearby', guide: 'Guide', settings: 'Settings' },
  },
  de: {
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
  },
  es: {
    app: {
      name: 'Jellyfish Beach Forecast',
      back: 'Atrás',
      close: 'Cerrar',
      toMap: 'Ir al mapa',
      notFound: 'Este enlace no lleva a ninguna parte',
      notFoundText: 'Busca tu playa por su nombre en el mapa.',
      crashed: 'Algo ha salido mal',
      saveFailed:
        'Este dispositivo no ha podido guardar tus cambios y se perderán al cerrar la app. Libera espacio.',
    },
    tabs: { map: 'Mapa', nearby: 'Cerca', guide: 'Guía', settings: 'Ajustes' },
  },
  ca: {
    app: {
      name: 'Jellyfish Beach Forecast',
      back: 'Enrere',
      close: 'Tanca',
      toMap: 'Ves al mapa',
      notFound: 'Aquest enllaç no porta enlloc',
      notFoundText: 'Cerca la teva platja pel nom al mapa.',
      crashed: 'Alguna cosa ha anat malament',
      saveFailed:
        "Aquest dispositiu no ha pogut desar els canvis i es perdran quan tanquis l'app. Allibera espai.",
    },
    tabs: { map: 'Mapa', nearby: 'A prop', guide: 'Guia', settings: 'Configuració' },
  },
});
