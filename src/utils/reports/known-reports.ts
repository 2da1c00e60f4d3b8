import type { FetchedReports, OwnReport, Report } from '../../config/model.ts';
import { REPORT_RULES } from '../../config/rules.ts';
import { ageMs } from '../time/age.ts';
import { distinctNewestFirst, isWarning } from '../reading/overrides.ts';
import { stands } from './own-reports.ts';

export interface KnownReports {
  feed: FetchedReports | null;
  lists: Record<string, FetchedReports>;
  own: readonly OwnReport[];
}

export interface ListedReport extends Report {
  unsent: boolean;
}

/** A check dated in the future was made before the clock was set back, so its age is unknown. */
export function isFeedTrusted(feed: FetchedReports | null, now: Date): boolean {
  if (!feed || Date.parse(feed.checkedAt) > now.getTime()) return false;
  return ageMs(feed.checkedAt, now) <= REPORT_RULES.feedTrustedForMs;
}

/** A cached reply may still hold a report that this device has since had deleted. */
function notWithdrawn(own: readonly OwnReport[]): (report: Report) => boolean {
  const withdrawn = new Set(
    own.filter((mine) => mine.status === 'UNDONE' && !mine.mayBeOnServer).map(({ id }) => id),
  );
  return (report) => !withdrawn.has(report.id);
}

/** The reports that may change a level. A warning needs less proof than an all-clear. */
export function reportsThatCount({ feed, lists, own }: KnownReports, now: Date): Report[] {
  // A beach's own list can be ahead of the feed. Once it is behind, it may hold a warning since undone.
  const feedBuiltAfter = feed ? Date.parse(feed.checkedAt) - REPORT_RULES.feedCachedForMs : -Infinity;
  const listed = Object.values(lists).flatMap((list) =>
    Date.parse(list.checkedAt) >= feedBuiltAfter ? list.reports : [],
  );
  const fed = feed?.reports ?? [];

  const warnings = [...fed, ...listed, ...own.filter(stands)].filter((report) => isWarning(report.type));
  const allClears = isFeedTrusted(feed, now)
    ? [...fed, ...own.filter((mine) => mine.status === 'SENT')].filter(
        (report) => report.type === 'NO_JELLYFISH',
      )
    : [];
  return [...warnings, ...allClears].filter(notWithdrawn(own));
}

/** What Beach Detail lists, newest first. */
export function reportsToList(
  { feed, lists, own }: KnownReports,
  beachId: string,
  now: Date,
): ListedReport[] {
  const list = lists[beachId];
  // The feed refreshes more often than the list, and a report that sets the level should be listed too.
  const fed = feed?.reports.filter(() => !list || feed.checkedAt > list.checkedAt) ?? [];
  const known = [
    ...own.filter(stands).map((mine) => ({ ...mine, unsent: mine.status === 'QUEUED' })),
    ...[...fed, ...(list?.reports ?? [])].map((report) => ({ ...report, unsent: false })),
  ];
  return distinctNewestFirst(known)
    .filter((report) => report.beachId === beachId && ageMs(report.createdAt, now) <= REPORT_RULES.keptForMs)
    .filter(notWithdrawn(own))
    .slice(0, REPORT_RULES.listedPerBeach);
}
