import type { Basics } from './basics';
import { type Attempt, isAwaited } from './sync/attempts';
import type { IsoTime, Source } from '@/config/model';
import { type Check, type DataStatus, isStale } from '@/utils/reading/data-status';
import { isTrusted } from '@/utils/reports/standing-reports';

function checkOf(trusted: boolean, attempt: Attempt | undefined): Check {
  if (trusted) return 'checked';
  return isAwaited(attempt) ? 'checking' : 'unchecked';
}

export function dataStatus({ stores, attempts }: Basics, now: Date, phoneNow: Date): DataStatus {
  const { held } = stores.forecast.getState();
  const { feed, recent } = stores.reports.getState();
  const tried = attempts.getState();
  const unreachable = tried.forecast?.failed ?? false;
  const checkSource = (source: Source): Check =>
    checkOf(held !== null && !unreachable && !isStale(held.sources[source], now), tried.forecast);

  let newestAt: IsoTime | null = null;
  for (const { fetchedAt } of held?.days ?? []) if (!newestAt || fetchedAt > newestAt) newestAt = fetchedAt;

  return {
    now,
    sample: held?.sample ?? false,
    newestAt,
    loading: isAwaited(tried.forecast),
    unreachable,
    wind: checkSource('wind'),
    waves: checkSource('waves'),
    sightings: checkSource('sightings'),
    reports: checkOf(isTrusted(feed, phoneNow), tried.feed),
    marks: checkOf(isTrusted(recent, phoneNow), tried.marks),
  };
}
