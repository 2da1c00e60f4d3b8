// After EXGeofencingTaskConsumer.m, GeofencingTaskConsumer.kt, EXTaskService.m and TaskService.java.
import { haversineKm } from '../../../../src/utils/geo/distance.ts';
import { IS_IOS } from './system.js';

const { device } = global;
const MAX_REGIONS = IS_IOS ? 20 : 100;

export const GeofencingEventType = { Enter: 1, Exit: 2 };

const canWatch = () =>
  device.locationOn &&
  !device.approximate &&
  !device.refused.has('location') &&
  !device.refused.has('backgroundLocation');
const contains = ({ latitude, longitude, radius }) =>
  haversineKm({ lat: latitude, lon: longitude }, device.position) * 1000 <= radius;

/** Events come in a later turn, and none waits for the one before. */
export function runHeldEvents() {
  for (const body of device.heldEvents.splice(0)) {
    device.busy++;
    setTimeout(() =>
      device
        .task(body)
        .catch((error) => device.taskErrors.push(error))
        .finally(() => device.busy--),
    );
  }
}

/** Each start registers the saved regions again, before any script runs. */
export function startProcess() {
  if (device.running !== 'nothing') return;
  device.running = 'native';
  if (device.savedRegions) watch(device.savedRegions);
}

function deliver(events) {
  if (events.length === 0) return;
  device.heldEvents.push(...events);
  startProcess();
  const startsScript = !IS_IOS || device.connectsScene;
  if (device.running === 'native' && startsScript) device.startScript();
  if (device.running === 'script') runHeldEvents();
}

export function noticePosition() {
  if (!canWatch()) return;
  const events = device.geofences.flatMap((region) => {
    const was = device.regionStates.get(region.identifier);
    const inside = contains(region);
    device.regionStates.set(region.identifier, inside);
    // iOS gives a region's first state whatever was asked for.
    const isWanted =
      (IS_IOS && was === undefined) || ((inside ? region.notifyOnEnter : region.notifyOnExit) ?? true);
    const eventType = GeofencingEventType[inside ? 'Enter' : 'Exit'];
    return inside !== was && isWanted ? [{ data: { eventType, region }, error: null }] : [];
  });
  deliver(events);
}

/** Neither system tells the app of the regions that it turns down. */
export function watch(regions) {
  const androidRefuses = !IS_IOS && (!canWatch() || regions.length > MAX_REGIONS);
  device.geofences = androidRefuses ? [] : regions.slice(0, MAX_REGIONS);
  device.regionStates = new Map();
  noticePosition();
}

export function switchLocation(on) {
  device.locationOn = on;
  if (on || IS_IOS || device.geofences.length === 0) return noticePosition();
  device.geofences = [];
  deliver([{ data: {}, error: { message: 'Geofencing not available.' } }]);
}
