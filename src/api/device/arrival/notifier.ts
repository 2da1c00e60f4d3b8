import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { ArrivalNotifier } from './types';

const TASK = 'beach-arrival';

interface GeofenceEvent {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

export const arrivalNotifier: ArrivalNotifier = {
  register: (beaches) =>
    Location.startGeofencingAsync(
      TASK,
      beaches.map(({ id, lat, lon, radiusM }) => ({
        identifier: id,
        latitude: lat,
        longitude: lon,
        radius: radiusM,
        notifyOnEnter: true,
        notifyOnExit: false,
      })),
    ),

  // Through the task manager, because expo-location's own calls throw once the permission is gone.
  async clear() {
    if (await TaskManager.isTaskRegisteredAsync(TASK)) await TaskManager.unregisterTaskAsync(TASK);
  },

  onEnter(listener) {
    TaskManager.defineTask<GeofenceEvent>(TASK, async ({ data, error }) => {
      // Registering reports an exit for every region that the phone is outside, whatever was asked for.
      if (error || data.eventType !== Location.GeofencingEventType.Enter) return;
      if (data.region.identifier) await listener(data.region.identifier);
    });
  },
};
