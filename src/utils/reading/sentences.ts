import type { NamedSighting, Reading, Reason, ReasonParams, SeenNearby } from '../../config/model.ts';
import { SCORE_RULES } from '../../config/rules.ts';
import {
  capitalise,
  compassPoint,
  formatAge,
  formatDecimal,
  formatKm,
  formatMonth,
  joinTexts,
} from '../text/format.ts';
import type { Words } from '../text/words.ts';
import { pastDayText, type ReadDay } from './past-day.ts';
import { lookAlikeOf, severityOf, speciesOf } from './taxa.ts';

/** What a reading's words depend on, besides the reading. */
export interface Occasion {
  /** 0 for today, and up to 3 for the days after it. */
  day: number;
  /** The forecast is still on its way. */
  loading?: boolean;
}

type Tense = 'today' | 'later';

const STRAIGHT_UNDER_DEG = 30;

function windSentence(
  { speedKmh, fromDeg, offAxisDeg }: ReasonParams['WIND_ONSHORE'],
  tense: Tense,
  { t }: Words,
): string {
  return t(`reason.wind.${tense}.${offAxisDeg < STRAIGHT_UNDER_DEG ? 'straight' : 'angled'}`, {
    // A breath of wind still adds points, and "up to 0 km/h" would not explain them.
    speed: Math.max(1, Math.round(speedKmh)),
    from: t(`from.${compassPoint(fromDeg)}`),
  });
}

function animalName(taxon: string, { t }: Words): string {
  const species = speciesOf(taxon);
  if (species) return t(`species.${species.id}.one`);
  return t(`sighting.animal.${lookAlikeOf(taxon)?.id ?? 'unlisted'}`, { taxon });
}

function seenSentence({ taxon, km, daysAgo }: NamedSighting, read: ReadDay, words: Words): string {
  const { t } = words;
  // Spanish and Catalan have a tense of their own for today.
  const today = daysAgo === 0 && read.day === 0;
  return capitalise(
    t(today ? 'sighting.seenToday' : 'sighting.seen', {
      animal: animalName(taxon, words),
      distance: km < 1 ? t('sighting.close') : t('sighting.away', { distance: formatKm(km, words) }),
      when: pastDayText(daysAgo, read, words),
    }),
  );
}

function sightingSentences(strongest: ReasonParams['SIGHTING'], read: ReadDay, words: Words): string {
  const { t } = words;
  const { worse, others } = strongest;
  const severity = severityOf((worse ?? strongest).taxon);
  const unnamed = worse ? others - 1 : others;
  return joinTexts([
    seenSentence(strongest, read, words),
    worse && seenSentence(worse, read, words),
    severity && t(`sighting.sting.${severity}`),
    unnamed > 0 && t('sighting.others', { count: unnamed }),
  ]);
}

type Told = Pick<ReasonParams['REPORT'], 'type' | 'minutesAgo'>;

/** The reports that one reason tells of, a red flag first. */
export function reportsTold(report: ReasonParams['REPORT']): Told[] {
  return report.jellyfish ? [report, report.jellyfish] : [report];
}

export function reportSentence({ type, minutesAgo }: Told, words: Words): string {
  return words.t(`reason.report.${type}`, { age: formatAge(minutesAgo, words) });
}

/** What was reported, without what that does to the level. */
export function reportedText(report: ReasonParams['REPORT'], words: Words): string {
  return joinTexts(reportsTold(report).map((told) => reportSentence(told, words)));
}

/** One of a reading's reasons, in whole sentences. */
export function reasonText({ kind, params }: Reason, reading: Reading, day: number, words: Words): string {
  const { t } = words;
  const tense = day === 0 ? 'today' : 'later';
  switch (kind) {
    case 'WIND_ONSHORE':
      return windSentence(params, tense, words);
    case 'SWELL_SHOREWARD':
      return t(`reason.swell.${tense}`, { height: formatDecimal(Math.max(0.1, params.heightM), words) });
    case 'SEASON': {
      // Beside "Low", a bare "peak season" reads as a contradiction.
      const alone = reading.reasons.every((reason) => reason.kind === 'SEASON' || reason.kind === 'REPORT');
      return t(`reason.${alone ? 'seasonAlone' : 'season'}.${params.peak ? 'peak' : 'edge'}`, {
        month: formatMonth(params.month, words),
      });
    }
    case 'SIGHTING':
      return sightingSentences(params, { date: reading.date, day }, words);
    case 'REPORT':
      return `${reportedText(params, words)} ${t(`reason.report.${params.effect}`)}`;
  }
}

/** What stands in for the forecast's reasons when it gives none. */
export function noReasonText(
  { score, reasons }: Reading,
  { loading }: Occasion,
  { t }: Words,
): string | undefined {
  if (score === null) return t(loading ? 'data.loading' : 'reason.unavailable');
  return reasons.length === 0 ? t('reason.none') : undefined;
}

/** The reports that decide a reading's level, if any do. */
export function decidingReport({ reasons: [top] }: Reading): ReasonParams['REPORT'] | undefined {
  return top?.kind === 'REPORT' ? top.params : undefined;
}

export function meaningText(reading: Reading, { t }: Words, seen?: SeenNearby): string {
  // A red flag may be for surf, so it must not be put into words about jellyfish.
  if (decidingReport(reading)?.type === 'FLAG_RED') return t('meaning.redFlag');
  // In the hindcast, a Low day with a mark nearby has jellyfish more often than a Watch day: not "less likely".
  return t(seen && reading.level === 'LOW' ? 'meaning.lowButSeen' : `meaning.${reading.level}`);
}

export function scoreText(score: number, { t }: Words): string {
  return t('reading.score', { score, max: SCORE_RULES.maxScore });
}
