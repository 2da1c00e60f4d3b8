// Load this module with import(): it carries the coast around every beach, which the first screen never draws.
import sketches from '../../config/data/sketches.json' with { type: 'json' };
import { cornersOf, SKETCH_STEPS_PER_SIDE, type Steps } from '../../config/steps.ts';

/** In a square from 0 to 1 with north up: x runs east and y south, as in SVG. */
export type SketchPoint = readonly [x: number, y: number];

export interface ShoreSketch {
  /** Polygons. They overrun the square a little, so that inside it every edge is real coast. */
  land: SketchPoint[][];
  /** The beach's stretch of the waterline. */
  beach: SketchPoint[];
  /** The beach's point, from which its bearing is taken. */
  spot: SketchPoint;
  widthM: number;
}

export function shoreSketchOf(beachId: string): ShoreSketch {
  const { land, beach, spot, widthM } = sketches.find(({ id }) => id === beachId)!;
  const corners = (steps: Steps) => cornersOf(steps, SKETCH_STEPS_PER_SIDE);
  return { land: land.map(corners), beach: corners(beach), spot: corners(spot)[0]!, widthM };
}
