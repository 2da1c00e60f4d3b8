import { gapM, maxBy, toPoint, type Spot } from './plane.ts';

const TOLERANCE_M = 50;
const DECIMALS = 4;

/** Douglas–Peucker. The result leaves out the line's last spot. */
function simplify(line: readonly Spot[]): Spot[] {
  const chord = { from: line[0]!, to: line.at(-1)! };
  const farthest = maxBy(line, (spot) => gapM(chord, spot));
  if (gapM(chord, farthest) <= TOLERANCE_M) return [chord.from];
  const split = line.indexOf(farthest);
  return [...simplify(line.slice(0, split + 1)), ...simplify(line.slice(split))];
}

/** A closed ring as `[lon, lat]` pairs, light enough to bundle. */
export function lightRing(ring: readonly Spot[]): [number, number][] {
  return [...simplify(ring), ring[0]!].map((spot) => {
    const { lon, lat } = toPoint(spot, DECIMALS);
    return [lon, lat];
  });
}
