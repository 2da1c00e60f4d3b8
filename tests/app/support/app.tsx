import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { BEACH_BY_ID } from '../../../src/config/beaches.ts';
import { forkTestServer } from '../../support/forked-server.ts';
import { resetDevice, storageWith } from './device.js';

const NOW = '2026-08-10T07:40:00Z';
export const MILLOR = BEACH_BY_ID.get('cala-millor');
export const BEACH = '/beach/cala-millor';
export const ONSHORE = { windKmh: 14, windFromDeg: 90, waveM: 0.6, waveFromDeg: 100 };
export const { device } = global;

const FRAME_MS = 17;
let library;

/** Lets frames pass until no request is under way. */
async function settle() {
  for (let quiet = 0; quiet < 3; quiet = device.inFlight ? 0 : quiet + 1) {
    await library.act(async () => {
      if (!device.inFlight) await jest.advanceTimersByTimeAsync(FRAME_MS);
      await sleep(1);
    });
  }
}

/** Starts the whole app afresh. Only what is on `device` carries over. */
export async function launch(initialUrl, now = NOW) {
  await library?.cleanup();
  jest.resetModules();
  library = require('@testing-library/react-native');
  // Not renderRouter, which sets the clock back to the real date.
  const { requireContext } = require('expo-router/internal/testing');
  const { ExpoRoot } = require('expo-router');
  jest.useFakeTimers({ now: new Date(now) });
  await library.render(<ExpoRoot context={requireContext(resolve('src/app'))} location={initialUrl} />);
  await settle();
  return library.screen;
}

export async function happen(event) {
  await library.act(async () => void (await event()));
  await settle();
}

export const fire = (element, ...event) => happen(() => library.fireEvent(element, ...event));

export async function press(...labels) {
  for (const label of labels) await fire(library.screen.getByLabelText(label), 'press');
}

export const wait = (seconds) => happen(() => jest.advanceTimersByTimeAsync(seconds * 1000));
export const serve = (options) => device.server.reset({ now: NOW, weather: ONSHORE, ...options });
export const level = () => library.screen.getByTestId('level');
export const today = () => library.screen.getByTestId('today');

export async function leaveAndReturn() {
  const listeners = require('react-native').AppState.addEventListener.mock.calls.map(
    ([, listener]) => listener,
  );
  for (const state of ['background', 'active'])
    await happen(() => listeners.forEach((listener) => listener(state)));
}

beforeAll(async () => {
  process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  device.server = await forkTestServer();
});
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  resetDevice({ storage: storageWith() });
  await serve();
});
afterEach(async () => {
  await library?.cleanup();
  library = undefined;
});
afterAll(() => device.server.close());
