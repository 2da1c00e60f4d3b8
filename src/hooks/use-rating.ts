import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { usePrefs, useRuntime } from './use-runtime';
import { showReviewSheet } from '@/api/device/review';
import { SECOND_MS } from '@/config/durations';
import { islandDate } from '@/utils/time/island-time';
import { isRatingDue, withUsefulDay } from '@/utils/rating/useful-days';

/** Long enough to read the level first, and for someone after first aid to have moved on. */
const READING_TIME_MS = 5 * SECOND_MS;

/** Counts today as useful, and asks for a rating when one is due and nothing covers Beach Detail. */
export function useRating(covered: boolean): void {
  const { stores, clock } = useRuntime();
  const due = usePrefs(isRatingDue);

  useEffect(() => {
    const today = islandDate(clock.phoneNow());
    void stores.prefs.update(({ usefulDays }) => ({ usefulDays: withUsefulDay(usefulDays, today) }));
  }, [stores, clock]);

  useFocusEffect(
    useCallback(() => {
      if (!due || covered) return undefined;
      const timer = setTimeout(async () => {
        // Saved first, so that whatever the sheet does, it is never asked for again.
        if (await stores.prefs.update((state) => (isRatingDue(state) ? { ratingAsked: true } : undefined)))
          await showReviewSheet();
      }, READING_TIME_MS);
      return () => clearTimeout(timer);
    }, [stores, due, covered]),
  );
}
