import type { IsoTime } from '../config/model.ts';

/** Never negative, because a phone's clock can run behind the server's. */
export function ageMs(since: IsoTime, now: Date): number {
  return Math.max(0, now.getTime() - Date.parse(since));
}
