import { useMemo } from 'react';

import { BEACH_BY_ID } from '@/config/beaches';
import type { Beach } from '@/config/model';
import { prefs } from '@/providers/stores/prefs';

interface SavedBeaches {
  /** In the order that they were saved. */
  beaches: readonly Beach[];
  toggle: (beachId: string) => void;
}

function toggle(beachId: string): void {
  void prefs.update(({ savedBeachIds: ids }) => ({
    savedBeachIds: ids.includes(beachId) ? ids.filter((id) => id !== beachId) : [...ids, beachId],
  }));
}

export function useSavedBeaches(): SavedBeaches {
  const ids = prefs.use((state) => state.savedBeachIds);
  return useMemo(() => ({ beaches: ids.flatMap((id) => BEACH_BY_ID.get(id) ?? []), toggle }), [ids]);
}
