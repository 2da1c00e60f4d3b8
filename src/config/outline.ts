import outline from './data/outline.json' with { type: 'json' };

/** Closed: the last position repeats the first. */
export type Ring = readonly (readonly [lon: number, lat: number])[];

/** Mallorca first, then Dragonera and the larger islets. */
export const OUTLINE = outline as unknown as readonly Ring[];
