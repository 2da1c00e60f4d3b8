import * as Location from 'expo-location';

import { checkLocationPermission, requestLocationPermission } from './location-permission';
import { withTimeLimit } from '@/api/time-limit';
import type { Point } from '@/config/model';
import { FIX_TIMEOUT_MS, type Position, type Whereabouts } from '@/config/whereabouts';

const FRESH_FIX = {
  accuracy: Location.Accuracy.High,
  // Android's offer to turn location on sends the app to the background, and coming back would ask again.
  mayShowUserSettingsDialog: false,
  // On the web, expo-location accepts a position of any age unless the browser's own option says otherwise.
  maximumAge: 0,
};

export async function askForLocation(): Promise<void> {
  await requestLocationPermission().catch(() => undefined);
}

/** A newly measured position, or null. A browser would prompt, so check the permission first there. */
export async function measurePosition(limitMs: number): Promise<Position | null> {
  const found = await withTimeLimit(limitMs, Location.getCurrentPositionAsync(FRESH_FIX)).catch(() => null);
  if (!found) return null;
  const { latitude: lat, longitude: lon, accuracy } = found.coords;
  return { lat, lon, errorM: accuracy ?? Infinity };
}

/** Good enough to place geofences by, but never to say that the phone is at a beach. */
export async function lastKnownPosition(maxAgeMs: number): Promise<Point | null> {
  const found = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
  return found && { lat: found.coords.latitude, lon: found.coords.longitude };
}

/** Never shows a prompt. A fix is dated on receipt, since a device's own stamp can be minutes or decades out. */
export async function findWhereabouts(now: () => Date): Promise<Whereabouts> {
  const permission = await checkLocationPermission().catch(() => null);
  if (!permission) return { kind: 'noFix' };
  if (!permission.granted) return { kind: 'denied', canAsk: permission.canAskAgain };
  const position = await measurePosition(FIX_TIMEOUT_MS);
  return position ? { kind: 'fix', fix: { ...position, takenAt: now().toISOString() } } : { kind: 'noFix' };
}
