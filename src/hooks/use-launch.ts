import { askForLocation } from '@/api/device/location';
import { useStoresLoaded } from '@/providers/stores/load';
import { prefs } from '@/providers/stores/prefs';

/** Screens with readings wait for storage, and then for onboarding. First aid waits for neither. */
export function useLaunch(): 'loading' | 'onboarding' | 'ready' {
  const loaded = useStoresLoaded((state) => state.loaded);
  const onboarded = prefs.use((state) => state.onboarded);
  if (!loaded) return 'loading';
  return onboarded ? 'ready' : 'onboarding';
}

export function finishOnboarding(withLocation: boolean): void {
  // The prompt is not waited for, since a browser's may never be answered.
  if (withLocation) void askForLocation();
  void prefs.update(() => ({ onboarded: true }));
}
