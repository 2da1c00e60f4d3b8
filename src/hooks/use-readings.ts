import { useShallow } from 'zustand/react/shallow';

import { useFromReadings } from './use-runtime';
import type { Readings } from '@/providers/runtime/readings';

export function useReadings(): Omit<Readings, 'standing'> {
  return useFromReadings(
    useShallow(({ now, outlooks, seenNearby, status }) => ({ now, outlooks, seenNearby, status })),
  );
}
