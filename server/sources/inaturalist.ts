import * as v from 'valibot';

import { IsoDateSchema } from '../../src/api/contract.ts';
import type { IsoDate, Point, Sighting } from '../../src/config/model.ts';
import { SCORE_RULES } from '../../src/config/rules.ts';
import { addDays } from '../../src/utils/time/calendar.ts';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../../src/utils/geo/distance.ts';
import { parseReply } from './provider-client.ts';

/** True jellyfish (Scyphozoa), box jellyfish (Cubozoa) and the Portuguese man o' war. */
const JELLYFISH_TAXA = [48332, 68095, 117302];
const MAX_VAGUENESS_M = 2000;
const PAGE_SIZE = 200;
const MAX_PAGES = 5;
const FIELDS =
  'id,observed_on,location,obscured,public_positional_accuracy,quality_grade,captive,' +
  'taxon.id,taxon.name,taxon.ancestor_ids,photos.id';

export interface Box {
  swlat: number;
  swlng: number;
  nelat: number;
  nelng: number;
}

/** Holds every place from which a sighting could add points at one of the beaches. */
export function boxAround(beaches: readonly Point[]): Box {
  const lats = beaches.map((beach) => beach.lat);
  const lons = beaches.map((beach) => beach.lon);
  const latMargin = SCORE_RULES.sighting.withinKm / KM_PER_DEGREE;
  const lonMargin = latMargin / Math.cos(Math.max(...lats) * RADIANS_PER_DEGREE);
  return {
    swlat: Math.floor((Math.min(...lats) - latMargin) * 100) / 100,
    swlng: Math.floor((Math.min(...lons) - lonMargin) * 100) / 100,
    nelat: Math.ceil((Math.max(...lats) + latMargin) * 100) / 100,
    nelng: Math.ceil((Math.max(...lons) + lonMargin) * 100) / 100,
  };
}

function oldestSightingDate(today: IsoDate): IsoDate {
  return addDays(today, -SCORE_RULES.sighting.withinDays);
}

export function inSightingWindow(sightings: readonly Sighting[], today: IsoDate): Sighting[] {
  const oldest = oldestSightingDate(today);
  return sightings.filter(({ observedOn }) => observedOn >= oldest && observedOn <= today);
}

const PageSchema = v.object({ results: v.array(v.unknown()) });

/** What any record that answers the query has, whether or not it is kept. */
const RecordSchema = v.object({
  id: v.pipe(v.number(), v.safeInteger()),
  observed_on: IsoDateSchema,
  location: v.pipe(v.string(), v.regex(/^-?\d+(\.\d+)?, ?-?\d+(\.\d+)?$/)),
  quality_grade: v.picklist(['research', 'needs_id', 'casual']),
  taxon: v.object({
    id: v.number(),
    name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(100)),
    ancestor_ids: v.pipe(v.array(v.number()), v.nonEmpty()),
  }),
  photos: v.pipe(v.array(v.unknown()), v.nonEmpty()),
});

// The API ignores a filter that it cannot read, so each one is applied again here.
const VerifiedJellyfishSchema = v.object({
  ...RecordSchema.entries,
  quality_grade: v.literal('research'),
  obscured: v.nullish(v.literal(false)),
  captive: v.nullish(v.literal(false)),
  public_positional_accuracy: v.nullish(v.pipe(v.number(), v.maxValue(MAX_VAGUENESS_M))),
  taxon: v.pipe(
    RecordSchema.entries.taxon,
    v.check((taxon) => JELLYFISH_TAXA.some((id) => id === taxon.id || taxon.ancestor_ids.includes(id))),
  ),
});

function toSighting(record: unknown, box: Box): Sighting | null {
  const parsed = v.safeParse(VerifiedJellyfishSchema, record);
  if (!parsed.success) return null;
  const { id, location, observed_on: observedOn, taxon } = parsed.output;
  const [lat, lon] = location.split(',').map(Number) as [number, number];
  const inBox = lat >= box.swlat && lat <= box.nelat && lon >= box.swlng && lon <= box.nelng;
  return inBox ? { id: String(id), lat, lon, observedOn, taxon: taxon.name, verified: true } : null;
}

/** Fetches the whole window, because records gain and lose research grade days after their upload. */
export async function fetchSightings(
  getPage: (query: Record<string, string>) => Promise<unknown>,
  box: Box,
  today: IsoDate,
): Promise<{ sightings: Sighting[]; complete: boolean }> {
  const query: Record<string, string> = {
    ...Object.fromEntries(Object.entries(box).map(([edge, degrees]) => [edge, String(degrees)])),
    taxon_id: JELLYFISH_TAXA.join(),
    quality_grade: 'research',
    photos: 'true',
    captive: 'false',
    geoprivacy: 'open',
    taxon_geoprivacy: 'open',
    d1: oldestSightingDate(today),
    order_by: 'id',
    order: 'asc',
    per_page: String(PAGE_SIZE),
    fields: FIELDS,
  };

  const found = new Map<string, Sighting>();
  let complete = false;
  for (let page = 0; page < MAX_PAGES && !complete; page++) {
    const { results } = parseReply(PageSchema, await getPage({ ...query }));
    const records = results.filter((record) => v.is(RecordSchema, record));
    // Passing this off as an empty page would say that no jellyfish were seen.
    if (results.length > 0 && records.length === 0) throw new Error('no record in the reply can be read');

    for (const record of records.slice(0, PAGE_SIZE)) {
      const sighting = toSighting(record, box);
      if (sighting) found.set(sighting.id, sighting);
      query.id_above = String(record.id);
    }
    complete = results.length < PAGE_SIZE;
  }
  return { sightings: inSightingWindow([...found.values()], today), complete };
}
