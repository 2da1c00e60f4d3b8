import { useState } from 'react';

import { useAttempts } from '@/providers/stores/attempts';
import { useSaveFailed } from '@/providers/stores/persisted-store';
import type { Readings } from '@/providers/stores/readings';
import { undoReport } from '@/providers/sync/report-queue';
import type { Receipt } from '@/providers/ui/reports/report-receipt';
import { isInUndoWindow, reportToFollow, stands } from '@/utils/reports/own-reports';

export function useReceipt(beachId: string, { known, now }: Readings): Receipt | undefined {
  // Later tries happen quietly, behind "Saved, not sent yet".
  const sending = useAttempts(({ outbox }) => Boolean(outbox?.running && !outbox.failed));
  const saveFailed = useSaveFailed();
  const [undoing, setUndoing] = useState(false);
  const [failedId, setFailedId] = useState<string>();

  const report = reportToFollow(known.own, beachId, now);
  if (!report) return undefined;

  const undo = async (): Promise<void> => {
    setUndoing(true);
    setFailedId((await undoReport(report.id)) ? undefined : report.id);
    setUndoing(false);
  };
  return {
    report,
    sending,
    undoing,
    undoFailed: failedId === report.id,
    saveFailed,
    undo: stands(report) && isInUndoWindow(report, now) ? undo : undefined,
  };
}
