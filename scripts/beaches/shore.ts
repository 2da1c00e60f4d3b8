import { bearingDeg, gapM, maxBy, travel, type Segment, type Spot } from './plane.ts';

/** Edges of land, each with the sea on its right. */
export type Shore = readonly Segment[];

const ORIGIN: Spot = { x: 0, y: 0 };
const RAYS_DEG = Array.from({ length: 120 }, (_, index) => index * 3);
const WADE_M = 10;
const FACING_HORIZON_M = 500;
const BEND_M = 80;
const STROKE_M = 100;
const SQUARE_M = 20;
const STROKES_DEG = RAYS_DEG.filter((rayDeg) => rayDeg % 15 === 0);

export function shoreWithin(shore: Shore, spot: Spot, radiusM: number): Shore {
  return shore.filter((segment) => gapM(segment, spot) <= radiusM);
}

export function nearestSegment(shore: Shore, spot: Spot): Segment {
  return maxBy(shore, (segment) => -gapM(segment, spot));
}

export function clearanceM(shore: Shore, spot: Spot): number {
  return gapM(nearestSegment(shore, spot), spot);
}

/** Needs whole rings, since it counts the crossings on the way east. */
export function isLand(shore: Shore, { x, y }: Spot): boolean {
  const crossings = shore.filter(
    ({ from, to }) =>
      from.y > y !== to.y > y && x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y),
  );
  return crossings.length % 2 === 1;
}

/** How far a straight line runs before it meets land, up to `limitM`. */
export function openWaterM(shore: Shore, start: Spot, towardDeg: number, limitM: number): number {
  const ray = travel(ORIGIN, towardDeg, 1);
  let reachM = limitM;
  for (const { from, to } of shore) {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const cross = ray.x * dy - ray.y * dx;
    const hitM = ((from.x - start.x) * dy - (from.y - start.y) * dx) / cross;
    const share = ((from.x - start.x) * ray.y - (from.y - start.y) * ray.x) / cross;
    if (hitM >= 0 && hitM < reachM && share >= 0 && share <= 1) reachM = hitM;
  }
  return reachM;
}

/** The most open spot of water 10 m from a point on the coast. */
export function wadeIn(shore: Shore, beach: Spot): Spot {
  const nearby = shoreWithin(shore, beach, 3 * WADE_M);
  const wet = RAYS_DEG.map((rayDeg) => travel(beach, rayDeg, WADE_M))
    .sort((first, second) => clearanceM(nearby, second) - clearanceM(nearby, first))
    .find((spot) => !isLand(shore, spot));
  if (!wet) throw new Error('A beach lies inland.');
  return wet;
}

/**
 * Where the water lies, as the mean of rays weighted by their squared run over it.
 * The coast's own normal will not do: in a cove it often points at the opposite cliff.
 */
export function openingDeg(shore: Shore, start: Spot, horizonM: number): number {
  const nearby = shoreWithin(shore, start, horizonM);
  const pull = RAYS_DEG.reduce(
    (sum, rayDeg) => travel(sum, rayDeg, openWaterM(nearby, start, rayDeg, horizonM) ** 2),
    ORIGIN,
  );
  return bearingDeg(ORIGIN, pull);
}

/** The way out to sea. At the head of a bent cove that is not in sight, so it is taken from the bend. */
export function facingDeg(shore: Shore, start: Spot): number {
  const directDeg = openingDeg(shore, start, FACING_HORIZON_M);
  const runM = openWaterM(shore, start, directDeg, BEND_M);
  return runM < BEND_M ? openingDeg(shore, travel(start, directDeg, runM / 2), FACING_HORIZON_M) : directDeg;
}

/** A spot `clearM` from any land, reached by always swimming on from the most open water found so far. */
export function swimOut(shore: Shore, start: Spot, clearM: number): Spot {
  const visited = new Set<string>();
  const frontier = [{ spot: start, roomM: 0 }];
  for (let next = frontier.pop(); next; next = frontier.pop()) {
    if (next.roomM >= clearM) return next.spot;
    const nearby = shoreWithin(shore, next.spot, next.roomM + 2 * STROKE_M);
    for (const rayDeg of STROKES_DEG) {
      const spot = travel(next.spot, rayDeg, 0.9 * openWaterM(nearby, next.spot, rayDeg, STROKE_M));
      const square = `${Math.round(spot.x / SQUARE_M)},${Math.round(spot.y / SQUARE_M)}`;
      if (!visited.has(square)) frontier.push({ spot, roomM: clearanceM(nearby, spot) });
      visited.add(square);
    }
    frontier.sort((first, second) => first.roomM - second.roomM);
  }
  throw new Error('A beach has no way out to sea.');
}
