import { resolve } from 'node:path';

import { launchChromium } from '../../../scripts/chromium.ts';
import { BEACH_BY_ID } from '../../../src/config/beaches.ts';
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

/** The real server, and phones that share its clock. */
export async function island({ at = '2026-08-10T07:40Z', ...options } = {}) {
  let now = new Date(at);
  const pages = [];
  const server = await startTestServer({
    now: () => now,
    webDir: resolve('dist/web'),
    weather: () => ONSHORE,
    ...options,
  });
  cleanups.push(server.close);

  async function phone(path, { position, onboarded = true, ...settings } = {}) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      ...(position && { permissions: ['geolocation'] }),
      ...settings,
    });
    cleanups.push(() => context.close());
    context.setDefaultTimeout(20_000);
    if (position)
      await context.setGeolocation({ latitude: position.lat, longitude: position.lon, accuracy: 10 });
    await context.route('**', (route) =>
      route.request().url().startsWith(server.url) ? route.continue() : route.abort(),
    );
    const page = await context.newPage();
    const requests = [];
    page.on('request', (request) => requests.push(request));
    await page.clock.install({ time: now });
    if (onboarded)
      await page.addInitScript(() => (localStorage.prefs ??= '{"state":{"onboarded":true},"version":1}'));
    await page.goto(server.url + path);
    pages.push(page);
    return Object.assign(page, {
      sent: requests,
      see: (text, scope = page) =>
        scope.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor(),
      seeLevel: (level) => page.see(level, page.getByTestId('today')),
      tapButton: (name) => page.getByRole('button', { name, exact: true }).last().click(),
      tapTab: (name) => page.getByRole('tab', { name }).click(),
    });
  }

  async function pass(minutes) {
    now = new Date(now.getTime() + minutes * 60_000);
    for (const page of pages) await page.clock.fastForward(minutes * 60_000);
  }

  return { server, phone, pass };
}

export async function sendReport(page, type) {
  await page.tapButton('Report');
  await page.getByRole('radio', { name: type }).click();
  await page.tapButton('Send');
}
