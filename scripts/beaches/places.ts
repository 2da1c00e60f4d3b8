import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import type { Place } from '../../src/config/places.ts';

/** About 100 m: a town is wider than that, and Nearby shows distances to a tenth of a kilometre. */
const DECIMALS = 3;

export function derivePlaces(folder: string): Place[] {
  const round = (degrees: string) => Number(Number(degrees).toFixed(DECIMALS));
  const byName = new Intl.Collator('ca', { ignorePunctuation: true }).compare;
  return parse<Record<keyof Place, string>>(readFileSync(join(folder, 'places.csv')), { columns: true })
    .map(({ name, lat, lon }) => ({ name, lat: round(lat), lon: round(lon) }))
    .sort((first, second) => byName(first.name, second.name));
}
