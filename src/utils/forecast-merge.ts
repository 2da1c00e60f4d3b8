import type { ForecastDay, IsoDate } from '../config/model.ts';

/** A row replaces an older one for its cell and date, a missing row leaves the old one to age. */
export function mergeForecastDays(
  stored: readonly ForecastDay[],
  incoming: readonly ForecastDay[],
  keepFrom: IsoDate,
): ForecastDay[] {
  const rows = new Map<string, ForecastDay>();
  for (const row of [...stored, ...incoming]) {
    if (row.date >= keepFrom) rows.set(`${row.cellId} ${row.date}`, row);
  }
  return [...rows.values()];
}
