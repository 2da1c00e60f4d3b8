import type { IsoTime } from '../../config/model.ts';

/** Never negative, because a phone's clock can run behind the server's. */
export function ageMs(since: IsoTime, now: Date): number {
  return Math.max(0, now.getTime() - Date.parse(since));
}

/** Also due when `last` is in the future: a clock that was set back must not hold up refreshes. */
export function isDue(last: IsoTime | null | undefined, everyMs: number, now: Date): boolean {
  if (!last) return true;
  const sinceMs = now.getTime() - Date.parse(last);
  return sinceMs < 0 || sinceMs >= everyMs;
}
