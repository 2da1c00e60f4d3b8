import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { Circle, Crossing } from '@/config/arrival';

/** The system keeps this name across updates of the app. */
const TASK = 'beach-arrival';

interface GeofenceEvent {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

function start(regions: readonly Location.LocationRegion[]): Promise<void> {
  return Location.startGeofencingAsync(
    TASK,
    regions.map(({ identifier, latitude, longitude, radius }) => ({
      identifier,
      latitude,
      longitude,
      radius,
      notifyOnEnter: true,
      notifyOnExit: true,
    })),
  );
}

export function setGeofences(circles: readonly Circle[]): Promise<void> {
  return start(
    circles.map(({ id, lat, lon, radiusM }) => ({
      identifier: id,
      latitude: lat,
      longitude: lon,
      radius: radiusM,
    })),
  );
}

/** Android drops its geofences when location goes off, while the task manager keeps their list. Fails with no list. */
export async function restoreGeofences(): Promise<void> {
  const saved = await TaskManager.getTaskOptionsAsync<{ regions: Location.LocationRegion[] } | null>(TASK);
  if (!saved) throw new Error('There are no geofences to restore.');
  await start(saved.regions);
}

// These two go through the task manager, because expo-location's own calls throw once the permission is gone.
export function hasGeofences(): Promise<boolean> {
  return TaskManager.isTaskRegisteredAsync(TASK);
}

export async function removeGeofences(): Promise<void> {
  if (await hasGeofences()) await TaskManager.unregisterTaskAsync(TASK);
}

/** Android keeps the app awake until the listener's promise settles, or its time is up. */
export function onCrossing(listener: (crossing: Crossing) => Promise<void>): void {
  TaskManager.defineTask<GeofenceEvent>(TASK, async ({ data, error }) => {
    if (error || !data.region.identifier) return;
    await listener({
      id: data.region.identifier,
      entered: data.eventType === Location.GeofencingEventType.Enter,
    });
  });
}
