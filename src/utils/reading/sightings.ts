import type { IsoDate, NamedSighting, Point, Reason, ReasonParams, Sighting } from '../../config/model.ts';
import { FORECAST_RULES, SCORE_RULES } from '../../config/rules.ts';
import { daysBetween } from '../time/calendar.ts';
import { haversineKm, KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance.ts';
import { stingRank } from './taxa.ts';

const { withinKm, withinDays, basePoints, lossPerKm, lossPerDay, maxPoints } = SCORE_RULES.sighting;

interface RecentSighting extends Point {
  id: string;
  taxon: string;
  daysAgo: number;
  sting: number;
  /** The box outside which it adds no points. */
  south: number;
  north: number;
  west: number;
  east: number;
}

/** For each band of latitude, the sightings that reach into it. */
export type SightingIndex = ReadonlyMap<number, readonly RecentSighting[]>;

/** About 2 km. A beach then looks at a quarter of the island's sightings. */
const BAND_DEG = 0.02;
const bandOf = (lat: number): number => Math.floor(lat / BAND_DEG);

/** Flat-earth distances are well under 1% off at this range; the margin keeps them from cutting too much. */
const REACH_MARGIN = 1.02;

/** The sightings that can count today, each once, in a fixed order so that sums never depend on input order. */
function recentSightings(sightings: readonly Sighting[], today: IsoDate): RecentSighting[] {
  const byId = new Map<string, RecentSighting>();
  const stings = new Map<string, number>();
  for (const { id, lat, lon, taxon, observedOn, verified } of sightings) {
    const daysAgo = daysBetween(observedOn, today);
    if (!verified || !(daysAgo >= 0 && daysAgo <= withinDays)) continue;
    const reachKm = Math.min(withinKm, (basePoints - lossPerDay * daysAgo) / lossPerKm);
    const latReach = (reachKm * REACH_MARGIN) / KM_PER_DEGREE;
    const lonReach = latReach / Math.cos(lat * RADIANS_PER_DEGREE);
    const [south, north, west, east] = [lat - latReach, lat + latReach, lon - lonReach, lon + lonReach];
    const sting = stings.get(taxon) ?? stingRank(taxon);
    stings.set(taxon, sting);
    byId.set(id, { id, lat, lon, taxon, daysAgo, sting, south, north, west, east });
  }
  return [...byId.values()].sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function indexSightings(sightings: readonly Sighting[], today: IsoDate): SightingIndex {
  const bands = new Map<number, RecentSighting[]>();
  for (const sighting of recentSightings(sightings, today)) {
    const northmost = bandOf(sighting.north);
    for (let band = bandOf(sighting.south); band <= northmost; band++) {
      const inBand = bands.get(band);
      if (inBand) inBand.push(sighting);
      else bands.set(band, [sighting]);
    }
  }
  return bands;
}

/** A sighting as it bears on one beach. */
interface NearSighting extends NamedSighting {
  sting: number;
  pointsToday: number;
}

function sightingsNear(beach: Point, index: SightingIndex): NearSighting[] {
  const { lat, lon } = beach;
  const inBand = index.get(bandOf(lat)) ?? [];
  const near: NearSighting[] = [];
  for (let place = 0; place < inBand.length; place++) {
    const sighting = inBand[place]!;
    if (lon < sighting.west || lon > sighting.east || lat < sighting.south || lat > sighting.north) continue;
    const km = haversineKm(beach, sighting);
    const { taxon, daysAgo, sting } = sighting;
    const pointsToday = basePoints - lossPerKm * km - lossPerDay * daysAgo;
    if (km <= withinKm && pointsToday > 0) near.push({ taxon, km, daysAgo, sting, pointsToday });
  }
  return near;
}

function reasonOn(daysAhead: number, near: readonly NearSighting[]): Reason<'SIGHTING'> | undefined {
  let sum = 0;
  let count = 0;
  let strongest: NearSighting | undefined;
  let strongestPoints = 0;
  // Of those with the worst sting, the strongest.
  let worst: NearSighting | undefined;
  let worstPoints = 0;
  const faded = lossPerDay * daysAhead;
  const oldestDaysAgo = withinDays - daysAhead;
  for (let place = 0; place < near.length; place++) {
    const sighting = near[place]!;
    const points = sighting.pointsToday - faded;
    if (points <= 0 || sighting.daysAgo > oldestDaysAgo) continue;
    sum += points;
    count++;
    if (points > strongestPoints) {
      strongest = sighting;
      strongestPoints = points;
    }
    if (!worst || sighting.sting > worst.sting || (sighting.sting === worst.sting && points > worstPoints)) {
      worst = sighting;
      worstPoints = points;
    }
  }
  if (!strongest || !worst) return undefined;

  const { taxon, km, daysAgo } = strongest;
  const params: ReasonParams['SIGHTING'] = { taxon, km, daysAgo, others: count - 1 };
  if (worst.sting > strongest.sting)
    params.worse = { taxon: worst.taxon, km: worst.km, daysAgo: worst.daysAgo };
  return { kind: 'SIGHTING', points: sum < maxPoints ? sum : maxPoints, params };
}

/** One reason for each day from today, up to the last on which a sighting adds points. */
export function sightingReasons(beach: Point, index: SightingIndex): Reason<'SIGHTING'>[] {
  const near = sightingsNear(beach, index);
  const reasons: Reason<'SIGHTING'>[] = [];
  for (let ahead = 0; ahead <= FORECAST_RULES.daysAhead; ahead++) {
    const reason = reasonOn(ahead, near);
    if (!reason) break;
    reasons.push(reason);
  }
  return reasons;
}
