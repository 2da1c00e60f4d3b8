import { angleBetweenDeg } from '../../src/utils/geo/distance.ts';
import { bearingDeg, distanceM, maxBy, toPoint, toSpot, type Spot } from './plane.ts';
import { clearanceM, openingDeg, openWaterM, shoreWithin, swimOut, type Shore } from './shore.ts';

/** About one step of the wind and wave models' grids: closer cells would repeat each other's values. */
const REACH_M = 5500;
const MIN_CLEARANCE_M = 1500;
/** A point off a cape sees both of its sides, so a cell must also lie in front of its beaches. */
const MAX_OFF_AXIS_DEG = 45;
/** More than any cove or harbour offers, so that the view is taken from outside it. */
const MOUTH_CLEARANCE_M = 500;
const GRID_STEP_M = 500;
export const CELL_DECIMALS = 2;

/** Points on whole hundredths of a degree, which is how cells are stored. */
function gridAround({ x, y }: Spot): Map<string, Spot> {
  const grid = new Map<string, Spot>();
  for (let east = -REACH_M; east <= REACH_M; east += GRID_STEP_M) {
    for (let north = -REACH_M; north <= REACH_M; north += GRID_STEP_M) {
      const point = toPoint({ x: x + east, y: y + north }, CELL_DECIMALS);
      grid.set(`${point.lat},${point.lon}`, toSpot(point));
    }
  }
  return grid;
}

function pointsInFrontOf(wholeShore: Shore, beach: Spot): Map<string, Spot> {
  const shore = shoreWithin(wholeShore, beach, REACH_M + MIN_CLEARANCE_M);
  const mouth = swimOut(shore, beach, MOUTH_CLEARANCE_M);
  const frontDeg = openingDeg(shore, mouth, REACH_M);
  const suitable = [...gridAround(beach)].filter(([, spot]) => {
    const towardDeg = bearingDeg(mouth, spot);
    const lengthM = distanceM(mouth, spot);
    return (
      distanceM(beach, spot) <= REACH_M &&
      angleBetweenDeg(towardDeg, frontDeg) <= MAX_OFF_AXIS_DEG &&
      openWaterM(shore, mouth, towardDeg, lengthM) === lengthM &&
      clearanceM(shore, spot) >= MIN_CLEARANCE_M
    );
  });
  return new Map(suitable);
}

/** Each beach's forecast point. Beaches that share one get the same object. */
export function chooseCells(shore: Shore, beaches: ReadonlyMap<string, Spot>): Map<string, Spot> {
  const options = [...beaches].map(([id, spot]) => ({ id, spot, points: pointsInFrontOf(shore, spot) }));
  const stranded = options.find(({ points }) => points.size === 0);
  if (stranded) throw new Error(`No open water lies in front of ${stranded.id}.`);

  const chosen = new Map<string, Spot>();
  let waiting = options;
  while (waiting.length > 0) {
    // The beach with the fewest options goes first, and takes the point that serves most others, nearest.
    const { points } = maxBy(waiting, (beach) => -beach.points.size);
    const [key, cell] = maxBy([...points], ([key, spot]) =>
      waiting
        .filter((beach) => beach.points.has(key))
        .reduce((worth, beach) => worth + 3 * REACH_M - distanceM(beach.spot, spot), 0),
    );
    chosen.set(key, cell);
    waiting = waiting.filter((beach) => !beach.points.has(key));
  }

  return new Map(
    options.map(({ id, spot, points }) => {
      const usable = [...chosen].filter(([key]) => points.has(key));
      return [id, maxBy(usable, ([, cell]) => -distanceM(spot, cell))[1]];
    }),
  );
}
