// After LocationModule.swift, its permission requesters and LocationModule.kt.
import { watch } from './geofencing.js';
import { failIfTold, IS_IOS, permission, prompt, showDialog } from './system.js';

const { device } = global;
const APPROXIMATE_M = 3000;

export { GeofencingEventType } from './geofencing.js';
export const Accuracy = { High: 4 };

export const hasServicesEnabledAsync = async () => device.locationOn;

export async function getForegroundPermissionsAsync() {
  // iOS reports every app as refused while location is off.
  const answer = permission('location', Boolean(device.position) && (device.locationOn || !IS_IOS));
  if (IS_IOS) return { ...answer, ios: { accuracy: device.approximate ? 'reduced' : 'full' } };
  const accuracy = device.approximate ? 'coarse' : 'fine';
  return { ...answer, android: { accuracy: answer.granted ? accuracy : 'none' } };
}

export async function getBackgroundPermissionsAsync() {
  return permission('backgroundLocation', (await getForegroundPermissionsAsync()).granted);
}

export function requestForegroundPermissionsAsync() {
  prompt('location');
  return getForegroundPermissionsAsync();
}

export function requestBackgroundPermissionsAsync() {
  prompt('backgroundLocation');
  return getBackgroundPermissionsAsync();
}

async function ensure(answer) {
  if (!(await answer).granted) throw new Error('Not authorized to use location services.');
}

function locationObject() {
  const usual = {
    ...device.position,
    accuracy: device.approximate ? APPROXIMATE_M : 10,
    timestamp: Date.now(),
  };
  const { lat, lon, accuracy, timestamp } = { ...usual, ...device.fixOverrides };
  return { timestamp, coords: { latitude: lat, longitude: lon, accuracy } };
}

export async function getCurrentPositionAsync({ mayShowUserSettingsDialog = true } = {}) {
  await ensure(getForegroundPermissionsAsync());
  if (!device.locationOn && !IS_IOS && mayShowUserSettingsDialog) {
    await new Promise((declined) => setTimeout(declined, 1000));
    showDialog('locationSettings');
  }
  if (!device.locationOn || device.fix === 'fails') throw new Error('Current location is unavailable.');
  return device.fix === 'hangs' ? new Promise(() => undefined) : locationObject();
}

export async function getLastKnownPositionAsync() {
  failIfTold('getLastKnownPositionAsync');
  await ensure(getForegroundPermissionsAsync());
  return device.locationOn ? locationObject() : null;
}

export async function startGeofencingAsync(_task, regions) {
  failIfTold('startGeofencingAsync');
  if (regions.length === 0) throw new Error('Regions array cannot be empty.');
  await ensure(getBackgroundPermissionsAsync());
  device.registrations++;
  device.savedRegions = regions;
  watch(regions);
}
