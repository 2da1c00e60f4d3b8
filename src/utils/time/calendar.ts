import { DAY_MS } from '../../config/durations.ts';
import type { IsoDate } from '../../config/model.ts';

// A bare ISO date parses as UTC midnight, and UTC has no clock changes, so every step is one whole day.

export function addDays(date: IsoDate, days: number): IsoDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(earlier: IsoDate, later: IsoDate): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

/** 1 for January. */
export function monthOf(date: IsoDate): number {
  return Number(date.slice(5, 7));
}
