/** A line on a grid, stored as x and y steps from each corner to the next. It gzips to half its plain size. */
export type Steps = readonly number[];

/** The corners, in units of `perUnit` grid squares. The first step starts at 0, 0. */
export function cornersOf(steps: Steps, perUnit: number): (readonly [x: number, y: number])[] {
  const corners: [number, number][] = [];
  for (let index = 0, x = 0, y = 0; index < steps.length; index += 2) {
    x += steps[index]!;
    y += steps[index + 1]!;
    corners.push([x / perUnit, y / perUnit]);
  }
  return corners;
}

export const OUTLINE_STEPS_PER_DEGREE = 10_000;
export const SKETCH_STEPS_PER_SIDE = 200;
