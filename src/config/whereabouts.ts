import type { IsoTime, Point } from './model.ts';

export interface Fix extends Point {
  errorM: number;
  takenAt: IsoTime;
}

export type Whereabouts = { kind: 'fix'; fix: Fix } | { kind: 'denied'; canAsk: boolean } | { kind: 'noFix' };

/** Why the arrival notification switched itself off. */
export const ARRIVAL_BLOCKS = ['notifications', 'location', 'backgroundLocation', 'unavailable'] as const;
export type ArrivalBlock = (typeof ARRIVAL_BLOCKS)[number];
