import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useWhereabouts } from './use-whereabouts';
import { type BeachAtDistance, nearestBeaches } from '@/utils/geo/nearest-beaches';

export function useNearby(): ReturnType<typeof useWhereabouts> & { rows: BeachAtDistance[] } {
  const focused = useIsFocused();
  const { whereabouts, locate } = useWhereabouts(focused);

  useEffect(() => {
    if (focused) void locate('quiet');
  }, [focused, locate]);

  const rows = useMemo(
    () => (whereabouts?.kind === 'fix' ? nearestBeaches(whereabouts.fix) : []),
    [whereabouts],
  );
  return { whereabouts, locate, rows };
}
