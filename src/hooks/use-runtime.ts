import { useNavigation } from 'expo-router';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '@/providers/runtime/create-runtime';
import type { Readings } from '@/providers/runtime/readings';
import { RuntimeContext } from '@/providers/runtime/runtime-provider';
import type { Prefs } from '@/providers/runtime/stores/stores';

export function useRuntime(): Runtime {
  return use(RuntimeContext);
}

export function usePrefs<T>(select: (prefs: Prefs) => T): T {
  return useStore(useRuntime().stores.prefs, select);
}

/** A covered screen is left alone, and catches up when it is uncovered. */
export function useFromReadings<T>(select: (readings: Readings) => T): T {
  const { readings } = useRuntime();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        readings.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [readings, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(readings.get()));
}
