import { gapM, maxBy, type Spot } from './plane.ts';

/** Douglas–Peucker. */
export function simplify(line: readonly Spot[], toleranceM: number): Spot[] {
  const chord = { from: line[0]!, to: line.at(-1)! };
  const farthest = maxBy(line, (spot) => gapM(chord, spot));
  if (gapM(chord, farthest) <= toleranceM) return [chord.from, chord.to];
  const split = line.indexOf(farthest);
  return [
    ...simplify(line.slice(0, split + 1), toleranceM),
    ...simplify(line.slice(split), toleranceM).slice(1),
  ];
}

/** The part of a closed ring on the side of a straight edge where `depthOf` is positive. */
function cutAt(ring: readonly Spot[], depthOf: (spot: Spot) => number): Spot[] {
  const kept: Spot[] = [];
  for (let index = 1; index < ring.length; index++) {
    const [from, to] = [ring[index - 1]!, ring[index]!];
    const [fromDepth, toDepth] = [depthOf(from), depthOf(to)];
    if (fromDepth > 0 !== toDepth > 0) {
      const share = fromDepth / (fromDepth - toDepth);
      kept.push({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
    }
    if (toDepth > 0) kept.push(to);
  }
  return [...kept, ...kept.slice(0, 1)];
}

/** Sutherland–Hodgman: pieces that the square separates stay joined along its edge. Empty if none is inside. */
export function clipToSquare(ring: readonly Spot[], centre: Spot, sideM: number): readonly Spot[] {
  const edges: ((spot: Spot) => number)[] = [
    ({ x }) => sideM / 2 + (x - centre.x),
    ({ x }) => sideM / 2 - (x - centre.x),
    ({ y }) => sideM / 2 + (y - centre.y),
    ({ y }) => sideM / 2 - (y - centre.y),
  ];
  return edges.reduce(cutAt, ring);
}

/** What `cornersOf` reads. The corners are given in grid squares, and rounded to whole ones. */
export function stepsOf(corners: readonly (readonly [x: number, y: number])[]): number[] {
  const whole = corners.flat().map(Math.round);
  return whole.map((value, index) => value - (whole[index - 2] ?? 0));
}
