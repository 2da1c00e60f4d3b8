import type { Point } from '../../config/model.ts';
import { RADIANS_PER_DEGREE } from '../geo/distance.ts';

export interface Pixel {
  x: number;
  y: number;
}

const ORIGIN: Point = { lat: 39.6, lon: 2.9 };
/** As in Mapbox, so that a zoom level means the same on both maps. */
const WORLD_WIDTH_AT_ZOOM_0 = 512;
const LAT_STRETCH = 1 / Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);

const pixelsPerDegree = (zoom: number): number => (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom) / 360;

/** Counted from the middle of the island. Flat, which on the island is within 1% of Mercator's scale. */
export function toPixel({ lat, lon }: Point, zoom: number): Pixel {
  const scale = pixelsPerDegree(zoom);
  return { x: (lon - ORIGIN.lon) * scale, y: (ORIGIN.lat - lat) * scale * LAT_STRETCH };
}

export function toPoint({ x, y }: Pixel, zoom: number): Point {
  const scale = pixelsPerDegree(zoom);
  return { lat: ORIGIN.lat - y / scale / LAT_STRETCH, lon: ORIGIN.lon + x / scale };
}

export const plus = (a: Pixel, b: Pixel): Pixel => ({ x: a.x + b.x, y: a.y + b.y });
export const minus = (a: Pixel, b: Pixel): Pixel => ({ x: a.x - b.x, y: a.y - b.y });
export const distance = (a: Pixel, b: Pixel): number => Math.hypot(a.x - b.x, a.y - b.y);

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));
