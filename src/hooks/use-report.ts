import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useSystemSettings } from './use-hand-off';
import { type Receipt, useOwnReports, useReceipts } from './use-receipts';
import { useRuntime } from './use-runtime';
import { useWhereabouts } from './use-whereabouts';
import type { Beach, ReportType } from '@/config/model';
import { guardMinutesLeft } from '@/utils/reports/own-reports';
import { checkRange, type RangeCheck } from '@/utils/reports/range';

interface ReportSheet {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** It starts open when the screen was asked for with `?report=1`. */
export function useReportSheet(): ReportSheet {
  const askedFor = useLocalSearchParams<{ report?: string }>().report === '1';
  const [isOpen, setOpen] = useState(askedFor);
  const controls = useMemo(
    () => ({
      open: () => setOpen(true),
      close() {
        setOpen(false);
        if (askedFor) router.setParams({ report: undefined });
      },
    }),
    [askedFor],
  );
  return { isOpen, ...controls };
}

interface ReportForm {
  range: RangeCheck | undefined;
  guardMinutes: number;
  receipts: Receipt[];
  settings: ReturnType<typeof useSystemSettings>;
  onLocate: () => void;
  onSend: (type: ReportType) => void;
  onReportAt: (beachId: string) => void;
}

/** For the open sheet's body. It looks for the phone on mounting, and sends nothing once unmounted. */
export function useReportForm(beach: Beach): ReportForm {
  const { outbox, clock } = useRuntime();
  const { own, phoneNow } = useOwnReports();
  const { whereabouts, locate } = useWhereabouts(true);
  const wanted = useRef(false);

  useEffect(() => {
    wanted.current = true;
    void locate('ask');
    return () => void (wanted.current = false);
  }, [locate]);

  async function onSend(type: ReportType): Promise<void> {
    // The fix may have gone stale while the sheet stood open, or not have come yet.
    let range = whereabouts && checkRange(beach, whereabouts, clock.now());
    if (range?.kind !== 'atBeach') range = checkRange(beach, await locate('ask'), clock.now());
    if (range.kind === 'atBeach' && wanted.current) await outbox.submit(beach.id, type);
  }

  return {
    range: useMemo(
      () => whereabouts && checkRange(beach, whereabouts, clock.now()),
      [beach, whereabouts, clock],
    ),
    guardMinutes: guardMinutesLeft(own, beach.id, phoneNow),
    receipts: useReceipts(beach.id),
    settings: useSystemSettings(),
    onLocate: () => void locate('ask'),
    onSend,
    onReportAt: (id) => router.replace({ pathname: '/beach/[id]', params: { id, report: '1' } }),
  };
}
