import { type Attempt, useAttempts } from './attempts';
import { useClock } from './clock';
import { forecastCache } from './forecast';
import { outbox } from './outbox';
import { reportCache } from './reports';
import { BEACHES } from '@/config/beaches';
import type { Reading } from '@/config/model';
import { type Check, type DataStatus, isStale } from '@/utils/reading/data-status';
import { outlooksFor } from '@/utils/reading/outlook';
import { isFeedTrusted, type KnownReports, reportsThatCount } from '@/utils/reports/known-reports';

export interface Readings {
  now: Date;
  outlooks: ReadonlyMap<string, Reading[]>;
  known: KnownReports;
}

const INPUTS = [forecastCache.use, reportCache.use, outbox.use, useClock];

function compute(now: Date): Readings {
  const { held } = forecastCache.use.getState();
  const known = { ...reportCache.use.getState(), ...outbox.use.getState() };
  const inputs = {
    days: held?.days ?? [],
    sightings: held?.sightings ?? [],
    reports: reportsThatCount(known, now),
  };
  return { now, known, outlooks: outlooksFor(BEACHES, inputs, now) };
}

let latest: { states: unknown[]; readings: Readings } | undefined;

/** The island's readings, worked out once per change of the inputs and shared by every screen. */
export function currentReadings(): Readings {
  const states = INPUTS.map((store) => store.getState());
  if (!latest?.states.every((state, index) => state === states[index])) {
    latest = { states, readings: compute(new Date()) };
  }
  return latest.readings;
}

export function onReadingsChange(listener: () => void): () => void {
  const stops = INPUTS.map((store) => store.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

/** Before its first failure, a request that is running or about to is worth waiting for. */
function isAwaited(attempt: Attempt | undefined): boolean {
  return !attempt || (attempt.running && !attempt.failed);
}

function checkOf(trusted: boolean, attempt: Attempt | undefined): Check {
  if (trusted) return 'checked';
  return isAwaited(attempt) ? 'checking' : 'unchecked';
}

export function dataStatus({ now, known }: Readings, attempts = useAttempts.getState()): DataStatus {
  const { held } = forecastCache.use.getState();
  const forecastFailed = attempts.forecast?.failed ?? false;
  return {
    now,
    sample: held?.sample ?? false,
    newestAt:
      held?.days.reduce<string | null>(
        (newest, row) => (newest && newest > row.fetchedAt ? newest : row.fetchedAt),
        null,
      ) ?? null,
    loading: isAwaited(attempts.forecast),
    unreachable: forecastFailed || (attempts.feed?.failed ?? false),
    sightings: checkOf(
      held !== null && !forecastFailed && !isStale(held.sources.sightings, now),
      attempts.forecast,
    ),
    reports: checkOf(isFeedTrusted(known.feed, now), attempts.feed),
  };
}
