import type { Beach } from '../../src/config/model.ts';
import { SKETCH_STEPS_PER_SIDE, type Steps } from '../../src/config/steps.ts';
import { clipToSquare, simplify, stepsOf } from './lines.ts';
import { toSpot, travel, type Spot } from './plane.ts';
import type { Land } from './sources.ts';

export interface StoredSketch {
  id: string;
  widthM: number;
  spot: Steps;
  beach: Steps;
  land: Steps[];
}

/** Enough to show the mouth of most coves. */
const MIN_WIDTH_M = 800;
const WIDTH_STEP_M = 100;

// The rest are shares of the square's side.
const MAX_BEACH_SPAN = 0.6;
/** The square lies more over the sea than the land, since that is where the wind and waves are drawn. */
const SEAWARD_SHIFT = 0.15;
const OVERRUN = 0.04;
const TOLERANCE = 0.005;

export function sketchOf(beach: Beach, waterline: readonly Spot[], land: readonly Land[]): StoredSketch {
  const [xs, ys] = [waterline.map(({ x }) => x), waterline.map(({ y }) => y)];
  const [west, east, south, north] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const neededM = Math.max(east - west, north - south) / MAX_BEACH_SPAN;
  const widthM = Math.max(MIN_WIDTH_M, Math.ceil(neededM / WIDTH_STEP_M) * WIDTH_STEP_M);
  const middle = { x: (west + east) / 2, y: (south + north) / 2 };
  const centre = travel(middle, beach.facingDeg, SEAWARD_SHIFT * widthM);

  const onGrid = (line: readonly Spot[]) =>
    stepsOf(
      line.map(({ x, y }) => [
        (0.5 + (x - centre.x) / widthM) * SKETCH_STEPS_PER_SIDE,
        (0.5 - (y - centre.y) / widthM) * SKETCH_STEPS_PER_SIDE,
      ]),
    );

  return {
    id: beach.id,
    widthM,
    spot: onGrid([toSpot(beach)]),
    beach: onGrid(simplify(waterline, TOLERANCE * widthM)),
    land: land
      .map(({ ring }) => clipToSquare(ring, centre, (1 + 2 * OVERRUN) * widthM))
      .filter((ring) => ring.length > 0)
      .map((ring) => simplify(ring, TOLERANCE * widthM).slice(1))
      .filter((corners) => corners.length > 3)
      .map(onGrid),
  };
}
