// What outlives a restart of the app, which resets every module.
global.device = {};

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => global.device.storage[key] ?? null,
  setItem: async (key, value) => void (global.device.storage[key] = value),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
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
  const permission = async () => ({ granted: Boolean(global.device.position), canAskAgain: false });
  return {
    Accuracy: { High: 4 },
    GeofencingEventType: { Enter: 1, Exit: 2 },
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    getCurrentPositionAsync: async () => ({
      timestamp: Date.now(),
      coords: { latitude: global.device.position.lat, longitude: global.device.position.lon, accuracy: 10 },
    }),
  };
});
jest.mock('expo-task-manager', () => ({ defineTask: (_, task) => (global.device.task = task) }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  scheduleNotificationAsync: async ({ content }) => global.device.notifications.push(content),
}));
jest.mock('expo-store-review', () => ({
  isAvailableAsync: async () => true,
  requestReview: async () => global.device.reviews++,
}));

// Requests go to the real server, and are counted so that a test can wait for them under fake timers.
jest.mock('axios', () => ({
  isAxiosError: (error) => Boolean(error.response),
  create() {
    async function call(...request) {
      global.device.inFlight++;
      const { status, body } = await global.device.server
        .call(...request)
        .finally(() => global.device.inFlight--);
      if (status >= 400) throw Object.assign(new Error(String(status)), { response: { status } });
      return { data: body };
    }
    return { get: (path) => call('GET', path), post: (path, body) => call('POST', path, body) };
  },
}));
