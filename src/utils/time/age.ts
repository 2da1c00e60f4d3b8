import type { IsoTime } from '../../config/model.ts';
import { CLOCK_TOLERANCE_MS } from '../../config/rules.ts';

/** Never negative, because two clocks never quite agree. */
export function ageMs(since: IsoTime, now: Date): number {
  return Math.max(0, now.getTime() - Date.parse(since));
}

/** What is dated this far ahead was dated by another clock, so it may be of any age. */
export function isAhead(time: IsoTime, now: Date): boolean {
  return Date.parse(time) - now.getTime() > CLOCK_TOLERANCE_MS;
}

/** Whether its age is known, and within the limit. */
export function isFresh(time: IsoTime | null | undefined, maxAgeMs: number, now: Date): boolean {
  return !!time && !isAhead(time, now) && ageMs(time, now) <= maxAgeMs;
}

/** Also due when `last` is in the future: a clock that was set back must not hold up refreshes. */
export function isDue(last: IsoTime | null | undefined, everyMs: number, now: Date): boolean {
  if (!last) return true;
  const sinceMs = now.getTime() - Date.parse(last);
  return sinceMs < 0 || sinceMs >= everyMs;
}

export function shifted(time: IsoTime, byMs: number): IsoTime {
  return new Date(Date.parse(time) + byMs).toISOString();
}
