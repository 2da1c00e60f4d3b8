import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type { ArrivalAlerts } from './types';

const CHANNEL = 'arrival';

const PERMISSIONS = {
  ask: {
    notifications: Notifications.requestPermissionsAsync,
    location: Location.requestForegroundPermissionsAsync,
    backgroundLocation: Location.requestBackgroundPermissionsAsync,
  },
  check: {
    notifications: Notifications.getPermissionsAsync,
    location: Location.getForegroundPermissionsAsync,
    backgroundLocation: Location.getBackgroundPermissionsAsync,
  },
};

// The default handler, for a notification that comes while the app is open, would also set the badge.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const arrivalAlerts: ArrivalAlerts = {
  supported: true,

  async missingPermission(mode, channelName) {
    // First, because iOS reports location as refused to every app while it is off.
    if (!(await Location.hasServicesEnabledAsync())) return 'unavailable';
    const { AndroidImportance } = Notifications;
    // Android shows no notification prompt until a channel exists. Elsewhere there is none.
    const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    const { notifications, location, backgroundLocation } = PERMISSIONS[mode];
    if (!(await notifications()).granted) return 'notifications';
    if (channel && channel.importance === AndroidImportance.NONE) return 'notifications';

    // The systems give background location only after foreground.
    const { granted, ios, android } = await location();
    if (!granted) return 'location';
    // Approximate location counts as granted, but sets off no geofence.
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'preciseLocation';
    return (await backgroundLocation()).granted ? null : 'backgroundLocation';
  },

  async show({ beachId, title, body }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { beachId } },
      trigger: { channelId: CHANNEL },
    });
  },

  onOpened(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      const beachId = response?.notification.request.content.data?.beachId;
      if (typeof beachId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(beachId);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
