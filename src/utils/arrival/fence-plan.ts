import { ARRIVAL_RULES, type Circle, type Region } from '../../config/arrival.ts';
import type { Beach, Point } from '../../config/model.ts';
import { circlesOf, metresBetween } from './circles.ts';

export interface FencePlan {
  circles: Circle[];
  /** Reaches no circle that was left out, so the phone leaves it before it can miss a beach. */
  wide: Region;
}

const { gridStepsPerDegree, maxWideRadiusM } = ARRIVAL_RULES;

const toGrid = (degrees: number): number => Math.round(degrees * gridStepsPerDegree) / gridStepsPerDegree;

/** Follows from the rounded position alone, so what the system holds tells no more than that. */
export function planFences(beaches: readonly Beach[], position: Point, circleCount: number): FencePlan {
  const centre = { lat: toGrid(position.lat), lon: toGrid(position.lon) };
  const byDistance = beaches
    .flatMap(circlesOf)
    .map((circle) => ({ circle, edgeM: metresBetween(centre, circle) - circle.radiusM }))
    .sort((first, second) => first.edgeM - second.edgeM);
  const firstLeftOutM = byDistance[circleCount]?.edgeM ?? Infinity;
  return {
    circles: byDistance.slice(0, circleCount).map(({ circle }) => circle),
    wide: { ...centre, radiusM: Math.floor(Math.min(firstLeftOutM, maxWideRadiusM)) },
  };
}
