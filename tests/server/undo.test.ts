import { randomUUID } from 'node:crypto';

import { openDatabase } from '../../server/database.ts';
import { MAX_WITHDRAWN_IDS, ReportStore } from '../../server/reports/report-store.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/config/durations.ts';
import { newReport, SECRET } from '../support/api-client.ts';
import { scenario, START } from '../support/scenario.ts';

async function withReport(fields) {
  const world = await scenario();
  const report = newReport(fields);
  await world.api.post(report);
  return { ...world, report };
}

test('undo removes the report everywhere, can be repeated, and a retry does not bring it back', async () => {
  const { api, server, advance, report } = await withReport();
  expect(await api.feed()).toHaveLength(1);
  expect((await api.undo(report.id)).status).toBe(204);

  advance(2 * HOUR_MS);
  await server.tick();
  expect((await api.undo(report.id)).status).toBe(204);
  expect((await api.post(report)).status).toBe(201);
  expect([await api.feed(), await api.reportsAt('es-trenc')]).toEqual([[], []]);
});

test('undoing one of the two newest warnings brings the one before them back into the feed', async () => {
  const { api, report } = await withReport();
  const [second, third] = [newReport(), newReport()];
  await api.post(second);
  await api.post(third);
  expect(await api.feed()).toMatchObject([{ id: third.id }, { id: second.id }]);
  await api.undo(third.id);
  expect(await api.feed()).toMatchObject([{ id: second.id }, { id: report.id }]);
});

test('a wrong secret, the hash itself or no secret gets 403 and the report stays', async () => {
  const { api, report } = await withReport();
  for (const secret of ['wrong', report.deleteSecretHash, '']) {
    expect((await api.undo(report.id, secret)).status).toBe(403);
  }
  expect(await api.feed()).toHaveLength(1);
});

test('a hash in capitals works too', async () => {
  const { api, report } = await withReport({ deleteSecretHash: newReport().deleteSecretHash.toUpperCase() });
  expect((await api.undo(report.id)).status).toBe(204);
});

test.each([
  [10 * MINUTE_MS, 204],
  [10 * MINUTE_MS + 1, 410],
])('%i ms after a backdated report arrived, undo gets %i', async (waitMs, status) => {
  const { api, advance, report } = await withReport({ ageMinutes: 60 });
  advance(waitMs);
  expect((await api.undo(report.id)).status).toBe(status);
});

test('a DELETE that overtakes its POST keeps the report out', async () => {
  const { api } = await scenario();
  const report = newReport();
  expect((await api.undo(report.id)).status).toBe(404);
  expect((await api.post(report)).status).toBe(201);
  expect(await api.feed()).toEqual([]);
});

test('undone reports use no budget', async () => {
  const { api } = await scenario();
  for (let round = 0; round < 8; round++) {
    const report = newReport();
    expect([(await api.post(report)).status, (await api.undo(report.id)).status]).toEqual([201, 204]);
  }
});

test('made-up ids fill a fixed space, cannot push out a real undo, and go after 2 h', () => {
  const database = openDatabase(':memory:');
  const store = new ReportStore(database);
  const remembered = () => database.prepare('SELECT count(*) AS ids FROM withdrawn').get().ids;
  const now = new Date(START);
  const report = newReport();
  store.add(report, now);
  store.undo(report.id, SECRET, now);
  for (let sent = 0; sent < MAX_WITHDRAWN_IDS + 50; sent++) store.undo(randomUUID(), SECRET, now);

  expect(remembered()).toBe(MAX_WITHDRAWN_IDS + 1);
  store.add(report, now);
  expect(store.active(now)).toEqual([]);
  store.sweep(new Date(now.getTime() + 2 * HOUR_MS + 1));
  expect(remembered()).toBe(0);
});
