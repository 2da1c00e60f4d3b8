import { inFourLanguages } from './translation.ts';

export const beach = inFourLanguages({
  en: {
    beach: {
      unknown: 'We don’t know this beach',
      directions: 'Directions',
      directionsFailed: 'No maps app could be opened.',
    },
    coast: {
      NORTH: 'North coast',
      NORTH_EAST: 'North-east coast',
      EAST: 'East coast',
      SOUTH: 'South coast',
      SOUTH_WEST: 'South-west coast',
      WEST: 'West coast',
      PALMA_BAY: 'Bay of Palma',
    },
  },
  de: {
    beach: {
      unknown: 'Diesen Strand kennen wir nicht',
      directions: 'Route',
      directionsFailed: 'Es konnte keine Karten-App geöffnet werden.',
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
  },
  es: {
    beach: {
      unknown: 'No conocemos esta playa',
      directions: 'Cómo llegar',
      directionsFailed: 'No se ha podido abrir ninguna app de mapas.',
    },
    coast: {
      NORTH: 'Costa norte',
      NORTH_EAST: 'Costa noreste',
      EAST: 'Costa este',
      SOUTH: 'Costa sur',
      SOUTH_WEST: 'Costa suroeste',
      WEST: 'Costa oeste',
      PALMA_BAY: 'Bahía de Palma',
    },
  },
  ca: {
    beach: {
      unknown: 'No coneixem aquesta platja',
      directions: 'Com arribar-hi',
      directionsFailed: "No s'ha pogut obrir cap app de mapes.",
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
  },
});
