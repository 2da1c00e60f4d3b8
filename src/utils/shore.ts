import type { Point } from '../config/model.ts';
import { haversineKm, RADIANS_PER_DEGREE } from './geo/distance.ts';

/** Where a beach is: its waterline if it is a long one, or else its point. */
export interface BeachExtent extends Point {
  shore?: readonly Point[];
}

/** Found on a flat map around `point`, which picks the same spot as the globe does for lines this short. */
function nearestOnLine(line: readonly Point[], point: Point): Point {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  let nearest = line[0]!;
  let least = Infinity;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const east = (from.lon - point.lon) * lonScale;
    const north = from.lat - point.lat;
    const runEast = (to.lon - from.lon) * lonScale;
    const runNorth = to.lat - from.lat;
    const along = -(east * runEast + north * runNorth) / (runEast * runEast + runNorth * runNorth || 1);
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const gapEast = east + share * runEast;
    const gapNorth = north + share * runNorth;
    const squared = gapEast * gapEast + gapNorth * gapNorth;
    if (squared >= least) continue;
    least = squared;
    nearest =
      share === 1 ? to : { lat: from.lat + share * runNorth, lon: from.lon + share * (to.lon - from.lon) };
  }
  return nearest;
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
