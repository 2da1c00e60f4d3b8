import { useState } from 'react';

import { refreshBeachReports, refreshIsland } from '@/providers/sync/refresh';
import { flushOutbox } from '@/providers/sync/report-queue';
import type { Refresh } from '@/providers/ui/base/screen';

/** A refresh that the user asks for: the whole island, and one beach's reports if it is open. */
export function useRefresh(beachId?: string): Refresh {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await Promise.all([refreshIsland(), beachId && refreshBeachReports(beachId)]);
    setRefreshing(false);
    await flushOutbox();
  }
  return { refreshing, onRefresh };
}
