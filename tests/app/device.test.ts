const PERMISSIONS = ['notifications', 'location', 'backgroundLocation'];
const { device } = global;

function start(state = {}) {
  jest.resetModules();
  device.storage = { prefs: JSON.stringify({ version: 1, state }), forecast: '{broken' };
  device.position = { lat: 39.6, lon: 3.39 };
  const refused = new Set();
  const answer = (permission) => async () => ({ granted: !refused.has(permission) });
  const location = Object.assign(require('expo-location'), {
    requestForegroundPermissionsAsync: answer('location'),
    getForegroundPermissionsAsync: answer('location'),
    requestBackgroundPermissionsAsync: answer('backgroundLocation'),
    getBackgroundPermissionsAsync: answer('backgroundLocation'),
    startGeofencingAsync: jest.fn(async () => undefined),
  });
  Object.assign(require('expo-notifications'), {
    AndroidImportance: {},
    setNotificationChannelAsync: async () => null,
    requestPermissionsAsync: answer('notifications'),
    getPermissionsAsync: answer('notifications'),
  });
  const tasks = Object.assign(require('expo-task-manager'), {
    isTaskRegisteredAsync: async () => true,
    unregisterTaskAsync: jest.fn(),
  });
  return {
    refused,
    location,
    tasks,
    watch: require('@/providers/arrival/watch'),
    prefs: require('@/providers/stores/prefs').prefs,
  };
}

test.each(PERMISSIONS)('refusing %s leaves the arrival toggle off, with the reason', async (permission) => {
  const { refused, watch, prefs, location } = start();
  refused.add(permission);
  await watch.switchArrivalOn();
  expect(prefs.use.getState()).toMatchObject({ notifyOnArrival: false, arrivalBlock: permission });
  expect(location.startGeofencingAsync).not.toHaveBeenCalled();
});

test.each(PERMISSIONS)('revoking %s turns it off and clears the 20 geofences', async (permission) => {
  const { refused, watch, prefs, location, tasks } = start();
  await watch.switchArrivalOn();
  expect(location.startGeofencingAsync.mock.calls[0][1]).toHaveLength(20);
  refused.add(permission);
  await watch.reviewArrivalWatch();
  expect(prefs.use.getState()).toMatchObject({ notifyOnArrival: false, arrivalBlock: permission });
  expect(tasks.unregisterTaskAsync).toHaveBeenCalled();
});

test('saved prefs survive a write before loading, and another key’s broken JSON', async () => {
  const { prefs } = start({ language: 'ca' });
  await Promise.all([
    prefs.update(() => ({ onboarded: true })),
    require('@/providers/stores/load').loadStores(),
  ]);
  expect(JSON.parse(device.storage.prefs).state).toMatchObject({ language: 'ca', onboarded: true });
});

test('a reply that fails validation leaves the cache as it was', async () => {
  start();
  const source = { fetchedAt: null, stale: true };
  let body = {
    days: [],
    sightings: [],
    sources: { wind: source, waves: source, sightings: source },
    sample: false,
  };
  device.server = { call: async () => ({ status: 200, body }) };
  const { refreshForecast } = require('@/providers/sync/refresh');
  await refreshForecast();
  const saved = device.storage.forecast;
  expect(saved).toContain('checkedAt');
  body = { ...body, days: [{ cellId: 'c', windSpeedMaxKmh: null }] };
  await refreshForecast();
  expect(device.storage.forecast).toBe(saved);
});

test('NetInfo’s own probe is switched off', () => {
  start();
  require('@/api/device/app-events');
  expect(require('@react-native-community/netinfo').configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('a review sheet that throws is no error', async () => {
  start();
  require('expo-store-review').requestReview = () => Promise.reject(new Error('no store'));
  await expect(require('@/api/device/review').showReviewSheet()).resolves.toBeUndefined();
});

test('the server is asked even when NetInfo says offline', async () => {
  start();
  const netInfo = require('@react-native-community/netinfo');
  netInfo.fetch.mockResolvedValue({ isConnected: false });
  netInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: false });
    return jest.fn();
  });
  device.server = { call: jest.fn(async () => ({ status: 503 })) };
  const stop = require('@/providers/sync/keep-in-sync').keepInSync();
  stop();
  expect(device.server.call).toHaveBeenCalledWith('GET', '/forecast');
});
