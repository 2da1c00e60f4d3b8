import { create } from 'zustand';

import { forecastCache } from './forecast';
import { outbox } from './outbox';
import { prefs } from './prefs';
import { reportCache } from './reports';

export const useStoresLoaded = create(() => ({ loaded: false }));

export async function loadStores(): Promise<void> {
  await Promise.all([prefs, forecastCache, reportCache, outbox].map((store) => store.load()));
  useStoresLoaded.setState({ loaded: true });
}
