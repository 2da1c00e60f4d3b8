import type { Reading, Reason, ReasonParams } from '../../config/model.ts';
import { SCORE_RULES } from '../../config/rules.ts';
import { SPECIES } from '../../config/species.ts';
import { formatAge, formatDecimal, formatMonth } from '../text/format.ts';
import type { Words } from '../text/words.ts';

/** Whether a reading is today's or a later day's. */
export type Tense = 'today' | 'later';

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
const STRAIGHT_UNDER_DEG = 30;

function windSentence(
  { speedKmh, fromDeg, offAxisDeg }: ReasonParams['WIND_ONSHORE'],
  tense: Tense,
  { t }: Words,
): string {
  const point = COMPASS.at(Math.round(fromDeg / 45) % COMPASS.length)!;
  return t(`reason.wind.${tense}.${offAxisDeg < STRAIGHT_UNDER_DEG ? 'straight' : 'angled'}`, {
    // A breath of wind still adds points, and "up to 0 km/h" would not explain them.
    speed: Math.max(1, Math.round(speedKmh)),
    from: t(`from.${point}`),
  });
}

function sightingSentences({ taxon, km, daysAgo, others }: ReasonParams['SIGHTING'], words: Words): string {
  const { t } = words;
  const species = SPECIES.find(({ scientificName }) => `${taxon} `.startsWith(`${scientificName} `));
  const when = daysAgo === 0 ? 'today' : daysAgo === 1 ? 'yesterday' : 'earlier';
  const seen = t(`reason.sighting.${when}`, {
    animal: species ? t(`species.${species.id}.one`) : t('reason.sighting.unlisted', { taxon }),
    distance:
      km < 1 ? t('reason.sighting.close') : t('reason.sighting.away', { km: formatDecimal(km, words) }),
    days: daysAgo,
  });
  return [
    seen,
    species && t(`reason.sighting.sting.${species.severity}`),
    others > 0 && t('reason.sighting.others', { count: others }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function reasonText({ kind, params }: Reason, tense: Tense, words: Words): string {
  const { t } = words;
  switch (kind) {
    case 'WIND_ONSHORE':
      return windSentence(params, tense, words);
    case 'SWELL_SHOREWARD':
      return t(`reason.swell.${tense}`, { height: formatDecimal(Math.max(0.1, params.heightM), words) });
    case 'SEASON':
      return t(`reason.season.${params.peak ? 'peak' : 'edge'}`, { month: formatMonth(params.month, words) });
    case 'SIGHTING':
      return sightingSentences(params, words);
    case 'REPORT': {
      const what = t(`reason.report.${params.type}`, { age: formatAge(params.minutesAgo, words) });
      return `${what} ${t(`reason.report.${params.effect}`)}`;
    }
  }
}

/** The one line that a list, a day card or a notification gives for a reading. */
export function topReasonText({ reasons: [top], score }: Reading, tense: Tense, words: Words): string {
  if (top) return reasonText(top, tense, words);
  return words.t(score === null ? 'reason.unavailable' : 'reason.none');
}

export function meaningText({ level, reasons: [top] }: Reading, { t }: Words): string {
  // A red flag may be for surf, so it must not be put into words about jellyfish.
  return t(top?.kind === 'REPORT' && top.params.type === 'FLAG_RED' ? 'meaning.redFlag' : `meaning.${level}`);
}

export function scoreText(score: number, { t }: Words): string {
  return t('reading.score', { score, max: SCORE_RULES.maxScore });
}
