import { useRef, useState } from 'react';

import { useSystemSettings } from './use-hand-off';
import { useReceipt } from './use-receipt';
import { useWhereabouts } from './use-whereabouts';
import type { Beach, ReportType } from '@/config/model';
import type { Readings } from '@/providers/stores/readings';
import { submitReport } from '@/providers/sync/report-queue';
import type { ReportFormProps } from '@/providers/ui/reports/report-form';
import { guardMinutesLeft } from '@/utils/reports/own-reports';
import { checkRange } from '@/utils/reports/range';

interface Reporting {
  isOpen: boolean;
  open: () => void;
  close: () => void;
  form: ReportFormProps;
}

export function useReport(beach: Beach, readings: Readings): Reporting {
  const { own } = readings.known;
  /** Null while the sheet is closed; then the report that was the latest when it opened, if any. */
  const [opened, setOpened] = useState<{ latestId: string | undefined } | null>(null);
  const [checkedAt, setCheckedAt] = useState(readings.now);
  const wanted = useRef(false);
  const { whereabouts, locate } = useWhereabouts(opened !== null);
  const receipt = useReceipt(beach.id, readings);
  const settings = useSystemSettings();

  function onLocate(): void {
    setCheckedAt(new Date());
    void locate('ask');
  }

  async function onSend(type: ReportType): Promise<void> {
    // The fix may have gone stale while the sheet stood open, or not have come yet.
    let range = whereabouts && checkRange(beach, whereabouts, new Date());
    if (range?.kind !== 'atBeach') {
      setCheckedAt(new Date());
      range = checkRange(beach, await locate('ask'), new Date());
    }
    if (range.kind === 'atBeach' && wanted.current) await submitReport(beach.id, type);
  }

  return {
    isOpen: opened !== null,
    open() {
      wanted.current = true;
      setOpened({ latestId: receipt?.report.id });
      onLocate();
    },
    close() {
      wanted.current = false;
      setOpened(null);
    },
    form: {
      range: whereabouts && checkRange(beach, whereabouts, checkedAt),
      guardMinutes: guardMinutesLeft(own, beach.id, readings.now),
      submitted: receipt?.report.id !== opened?.latestId,
      receipt,
      settings,
      onLocate,
      onSend,
    },
  };
}
