import type { ForecastDay, IsoDate } from '../../config/model.ts';

/** A row replaces an older one for its cell and date, a missing row leaves the old one to age. */
export function mergeForecastDays<Row extends Pick<ForecastDay, 'cellId' | 'date'>>(
  stored: readonly Row[],
  incoming: readonly Row[],
  keepFrom: IsoDate,
): Row[] {
  const rows = new Map<string, Row>();
  for (const row of [...stored, ...incoming]) {
    if (row.date >= keepFrom) rows.set(`${row.cellId} ${row.date}`, row);
  }
  return [...rows.values()];
}
