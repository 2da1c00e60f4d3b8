import { getActiveReports, getBeachReports, getForecast } from '@/api/client';
import { MINUTE_MS, SECOND_MS } from '@/config/durations';
import { FORECAST_RULES, REPORT_RULES } from '@/config/rules';
import { attempt, type AttemptKey, useAttempts } from '@/providers/stores/attempts';
import { forecastCache } from '@/providers/stores/forecast';
import { outbox } from '@/providers/stores/outbox';
import { reportCache } from '@/providers/stores/reports';
import { ageMs, isDue } from '@/utils/time/age';
import { addDays } from '@/utils/time/calendar';
import { islandDate } from '@/utils/time/island-time';
import { isStale } from '@/utils/reading/data-status';
import { mergeReply } from '@/utils/forecast/merge-reply';

const RETRY_FAILED_MS = 30 * SECOND_MS;
const RETRY_STALE_MS = 5 * MINUTE_MS;

/** Whether a request that should run `everyMs` is due, or has failed and may be tried again. */
export function isAttemptDue(key: AttemptKey, everyMs: number): boolean {
  const last = useAttempts.getState()[key];
  return isDue(last?.startedAt, last?.failed ? RETRY_FAILED_MS : everyMs, new Date());
}

function refreshForecast(): Promise<void> {
  return attempt('forecast', async () => {
    const [reply] = await Promise.all([getForecast(), forecastCache.load()]);
    if (reply.kind !== 'ok') return false;
    const { held } = forecastCache.use.getState();
    const merged = mergeReply(held, reply.value, addDays(islandDate(new Date()), -1));
    await forecastCache.update(() => ({ held: merged }));
    if (held && held.sample !== merged.sample) await forgetReports();
    return true;
  });
}

/** Reports made or seen beside sample weather must not reach live readings, nor the other way round. */
async function forgetReports(): Promise<void> {
  await Promise.all([
    reportCache.update(() => ({ feed: null, lists: {} })),
    outbox.update(() => ({ own: [] })),
  ]);
  await refreshFeed();
}

/** Shorter while the server lacks something, so that its recovery shows soon. */
function forecastIntervalMs(): number {
  const { held } = forecastCache.use.getState();
  if (!held?.days.length) return RETRY_FAILED_MS;
  const now = new Date();
  return Object.values(held.sources).some((source) => isStale(source, now))
    ? RETRY_STALE_MS
    : FORECAST_RULES.refreshEveryMs;
}

export function refreshFeed(): Promise<void> {
  return attempt('feed', async () => {
    const checkedAt = new Date().toISOString();
    const reply = await getActiveReports();
    if (reply.kind === 'ok') await reportCache.update(() => ({ feed: { reports: reply.value, checkedAt } }));
    return reply.kind === 'ok';
  });
}

export function refreshBeachReports(beachId: string): Promise<void> {
  return attempt(`list ${beachId}`, async () => {
    const now = new Date();
    const reply = await getBeachReports(beachId);
    if (reply.kind !== 'ok') return false;
    await reportCache.update(({ lists }) => {
      const kept = Object.entries(lists).filter(
        ([, list]) => ageMs(list.checkedAt, now) <= REPORT_RULES.keptForMs,
      );
      return {
        lists: {
          ...Object.fromEntries(kept),
          [beachId]: { reports: reply.value, checkedAt: now.toISOString() },
        },
      };
    });
    return true;
  });
}

export async function refreshIsland(): Promise<void> {
  await Promise.all([refreshForecast(), refreshFeed()]);
}

export async function refreshIslandIfDue(): Promise<void> {
  await Promise.all([
    isAttemptDue('forecast', forecastIntervalMs()) && refreshForecast(),
    isAttemptDue('feed', REPORT_RULES.feedRefreshEveryMs) && refreshFeed(),
  ]);
}
