import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useRuntime } from './use-runtime';
import type { Point } from '@/config/model';

/** Where the user is, if location is already allowed. It never prompts. */
export function useUserDot(): Point | undefined {
  const { device, clock } = useRuntime();
  const [dot, setDot] = useState<Point>();
  // An effect rather than state, so that covering the map does not draw it again.
  useFocusEffect(
    useCallback(() => {
      async function look(): Promise<void> {
        const found = await device.findWhereabouts(clock.now);
        setDot(found.kind === 'fix' ? found.fix : undefined);
      }
      void look();
      return device.onForeground(look);
    }, [device, clock]),
  );
  return dot;
}
