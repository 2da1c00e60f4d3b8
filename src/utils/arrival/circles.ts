import type { Circle } from '../../config/arrival.ts';
import { currentBeachId } from '../../config/beaches.ts';
import type { Beach, Point } from '../../config/model.ts';
import { haversineKm } from '../geo/distance.ts';

const NUMBER_SIGN = '#';

export function metresBetween(from: Point, to: Point): number {
  return haversineKm(from, to) * 1000;
}

/** Both ends of a line and points at equal steps between them, no further apart than `maxStepM`. */
function pointsAlong(line: readonly Point[], maxStepM: number): Point[] {
  const legs = line
    .slice(1)
    .map((to, index) => ({ from: line[index]!, to, m: metresBetween(line[index]!, to) }));
  const lengthM = legs.reduce((sum, { m }) => sum + m, 0);
  const steps = Math.ceil(lengthM / maxStepM);
  const points: Point[] = [];
  let intoLegM = 0;
  for (const { from, to, m } of legs) {
    for (; intoLegM < m && points.length < steps; intoLegM += lengthM / steps) {
      const share = intoLegM / m;
      points.push({
        lat: from.lat + share * (to.lat - from.lat),
        lon: from.lon + share * (to.lon - from.lon),
      });
    }
    intoLegM -= m;
  }
  return [...points, line.at(-1)!];
}

/** One circle around a beach's point, or a chain along its shore with their centres a radius apart at most. */
export function circlesOf({ id, lat, lon, radiusM, shore }: Beach): Circle[] {
  if (!shore?.length) return [{ id, lat, lon, radiusM }];
  return pointsAlong(shore, radiusM).map((point, index) => ({
    ...point,
    radiusM,
    id: id + NUMBER_SIGN + index,
  }));
}

/** The system keeps circles across an update of the app, so one may name a beach that has been retired. */
export function beachIdOf(circleId: string): string {
  return currentBeachId(circleId.split(NUMBER_SIGN)[0]!);
}
