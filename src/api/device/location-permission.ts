import * as Location from 'expo-location';

import type { LocationPermission } from '@/config/whereabouts';

export async function requestLocationPermission(): Promise<void> {
  await Location.requestForegroundPermissionsAsync();
}

export function checkLocationPermission(): Promise<LocationPermission> {
  return Location.getForegroundPermissionsAsync();
}
