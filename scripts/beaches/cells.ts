import type { Cell } from '../../src/config/model.ts';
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
const CELL_DECIMALS = 2;

/** Phones keep forecasts by cell id. An id made from the position can never come to mean another place. */
function cellAt(spot: Spot): Cell {
  const { lat, lon } = toPoint(spot, CELL_DECIMALS);
  return { id: `c${Math.round(lat * 100) % 1000}${Math.round(lon * 100)}`, lat, lon };
}

/** Points on whole hundredths of a degree, by the id that a cell there would have. */
function gridAround({ x, y }: Spot): Map<string, Spot> {
  const grid = new Map<string, Spot>();
  for (let east = -REACH_M; east <= REACH_M; east += GRID_STEP_M) {
    for (let north = -REACH_M; north <= REACH_M; north += GRID_STEP_M) {
      const cell = cellAt({ x: x + east, y: y + north });
      grid.set(cell.id, toSpot(cell));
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

/** A forecast point for each beach: the nearest suitable one of `existing`, or else as few new ones as will do. */
export function chooseCells(
  shore: Shore,
  beaches: ReadonlyMap<string, Spot>,
  existing: readonly Cell[],
): Map<string, Cell> {
  const options = [...beaches].map(([id, spot]) => ({ id, spot, points: pointsInFrontOf(shore, spot) }));
  const stranded = options.find(({ points }) => points.size === 0);
  if (stranded) throw new Error(`No open water lies in front of ${stranded.id}.`);

  const chosen = [...existing];
  let waiting = options.filter(({ points }) => !chosen.some((cell) => points.has(cell.id)));
  while (waiting.length > 0) {
    // The beach with the fewest options goes first, and takes the point that serves most others, nearest.
    const { points } = maxBy(waiting, (beach) => -beach.points.size);
    const [cellId, best] = maxBy([...points], ([cellId, spot]) =>
      waiting
        .filter((beach) => beach.points.has(cellId))
        .reduce((worth, beach) => worth + 3 * REACH_M - distanceM(beach.spot, spot), 0),
    );
    chosen.push(cellAt(best));
    waiting = waiting.filter((beach) => !beach.points.has(cellId));
  }

  return new Map(
    options.map(({ id, spot, points }) => {
      const usable = chosen.filter((cell) => points.has(cell.id));
      return [id, maxBy(usable, (cell) => -distanceM(spot, toSpot(cell)))];
    }),
  );
}
