import { inFourLanguages } from './translation.ts';

export const settings = inFourLanguages({
  en: {
    settings: {
      language: 'Language',
      system: 'Same as the device',
      freshness: {
        title: 'Data freshness',
        wind: 'Wind',
        waves: 'Waves',
        sightings: 'Sightings',
        reports: 'Reports',
        never: 'Not loaded yet',
        loading: 'Loading…',
        stale: 'stale',
      },
      about: 'About',
      version: 'Version {{version}}',
    },
  },
  de: {
    settings: {
      language: 'Sprache',
      system: 'Wie das Gerät',
      freshness: {
        title: 'Stand der Daten',
        wind: 'Wind',
        waves: 'Wellen',
        sightings: 'Sichtungen',
        reports: 'Meldungen',
        never: 'Noch nicht geladen',
        loading: 'Wird geladen …',
        stale: 'veraltet',
      },
      about: 'Über die App',
      version: 'Version {{version}}',
    },
  },
  es: {
    settings: {
      language: 'Idioma',
      system: 'El del dispositivo',
      freshness: {
        title: 'Actualización de los datos',
        wind: 'Viento',
        waves: 'Olas',
        sightings: 'Avistamientos',
        reports: 'Avisos',
        never: 'Aún sin cargar',
        loading: 'Cargando…',
        stale: 'sin actualizar',
      },
      about: 'Acerca de la app',
      version: 'Versión {{version}}',
    },
  },
  ca: {
    settings: {
      language: 'Llengua',
      system: 'La del dispositiu',
      freshness: {
        title: 'Actualització de les dades',
        wind: 'Vent',
        waves: 'Onades',
        sightings: 'Albiraments',
        reports: 'Avisos',
        never: 'Encara sense carregar',
        loading: "S'està carregant…",
        stale: 'sense actualitzar',
      },
      about: "Sobre l'app",
      version: 'Versió {{version}}',
    },
  },
});
