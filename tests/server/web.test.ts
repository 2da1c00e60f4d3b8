import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { scenario, tempFolder } from '../support/scenario.ts';

const PAGE = '<!doctype html><title>App</title>';
const SCRIPT = `/_expo/static/js/web/entry-${'0123456789abcdef'.repeat(2)}.js`;

async function serveWeb() {
  const folder = tempFolder();
  const files = {
    'private.txt': 'outside the web folder',
    'web/index.html': PAGE,
    [`web${SCRIPT}`]: 'start()',
    [`web${SCRIPT}.gz`]: gzipSync('start()'),
  };
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  return (await scenario({ webDir: join(folder, 'web') })).server.url;
}

test.each([
  '/',
  '/beach/es-trenc',
  '/beach/es-trenc?from=a.b',
  '/settings',
  '/_sitemap',
  '//guide',
  '/beach/%E0',
])('%s gets the app’s page, never cached, with security headers', async (path) => {
  const response = await fetch((await serveWeb()) + path);
  expect([response.status, await response.text()]).toEqual([200, PAGE]);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-cache',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  });
  const policy = response.headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self';style-src 'self' 'unsafe-inline'");
  expect(policy).not.toMatch(/upgrade-insecure-requests|unsafe-eval/);
});

test('a hashed script is compressed and cached for a year', async () => {
  const response = await fetch((await serveWeb()) + SCRIPT);
  expect(await response.text()).toBe('start()');
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(response.headers.get('content-type')).toMatch(/javascript/);
  expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test.each([
  ['GET', '/_expo/static/js/web/gone.js'],
  ['GET', '/robots.txt'],
  ['GET', '/reports'],
  ['GET', '/beaches/es-trenc'],
  ['POST', '/beach/es-trenc'],
])('%s %s is a 404, not the app’s page', async (method, path) => {
  const response = await fetch((await serveWeb()) + path, { method });
  expect([response.status, (await response.json()).error]).toEqual([404, 'not_found']);
});

test.each([
  '/beaches/es-trenc',
  '/beaches/%E0/reports',
  '/guide.html',
  '//guide.html',
  '/beach/%E0.',
  '/.env',
  '/../private.txt',
  `/${'x'.repeat(300)}.html`,
])('a browser that goes to %s gets the app, which has the not-found screen', async (path) => {
  const [response] = await once(
    get(await serveWeb(), { path, headers: { accept: 'text/html,*/*' } }),
    'response',
  );
  expect(await text(response)).toBe(PAGE);
  expect(response.headers['content-security-policy']).toContain("default-src 'self'");
});

test.each([
  ['/health', /json/],
  ['/beaches/es-trenc/reports?since=1h', /json/],
  [SCRIPT, /javascript/],
])('a browser that goes to %s gets what is there', async (path, type) => {
  const response = await fetch((await serveWeb()) + path, { headers: { accept: 'text/html,*/*' } });
  expect([response.status, response.headers.get('content-type')]).toEqual([200, expect.stringMatching(type)]);
});

test.each([
  '/../private.txt',
  '/%2e%2e/private.txt',
  '/..%2fprivate.txt',
  '/_expo/../../private.txt',
  '/..\\private.txt',
  '/index.html%00',
])('%s does not leave the web folder', async (path) => {
  // fetch would tidy the path before sending it.
  const [response] = await once(get(await serveWeb(), { path }), 'response');
  expect(await text(response)).not.toContain('outside');
  expect([400, 403, 404]).toContain(response.statusCode);
});
