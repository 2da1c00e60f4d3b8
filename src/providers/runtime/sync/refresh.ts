import type { AttemptKey } from './attempts';
import type { Basics } from '../basics';
import type { ReadingsSource } from '../readings';
import type { ReportCache } from '../stores/reports-format';
import type { Outcome } from '@/api/client';
import type { IsoTime } from '@/config/model';
import { FORECAST_RULES, REPORT_RULES, SYNC_RULES } from '@/config/rules';
import { mergeReply } from '@/utils/forecast/merge-reply';
import { agedCheck, agedLists } from '@/utils/reports/aged-checks';
import { ageMs } from '@/utils/time/age';
import { addDays } from '@/utils/time/calendar';
import { islandDate } from '@/utils/time/island-time';

export interface Refresh {
  /** The forecast, the feed, the marks and each open beach's list. */
  all(): Promise<void>;
  whatIsDue(): Promise<void>;
  /** The feed, the marks and each open beach's list. */
  reports(): Promise<void>;
  /** The same, for when a request that is already under way would be too early. */
  reportsAnew(): Promise<void>;
  /** Keeps this beach's list fresh too. Returns the way to stop. */
  followBeach(beachId: string): () => void;
  /** Forgets old lists, and the stamps that a clock set back has made meaningless. */
  age(): Promise<unknown>;
}

interface Fetch {
  key: AttemptKey;
  everyMs: number;
  request: () => Promise<boolean>;
}

export function createRefresh(
  { client, stores, clock, attempts }: Basics,
  readings: ReadingsSource,
): Refresh {
  const openBeachIds: string[] = [];

  async function fetchForecast(): Promise<boolean> {
    const reply = await client.getForecast();
    if (reply.kind !== 'ok') return false;
    const wasSample = stores.forecast.getState().held?.sample ?? reply.value.sample;
    // First, since nothing would tell the old reports apart once the new weather is stored.
    if (wasSample !== reply.value.sample) await forgetReports();
    await clock.check(reply.date, (agreed) =>
      stores.forecast.update(({ held }) => {
        const merged = mergeReply(held, reply.value, addDays(islandDate(clock.now()), -1));
        // A slow clock that is not corrected must not revive weather that the server knows to be old.
        const days = merged.days.filter(
          (row) => agreed || ageMs(row.fetchedAt, reply.date!) <= FORECAST_RULES.maxAgeMs,
        );
        return { held: { ...merged, days } };
      }),
    );
    return true;
  }

  /** Reports made or seen beside sample weather must not reach live readings, nor the other way round. */
  async function forgetReports(): Promise<void> {
    await Promise.all([
      stores.reports.update(stores.reports.getInitialState),
      stores.outbox.update(stores.outbox.getInitialState),
    ]);
    await reportsAnew();
  }

  function forecastFetch(): Fetch {
    const { outlooks, status } = readings.get();
    const scored = [...outlooks.values()].flat().map(({ score }) => score !== null);
    const isWhole =
      !scored.includes(false) && ![status.wind, status.waves, status.sightings].includes('unchecked');
    const whileLacking = scored.includes(true) ? SYNC_RULES.retryMissingMs : SYNC_RULES.retryFailedMs;
    return {
      key: 'forecast',
      everyMs: isWhole ? FORECAST_RULES.refreshEveryMs : whileLacking,
      request: fetchForecast,
    };
  }

  function aged({ feed, recent, lists }: ReportCache): ReportCache {
    const phoneNow = clock.phoneNow();
    return {
      feed: feed && agedCheck(feed, phoneNow),
      recent: recent && agedCheck(recent, phoneNow),
      lists: agedLists(lists, phoneNow),
    };
  }

  function reportFetch<T>(
    key: AttemptKey,
    get: () => Promise<Outcome<T>>,
    keep: (value: T, checkedAt: IsoTime | null, cache: ReportCache) => Partial<ReportCache>,
  ): Fetch {
    async function request(): Promise<boolean> {
      const askedAt = clock.phoneNow().toISOString();
      const reply = await get();
      if (reply.kind !== 'ok') return false;
      // Whether the clock or a cache is at fault, the reply's age is then unknown. Its warnings still count.
      return clock.check(reply.date, (agreed) =>
        stores.reports.update((cache) =>
          aged({ ...cache, ...keep(reply.value, agreed ? askedAt : null, cache) }),
        ),
      );
    }
    return { key, everyMs: REPORT_RULES.feedRefreshEveryMs, request };
  }

  function reportFetches(): Fetch[] {
    return [
      reportFetch('feed', client.getActiveReports, (reports, checkedAt) => ({
        feed: { reports, checkedAt },
      })),
      reportFetch('marks', client.getMarks, (marks, checkedAt) => ({ recent: { marks, checkedAt } })),
      ...openBeachIds.map((id) =>
        reportFetch(
          `list ${id}`,
          () => client.getBeachReports(id),
          (reports, checkedAt, { lists }) => ({ lists: { ...lists, [id]: { reports, checkedAt } } }),
        ),
      ),
    ];
  }

  async function run(fetches: Fetch[]): Promise<void> {
    await Promise.all(fetches.map(({ key, request }) => attempts.run(key, request)));
  }

  async function whatIsDue(): Promise<void> {
    await Promise.all(
      [forecastFetch(), ...reportFetches()].map(({ key, everyMs, request }) =>
        attempts.isDue(key, everyMs) ? attempts.run(key, request) : attempts.finished(key),
      ),
    );
  }

  async function reportsAnew(): Promise<void> {
    await Promise.all(reportFetches().map((fetch) => attempts.finished(fetch.key).then(() => run([fetch]))));
  }

  return {
    all: () => run([forecastFetch(), ...reportFetches()]),
    whatIsDue,
    reports: () => run(reportFetches()),
    reportsAnew,
    followBeach(beachId) {
      openBeachIds.push(beachId);
      return () => void openBeachIds.splice(openBeachIds.indexOf(beachId), 1);
    },
    age: () => stores.reports.update(aged),
  };
}
