import type { Point } from '../../config/model.ts';

const EARTH_RADIUS_KM = 6371;

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export function haversineKm(from: Point, to: Point): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const lonScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(halfLat * halfLat + lonScale * halfLon * halfLon));
}

/** The smallest angle between two bearings, 0 to 180. Either may lie outside 0 to 360. */
export function angleBetweenDeg(firstDeg: number, secondDeg: number): number {
  const turn = Math.abs(firstDeg - secondDeg) % 360;
  return turn > 180 ? 360 - turn : turn;
}
