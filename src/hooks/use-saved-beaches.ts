import { useMemo } from 'react';

import { usePrefs, useRuntime } from './use-runtime';
import { BEACH_BY_ID } from '@/config/beaches';
import type { Beach } from '@/config/model';

interface SavedBeaches {
  /** In the order that they were saved. */
  beaches: readonly Beach[];
  toggle: (beachId: string) => void;
}

function toggled(ids: readonly string[], beachId: string): string[] {
  return ids.includes(beachId) ? ids.filter((id) => id !== beachId) : [...ids, beachId];
}

export function useSavedBeaches(): SavedBeaches {
  const { prefs } = useRuntime().stores;
  const ids = usePrefs((state) => state.savedBeachIds);
  return useMemo(
    () => ({
      beaches: ids.flatMap((id) => BEACH_BY_ID.get(id) ?? []),
      toggle: (id) => void prefs.update((state) => ({ savedBeachIds: toggled(state.savedBeachIds, id) })),
    }),
    [prefs, ids],
  );
}
