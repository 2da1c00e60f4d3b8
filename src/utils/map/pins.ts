import type { Beach, Level, Point } from '../../config/model.ts';
import { clamp, distance, minus, type Pixel, toPixel } from './projection.ts';

export interface Pin {
  beach: Beach;
  level: Level;
}

/** Where pins overlap, the worse level must be the one that shows. */
export const DRAWING_ORDER: readonly Level[] = ['LOW', 'NONE', 'WATCH', 'ELEVATED'];

/** Pins grow steadily between these two, as zooming makes room for them. */
export const SMALLEST_PIN = { zoom: 7.5, radius: 4 };
export const LARGEST_PIN = { zoom: 12.5, radius: 10 };

export function pinRadius(zoom: number): number {
  const share = clamp((zoom - SMALLEST_PIN.zoom) / (LARGEST_PIN.zoom - SMALLEST_PIN.zoom), 0, 1);
  // Quarters are exact in binary, which keeps the numbers in a path short.
  return Math.round(4 * (SMALLEST_PIN.radius + share * (LARGEST_PIN.radius - SMALLEST_PIN.radius))) / 4;
}

/** From the edge of a pin, so that even the smallest is a 44 pt target. */
const REACH = 18;
/** A pin's outline is drawn astride its edge, and is part of what is seen. */
const OUTLINE_REACH = 0.5;

/** The right half of each level's shape at radius 1, clockwise from the top. Low is a circle. */
const HALF_SHAPES: Record<Exclude<Level, 'LOW'>, readonly Pixel[]> = {
  WATCH: [
    { x: 0, y: -1.125 },
    { x: 1.25, y: 1 },
    { x: 0, y: 1 },
  ],
  ELEVATED: [
    { x: 0, y: -1.25 },
    { x: 1.25, y: 0 },
    { x: 0, y: 1.25 },
  ],
  NONE: [
    { x: 0, y: -0.875 },
    { x: 0.875, y: -0.875 },
    { x: 0.875, y: 0.875 },
    { x: 0, y: 0.875 },
  ],
};

/** How far a pixel, given from a pin's middle, lies outside that pin. */
function gapToPin(level: Level, offset: Pixel, radius: number): number {
  if (level === 'LOW') return Math.max(0, Math.hypot(offset.x, offset.y) - radius);
  const spot = { x: Math.abs(offset.x) / radius, y: offset.y / radius };
  const corners = HALF_SHAPES[level];
  let outside = false;
  let gap = Infinity;
  for (let index = 1; index < corners.length; index++) {
    const side = minus(corners[index]!, corners[index - 1]!);
    const { x, y } = minus(spot, corners[index - 1]!);
    const along = clamp((x * side.x + y * side.y) / (side.x ** 2 + side.y ** 2), 0, 1);
    outside ||= side.x * y < side.y * x;
    gap = Math.min(gap, Math.hypot(x - along * side.x, y - along * side.y));
  }
  return outside ? gap * radius : 0;
}

/** The pin that is seen at a tap, or else the one whose edge is nearest, which is never a hidden one. */
export function pinAt(tap: Point, pins: readonly Pin[], zoom: number): Pin | undefined {
  const radius = pinRadius(zoom);
  const at = toPixel(tap, zoom);
  return pins
    .map((pin) => {
      const middle = toPixel(pin.beach, zoom);
      return {
        pin,
        gap: Math.max(OUTLINE_REACH, gapToPin(pin.level, minus(at, middle), radius)),
        layer: DRAWING_ORDER.indexOf(pin.level),
        offCentre: distance(at, middle),
      };
    })
    .filter(({ gap }) => gap <= REACH)
    .sort((a, b) => a.gap - b.gap || b.layer - a.layer || a.offCentre - b.offCentre)[0]?.pin;
}
