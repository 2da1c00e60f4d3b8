import type { IsoDate, NamedSighting, Point, Reason, ReasonParams, Sighting } from '../../config/model.ts';
import { FORECAST_RULES, SCORE_RULES } from '../../config/rules.ts';
import { daysBetween } from '../time/calendar.ts';
import { haversineKm, KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance.ts';
import { stingRank } from './taxa.ts';

const rules = SCORE_RULES.sighting;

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
    if (!verified || !(daysAgo >= 0 && daysAgo <= rules.withinDays)) continue;
    const reachKm = Math.min(
      rules.withinKm,
      (rules.basePoints - rules.lossPerDay * daysAgo) / rules.lossPerKm,
    );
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

/** The sightings that add points to one beach on one day. */
interface Tally {
  points: number;
  count: number;
  strongest: NamedSighting;
  strongestPoints: number;
  strongestSting: number;
  /** Of those with the worst sting, the strongest. */
  worst: NamedSighting;
  worstPoints: number;
  worstSting: number;
}

function reasonOf(tally: Tally): Reason<'SIGHTING'> {
  const { taxon, km, daysAgo } = tally.strongest;
  const params: ReasonParams['SIGHTING'] = { taxon, km, daysAgo, others: tally.count - 1 };
  if (tally.worstSting > tally.strongestSting) params.worse = tally.worst;
  return { kind: 'SIGHTING', points: Math.min(rules.maxPoints, tally.points), params };
}

/** One reason for each day from today, up to the last on which a sighting adds points. */
export function sightingReasons(beach: Point, index: SightingIndex): (Reason<'SIGHTING'> | undefined)[] {
  const { lat, lon } = beach;
  const { withinKm, withinDays, basePoints, lossPerKm, lossPerDay } = rules;
  const tallies: Tally[] = [];

  for (const sighting of index.get(bandOf(lat)) ?? []) {
    if (lon < sighting.west || lon > sighting.east) continue;
    const km = haversineKm(beach, sighting);
    if (km > withinKm) continue;
    const { taxon, daysAgo, sting } = sighting;
    const named = { taxon, km, daysAgo };
    const lastDay = Math.min(FORECAST_RULES.daysAhead, withinDays - daysAgo);
    for (let day = 0; day <= lastDay; day++) {
      const points = basePoints - lossPerKm * km - lossPerDay * (daysAgo + day);
      if (points <= 0) break;
      const tally = (tallies[day] ??= {
        points: 0,
        count: 0,
        strongest: named,
        strongestPoints: points,
        strongestSting: sting,
        worst: named,
        worstPoints: points,
        worstSting: sting,
      });
      tally.points += points;
      tally.count++;
      if (points > tally.strongestPoints) {
        tally.strongest = named;
        tally.strongestPoints = points;
        tally.strongestSting = sting;
      }
      if (sting > tally.worstSting || (sting === tally.worstSting && points > tally.worstPoints)) {
        tally.worst = named;
        tally.worstPoints = points;
        tally.worstSting = sting;
      }
    }
  }
  return tallies.map(reasonOf);
}
