import type { Level } from '@/config/model';

/** Each level's outline as an SVG path, of about equal weight for one radius. */
export const LEVEL_SHAPES: Record<Level, (x: number, y: number, r: number) => string> = {
  LOW: (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`,
  WATCH: (x, y, r) => `M${x} ${y - 1.125 * r}l${1.25 * r} ${2.125 * r}h${-2.5 * r}z`,
  ELEVATED: (x, y, r) =>
    `M${x} ${y - 1.25 * r}l${1.25 * r} ${1.25 * r}l${-1.25 * r} ${1.25 * r}l${-1.25 * r} ${-1.25 * r}z`,
  NONE: (x, y, r) => `M${x - 0.875 * r} ${y - 0.875 * r}h${1.75 * r}v${1.75 * r}h${-1.75 * r}z`,
};

const TENTACLE = 'q-2 2.5 0 5t0 5';

/** A jellyfish, to be stroked in a box of 24. Every step is relative, so it can follow any move. */
export const SEEN_PATH = `m3 12a9 9 0 0 1 18 0zm4 0${TENTACLE}m5 -10${TENTACLE}m5 -10${TENTACLE}`;
