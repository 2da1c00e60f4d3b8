import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useFromReadings, useRuntime } from './use-runtime';
import { isAwaited } from '@/providers/runtime/sync/attempts';
import { type OwnReport, stateOf } from '@/utils/reports/own-report-states';
import { canUndo, reportsToFollow } from '@/utils/reports/own-reports';

export interface Receipt {
  report: OwnReport;
  /** The first try of what it owes the server is under way. Later ones happen quietly. */
  busy: boolean;
  saveFailed: boolean;
  /** Absent once it is too late. */
  undo: (() => void) | undefined;
}

/** This device's reports, and the time that their stamps go by, which moves on with each tick. */
export function useOwnReports(): { own: OwnReport[]; phoneNow: Date } {
  const { stores, clock } = useRuntime();
  useFromReadings(({ now }) => now);
  return { own: useStore(stores.outbox, ({ own }) => own), phoneNow: clock.phoneNow() };
}

/** What became of this device's reports from a beach. Showing them counts as telling their sender. */
export function useReceipts(beachId: string): Receipt[] {
  const { attempts, stores, outbox } = useRuntime();
  const { own, phoneNow } = useOwnReports();
  const followed = reportsToFollow(own, beachId, phoneNow);
  const saveFailed = useStore(stores.status, (status) => status.saveFailed);
  const busy = useStore(
    attempts,
    useShallow((tried) =>
      followed.map((report) => {
        const { owes } = stateOf(report);
        return owes !== undefined && isAwaited(tried[`${owes} ${report.id}`]);
      }),
    ),
  );

  const untoldId = followed.find((report) => report.untold)?.id;
  useFocusEffect(useCallback(() => void (untoldId && outbox.markTold(untoldId)), [outbox, untoldId]));

  return followed.map((report, index) => ({
    report,
    busy: busy[index]!,
    saveFailed,
    undo: canUndo(report, phoneNow) ? () => void outbox.undo(report.id) : undefined,
  }));
}

/** The reports, from any beach, that went wrong while their sender was not looking. */
export function useUntoldReports(): { reports: OwnReport[]; onDismiss: (id: string) => void } {
  const { stores, outbox } = useRuntime();
  const reports = useStore(
    stores.outbox,
    useShallow(({ own }) => own.filter((report) => report.untold)),
  );
  return { reports, onDismiss: outbox.markTold };
}
