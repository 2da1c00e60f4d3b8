import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/config/durations.ts';
import { newReport } from '../support/api-client.ts';
import { scenario } from '../support/scenario.ts';

const mark = (date, beachId = 'es-trenc') => ({ beachId, date });
const TODAY = mark('2026-08-10');

test.each([
  ['JELLYFISH_SEEN', [TODAY]],
  ['FLAG_JELLYFISH', [TODAY]],
  ['FLAG_RED', []],
  ['FLAG_YELLOW', []],
  ['FLAG_GREEN', []],
  ['NO_JELLYFISH', []],
])('two reports of %s leave the marks %j', async (type, marks) => {
  const { api } = await scenario();
  await api.postMany(2, { type });
  expect(await api.marks()).toEqual(marks);
});

test('a mark has the island date on which its report was made, not sent', async () => {
  const { api } = await scenario({ start: '2026-08-09T22:30:00Z' });
  await api.post(newReport({ ageMinutes: 35 }));
  await api.post(newReport({ ageMinutes: 30, beachId: 'cala-bona' }));
  expect(await api.marks()).toEqual([mark('2026-08-10', 'cala-bona'), mark('2026-08-09')]);
});

test('undo removes a mark once no report of that beach and date supports it', async () => {
  const { api, advance } = await scenario({ start: '2026-08-09T21:59:00Z' });
  await api.post(newReport());
  advance(MINUTE_MS);
  const [seen, flag] = [newReport(), newReport({ type: 'FLAG_JELLYFISH' })];
  for (const report of [seen, flag, newReport({ type: 'FLAG_RED' }), newReport({ beachId: 'cala-bona' })]) {
    await api.post(report);
  }
  const others = [mark('2026-08-10', 'cala-bona'), mark('2026-08-09')];

  await api.undo(seen.id);
  expect(await api.marks()).toEqual([...others, TODAY]);
  await api.undo(flag.id);
  await api.post(flag);
  expect(await api.marks()).toEqual(others);
});

test('a report from the other end of a 25-hour day still supports its mark', async () => {
  const { api, advance } = await scenario({ start: '2026-10-24T22:00:00Z' });
  await api.post(newReport());
  advance(25 * HOUR_MS - 1);
  await api.undo((await api.post(newReport())).body.id);
  expect(await api.marks()).toEqual([mark('2026-10-25')]);
});

test('a mark outlasts all-clears and its report, and ends at island midnight a week on', async () => {
  const { api, server, advance } = await scenario();
  await api.post(newReport());
  await api.postMany(3, { type: 'NO_JELLYFISH' });
  advance(7 * DAY_MS + 14 * HOUR_MS - 1);
  await server.tick();
  expect([await api.reportsAt('es-trenc'), await api.marks()]).toEqual([[], [TODAY]]);
  advance(1);
  expect(await api.marks()).toEqual([]);
});
