import { useCallback, useMemo, useState } from 'react';

import { useRuntime } from './use-runtime';

interface Refresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** A refresh that the user asks for. */
export function useRefresh(): Refresh {
  const { refresh, outbox } = useRuntime();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    await refresh.all();
    setRefreshing(false);
    await outbox.flush('all');
  }, [refresh, outbox]);
  return useMemo(() => ({ refreshing, onRefresh }), [refreshing, onRefresh]);
}
