import { useMemo, useSyncExternalStore } from 'react';

import { useAttempts } from '@/providers/stores/attempts';
import { currentReadings, dataStatus, onReadingsChange, type Readings } from '@/providers/stores/readings';
import type { DataStatus } from '@/utils/reading/data-status';

export function useReadings(): Readings & { status: DataStatus } {
  const readings = useSyncExternalStore(onReadingsChange, currentReadings);
  const forecast = useAttempts((attempts) => attempts.forecast);
  const feed = useAttempts((attempts) => attempts.feed);
  return useMemo(
    () => ({ ...readings, status: dataStatus(readings, { forecast, feed }) }),
    [readings, forecast, feed],
  );
}
