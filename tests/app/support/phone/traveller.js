// Carries the fake phone about, with the app's runtime on it and nothing rendered.
import { haversineKm } from '../../../../src/utils/geo/distance.ts';

const { device } = global;
const STEP_KM = 0.1;
let runtime;
let isSyncing;

// Required afresh each time, because a start of the app resets every module.
const geofencing = () => require('./geofencing.js');
const setAppState = (state) => require('./system.js').setAppState(state);

export function startScript() {
  jest.resetModules();
  device.running = 'script';
  isSyncing = false;
  setAppState(device.appState);
  runtime = require('../../../../src/providers/runtime/app-runtime').appRuntime;
}

export async function settle() {
  await jest.advanceTimersByTimeAsync(0);
  for (let tenths = 0; device.busy > 0; tenths++) {
    if (tenths > 600) throw new Error('The geofence task is still running after a minute.');
    await jest.advanceTimersByTimeAsync(100);
  }
}

/** Does what the root layout does. */
export async function openApp() {
  setAppState('active');
  geofencing().startProcess();
  if (device.running !== 'script') startScript();
  geofencing().runHeldEvents();
  await settle();
  if (!isSyncing) {
    isSyncing = true;
    await runtime.stores.load();
    runtime.keepInSync();
  }
  await settle();
  return runtime;
}

export const leaveApp = () => setAppState('background');

export function closeApp() {
  jest.clearAllTimers();
  jest.resetModules();
  Object.assign(device, { appState: 'background', running: 'nothing', task: null });
}

/** The system next looks when the phone is there. */
export async function appearAt({ lat, lon }) {
  device.position = { lat, lon };
  geofencing().noticePosition();
  if (device.busy > 0) await settle();
}

/** In straight lines, with the system looking every 100 m. */
export async function travel(...stops) {
  for (const to of stops) {
    const from = device.position;
    const steps = Math.ceil(haversineKm(from, to) / STEP_KM);
    for (let step = 1; step <= steps; step++) {
      const between = (key) => from[key] + ((to[key] - from[key]) * step) / steps;
      await appearAt({ lat: between('lat'), lon: between('lon') });
    }
  }
}

export function switchLocation(on) {
  geofencing().switchLocation(on);
  return settle();
}

/** The system starts the app's process with no crossing to tell, as Android does after a reboot. */
export function restartInBackground() {
  closeApp();
  geofencing().startProcess();
  return settle();
}

export const nextDay = () => jest.setSystemTime(Date.now() + 24 * 3_600_000);
