import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useFromReadings, useRuntime } from './use-runtime';
import type { IsoTime } from '@/config/model';
import { listedAt, type StandingReport } from '@/utils/reports/standing-reports';

interface BeachReports {
  reports: StandingReport[];
  checkedAt: IsoTime | null;
  failed: boolean;
  now: Date;
}

/** Fetches the reports when the beach comes into view, and keeps its list fresh while it is. */
export function useOpenBeach(beachId: string): void {
  const { refresh, device } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      device.afterPaint(refresh.reports);
      return refresh.followBeach(beachId);
    }, [refresh, device, beachId]),
  );
}

export function useBeachReports(beachId: string): BeachReports {
  const { attempts, stores, clock } = useRuntime();
  const checkedAt = useStore(stores.reports, ({ lists }) => lists[beachId]?.checkedAt);
  return {
    reports: listedAt(
      beachId,
      useFromReadings(({ standing }) => standing),
    ),
    checkedAt: checkedAt ? clock.corrected(checkedAt) : null,
    failed: useStore(attempts, (tried) => tried[`list ${beachId}`]?.failed ?? false),
    now: useFromReadings(({ now }) => now),
  };
}
