// What outlives a restart of the app, which resets every module. See device.js.
global.device = {};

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
    const response = { status, data: body, headers: {} };
    if (config.validateStatus(status)) return response;
    throw new axios.AxiosError(`HTTP ${status}`, undefined, config, undefined, response);
  }
  return { isAxiosError: axios.isAxiosError, create: (settings) => axios.create({ ...settings, adapter }) };
});
