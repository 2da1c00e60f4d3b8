import { HOUR_MS } from '../../config/durations.ts';
import type { IsoTime, Reading, SourceStatus } from '../../config/model.ts';
import { FORECAST_RULES } from '../../config/rules.ts';
import { ageMs, isAhead, isFresh } from '../time/age.ts';
import { formatMoment, joinTexts } from '../text/format.ts';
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
  wind: Check;
  waves: Check;
  sightings: Check;
  reports: Check;
  marks: Check;
}

export type Check = 'checked' | 'checking' | 'unchecked';

export function isStale(source: SourceStatus, now: Date): boolean {
  return source.stale || !isFresh(source.fetchedAt, FORECAST_RULES.staleAfterMs, now);
}

/** When the forecast behind a reading was made; null if it rests on none. */
export function forecastAt({ score, datedAt }: Reading): IsoTime | null {
  return score === null ? null : datedAt;
}

/** One refresh fetches the island in several requests, so times this close count as the same. */
const SAME_FORECAST_MS = HOUR_MS / 2;

function isOlder(time: IsoTime, than: IsoTime): boolean {
  return Date.parse(than) - Date.parse(time) > SAME_FORECAST_MS;
}

/** The time to put on a set of readings: that of most, which one old row cannot drag back. */
export function usualDating(readings: readonly Reading[]): { at: IsoTime; someOlder: boolean } | undefined {
  const times = readings.flatMap((reading) => forecastAt(reading) ?? []).sort();
  const median = times[Math.floor((times.length - 1) / 2)];
  return median ? { at: median, someOlder: isOlder(times[0]!, median) } : undefined;
}

function missingText({ wind, waves }: DataStatus, { t }: Words): string {
  if (wind === 'unchecked') return t(waves === 'unchecked' ? 'data.gap.both' : 'data.gap.wind');
  // The server sends only complete rows, so with both sources working we cannot tell which half a row lacks.
  return t(waves === 'unchecked' ? 'data.gap.waves' : 'data.gap.either');
}

/** Why there is no forecast for a reading whose row, if it has one, is dated `datedAt`. */
export function gapText(datedAt: IsoTime | null, status: DataStatus, words: Words): string {
  const { t } = words;
  const { now } = status;
  if (status.loading) return t('data.loading');
  const lastAt = datedAt ?? status.newestAt;
  if (lastAt && isAhead(lastAt, now)) return t('data.gap.ahead');
  if (lastAt && ageMs(lastAt, now) > FORECAST_RULES.maxAgeMs) {
    return t('data.gap.tooOld', {
      when: formatMoment(lastAt, now, words),
      hours: FORECAST_RULES.maxAgeMs / HOUR_MS,
    });
  }
  return status.unreachable ? t('data.gap.unreachable') : missingText(status, words);
}

/** What the readings leave out, if anything. */
export function caveatText({ sightings, reports, marks }: DataStatus, { t }: Words): string | undefined {
  if (reports === 'unchecked')
    return t(sightings === 'unchecked' ? 'data.bothUnchecked' : 'data.reportsUnchecked');
  const unchecked = joinTexts([
    sightings === 'unchecked' && t('data.sightingsUnchecked'),
    marks === 'unchecked' && t('data.marksUnchecked'),
  ]);
  return unchecked || ([sightings, reports, marks].includes('checking') ? t('data.checking') : undefined);
}

/** For a message that cannot be updated later: what is still being checked has not been checked. */
export function finalCaveatText(status: DataStatus, words: Words): string | undefined {
  const settled = { ...status };
  for (const source of ['sightings', 'reports', 'marks'] as const) {
    if (settled[source] === 'checking') settled[source] = 'unchecked';
  }
  return caveatText(settled, words);
}

export function sampleText({ sample }: DataStatus, { t }: Words): string | undefined {
  return sample ? `${t('data.sample')} · ${t('data.sampleDetail')}` : undefined;
}

export function datedText(reading: Reading, now: Date, words: Words): string | undefined {
  const at = forecastAt(reading);
  return at ? words.t('reading.dated', { when: formatMoment(at, now, words) }) : undefined;
}

/** A reading's own date, where it is older than the rest and would otherwise pass under theirs. */
export function olderText(
  reading: Reading,
  { newestAt, now }: Pick<DataStatus, 'newestAt' | 'now'>,
  words: Words,
): string | undefined {
  const at = forecastAt(reading);
  return at && newestAt && isOlder(at, newestAt) ? datedText(reading, now, words) : undefined;
}
