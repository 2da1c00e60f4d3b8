import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { EMERGENCY_NUMBER } from '@/config/island';
import type { Point } from '@/config/model';

// Each of these resolves to whether another app took over.

async function succeeds(handOff: () => Promise<unknown>): Promise<boolean> {
  try {
    await handOff();
    return true;
  } catch {
    return false;
  }
}

export function dialEmergency(): Promise<boolean> {
  return succeeds(() => Linking.openURL(`tel:${EMERGENCY_NUMBER}`));
}

/** A browser offers no way into its settings, so this is always false on the web. */
export function openSystemSettings(): Promise<boolean> {
  return succeeds(() => Linking.openSettings());
}

/** Passes the destination alone: the maps app knows where the user is. */
export function openDirections({ lat, lon }: Point): Promise<boolean> {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lon}`,
    android: `geo:${lat},${lon}?q=${lat},${lon}`,
    default: `https://www.openstreetmap.org/directions?route=%3B${lat}%2C${lon}`,
  });
  return succeeds(() => Linking.openURL(url));
}
