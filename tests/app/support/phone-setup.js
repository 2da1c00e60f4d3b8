jest.mock('expo-location', () => {
  const { device } = global;
  const permission = (name) => async () => ({
    granted: Boolean(device.position) && !device.refused.has(name),
    canAskAgain: false,
  });
  return {
    Accuracy: { High: 4 },
    GeofencingEventType: { Enter: 1, Exit: 2 },
    getForegroundPermissionsAsync: permission('location'),
    requestForegroundPermissionsAsync: permission('location'),
    getBackgroundPermissionsAsync: permission('backgroundLocation'),
    requestBackgroundPermissionsAsync: permission('backgroundLocation'),
    getCurrentPositionAsync: async () => ({
      timestamp: Date.now(),
      coords: { latitude: device.position.lat, longitude: device.position.lon, accuracy: 10 },
    }),
    startGeofencingAsync: async (_, regions) => void (device.geofences = regions),
  };
});
jest.mock('expo-task-manager', () => ({
  defineTask: (_, task) => (global.device.task = task),
  isTaskRegisteredAsync: async () => global.device.geofences.length > 0,
  unregisterTaskAsync: async () => void (global.device.geofences = []),
}));
jest.mock('expo-notifications', () => {
  const { device } = global;
  const permission = async () => ({ granted: !device.refused.has('notifications') });
  return {
    AndroidImportance: {},
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    getLastNotificationResponse: () => device.launchingTap,
    clearLastNotificationResponse: () => void (device.launchingTap = null),
    addNotificationResponseReceivedListener(listener) {
      device.tapListeners.add(listener);
      return { remove: () => device.tapListeners.delete(listener) };
    },
    scheduleNotificationAsync: async ({ content }) => device.notifications.push(content),
  };
});
