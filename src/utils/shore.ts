import type { Point } from '../config/model.ts';
import { haversineKm, RADIANS_PER_DEGREE } from './geo/distance.ts';

/** Where a beach is: its waterline if it is a long one, or else its point. */
export interface BeachExtent extends Point {
  shore?: readonly Point[];
}

/** Found on a flat map around `point`, which picks the same spot as the globe does for lines this short. */
function nearestOnLine(line: readonly Point[], { lat, lon }: Point): Point {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let fromEast = (line[0]!.lon - lon) * lonScale;
  let fromNorth = line[0]!.lat - lat;
  let nearestEast = fromEast;
  let nearestNorth = fromNorth;
  let least = fromEast * fromEast + fromNorth * fromNorth;
  for (let index = 1; index < line.length; index++) {
    const toEast = (line[index]!.lon - lon) * lonScale;
    const toNorth = line[index]!.lat - lat;
    const runEast = toEast - fromEast;
    const runNorth = toNorth - fromNorth;
    const leadsCloser = fromEast * runEast + fromNorth * runNorth < 0;
    fromEast = toEast;
    fromNorth = toNorth;
    if (!leadsCloser) continue;

    const overshoot = toEast * runEast + toNorth * runNorth;
    const back = overshoot > 0 ? overshoot / (runEast * runEast + runNorth * runNorth) : 0;
    const east = toEast - back * runEast;
    const north = toNorth - back * runNorth;
    const squared = east * east + north * north;
    if (squared >= least) continue;
    least = squared;
    nearestEast = east;
    nearestNorth = north;
  }
  return { lat: lat + nearestNorth, lon: lon + nearestEast / lonScale };
}

export function kmToBeach(beach: BeachExtent, point: Point): number {
  return haversineKm(point, beach.shore?.length ? nearestOnLine(beach.shore, point) : beach);
}

/** Shore to shore, so 0 for neighbours on one strand. Shores never cross: the shortest gap ends at a corner. */
export function kmBetweenBeaches(first: BeachExtent, second: BeachExtent): number {
  if (!first.shore?.length) return kmToBeach(second, first);
  if (!second.shore?.length) return kmToBeach(first, second);
  return Math.min(
    ...first.shore.map((corner) => kmToBeach(second, corner)),
    ...second.shore.map((corner) => kmToBeach(first, corner)),
  );
}
