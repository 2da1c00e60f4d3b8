import { HOUR_MS } from '../../src/config/durations.ts';
import { newReport } from '../support/api-client.ts';
import { scenario } from '../support/scenario.ts';

test('every kind of API reply has the security headers, and a Date from the server’s own clock', async () => {
  const { api, advance } = await scenario();
  const etag = (await api.call('GET', '/forecast')).headers.get('etag');
  advance(HOUR_MS / 2);
  const report = newReport();
  const paths = ['/forecast', '/reports/active', '/reports/recent', '/beaches/es-trenc/reports', '/health'];
  const replies = [
    ...(await Promise.all([...paths, '/nowhere', '/%zz'].map((path) => api.call('GET', path)))),
    await api.call('GET', '/forecast', { headers: { 'if-none-match': etag } }),
    await api.post(report),
    await api.post('{'),
    await api.undo(report.id),
  ];

  expect(replies.map(({ status }) => status)).toEqual([
    200, 200, 200, 200, 200, 404, 400, 304, 201, 400, 204,
  ]);
  for (const { headers } of replies) {
    expect(Object.fromEntries(headers)).toMatchObject({
      date: 'Mon, 10 Aug 2026 08:30:00 GMT',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'cross-origin-resource-policy': 'same-origin',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
  }
});
