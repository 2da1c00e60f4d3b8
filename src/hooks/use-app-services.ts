import { useEffect } from 'react';

import { openBeach } from './navigation';
import { arrivalAlerts } from '@/api/device/arrival/alerts';
import { loadStores, useStoresLoaded } from '@/providers/stores/load';
import { keepInSync } from '@/providers/sync/keep-in-sync';

/** Starts what runs beside every screen. `canNavigate` says that the navigator is mounted. */
export function useAppServices(canNavigate: boolean): void {
  const loaded = useStoresLoaded((state) => state.loaded);
  useEffect(() => void loadStores(), []);
  useEffect(() => (loaded ? keepInSync() : undefined), [loaded]);
  useEffect(
    () => (canNavigate && loaded ? arrivalAlerts.onOpened(openBeach) : undefined),
    [canNavigate, loaded],
  );
}
