import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import { MINUTE_MS } from '../../config/durations.ts';
import { ISLAND_TIME_ZONE } from '../../config/island.ts';
import type { IsoDate } from '../../config/model.ts';

// Only the offset is asked of date-fns-tz. Its wall clock passes through the phone's own zone, and so
// comes out an hour late when the island's time falls in the hour that this zone skips in spring.
function wallClock(instant: Date): string {
  const offset = formatInTimeZone(instant, ISLAND_TIME_ZONE, 'xx');
  const offsetMinutes = Number(offset.slice(0, 3)) * 60 + Number(offset[0] + offset.slice(3));
  return new Date(instant.getTime() + offsetMinutes * MINUTE_MS).toISOString();
}

export function islandDate(instant: Date): IsoDate {
  return wallClock(instant).slice(0, 10);
}

/** `HH:mm` on the island. */
export function islandClock(instant: Date): string {
  return wallClock(instant).slice(11, 16);
}
