import { inFourLanguages } from './translation.ts';

export const search = inFourLanguages({
  en: {
    search: {
      label: 'Search beaches',
      clear: 'Clear the search',
      none: 'No beach by that name.',
      noneHint: 'Try the resort or the town.',
    },
  },
  de: {
    search: {
      label: 'Strand suchen',
      clear: 'Suche löschen',
      none: 'Kein Strand mit diesem Namen.',
      noneHint: 'Versuch es mit dem Ferienort oder der Gemeinde.',
    },
  },
  es: {
    search: {
      label: 'Buscar playas',
      clear: 'Borrar la búsqueda',
      none: 'No hay ninguna playa con ese nombre.',
      noneHint: 'Prueba con la localidad o el municipio.',
    },
  },
  ca: {
    search: {
      label: 'Cerca platges',
      clear: 'Esborra la cerca',
      none: 'No hi ha cap platja amb aquest nom.',
      noneHint: 'Prova-ho amb la localitat o el municipi.',
    },
  },
});
