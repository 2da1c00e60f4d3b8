import type { FetchedReports, IsoTime } from '../../config/model.ts';
import { REPORT_RULES } from '../../config/rules.ts';
import { ageMs } from '../time/age.ts';

/** A stamp from before the clock was set back is wiped, or it would pass for new when the clock reached it. */
export function agedCheck<Fetched extends { checkedAt: IsoTime | null }>(
  fetched: Fetched,
  phoneNow: Date,
): Fetched {
  const isAhead = fetched.checkedAt !== null && fetched.checkedAt > phoneNow.toISOString();
  return isAhead ? { ...fetched, checkedAt: null } : fetched;
}

/** A list of unknown age is kept only for its reports. */
export function agedLists(
  lists: Record<string, FetchedReports>,
  phoneNow: Date,
): Record<string, FetchedReports> {
  const kept = Object.entries(lists).flatMap(([beachId, fetched]) => {
    const list = agedCheck(fetched, phoneNow);
    const lastNews = list.checkedAt ?? list.reports[0]?.createdAt;
    return lastNews && ageMs(lastNews, phoneNow) <= REPORT_RULES.keptForMs ? [[beachId, list] as const] : [];
  });
  return Object.fromEntries(kept);
}
