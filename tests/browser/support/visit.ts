import { resolve } from 'node:path';

import { launchChromium } from '../../../scripts/chromium.ts';
import { BEACH_BY_ID } from '../../../src/config/beaches.ts';
import { DOUBLE_TAP } from '../../../src/config/theme.ts';
import { startTestServer } from '../../support/test-server.ts';

export const MILLOR = BEACH_BY_ID.get('cala-millor');
export const ONSHORE = { windKmh: 14, windFromDeg: 90, waveM: 0.6, waveFromDeg: 100 };
export const OFFSHORE = { windKmh: 14, windFromDeg: 270, waveM: 0.6, waveFromDeg: 280 };

let browser;
let cleanups = [];

beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup();
  cleanups = [];
});
afterAll(() => browser.close());

async function openTab(context, url) {
  const page = await context.newPage();
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await page.goto(url);

  /** A deliberate tap, too long after the last to be the second half of a double tap. */
  async function tapOn(target) {
    await context.clock.fastForward(DOUBLE_TAP.withinMs + 1);
    await target.click();
  }

  return Object.assign(page, {
    sent: requests,
    see: (text, scope = page) =>
      scope.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor(),
    seeLevel: (level) =>
      page
        .getByTestId('level')
        .filter({ visible: true, hasText: new RegExp(`^${level}$`) })
        .waitFor(),
    tapOn,
    tapButton: (name) => tapOn(page.getByRole('button', { name, exact: true }).last()),
    tapTab: (name) => tapOn(page.getByRole('tab', { name })),
    /** Another tab of the same browser. */
    newTab: (path) => openTab(context, new URL(url).origin + path),
  });
}

/** The real server, and phones that share its clock. */
export async function island({ at = '2026-08-10T07:40Z', ...options } = {}) {
  let now = new Date(at);
  const contexts = [];
  const server = await startTestServer({
    now: () => now,
    webDir: resolve('dist/web'),
    weather: () => ONSHORE,
    ...options,
  });
  let stopped;
  const stopServer = () => (stopped ??= server.close());
  cleanups.push(stopServer);

  async function phone(path, { position, onboarded = true, ...settings } = {}) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      // Only the tests of the service worker pay for its installation.
      serviceWorkers: 'block',
      ...(position && { permissions: ['geolocation'] }),
      ...settings,
    });
    cleanups.push(() => context.close());
    contexts.push(context);
    context.setDefaultTimeout(20_000);
    if (position)
      await context.setGeolocation({ latitude: position.lat, longitude: position.lon, accuracy: 10 });
    await context.clock.install({ time: now });
    if (onboarded)
      await context.addInitScript(() => (localStorage.prefs ??= '{"state":{"onboarded":true},"version":1}'));
    return openTab(context, server.url + path);
  }

  async function pass(minutes) {
    now = new Date(now.getTime() + minutes * 60_000);
    for (const context of contexts) await context.clock.fastForward(minutes * 60_000);
  }

  return { server, stopServer, phone, pass };
}

export async function sendReport(page, type) {
  await page.tapButton('Report');
  await page.tapOn(page.getByRole('radio', { name: type }));
  await page.tapButton('Send');
}
