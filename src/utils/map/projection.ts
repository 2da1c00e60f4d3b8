import type { Point } from '../../config/model.ts';
import { RADIANS_PER_DEGREE } from '../geo/distance.ts';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Projection {
  toPixel(point: Point): Pixel;
  toPoint(pixel: Pixel): Point;
}

export function boundsOf(points: readonly Point[]): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  return {
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
}

const toTenth = (value: number): number => Math.round(value * 10) / 10;

/** Centres the bounds in a view, as large as the margin allows. Flat, which at this size is true to a pixel. */
export function fitProjection(
  { south, west, north, east }: Bounds,
  width: number,
  height: number,
  margin: number,
): Projection {
  const midLat = (south + north) / 2;
  const midLon = (west + east) / 2;
  const lonScale = Math.cos(midLat * RADIANS_PER_DEGREE);
  const perLat = Math.min(
    (width - 2 * margin) / ((east - west) * lonScale),
    (height - 2 * margin) / (north - south),
  );
  const perLon = perLat * lonScale;
  return {
    toPixel: ({ lat, lon }) => ({
      x: toTenth(width / 2 + (lon - midLon) * perLon),
      y: toTenth(height / 2 - (lat - midLat) * perLat),
    }),
    toPoint: ({ x, y }) => ({
      lat: midLat - (y - height / 2) / perLat,
      lon: midLon + (x - width / 2) / perLon,
    }),
  };
}
