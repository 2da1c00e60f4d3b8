import type { ForecastDay, Level, Reason } from '../../config/model.ts';
import { SCORE_RULES } from '../../config/rules.ts';
import { angleBetweenDeg, RADIANS_PER_DEGREE } from '../geo/distance.ts';

const { wind, swell, season } = SCORE_RULES;

/** Keeps a sum that is whole on paper, such as 12.15 + 17.85, from flooring one point short. */
const ROUNDING_SLACK = 1e-9;

export function windReason(day: ForecastDay, facingDeg: number): Reason<'WIND_ONSHORE'> | undefined {
  const { windSpeedMaxKmh: speedKmh, windDirDominantDeg: fromDeg } = day;
  const offAxisDeg = angleBetweenDeg(fromDeg, facingDeg);
  if (offAxisDeg >= wind.withinDeg || speedKmh <= 0) return undefined;
  const points = speedKmh * wind.pointsPerKmh * Math.cos(offAxisDeg * RADIANS_PER_DEGREE);
  return {
    kind: 'WIND_ONSHORE',
    points: Math.min(wind.maxPoints, points),
    params: { speedKmh, fromDeg, offAxisDeg },
  };
}

export function swellReason(day: ForecastDay, facingDeg: number): Reason<'SWELL_SHOREWARD'> | undefined {
  const { waveHeightMaxM: heightM, waveDirDominantDeg: fromDeg } = day;
  if (angleBetweenDeg(fromDeg, facingDeg) > swell.withinDeg || heightM <= 0) return undefined;
  return {
    kind: 'SWELL_SHOREWARD',
    points: Math.min(swell.maxPoints, heightM * swell.pointsPerM),
    params: { heightM, fromDeg },
  };
}

export function seasonReason(month: number): Reason<'SEASON'> | undefined {
  const peak = season.peak.months.includes(month);
  if (!peak && !season.edge.months.includes(month)) return undefined;
  return { kind: 'SEASON', points: peak ? season.peak.points : season.edge.points, params: { month, peak } };
}

/** The reasons' points in whole numbers, before the cap. */
export function totalPoints(reasons: readonly Reason[]): number {
  let sum = 0;
  for (let index = 0; index < reasons.length; index++) sum += reasons[index]!.points;
  return Math.floor(sum + ROUNDING_SLACK);
}

export function scoreOf(reasons: readonly Reason[]): number {
  return Math.min(SCORE_RULES.maxScore, totalPoints(reasons));
}

export function levelOf(score: number | null): Level {
  if (score === null) return 'NONE';
  if (score >= SCORE_RULES.elevatedFrom) return 'ELEVATED';
  return score >= SCORE_RULES.watchFrom ? 'WATCH' : 'LOW';
}

/** Keeps the highest first, and ties in the order that they came. Without a JIT, `sort` is far slower. */
export function addByPoints(reasons: Reason[], reason: Reason): void {
  const beaten = reason.points - ROUNDING_SLACK;
  let place = reasons.length;
  for (; place > 0 && reasons[place - 1]!.points < beaten; place--) reasons[place] = reasons[place - 1]!;
  reasons[place] = reason;
}
