import { useCallback, useEffect, useRef, useState } from 'react';

import { useRuntime } from './use-runtime';
import type { Whereabouts } from '@/config/whereabouts';

interface Locator {
  /** Undefined while there is nothing to show yet. */
  whereabouts: Whereabouts | undefined;
  /** `ask` starts afresh and may prompt. `quiet` never does, and keeps what is shown until it knows better. */
  locate: (mode: 'ask' | 'quiet') => Promise<Whereabouts>;
}

/** While `active`, also looks again on returning to the app, where the user may have just allowed it. */
export function useWhereabouts(active: boolean): Locator {
  const { device, clock } = useRuntime();
  const [whereabouts, setWhereabouts] = useState<Whereabouts>();
  const latestCall = useRef(0);

  const locate = useCallback(
    async (mode: 'ask' | 'quiet') => {
      const call = ++latestCall.current;
      if (mode === 'ask') {
        setWhereabouts(undefined);
        await device.askForLocation();
      }
      const found = await device.findWhereabouts(clock.now);
      if (call === latestCall.current) setWhereabouts(found);
      return found;
    },
    [device, clock],
  );

  useEffect(
    () => (active ? device.onForeground(() => void locate('quiet')) : undefined),
    [device, active, locate],
  );
  return { whereabouts, locate };
}
