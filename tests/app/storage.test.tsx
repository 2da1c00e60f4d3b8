import * as fc from 'fast-check';

import { BEACH, device, launch, leaveAndReturn, level, press, serve } from './support/app';
import { damageTo, INTACT } from './support/damaged-storage.js';
import { savedState, storageWith } from './support/device.js';
import { asStorage, VERSION_1 } from './support/released-storage.js';

const failRead = () => Promise.reject(new Error('The device is locked.'));

test('version 1 of every stored format opens whole', async () => {
  device.storage = asStorage(VERSION_1);
  await serve({ sample: true, switches: { offline: true } });
  const screen = await launch(BEACH);
  expect(screen.getByTestId('why')).toHaveTextContent(/14 km\/h from the east/);
  expect(screen.getByTestId('why')).toHaveTextContent(/mauve stinger was seen/);
  expect(screen.getByText(/^Sample/)).toBeOnTheScreen();
  await launch('/beach/cala-bona');
  expect(level()).toHaveTextContent('Elevated');

  await device.server.setSwitches({ offline: false });
  await launch(BEACH);
  const { body } = await device.server.call('GET', '/reports/active');
  expect(body.map(({ beachId }) => beachId).toSorted()).toEqual(['albercutx', 'es-trenc']);
  expect(savedState('prefs')).toMatchObject(VERSION_1.prefs.state);
});

test('storage that cannot be read is left as it is, and the app still works', async () => {
  device.storage = asStorage(VERSION_1);
  device.beforeRead = failRead;
  const screen = await launch('/');
  await press('Next', 'Next', 'Next', 'Not now');
  expect(screen.getByTestId('pins-WATCH')).toBeOnTheScreen();
  expect(device.storage).toEqual(asStorage(VERSION_1));
});

test('a failed read is tried again on return', async () => {
  device.beforeRead = failRead;
  const screen = await launch('/');
  expect(screen.getByLabelText('Next')).toBeOnTheScreen();
  device.beforeRead = async () => undefined;
  await leaveAndReturn();
  expect(screen.getByPlaceholderText('Search beaches')).toBeOnTheScreen();
});

test('an arrival before slow storage has loaded keeps the saved prefs', async () => {
  device.storage = storageWith({ notifyOnArrival: true, language: 'ca' });
  let finishRead;
  const slowRead = new Promise((resolve) => (finishRead = resolve));
  device.beforeRead = () => slowRead;
  jest.resetModules();
  require('@/providers/runtime/app-runtime');
  const arrival = device.task({ data: { eventType: 1, region: { identifier: 'cala-millor' } } });
  await jest.advanceTimersByTimeAsync(500);
  finishRead();
  await arrival;
  expect(savedState('prefs')).toMatchObject({
    language: 'ca',
    onboarded: true,
    lastNotifiedDate: '2026-08-10',
  });
});

test('a reply that fails validation leaves the saved forecast in use', async () => {
  await launch(BEACH);
  const saved = device.storage.forecast;
  const body = { ...savedState('forecast').held, days: [{ cellId: 'c959342', windSpeedMaxKmh: null }] };
  const call = jest.spyOn(device.server, 'call').mockResolvedValue({ status: 200, body });
  await launch(BEACH);
  call.mockRestore();
  expect(level()).toHaveTextContent('Watch');
  expect(device.storage.forecast).toBe(saved);
});

test('the app starts with every key damaged, and the server’s reading replaces what was lost', async () => {
  const everyKey = fc.record(Object.fromEntries(Object.keys(INTACT).map((key) => [key, damageTo(key)])));
  await fc.assert(
    fc.asyncProperty(everyKey, async (storage) => {
      await serve();
      device.storage = { ...storage };
      const screen = await launch(BEACH);
      expect(screen.getByTestId('level')).toHaveTextContent(/^(Watch|Aufpassen|Atención|Atenció)$/);
      expect(screen.getByTestId('why')).toHaveTextContent(/14\skm\/h/);
    }),
    { seed: 20260810, numRuns: 8 },
  );
});
