import type { Basics } from '../basics';
import type { ReadingsSource } from '../readings';
import type { Refresh } from '../sync/refresh';
import { ARRIVAL_RULES } from '@/config/arrival';
import { BEACH_BY_ID, currentBeachId } from '@/config/beaches';
import { withTimeLimit } from '@/api/time-limit';
import { arrivalMessage } from '@/utils/reading/arrival-message';
import { chooseLanguage, type Words, wordsFor } from '@/utils/text/words';
import { islandDate } from '@/utils/time/island-time';

export interface ReadingParts {
  readings: ReadingsSource;
  refresh: Refresh;
}

/** For code that runs with nothing rendered. */
export function currentWords({ stores, device }: Basics): Words {
  return wordsFor(chooseLanguage(stores.prefs.getState().language, device.languages()));
}

/** Checks and sets in one step, since neighbouring geofences fire together. */
async function claimToday({ stores, clock }: Basics): Promise<boolean> {
  const today = islandDate(clock.phoneNow());
  let claimed = false;
  await stores.prefs.update(({ notifyOnArrival, lastNotifiedDate }) => {
    claimed = notifyOnArrival && lastNotifiedDate !== today;
    return claimed ? { lastNotifiedDate: today } : undefined;
  });
  return claimed;
}

export async function announceArrival(
  basics: Basics,
  { readings, refresh }: ReadingParts,
  beachId: string,
): Promise<void> {
  const beach = BEACH_BY_ID.get(currentBeachId(beachId));
  if (!beach || !(await claimToday(basics))) return;
  await basics.stores.load();
  // Nothing is asked about this beach, which would tell the server where the user is.
  await withTimeLimit(ARRIVAL_RULES.refreshWaitMs, Promise.all([refresh.reports(), refresh.whatIsDue()]));
  readings.tick();
  const { outlooks, seenNearby, status } = readings.get();
  const today = outlooks.get(beach.id)![0]!;
  await basics.device.arrivalAlerts
    .show(arrivalMessage(beach, today, status, currentWords(basics), seenNearby.get(beach.id)))
    // One that was never shown must not use up the day.
    .catch(() => basics.stores.prefs.update(() => ({ lastNotifiedDate: null })));
}
