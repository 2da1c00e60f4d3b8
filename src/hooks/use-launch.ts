import { useStore } from 'zustand';

import { usePrefs, useRuntime } from './use-runtime';

/** Screens with readings wait for storage, and the tabs for onboarding too. First aid waits for neither. */
export function useLaunch(): 'loading' | 'onboarding' | 'ready' {
  const loaded = useStore(useRuntime().stores.status, (status) => status.loaded);
  const onboarded = usePrefs((prefs) => prefs.onboarded);
  if (!loaded) return 'loading';
  return onboarded ? 'ready' : 'onboarding';
}

export function useFinishOnboarding(): (withLocation: boolean) => void {
  const { device, stores } = useRuntime();
  return (withLocation) => {
    // The prompt is not waited for, since a browser's may never be answered.
    if (withLocation) void device.askForLocation();
    void stores.prefs.update(() => ({ onboarded: true }));
  };
}
