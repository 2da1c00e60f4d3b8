import * as Location from 'expo-location';

import { FIX_TIMEOUT_MS, type LocationPermission } from '@/config/whereabouts';

// A browser's time-out starts once its prompt is answered. expo-location's own request sets none.
const ANY_FIX = { accuracy: Location.Accuracy.Lowest, timeout: FIX_TIMEOUT_MS };

/** Safari's Permissions API stays at "prompt" after a yes, so the page has to remember it. */
let allowedUnrecorded = false;

export async function checkLocationPermission(): Promise<LocationPermission> {
  const { status, granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  // Where the browser does record answers, a return to "prompt" means that the yes has run out.
  if (status !== Location.PermissionStatus.UNDETERMINED) allowedUnrecorded = false;
  return { granted: granted || allowedUnrecorded, canAskAgain };
}

/** Asking for a position is the only way to make a browser prompt. */
export async function requestLocationPermission(): Promise<void> {
  if ((await Location.getForegroundPermissionsAsync()).granted) return;
  allowedUnrecorded = await Location.getCurrentPositionAsync(ANY_FIX).then(
    () => true,
    (error: GeolocationPositionError) => error.code !== GeolocationPositionError.PERMISSION_DENIED,
  );
}
