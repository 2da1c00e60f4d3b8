// What outlives a restart of the app, which resets every module. See device.js.
global.device = {};

// The preset's views have no size, and the outline map draws nothing without one.
jest.mock('react-native/Libraries/Components/View/View', () => {
  const view = jest.requireActual('@react-native/jest-preset/jest/mocks/View');
  view.default.prototype.getBoundingClientRect = () => ({ width: 358, height: 320 });
  return view;
});

jest.mock('@react-native-async-storage/async-storage', () => ({
  async getItem(key) {
    const text = global.device.storage[key] ?? null;
    await global.device.beforeRead(key);
    return text;
  },
  setItem: async (key, value) => void (global.device.storage[key] = value),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  // Says offline throughout, which must hold up no request.
  addEventListener(listener) {
    listener({ isConnected: false });
    global.device.connectionListeners.add(listener);
    return () => global.device.connectionListeners.delete(listener);
  },
}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('@gorhom/bottom-sheet', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, BottomSheetScrollView: View };
});
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-localization', () => {
  const locales = () => [{ languageCode: 'en' }];
  return { getLocales: locales, useLocales: locales };
});
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID,
    digestStringAsync: async (name, text) => createHash(name).update(text).digest('hex'),
  };
});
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
jest.mock('expo-store-review', () => ({
  isAvailableAsync: async () => true,
  requestReview: async () => global.device.onReview(),
}));

// Only the transport is replaced. Requests are counted so that a test can wait for them under fake timers.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  async function adapter(config) {
    const { method, url, data, headers } = config;
    global.device.inFlight++;
    const { status, body } = await global.device.server
      .call(method.toUpperCase(), url, data && JSON.parse(data), data ? {} : headers.toJSON())
      .finally(() => global.device.inFlight--);
    const response = { status, data: body };
    if (config.validateStatus(status)) return response;
    throw new axios.AxiosError(`HTTP ${status}`, undefined, config, undefined, response);
  }
  return { isAxiosError: axios.isAxiosError, create: (settings) => axios.create({ ...settings, adapter }) };
});
