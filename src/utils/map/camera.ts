import type { Point } from '../../config/model.ts';
import { OUTLINE } from '../../config/outline.ts';
import { clamp, distance, minus, type Pixel, plus, toPixel, toPoint } from './projection.ts';

/** The point in the middle of the view. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The stretch of a view's height that nothing covers. */
export interface Band {
  top: number;
  bottom: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Puts the two closest beaches a thumb's width apart. */
export const MAX_ZOOM = 15;
/** Room for a pin and its ring at the view's edge. */
const MARGIN = 18;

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

export const ISLAND_BOUNDS = boundsOf(OUTLINE.flat().map(([lon, lat]) => ({ lat, lon })));

const middleOf = ({ width, height }: Size): Pixel => ({ x: width / 2, y: height / 2 });

/** What to add to a pixel of the map to place it in the view. */
export function viewOffset(camera: Camera, size: Size): Pixel {
  return minus(middleOf(size), toPixel(camera, camera.zoom));
}

export function toView(point: Point, camera: Camera, size: Size): Pixel {
  return plus(toPixel(point, camera.zoom), viewOffset(camera, size));
}

export function fromView(pixel: Pixel, camera: Camera, size: Size): Point {
  return toPoint(minus(pixel, viewOffset(camera, size)), camera.zoom);
}

/** The camera that shows `point` at `pixel` of the view. */
function showing(point: Point, pixel: Pixel, zoom: number, size: Size): Camera {
  return { ...toPoint(plus(toPixel(point, zoom), minus(middleOf(size), pixel)), zoom), zoom };
}

/** Shows the bounds as large as they fit below `top`. */
export function fitCamera({ south, west, north, east }: Bounds, size: Size, top: number): Camera {
  const span = minus(toPixel({ lat: south, lon: east }, 0), toPixel({ lat: north, lon: west }, 0));
  const scale = Math.min((size.width - 2 * MARGIN) / span.x, (size.height - top - 2 * MARGIN) / span.y);
  const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return showing(middle, { x: size.width / 2, y: (size.height + top) / 2 }, Math.log2(scale), size);
}

/** A drag, a pinch or a turn of the wheel: what lay under `from` comes to lie under `to`. */
export interface Move {
  from: Pixel;
  to: Pixel;
  zoomBy: number;
}

/** The island cannot be lost: the middle stays over it, and zooming right out ends at `home`. */
export function moveCamera(camera: Camera, { from, to, zoomBy }: Move, size: Size, home: Camera): Camera {
  const least = Math.min(home.zoom, camera.zoom);
  const zoom = clamp(camera.zoom + zoomBy, least, MAX_ZOOM);
  const { lat, lon } = showing(fromView(from, camera, size), to, zoom, size);
  // Zooming out beyond the limit is spent on sliding home, so that a pinch never makes the map jump.
  const pull = clamp(4 * (least - camera.zoom - zoomBy), 0, 1);
  return {
    lat: clamp(lat + pull * (home.lat - lat), ISLAND_BOUNDS.south, ISLAND_BOUNDS.north),
    lon: clamp(lon + pull * (home.lon - lon), ISLAND_BOUNDS.west, ISLAND_BOUNDS.east),
    zoom,
  };
}

/** Pans no further than it takes to show the point within the band. */
export function bringIntoView(camera: Camera, point: Point, size: Size, { top, bottom }: Band): Camera {
  const at = toView(point, camera, size);
  const inset = Math.min(MARGIN, (bottom - top) / 2);
  const to = { x: clamp(at.x, MARGIN, size.width - MARGIN), y: clamp(at.y, top + inset, bottom - inset) };
  return to.x === at.x && to.y === at.y ? camera : showing(point, to, camera.zoom, size);
}

/** Where a zoom button takes hold: at a beach in view, since the middle of the view is often empty land. */
export function zoomPivot(camera: Camera, size: Size, beaches: readonly Point[], selected?: Point): Pixel {
  const middle = middleOf(size);
  const inView = (points: readonly Point[]): Pixel[] =>
    points
      .map((point) => toView(point, camera, size))
      .filter(({ x, y }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height)
      .sort((first, second) => distance(first, middle) - distance(second, middle));
  return inView(selected ? [selected] : [])[0] ?? inView(beaches)[0] ?? middle;
}
