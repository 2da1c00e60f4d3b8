import { BEACHES } from '../../config/beaches.ts';
import type { Beach } from '../../config/model.ts';
import { MAP_TOWNS } from '../../config/places.ts';
import { RADIANS_PER_DEGREE } from '../geo/distance.ts';
import { pinRadius } from './pins.ts';
import { distance, type Pixel, plus, toPixel } from './projection.ts';

/** A box, by its middle and how far it reaches each way. */
interface Box extends Pixel {
  reachX: number;
  reachY: number;
}

/** A square that reaches this share of a disc's radius has about its area. */
const SQUARE_IN_DISC = 0.85;

function boxOfDisc({ x, y }: Pixel, radius: number): Box {
  return { x, y, reachX: SQUARE_IN_DISC * radius, reachY: SQUARE_IN_DISC * radius };
}

function pinBoxes(zoom: number): Box[] {
  const radius = pinRadius(zoom);
  return BEACHES.map((beach) => boxOfDisc(toPixel(beach, zoom), radius));
}

function isFree({ x, y, reachX, reachY }: Box, taken: readonly Box[]): boolean {
  return !taken.some(
    (box) => Math.abs(x - box.x) < reachX + box.reachX && Math.abs(y - box.y) < reachY + box.reachY,
  );
}

/** A disc around the jellyfish glyph, whose middle and stroke are in the glyph's own units. */
export const SEEN_BADGE = { radius: 8, edge: 0.75, glyphScale: 0.5, glyphMiddle: 12, glyphStroke: 2.25 };

/** Turned from the way that the beach faces: every seaward place is tried before any on land. */
const BADGE_PLACES = [
  [0, 45, -45, 90, -90],
  [135, -135, 180],
].flatMap((turnsDeg) => [0, 6, 12].flatMap((gap) => turnsDeg.map((turnDeg) => ({ gap, turnDeg }))));

interface SeenBadge {
  beach: Beach;
  /** From the pin's middle. */
  offset: Pixel;
  middle: Pixel;
}

/** Each badge takes the first free place beside its pin. Pins that run together share one. */
export function placeSeenBadges(seen: readonly Beach[], zoom: number): SeenBadge[] {
  const reach = pinRadius(zoom) + SEEN_BADGE.radius;
  const taken = pinBoxes(zoom);
  const marked: Pixel[] = [];
  return seen.flatMap((beach) => {
    const pin = toPixel(beach, zoom);
    if (marked.some((other) => distance(pin, other) < 2 * SEEN_BADGE.radius)) return [];
    const offsets = BADGE_PLACES.map(({ gap, turnDeg }) => {
      const bearing = (beach.facingDeg + turnDeg) * RADIANS_PER_DEGREE;
      return { x: (reach + gap) * Math.sin(bearing), y: -(reach + gap) * Math.cos(bearing) };
    });
    const boxAt = (offset: Pixel): Box => boxOfDisc(plus(pin, offset), SEEN_BADGE.radius);
    const offset = offsets.find((option) => isFree(boxAt(option), taken)) ?? offsets[0]!;
    marked.push(pin);
    taken.push(boxAt(offset));
    return { beach, offset, middle: plus(pin, offset) };
  });
}

export const TOWN_FONT_SIZE = 12;
const LETTER_WIDTH = 0.5 * TOWN_FONT_SIZE;

/** Above, below, right and left, and then the corners. The wider gaps step clear of a town's own beaches. */
const NAME_PLACES = [
  { across: 4, down: 4 },
  { across: 12, down: 4 },
  { across: 4, down: 9 },
].flatMap((gap) =>
  [...[-1, 1].map((y) => ({ x: 0, y })), ...[0, -1, 1].flatMap((y) => [1, -1].map((x) => ({ x, y })))].map(
    (side) => ({ side, ...gap }),
  ),
);

export interface TownLabel {
  name: string;
  dot: Pixel;
  /** The middle of the name. */
  label: Pixel;
}

/** A name takes a free place beside its town, inland if it can, or waits until zooming makes room. */
export function placeTowns(zoom: number, badges: readonly SeenBadge[] = []): TownLabel[] {
  const taken = [...pinBoxes(zoom), ...badges.map(({ middle }) => boxOfDisc(middle, SEEN_BADGE.radius))];
  // A name this close to another town's dot would seem to be that town's.
  const dots = MAP_TOWNS.map((town) => boxOfDisc(toPixel(town, zoom), 8));
  return MAP_TOWNS.flatMap(({ name }, index) => {
    const dot = dots[index]!;
    const otherDots = dots.filter((other) => other !== dot);
    const reachX = (name.length * LETTER_WIDTH) / 2;
    const reachY = TOWN_FONT_SIZE / 2;
    const outward = ({ x, y }: Pixel): number => Number(x * dot.x + y * dot.y > 0);
    const label = [...NAME_PLACES]
      .sort((first, second) => outward(first.side) - outward(second.side))
      .map(({ side, across, down }) => ({
        ...plus(dot, { x: side.x * (reachX + across), y: side.y * (reachY + down) }),
        reachX,
        reachY,
      }))
      .find((box) => isFree(box, otherDots) && isFree(box, taken));
    if (!label) return [];
    taken.push({ ...label, reachX: reachX + 2 * LETTER_WIDTH });
    return { name, dot, label };
  });
}
