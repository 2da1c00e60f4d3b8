import outline from './data/outline.json' with { type: 'json' };
import { cornersOf, OUTLINE_STEPS_PER_DEGREE } from './steps.ts';

/** Closed: the last position repeats the first. */
export type Ring = readonly (readonly [lon: number, lat: number])[];

/** Mallorca first, then Dragonera and the larger islets. */
export const OUTLINE: readonly Ring[] = outline.map((steps) => cornersOf(steps, OUTLINE_STEPS_PER_DEGREE));
