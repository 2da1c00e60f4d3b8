import { HOUR_MS } from '../../config/durations.ts';
import type { IsoTime, Reading, SourceStatus } from '../../config/model.ts';
import { FORECAST_RULES } from '../../config/rules.ts';
import { ageMs } from '../time/age.ts';
import { formatMoment } from '../text/format.ts';
import type { Words } from '../text/words.ts';

/** How far the data behind the readings can be trusted just now. */
export interface DataStatus {
  now: Date;
  sample: boolean;
  /** The newest forecast row held, however old. */
  newestAt: IsoTime | null;
  /** The forecast is being asked for, and has not failed yet. */
  loading: boolean;
  /** The last request for the forecast failed. */
  unreachable: boolean;
  wind?: Check;
  waves?: Check;
  sightings: Check;
  reports: Check;
  marks?: Check;
}

export type Check = 'checked' | 'checking' | 'unchecked';

export function isStale(source: SourceStatus, now: Date): boolean {
  return (
    source.stale || source.fetchedAt === null || ageMs(source.fetchedAt, now) > FORECAST_RULES.staleAfterMs
  );
}

/** The time to put on a set of readings: the oldest that any of them rests on. */
export function oldestDatedAt(readings: readonly Reading[]): IsoTime | null {
  let oldest: IsoTime | null = null;
  for (const { score, datedAt } of readings) {
    if (score !== null && datedAt && (!oldest || datedAt < oldest)) oldest = datedAt;
  }
  return oldest;
}

/** Why there is no forecast for a reading whose row, if it has one, is dated `datedAt`. */
export function gapText(datedAt: IsoTime | null, status: DataStatus, words: Words): string {
  const { t } = words;
  if (status.loading) return t('data.loading');
  const lastAt = datedAt ?? status.newestAt;
  if (lastAt && ageMs(lastAt, status.now) > FORECAST_RULES.maxAgeMs) {
    return t('data.gap.tooOld', {
      when: formatMoment(lastAt, status.now, words),
      hours: FORECAST_RULES.maxAgeMs / HOUR_MS,
    });
  }
  return t(status.unreachable ? 'data.gap.unreachable' : 'data.gap.missing');
}

/** What the readings leave out, if anything. */
export function caveatText({ sightings, reports }: DataStatus, { t }: Words): string | undefined {
  if (sightings === 'unchecked')
    return t(reports === 'unchecked' ? 'data.bothUnchecked' : 'data.sightingsUnchecked');
  if (reports === 'unchecked') return t('data.reportsUnchecked');
  return sightings === 'checking' || reports === 'checking' ? t('data.checking') : undefined;
}

export function datedText(datedAt: IsoTime, now: Date, words: Words): string {
  return words.t('reading.dated', { when: formatMoment(datedAt, now, words) });
}
