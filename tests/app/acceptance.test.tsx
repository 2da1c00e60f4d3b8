import { setTimeout as sleep } from 'node:timers/promises';

import { BEACH_BY_ID } from '../../src/config/beaches.ts';
import { northOf } from '../support/builders.ts';
import { forkTestServer } from '../support/forked-server.ts';

const NOW = '2026-08-10T07:40:00Z';
const MILLOR = BEACH_BY_ID.get('cala-millor');
const BEACH = '/beach/cala-millor';
const ONSHORE = { windKmh: 14, windFromDeg: 90, waveM: 0.6, waveFromDeg: 100 };
const { device } = global;
const storageWith = (state = {}) => ({
  prefs: JSON.stringify({ version: 1, state: { onboarded: true, ...state } }),
});
let library;

async function settle() {
  for (let quiet = 0; quiet < 3; quiet = device.inFlight ? 0 : quiet + 1) await library.act(() => sleep(10));
}
async function launch(initialUrl, now = new Date(NOW)) {
  await library?.cleanup();
  jest.resetModules();
  library = require('@testing-library/react-native');
  // Not renderRouter, which sets the clock back to the real date.
  const { getMockContext } = require('expo-router/testing-library');
  const { ExpoRoot } = require('expo-router');
  jest.useFakeTimers({ now });
  await library.render(<ExpoRoot context={getMockContext('src/app')} location={initialUrl} />);
  await settle();
  return library.screen;
}
async function press(label) {
  await library.fireEvent.press(library.screen.getByLabelText(label));
  await settle();
}
const serve = (options) => device.server.reset({ now: NOW, weather: ONSHORE, ...options });
const today = () => library.screen.getByTestId('today');

beforeAll(async () => {
  process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  device.server = await forkTestServer();
});
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  Object.assign(device, {
    storage: storageWith(),
    position: null,
    inFlight: 0,
    notifications: [],
    reviews: 0,
  });
  await serve();
});
afterEach(async () => {
  await library?.cleanup();
  library = undefined;
});
afterAll(() => device.server.close());

test('check 1: search works offline on a fresh install', async () => {
  await serve({ switches: { offline: true } });
  const screen = await launch('/');
  await library.fireEvent.changeText(screen.getByPlaceholderText('Search beaches'), 'a');
  expect(screen.getAllByTestId('beach-row').length).toBeGreaterThan(5);
});

test('check 2 and check 5: onshore wind is explained, above three day cards', async () => {
  const screen = await launch(BEACH);
  expect(today()).toHaveTextContent(/Watch/);
  expect(screen.getByTestId('why')).toHaveTextContent(/14 km\/h from the east.*August is peak/);
  expect(screen.getAllByTestId('day')).toHaveLength(3);
  for (const day of screen.getAllByTestId('day')) expect(day).not.toHaveTextContent(/\d:\d\d/);
});

test('check 3: offshore wind gives no wind reason', async () => {
  await serve({ weather: { ...ONSHORE, windFromDeg: 270 } });
  const screen = await launch(BEACH);
  expect(today()).toHaveTextContent(/Low/);
  expect(screen.getByTestId('why')).not.toHaveTextContent(/Wind/);
});

test('check 4: no forecast reads grey', async () => {
  await serve({ switches: { providersFailing: true } });
  await launch(BEACH);
  expect(today()).toHaveTextContent(/No reading/);
  expect(today()).toHaveStyle({ backgroundColor: '#D0D0D0' });
});

test('check 6: Nearby runs by distance, each row with a reason', async () => {
  device.position = MILLOR;
  const rows = (await launch('/nearby')).getAllByTestId('beach-row');
  const distances = rows.map((row) => Number(/([\d.]+) km ·/.exec(row.props.accessibilityLabel)[1]));
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  for (const row of rows) expect(row).toHaveTextContent(/Wind up to|peak jellyfish/);
});

test('check 7: Nearby without permission explains, and offers settings', async () => {
  const screen = await launch('/nearby');
  expect(screen.getByText('See the beaches near you')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
});

test('check 8: a report in two taps reaches another phone', async () => {
  device.position = MILLOR;
  await launch(BEACH);
  for (const label of ['Report', 'Jellyfish seen', 'Send']) await press(label);
  device.storage = storageWith();
  expect((await launch(BEACH)).getByTestId('report')).toHaveTextContent(/Jellyfish seen/);
  expect(today()).toHaveTextContent(/Elevated/);
});

test('check 9: sending is blocked 2 km away', async () => {
  device.position = northOf(MILLOR, 2);
  const screen = await launch(BEACH);
  for (const label of ['Report', 'Jellyfish seen']) await press(label);
  expect(screen.getByText('Reports can only be sent from the beach.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('check 10: arrivals notify once a day, in the chosen language, with nothing rendered', async () => {
  device.storage = storageWith({ notifyOnArrival: true, language: 'de' });
  jest.resetModules();
  require('../../src/providers/arrival/task');
  const cross = (eventType) => device.task({ data: { eventType, region: { identifier: MILLOR.id } } });
  await cross(2);
  expect(device.notifications).toEqual([]);
  await Promise.all([cross(1), cross(1)]);
  jest.setSystemTime(new Date('2026-08-10T22:05Z'));
  await cross(1);
  expect(device.notifications.map(({ title }) => title)).toEqual(
    Array(2).fill('Cala Millor, Quallenrisiko: Aufpassen'),
  );
});

test('check 11: first aid opens offline, even with broken storage', async () => {
  await serve({ switches: { offline: true } });
  device.storage.forecast = '{broken';
  const screen = await launch('/guide');
  await press('Stung? First aid');
  expect(screen.getAllByTestId('first-aid-step')).toHaveLength(5);
});

test('check 12: the rating prompt comes on the fourth day and never again', async () => {
  const asked = [];
  for (const day of [10, 11, 12, 13, 14]) {
    await launch(BEACH, new Date(`2026-08-${day}T08:00Z`));
    await library.act(() => jest.advanceTimersByTimeAsync(6000));
    await settle();
    asked.push(device.reviews);
  }
  expect(asked).toEqual([0, 0, 0, 1, 1]);
});
