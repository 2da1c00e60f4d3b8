import type { Reason } from '../../config/model.ts';
import { SCORE_RULES } from '../../config/rules.ts';
import { RADIANS_PER_DEGREE } from '../geo/distance.ts';

// Each mark is drawn for weather from the north with its tip at the origin, and then turned by its bearing.

const HEAD = 'M-3.5 -4.5L0 0L3.5 -4.5';

export const ARROW_PATHS = {
  WIND_ONSHORE: `M0 -30V0${HEAD}`,
  SWELL_SHOREWARD: `M0 -30q-3.5 2.75 0 5.5t0 5.5t0 5.5t0 5.5V0${HEAD}`,
} as const;

export interface Arrow {
  kind: keyof typeof ARROW_PATHS;
  fromDeg: number;
  /** A step clockwise around the beach, which keeps two arrows from one bearing apart. */
  aside: number;
}

const ASIDE = 5.5;

/** An arrow for the wind and one for the waves, where they add points. */
export function arrowsFor(reasons: readonly Reason[]): Arrow[] {
  const arrows = reasons.flatMap(({ kind, params }) =>
    kind === 'WIND_ONSHORE' || kind === 'SWELL_SHOREWARD' ? { kind, fromDeg: params.fromDeg, aside: 0 } : [],
  );
  const [first, second] = arrows;
  if (!first || !second) return arrows;
  // Each steps away from the other, so that they never cross.
  const aside = Math.sin((second.fromDeg - first.fromDeg) * RADIANS_PER_DEGREE) < 0 ? -ASIDE : ASIDE;
  return [
    { ...first, aside: -aside },
    { ...second, aside },
  ];
}

/** The sector from which weather adds points. */
export function fanPath(radius: number): string {
  const half = SCORE_RULES.wind.withinDeg * RADIANS_PER_DEGREE;
  const [x, y] = [radius * Math.sin(half), -radius * Math.cos(half)];
  return `M0 0L${-x} ${y}A${radius} ${radius} 0 0 1 ${x} ${y}Z`;
}
