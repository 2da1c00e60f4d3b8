import { SECOND_MS } from './durations.ts';
import type { IsoTime, Point } from './model.ts';

export const FIX_TIMEOUT_MS = 20 * SECOND_MS;

export interface Position extends Point {
  errorM: number;
}

export interface Fix extends Position {
  /** When the app received it. */
  takenAt: IsoTime;
}

export interface LocationPermission {
  granted: boolean;
  canAskAgain: boolean;
}

export type Whereabouts = { kind: 'fix'; fix: Fix } | { kind: 'denied'; canAsk: boolean } | { kind: 'noFix' };

/** Why the arrival notification is not working. A refusal switches it off; `unavailable` only pauses it. */
export const ARRIVAL_BLOCKS = [
  'notifications',
  'location',
  'preciseLocation',
  'backgroundLocation',
  'unavailable',
] as const;
export type ArrivalBlock = (typeof ARRIVAL_BLOCKS)[number];
