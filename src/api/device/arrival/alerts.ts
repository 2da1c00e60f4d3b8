import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type { ArrivalAlerts } from './types';

const CHANNEL = 'arrival';

/** In the order that the systems require: background location comes only after foreground. */
const PERMISSIONS = [
  {
    block: 'notifications',
    ask: Notifications.requestPermissionsAsync,
    check: Notifications.getPermissionsAsync,
  },
  {
    block: 'location',
    ask: Location.requestForegroundPermissionsAsync,
    check: Location.getForegroundPermissionsAsync,
  },
  {
    block: 'backgroundLocation',
    ask: Location.requestBackgroundPermissionsAsync,
    check: Location.getBackgroundPermissionsAsync,
  },
] as const;

// Without a handler, a notification that comes while the app is open is dropped.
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
    // Android shows no notification prompt until a channel exists. Elsewhere this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      // eslint-disable-next-line import/namespace -- the rule misses this re-exported enum, which tsc finds
      importance: Notifications.AndroidImportance.HIGH,
    });
    for (const permission of PERMISSIONS) {
      if (!(await permission[mode]()).granted) return permission.block;
    }
    return null;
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
