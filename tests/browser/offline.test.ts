import { appSaved, firstRelease, redeploy } from './support/releases.ts';
import { island } from './support/visit.ts';

const BEACH = '/beach/cala-millor';

async function afterOneVisit(path, options) {
  const world = await island(options);
  const page = await world.phone(path, { serviceWorkers: 'allow' });
  await appSaved(page);
  return { ...world, page };
}

/** Browsers evict this cache at will, so only what the service worker saved may be relied on. */
async function emptyHttpCache(page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

const seeShoreSketch = (page) => page.getByTestId('sketch').locator('svg').first().waitFor();

test('after one visit to the map, every screen opens in a new tab with the server stopped', async () => {
  const { page, stopServer, pass } = await afterOneVisit('/');
  await page.getByText(/Updated today, 09:40/).waitFor();
  await stopServer();
  await emptyHttpCache(page);
  await page.close();
  await pass(90);

  const tab = await page.newTab('/first-aid');
  await tab.see('What to do');
  await tab.see('Call 112');
  await tab.waitForFunction(
    () => document.fonts.size >= 3 && [...document.fonts].every((font) => font.status === 'loaded'),
  );

  const beach = await tab.newTab(`${BEACH}?from=a-friend`);
  await beach.seeLevel('Watch');
  await beach.see('Saved data from today, 09:40');
  await seeShoreSketch(beach);

  const map = await tab.newTab('/');
  for (const name of ['Nearby', 'Guide', 'Settings']) {
    await map.tapTab(name);
    await map.getByRole('heading', { level: 1, name }).waitFor();
  }

  await pass(24 * 60);
  await beach.reload();
  await beach.seeLevel('No reading');
});

test('replies of the API are never saved by the worker, nor answered with the page', async () => {
  const { page, server, stopServer } = await afterOneVisit('/first-aid');
  const calls = [
    '/forecast',
    '/reports/active',
    '/reports/recent',
    '/beaches/cala-millor/reports?since=48h',
    '/health',
  ];
  const answers = () =>
    page.evaluate(
      (paths) =>
        Promise.all(
          paths.map((path) =>
            fetch(path, { cache: 'no-store' }).then(
              (reply) => reply.headers.get('content-type'),
              () => 'no answer',
            ),
          ),
        ),
      calls,
    );

  expect(await answers()).toEqual(calls.map(() => expect.stringContaining('application/json')));
  const health = await page.newTab('/health');
  expect(await health.evaluate(() => document.contentType)).toBe('application/json');

  await stopServer();
  expect(await answers()).toEqual(calls.map(() => 'no answer'));
  await expect(health.goto(`${server.url}/health`)).rejects.toThrow('ERR_CONNECTION_REFUSED');
});

test('a new release takes over at the next start, and a page in use carries on', async () => {
  const webDir = firstRelease();
  const { page, stopServer } = await afterOneVisit('/', { webDir });
  await page.reload();
  await page.getByRole('searchbox').fill('cala millor');

  await redeploy(webDir);
  await (await page.newTab('/first-aid')).see('What to do now');
  await stopServer();
  await emptyHttpCache(page);

  expect(await page.getByRole('searchbox').inputValue()).toBe('cala millor');
  await page.tapOn(page.getByTestId('beach-row').first());
  await page.seeLevel('Watch');
  // Its code is in a file of its own, which neither the server nor the worker has any more.
  await seeShoreSketch(page);

  await (await page.newTab('/first-aid')).see('What to do now');
});

test('the app can be installed, with icons of the sizes that it names', async () => {
  const page = await (await island()).phone('/first-aid');
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect({ errors, display }).toEqual({ errors: [], display: 'standalone' });

  const sizeOf = (src) =>
    page.evaluate(async (path) => {
      const { width, height } = await createImageBitmap(await (await fetch(path)).blob());
      return `${width}x${height}`;
    }, src);
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src, sizes } of icons) expect(await sizeOf(src)).toBe(sizes);
  expect(await sizeOf(await page.locator('[rel=apple-touch-icon]').getAttribute('href'))).toBe('180x180');
});
