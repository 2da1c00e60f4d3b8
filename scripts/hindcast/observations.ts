import { join } from 'node:path';

import type { Beach, ForecastDay, IsoDate } from '../../src/config/model.ts';
import { haversineKm } from '../../src/utils/geo/distance.ts';
import { identifier, number, orMissing } from './columns.ts';
import { date } from './date-column.ts';
import { readTable } from './table.ts';

/** Barcelona's Raval weather station, whose wind stands for every beach within reach. */
const STATION = { lat: 41.3839, lon: 2.16775 };
const STATION_REACH_KM = 40;
/** The station gives gusts; the score expects the day's highest sustained speed. */
const GUST_FACTOR = 1.5;
const CELL_ID = 'station';

export interface BeachDay {
  date: IsoDate;
  beach: Beach;
  pelagia: boolean;
  anySpecies: boolean;
  /** Missing where the station cannot speak for this beach and day. It can still be a sighting. */
  weather: ForecastDay | undefined;
}

/** By id; null for a beach without a position or a bearing. */
function readBeaches(folder: string): Map<string, Beach | null> {
  const columns = {
    beach_id: identifier,
    lat: orMissing(number(-90, 90)),
    lon: orMissing(number(-180, 180)),
    facing_deg: orMissing(number(0, 360)),
  };
  return new Map(
    readTable(join(folder, 'beaches.csv'), columns, ['beach_id']).map(
      ({ beach_id: id, lat, lon, facing_deg }) => [
        id,
        lat === null || lon === null || facing_deg === null
          ? null
          : // The score reads nothing else of a beach.
            ({ id, lat, lon, facingDeg: facing_deg, cellId: CELL_ID } as Beach),
      ],
    ),
  );
}

function readWeather(folder: string): Map<IsoDate, ForecastDay> {
  const columns = { date, gust_kmh: orMissing(number(0, 400)), wind_from_deg: orMissing(number(0, 360)) };
  const weather = new Map<IsoDate, ForecastDay>();
  for (const row of readTable(join(folder, 'wind-2023.csv'), columns, ['date'])) {
    if (row.gust_kmh === null || row.wind_from_deg === null) continue;
    weather.set(row.date, {
      cellId: CELL_ID,
      date: row.date,
      windSpeedMaxKmh: row.gust_kmh / GUST_FACTOR,
      windDirDominantDeg: row.wind_from_deg,
      // No waves were measured on these days.
      waveHeightMaxM: 0,
      waveDirDominantDeg: 0,
      fetchedAt: `${row.date}T10:00:00.000Z`,
    });
  }
  return weather;
}

/** Every observation at a beach that has a bearing, sorted so that a seed picks the same ones from any file order. */
export function readBeachDays(folder: string): BeachDay[] {
  const beaches = readBeaches(folder);
  const weather = readWeather(folder);
  const columns = { date, beach_id: identifier, level: number(0, 3), pelagia: number(0, 3) };
  const rows = readTable(join(folder, 'beach-days-2023.csv'), columns, ['date', 'beach_id']).sort(
    (first, second) => (first.date + first.beach_id < second.date + second.beach_id ? -1 : 1),
  );

  return rows.flatMap((row) => {
    const beach = beaches.get(row.beach_id);
    if (beach === undefined)
      throw new Error(`beach-days-2023.csv: beach_id ${row.beach_id} is not in beaches.csv.`);
    if (beach === null) return [];
    return {
      date: row.date,
      beach,
      pelagia: row.pelagia > 0,
      anySpecies: row.level > 0,
      weather: haversineKm(STATION, beach) <= STATION_REACH_KM ? weather.get(row.date) : undefined,
    };
  });
}
