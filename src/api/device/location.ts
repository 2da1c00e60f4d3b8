import * as Location from 'expo-location';

import { SECOND_MS } from '@/config/durations';
import type { Whereabouts } from '@/config/whereabouts';
import { withTimeLimit } from '@/api/time-limit';

const FIX_TIMEOUT_MS = 20 * SECOND_MS;

// On the web, expo-location accepts a position of any age unless the browser's own option says otherwise.
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export async function askForLocation(): Promise<void> {
  await Location.requestForegroundPermissionsAsync().catch(() => undefined);
}

/** Never shows a permission prompt. */
export async function findWhereabouts(): Promise<Whereabouts> {
  try {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted) return { kind: 'denied', canAsk: canAskAgain };
    const position = await withTimeLimit(FIX_TIMEOUT_MS, Location.getCurrentPositionAsync(FRESH_FIX));
    if (!position) return { kind: 'noFix' };
    const { latitude: lat, longitude: lon, accuracy } = position.coords;
    return {
      kind: 'fix',
      fix: { lat, lon, errorM: accuracy ?? Infinity, takenAt: new Date(position.timestamp).toISOString() },
    };
  } catch {
    return { kind: 'noFix' };
  }
}
