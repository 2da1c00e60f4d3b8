import { type BeachExtent, kmBetweenBeaches } from '../shore.ts';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from './distance.ts';

/** A step is about a metre. Interpreters compare whole numbers much faster than fractions. */
const STEPS_PER_DEGREE = 100_000;
const STEPS_PER_KM = STEPS_PER_DEGREE / KM_PER_DEGREE;
/** Rounding to steps and taking the earth as flat are together well under 1% off, from 500 m to 50 km. */
const MARGIN = 0.01;

/** A point on a beach and the box around all of it, in steps. */
export interface Boxed<B = BeachExtent> {
  beach: B;
  x: number;
  y: number;
  west: number;
  east: number;
  south: number;
  north: number;
}

export function boxed<B extends BeachExtent>(beach: B): Boxed<B> {
  const { lat, lon } = beach.shore?.[beach.shore.length >> 1] ?? beach;
  const x = (lon * STEPS_PER_DEGREE) | 0;
  const y = (lat * STEPS_PER_DEGREE) | 0;
  const box = { beach, x, y, west: x, east: x, south: y, north: y };
  beach.shore?.map(boxed).forEach((corner) => {
    if (corner.x < box.west) box.west = corner.x;
    if (corner.x > box.east) box.east = corner.x;
    if (corner.y < box.south) box.south = corner.y;
    if (corner.y > box.north) box.north = corner.y;
  });
  return box;
}

/** Tests whether a beach is within `km` of `from`, shore to shore. It measures only when the boxes leave doubt. */
export function isWithin(km: number, from: Boxed): (other: Boxed) => boolean {
  const { beach, x, y, west, east, south, north } = from;
  const lonScale = Math.cos(beach.lat * RADIANS_PER_DEGREE);
  const near = (km * STEPS_PER_KM * (1 - MARGIN)) | 0;
  const far = (km * STEPS_PER_KM * (1 + MARGIN)) | 0;
  const lonFar = (far / lonScale) | 0;
  function isShorter(lonSteps: number, latSteps: number, limit: number): boolean {
    const across = (lonSteps * lonScale) | 0;
    return across * across + latSteps * latSteps < limit * limit;
  }
  return (other) => {
    if (other.west - east > lonFar || west - other.east > lonFar) return false;
    if (isShorter(other.x - x, other.y - y, near)) return true;
    const lonGap = Math.max(0, other.west - east, west - other.east);
    const latGap = Math.max(0, other.south - north, south - other.north);
    return isShorter(lonGap, latGap, far) && kmBetweenBeaches(beach, other.beach) <= km;
  };
}

/** For each beach, the places in the list of all that are within `km` of it, itself included. */
export function neighboursAmong(beaches: readonly BeachExtent[], km: number): number[][] {
  const far = Math.ceil(km * STEPS_PER_KM * (1 + MARGIN));
  const boxes = beaches.map(boxed);
  const neighbours = beaches.map((_, index) => [index]);
  const northwards = beaches
    .map((_, index) => index)
    .sort((first, second) => boxes[first]!.south - boxes[second]!.south);
  northwards.forEach((index, rank) => {
    const isNeighbour = isWithin(km, boxes[index]!);
    const northmost = boxes[index]!.north + far;
    for (let next = rank + 1; next < northwards.length; next++) {
      const other = northwards[next]!;
      const box = boxes[other]!;
      if (box.south > northmost) break;
      if (!isNeighbour(box)) continue;
      neighbours[index]!.push(other);
      neighbours[other]!.push(index);
    }
  });
  return neighbours;
}
