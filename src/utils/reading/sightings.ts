import type { IsoDate, Point, Reason, Sighting } from '../../config/model.ts';
import { FORECAST_RULES, SCORE_RULES } from '../../config/rules.ts';
import { daysBetween } from '../calendar.ts';
import { haversineKm, KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo.ts';

const rules = SCORE_RULES.sighting;

export interface RecentSighting extends Point {
  id: string;
  taxon: string;
  daysAgo: number;
  /** How far it still adds points today, in degrees of latitude, and the band that this spans. */
  reachDeg: number;
  south: number;
  north: number;
}

/** Flat-earth distances are well under 1% off at this range; the margin keeps them from cutting too much. */
const REACH_MARGIN = 1.02;

/** The sightings that can count today, each once, in a fixed order so that sums never depend on input order. */
export function recentSightings(sightings: readonly Sighting[], today: IsoDate): RecentSighting[] {
  const byId = new Map<string, RecentSighting>();
  for (const { id, lat, lon, taxon, observedOn, verified } of sightings) {
    const daysAgo = daysBetween(observedOn, today);
    if (!verified || !(daysAgo >= 0 && daysAgo <= rules.withinDays)) continue;
    const reachKm = Math.min(
      rules.withinKm,
      (rules.basePoints - rules.lossPerDay * daysAgo) / rules.lossPerKm,
    );
    const reachDeg = (reachKm * REACH_MARGIN) / KM_PER_DEGREE;
    byId.set(id, { id, lat, lon, taxon, daysAgo, reachDeg, south: lat - reachDeg, north: lat + reachDeg });
  }
  return [...byId.values()].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** One reason for each day from today, with a gap where no sighting adds points. */
export function sightingReasons(
  beach: Point,
  recent: readonly RecentSighting[],
): (Reason<'SIGHTING'> | undefined)[] {
  const { lat, lon } = beach;
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const reasons: Reason<'SIGHTING'>[] = [];
  const strongestPoints: number[] = [];

  for (const sighting of recent) {
    // Most pairs are far apart, and plain arithmetic rules them out before any trigonometry.
    if (lat < sighting.south || lat > sighting.north) continue;
    const eastDeg = (sighting.lon - lon) * lonScale;
    const northDeg = sighting.lat - lat;
    if (eastDeg * eastDeg + northDeg * northDeg > sighting.reachDeg * sighting.reachDeg) continue;

    const km = haversineKm(beach, sighting);
    if (km > rules.withinKm) continue;
    const { taxon, daysAgo } = sighting;
    const lastDay = Math.min(FORECAST_RULES.daysAhead, rules.withinDays - daysAgo);
    for (let day = 0; day <= lastDay; day++) {
      const points = rules.basePoints - rules.lossPerKm * km - rules.lossPerDay * (daysAgo + day);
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

  for (const reason of reasons) reason.points = Math.min(rules.maxPoints, reason.points);
  return reasons;
}
