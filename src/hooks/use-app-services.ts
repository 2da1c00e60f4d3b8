import { useEffect } from 'react';
import { useStore } from 'zustand';

import { openBeach } from './navigation';
import { useRuntime } from './use-runtime';

/** Starts what runs beside every screen. `canNavigate` says that the navigator is mounted. */
export function useAppServices(canNavigate: boolean): void {
  const runtime = useRuntime();
  const loaded = useStore(runtime.stores.status, (status) => status.loaded);
  useEffect(() => void runtime.stores.load(), [runtime]);
  useEffect(() => (loaded ? runtime.keepInSync() : undefined), [runtime, loaded]);
  useEffect(
    () => (canNavigate && loaded ? runtime.device.arrivalAlerts.onOpened(openBeach) : undefined),
    [runtime, canNavigate, loaded],
  );
}
