import type { IsoDate, Point, Reason, Sighting } from '../../config/model.ts';
import { FORECAST_RULES, SCORE_RULES } from '../../config/rules.ts';
import { daysBetween } from '../time/calendar.ts';
import { haversineKm, KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance.ts';

const rules = SCORE_RULES.sighting;

interface RecentSighting extends Point {
  id: string;
  taxon: string;
  daysAgo: number;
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
    byId.set(id, { id, lat, lon, taxon, daysAgo, south, north, west, east });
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

/** One reason for each day from today, with a gap where no sighting adds points. */
export function sightingReasons(beach: Point, index: SightingIndex): (Reason<'SIGHTING'> | undefined)[] {
  const { lat, lon } = beach;
  const { withinKm, withinDays, basePoints, lossPerKm, lossPerDay, maxPoints } = rules;
  const reasons: Reason<'SIGHTING'>[] = [];
  const strongestPoints: number[] = [];

  for (const sighting of index.get(bandOf(lat)) ?? []) {
    if (lon < sighting.west || lon > sighting.east) continue;
    const km = haversineKm(beach, sighting);
    if (km > withinKm) continue;
    const { taxon, daysAgo } = sighting;
    const lastDay = Math.min(FORECAST_RULES.daysAhead, withinDays - daysAgo);
    for (let day = 0; day <= lastDay; day++) {
      const points = basePoints - lossPerKm * km - lossPerDay * (daysAgo + day);
      if (points <= 0) break;
      const reason = reasons[day];
      if (!reason) {
        reasons[day] = { kind: 'SIGHTING', points, params: { taxon, km, daysAgo, others: 0 } };
        strongestPoints[day] = points;
        continue;
      }
      reason.points += points;
      reason.params.others++;
      if (points > strongestPoints[day]!) {
        reason.params = { taxon, km, daysAgo, others: reason.params.others };
        strongestPoints[day] = points;
      }
    }
  }

  for (const reason of reasons) reason.points = Math.min(maxPoints, reason.points);
  return reasons;
}
