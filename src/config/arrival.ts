import { MINUTE_MS, SECOND_MS } from './durations.ts';
import type { Point } from './model.ts';

export const ARRIVAL_RULES = {
  /** iOS watches 20 regions in all, and the wide one is among them. */
  circles: { ios: 19, android: 20 },
  /** The wide region is centred on a grid of this many steps to a degree, about a kilometre each. */
  gridStepsPerDegree: 100,
  /** iOS refuses a region over a size that it does not publish, and expo-location then retries without end. */
  maxWideRadiusM: 100_000,
  /** The systems watch by Wi-Fi and masts, so a true Enter can come a little early. It does not come twice. */
  earlyEnterM: 200,
  /** iOS gives a background start about ten seconds, which the two waits share. */
  fixWaitMs: 4 * SECOND_MS,
  refreshWaitMs: 4 * SECOND_MS,
  lastKnownMaxAgeMs: 5 * MINUTE_MS,
} as const;

export interface Region extends Point {
  radiusM: number;
}

/** One geofence of a beach. */
export interface Circle extends Region {
  id: string;
}

/** The system's word that the phone is inside or outside a region. It repeats this on each registering and start. */
export interface Crossing {
  id: string;
  entered: boolean;
}
