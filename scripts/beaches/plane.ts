import type { Point } from '../../src/config/model.ts';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../../src/utils/geo/distance.ts';

/** Metres east and north on a flat map, which is true to within 1% across the island. */
export interface Spot {
  x: number;
  y: number;
}

export interface Segment {
  from: Spot;
  to: Spot;
}

const MIDDLE_LAT = 39.6;
const M_PER_DEGREE_LAT = KM_PER_DEGREE * 1000;
const M_PER_DEGREE_LON = M_PER_DEGREE_LAT * Math.cos(MIDDLE_LAT * RADIANS_PER_DEGREE);

export function toSpot({ lat, lon }: Point): Spot {
  return { x: lon * M_PER_DEGREE_LON, y: lat * M_PER_DEGREE_LAT };
}

export function toPoint({ x, y }: Spot, decimals: number): Point {
  const round = (degrees: number) => Number(degrees.toFixed(decimals));
  return { lat: round(y / M_PER_DEGREE_LAT), lon: round(x / M_PER_DEGREE_LON) };
}

export function distanceM(from: Spot, to: Spot): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function bearingDeg(from: Spot, to: Spot): number {
  return (Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE + 360) % 360;
}

export function travel(from: Spot, towardDeg: number, lengthM: number): Spot {
  const radians = towardDeg * RADIANS_PER_DEGREE;
  return { x: from.x + Math.sin(radians) * lengthM, y: from.y + Math.cos(radians) * lengthM };
}

export function segmentsOf(ring: readonly Spot[]): Segment[] {
  return ring.slice(1).map((to, index) => ({ from: ring[index]!, to }));
}

export function nearestOn({ from, to }: Segment, spot: Spot): Spot {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = ((spot.x - from.x) * dx + (spot.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return { x: from.x + dx * share, y: from.y + dy * share };
}

export function gapM(segment: Segment, spot: Spot): number {
  return distanceM(spot, nearestOn(segment, spot));
}

/** The first of the items that share the highest value. */
export function maxBy<Item>(items: readonly Item[], valueOf: (item: Item) => number): Item {
  let best = items[0] as Item;
  let bestValue = -Infinity;
  for (const item of items) {
    const value = valueOf(item);
    if (value > bestValue) [best, bestValue] = [item, value];
  }
  return best;
}
