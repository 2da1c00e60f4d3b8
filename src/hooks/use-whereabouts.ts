import { useCallback, useEffect, useRef, useState } from 'react';

import { onForeground } from '@/api/device/app-events';
import { askForLocation, findWhereabouts } from '@/api/device/location';
import type { Whereabouts } from '@/config/whereabouts';
import { watchAround } from '@/providers/arrival/watch';

interface Locator {
  /** Undefined while there is nothing to show yet. */
  whereabouts: Whereabouts | undefined;
  /** `ask` starts afresh and may prompt for permission. `quiet` keeps what is shown until it knows better. */
  locate: (mode: 'ask' | 'quiet') => Promise<Whereabouts>;
}

/** While `active`, also looks again on returning to the app, where the user may have just allowed it. */
export function useWhereabouts(active: boolean): Locator {
  const [whereabouts, setWhereabouts] = useState<Whereabouts>();
  const latestCall = useRef(0);

  const locate = useCallback(async (mode: 'ask' | 'quiet') => {
    const call = ++latestCall.current;
    if (mode === 'ask') {
      setWhereabouts(undefined);
      await askForLocation();
    }
    const found = await findWhereabouts();
    if (call === latestCall.current) setWhereabouts(found);
    if (found.kind === 'fix') void watchAround(found.fix);
    return found;
  }, []);

  useEffect(() => (active ? onForeground(() => void locate('quiet')) : undefined), [active, locate]);
  return { whereabouts, locate };
}
