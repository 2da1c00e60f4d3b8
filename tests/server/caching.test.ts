import { HOUR_MS } from '../../src/config/durations.ts';
import { newReport } from '../support/api-client.ts';
import { scenario } from '../support/scenario.ts';

const SHARED = ['/forecast', '/reports/active', '/reports/recent'];

async function revalidator(api, path) {
  const headers = { 'if-none-match': (await api.call('GET', path)).headers.get('etag') };
  return async () => (await api.call('GET', path, { headers })).status;
}

test.each(SHARED)('%s is compressed only for a client that takes it', async (path) => {
  const { api } = await scenario();
  const get = (encoding) => api.call('GET', path, { headers: { 'accept-encoding': encoding } });
  const replies = await Promise.all(['br, gzip', 'identity', 'gzip;q=0'].map(get));

  expect(replies.map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null, null]);
  expect(replies[0].headers.get('vary')).toBe('accept-encoding');
  expect(replies[0].body).toEqual(replies[1].body);
});

test('the forecast gets 304 until it changes', async () => {
  const { api, server, advance } = await scenario();
  const status = await revalidator(api, '/forecast');
  advance(2 * HOUR_MS);
  await api.post(newReport());
  expect(await status()).toBe(304);
  await server.refresh();
  expect(await status()).toBe(200);
});

test('the feed gets 304 until a report that counts arrives', async () => {
  const { api } = await scenario();
  const status = await revalidator(api, '/reports/active');
  await api.post(newReport({ type: 'FLAG_GREEN' }));
  expect(await status()).toBe(304);
  await api.post(newReport());
  expect(await status()).toBe(200);
});

test('the marks get 304 until there is a new one', async () => {
  const { api } = await scenario();
  await api.post(newReport());
  const status = await revalidator(api, '/reports/recent');
  await api.post(newReport());
  expect(await status()).toBe(304);
  await api.post(newReport({ beachId: 'cala-bona' }));
  expect(await status()).toBe(200);
});

test.each([
  ['/forecast', 'public, max-age=0, s-maxage=60, must-revalidate'],
  ['/reports/active', 'public, max-age=0, s-maxage=30, must-revalidate'],
  ['/reports/recent', 'public, max-age=0, s-maxage=30, must-revalidate'],
  ['/beaches/es-trenc/reports', 'no-store'],
  ['/health', 'no-store'],
])('a device never answers %s from its own cache', async (path, cacheControl) => {
  const { api } = await scenario();
  expect((await api.call('GET', path)).headers.get('cache-control')).toBe(cacheControl);
});

test('a sample reply is kept by no CDN, and is never confirmed by a live server', async () => {
  const [demo, live] = [await scenario({ sample: true }), await scenario()];
  for (const path of SHARED) {
    expect((await demo.api.call('GET', path)).headers.get('cache-control')).toBe('private, no-cache');
  }
  const headers = { 'if-none-match': (await demo.api.call('GET', '/forecast')).headers.get('etag') };
  expect(await live.api.call('GET', '/forecast', { headers })).toMatchObject({
    status: 200,
    body: { sample: false },
  });
});
