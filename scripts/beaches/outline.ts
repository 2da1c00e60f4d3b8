import { OUTLINE_STEPS_PER_DEGREE, type Steps } from '../../src/config/steps.ts';
import { simplify, stepsOf } from './lines.ts';
import { toPoint } from './plane.ts';
import type { Land } from './sources.ts';

const TOLERANCE_M = 50;
const DECIMALS = Math.log10(OUTLINE_STEPS_PER_DEGREE);
const MIN_DRAWN_M2 = 20_000;
/** Cabrera lies south of this and has none of the beaches; drawing it would shrink the map. */
const MIN_DRAWN_LAT = 39.25;

/** A closed ring for each island, light enough to bundle. */
export function outlineOf(land: readonly Land[]): Steps[] {
  return land
    .filter(({ areaM2, ring }) => areaM2 >= MIN_DRAWN_M2 && toPoint(ring[0]!, 2).lat >= MIN_DRAWN_LAT)
    .map(({ ring }) =>
      stepsOf(
        simplify(ring, TOLERANCE_M).map((spot) => {
          const { lon, lat } = toPoint(spot, DECIMALS);
          return [lon * OUTLINE_STEPS_PER_DEGREE, lat * OUTLINE_STEPS_PER_DEGREE];
        }),
      ),
    );
}
