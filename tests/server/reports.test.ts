import { HOUR_MS, MINUTE_MS } from '../../src/config/durations.ts';
import { newReport } from '../support/api-client.ts';
import { scenario, START } from '../support/scenario.ts';

test('a report is stamped, listed without its hash, and raises today’s level for everyone', async () => {
  const { api, levels } = await scenario({ start: '2026-01-10T08:00:00.000Z' });
  const report = newReport();
  const shown = {
    id: report.id,
    beachId: 'es-trenc',
    type: report.type,
    createdAt: '2026-01-10T08:00:00.000Z',
  };

  const { status, body } = await api.post(report);
  expect([status, body]).toEqual([201, shown]);
  expect((await api.call('GET', '/beaches/es-trenc/reports?since=48h')).body).toEqual([shown]);
  expect((await api.call('GET', '/reports/active')).body).toEqual([shown]);
  expect(await levels()).toEqual(['ELEVATED', 'LOW', 'LOW', 'LOW']);
});

test('a queued report is dated back by its age', async () => {
  const { api } = await scenario();
  expect((await api.post(newReport({ ageMinutes: 120 }))).body.createdAt).toBe('2026-08-10T06:00:00.000Z');
});

test('a retry gets 201 and counts once, in any letter case and with the budget spent', async () => {
  const { api, advance } = await scenario();
  const report = newReport();
  await api.post(report);
  await api.postMany(5);
  advance(MINUTE_MS);

  for (const id of [report.id, report.id.toUpperCase()]) {
    expect(await api.post({ ...report, id })).toMatchObject({ status: 201, body: { createdAt: START } });
  }
  expect(await api.reportsAt('es-trenc')).toHaveLength(6);
});

test.each([
  ['an unknown beach', newReport({ beachId: 'atlantis' }), 404, /No beach/],
  ['an unknown type', newReport({ type: 'SHARK' }), 400, /type must be one of FLAG_GREEN/],
  ['an extra field', newReport({ lat: 39.3 }), 400, /"lat" is not a field/],
  ['a date of its own', newReport({ createdAt: START }), 400, /"createdAt" is not a field/],
  ['no id', newReport({ id: undefined }), 400, /id must be a UUID/],
  ['a short hash', newReport({ deleteSecretHash: 'abc' }), 400, /deleteSecretHash must be/],
  [
    'an age between the steps',
    newReport({ ageMinutes: 7 }),
    400,
    /ageMinutes must be 0 to 120 in steps of 5/,
  ],
  ['an age over 2 h', newReport({ ageMinutes: 125 }), 400, /ageMinutes/],
  ['a negative age', newReport({ ageMinutes: -5 }), 400, /ageMinutes/],
  ['broken JSON', '{"id":', 400, /not valid JSON/],
  ['an empty body', '', 400, /not valid JSON/],
  ['no object', 'null', 400, /must be a JSON object/],
  ['a body over 1 KB', JSON.stringify(newReport()).padEnd(1025), 413, /over 1024 bytes/],
])('%s is refused with its cause, and nothing is stored', async (_, body, status, message) => {
  const { api } = await scenario();
  const refusal = await api.post(body);
  expect(refusal.status).toBe(status);
  expect(refusal.body).toEqual({ error: expect.any(String), message: expect.stringMatching(message) });
  expect(await api.reportsAt('es-trenc')).toEqual([]);
});

test('another site’s form cannot post a report', async () => {
  const { api } = await scenario();
  const headers = { 'content-type': 'text/plain' };
  expect((await api.call('POST', '/reports', { body: newReport(), headers })).status).toBe(415);
});

test('a beach lists its newest 10 of 48 h', async () => {
  const { api, advance } = await scenario();
  const sent = [];
  for (let hour = 0; hour < 12; hour++) {
    advance(HOUR_MS);
    sent.unshift((await api.post(newReport())).body);
  }
  expect(await api.reportsAt('es-trenc')).toEqual(sent.slice(0, 10));
  expect((await api.call('GET', '/beaches/es-trenc/reports?since=1h')).body).toEqual(sent.slice(0, 2));
  advance(48 * HOUR_MS);
  expect(await api.reportsAt('es-trenc')).toEqual(sent.slice(0, 1));
  advance(1);
  expect(await api.reportsAt('es-trenc')).toEqual([]);
});

test.each([
  ['/beaches/atlantis/reports', 404, 'unknown_beach'],
  ['/beaches/es-trenc/reports?since=49h', 400, 'invalid_since'],
  ['/beaches/es-trenc/reports?since=yesterday', 400, 'invalid_since'],
  ['/beaches/%zz/reports', 400, 'bad_request'],
  ['/beaches', 404, 'not_found'],
])('GET %s is refused', async (path, status, error) => {
  const { api } = await scenario();
  expect(await api.call('GET', path)).toMatchObject({ status, body: { error } });
});

describe('the island-wide feed', () => {
  test('holds a backdated warning that newer reports have pushed off the beach’s list', async () => {
    const { api, advance, levels } = await scenario();
    await api.postMany(6, { type: 'FLAG_GREEN' });
    advance(10 * MINUTE_MS);
    await api.postMany(6, { type: 'NO_JELLYFISH' });
    const warning = (await api.post(newReport({ ageMinutes: 60 }))).body;

    expect(await api.reportsAt('es-trenc')).not.toContainEqual(warning);
    expect((await api.feed()).map(({ type }) => type)).toEqual([
      'NO_JELLYFISH',
      'NO_JELLYFISH',
      'JELLYFISH_SEEN',
    ]);
    expect((await levels())[0]).toBe('ELEVATED');
  });

  test('holds the two newest red flags, jellyfish warnings and all-clears of each beach', async () => {
    const { api, advance } = await scenario();
    const expected = [];
    for (const [round, jellyfish] of ['JELLYFISH_SEEN', 'FLAG_JELLYFISH', 'JELLYFISH_SEEN'].entries()) {
      for (const beachId of ['es-trenc', 'cala-millor']) {
        for (const type of ['FLAG_RED', jellyfish, 'NO_JELLYFISH', 'FLAG_YELLOW']) {
          const { body } = await api.post(newReport({ beachId, type }));
          if (round > 0 && type !== 'FLAG_YELLOW') expected.unshift(body);
        }
      }
      advance(MINUTE_MS);
    }
    expect(await api.feed()).toEqual(expected);
  });

  test('takes the newest warning by its date, and drops it just after 3 h', async () => {
    const { api, advance } = await scenario();
    const newest = (await api.post(newReport({ type: 'FLAG_JELLYFISH' }))).body;
    await api.post(newReport({ ageMinutes: 30 }));
    advance(3 * HOUR_MS);
    expect(await api.feed()).toEqual([newest]);
    advance(1);
    expect(await api.feed()).toEqual([]);
  });
});
