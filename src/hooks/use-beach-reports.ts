import { useEffect } from 'react';

import { FORECAST_RULES } from '@/config/rules';
import { useAttempts } from '@/providers/stores/attempts';
import type { Readings } from '@/providers/stores/readings';
import { isAttemptDue, refreshBeachReports, refreshFeed } from '@/providers/sync/refresh';
import type { ReportListProps } from '@/providers/ui/reports/report-list';
import { reportsToList } from '@/utils/reports/known-reports';

export function useBeachReports(beachId: string, { known, now }: Readings): ReportListProps {
  const failed = useAttempts((attempts) => attempts[`list ${beachId}`]?.failed ?? false);

  useEffect(() => {
    void refreshBeachReports(beachId);
    void refreshFeed();
  }, [beachId]);

  // `now` moves on only in the foreground.
  useEffect(() => {
    if (isAttemptDue(`list ${beachId}`, FORECAST_RULES.refreshEveryMs)) void refreshBeachReports(beachId);
  }, [beachId, now]);

  return {
    reports: reportsToList(known, beachId, now),
    checkedAt: known.lists[beachId]?.checkedAt,
    failed,
    now,
  };
}
