import { failIfTold, IS_IOS, permission, prompt } from './system.js';

const { device } = global;

export const AndroidImportance = { NONE: 2, HIGH: 6 };

export function setNotificationHandler() {}

/** An app cannot raise the importance that the user has given its channel. */
export async function setNotificationChannelAsync(id, { name, importance }) {
  return IS_IOS
    ? null
    : { id, name, importance: device.channelBlocked ? AndroidImportance.NONE : importance };
}

export const getPermissionsAsync = async () => permission('notifications');

export function requestPermissionsAsync() {
  prompt('notifications');
  return getPermissionsAsync();
}

export const getLastNotificationResponse = () => device.launchingTap;
export const clearLastNotificationResponse = () => void (device.launchingTap = null);

export function addNotificationResponseReceivedListener(listener) {
  device.tapListeners.add(listener);
  return { remove: () => device.tapListeners.delete(listener) };
}

export async function scheduleNotificationAsync({ content }) {
  failIfTold('scheduleNotificationAsync');
  if (permission('notifications').granted) device.notifications.push(content);
}
