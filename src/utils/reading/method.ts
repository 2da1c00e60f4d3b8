import { HOUR_MS } from '../../config/durations.ts';
import type { Level, ReasonKind } from '../../config/model.ts';
import { FORECAST_RULES, SCORE_RULES } from '../../config/rules.ts';
import { capitalise, formatDecimal, formatMonth, formatMonthRange } from '../text/format.ts';
import type { Words } from '../text/words.ts';

export interface ScorePart {
  kind: ReasonKind;
  title: string;
  maxPoints: number;
  text: string;
}

const { wind, swell, season, sighting, watchFrom, elevatedFrom, maxScore } = SCORE_RULES;

/** The rule table in words, so that the explanation cannot drift from the score. */
export function scoreParts(words: Words): ScorePart[] {
  const { t } = words;
  const edges = season.edge.months.map((month) => formatMonth(month, words));
  return [
    {
      kind: 'WIND_ONSHORE',
      title: t('method.wind.title'),
      maxPoints: wind.maxPoints,
      text: t('method.wind.text', { degrees: wind.withinDeg, rate: formatDecimal(wind.pointsPerKmh, words) }),
    },
    {
      kind: 'SWELL_SHOREWARD',
      title: t('method.swell.title'),
      maxPoints: swell.maxPoints,
      text: t('method.swell.text', { degrees: swell.withinDeg, rate: swell.pointsPerM }),
    },
    {
      kind: 'SEASON',
      title: t('method.season.title'),
      maxPoints: season.peak.points,
      text: t('method.season.text', {
        peakMonths: capitalise(formatMonthRange(season.peak.months, words)),
        peak: season.peak.points,
        firstEdge: edges[0]!,
        lastEdge: edges.at(-1)!,
        edge: season.edge.points,
      }),
    },
    {
      kind: 'SIGHTING',
      title: t('method.sighting.title'),
      maxPoints: sighting.maxPoints,
      text: t('method.sighting.text', {
        days: sighting.withinDays,
        km: sighting.withinKm,
        base: sighting.basePoints,
        perKm: sighting.lossPerKm,
        perDay: sighting.lossPerDay,
      }),
    },
  ];
}

/** The scores that give each level, ends included. */
export const LEVEL_BANDS = [
  { level: 'LOW', from: 0, to: watchFrom - 1 },
  { level: 'WATCH', from: watchFrom, to: elevatedFrom - 1 },
  { level: 'ELEVATED', from: elevatedFrom, to: maxScore },
] as const;

export function levelRangeText(level: Level, { t }: Words): string {
  const band = LEVEL_BANDS.find((each) => each.level === level);
  if (!band) return t('method.noReading', { hours: FORECAST_RULES.maxAgeMs / HOUR_MS });
  return t('method.range', band);
}
