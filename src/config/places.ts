import places from './data/places.json' with { type: 'json' };
import type { Point } from './model.ts';

export interface Place extends Point {
  name: string;
}

/** Towns and resorts in name order, each name once, placed to about 100 m. Written by `npm run beaches`. */
export const PLACES: readonly Place[] = places;

/** Spread round the island, so that their labels stay apart on a small map. */
const MAP_TOWN_NAMES = [
  'Palma',
  'Manacor',
  'Inca',
  'Alcúdia',
  'Sóller',
  'Santanyí',
  'Andratx',
  'Artà',
  'Llucmajor',
  'Pollença',
];

/** Those that help most to find one's way come first. */
export const MAP_TOWNS: readonly Place[] = MAP_TOWN_NAMES.map((name) =>
  PLACES.find((place) => place.name === name)!,
);
