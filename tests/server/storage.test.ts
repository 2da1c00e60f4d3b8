import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/config/durations.ts';
import { newReport, SECRET } from '../support/api-client.ts';
import { rowsOf } from '../support/database-file.ts';
import { scenario, START, tempFolder } from '../support/scenario.ts';

async function onDisk() {
  const folder = tempFolder();
  const databaseFile = join(folder, 'live.sqlite');
  const bytes = () =>
    readdirSync(folder)
      .map((file) => readFileSync(join(folder, file), 'latin1'))
      .join();
  return { ...(await scenario({ databaseFile })), databaseFile, bytes };
}

test('a stored report holds nothing about its sender', async () => {
  const { api, databaseFile, bytes } = await onDisk();
  const report = newReport();
  const headers = { 'user-agent': 'TellTale/1.0', 'x-forwarded-for': '203.0.113.9', cookie: 'who=TellTale' };
  const reply = await api.call('POST', '/reports', { body: report, headers });

  expect(reply.headers.get('set-cookie')).toBeNull();
  for (const trace of ['TellTale', '203.0.113.9', '127.0.0.1', SECRET]) expect(bytes()).not.toContain(trace);
  expect(rowsOf(databaseFile, 'SELECT * FROM marks')).toEqual([{ beach_id: 'es-trenc', date: '2026-08-10' }]);
  expect(rowsOf(databaseFile, 'SELECT * FROM reports')).toEqual([
    {
      id: report.id,
      beach_id: 'es-trenc',
      type: report.type,
      created_ms: Date.parse(START),
      received_ms: Date.parse(START),
      delete_secret_hash: report.deleteSecretHash,
    },
  ]);
});

test('the hash leaves the disk after 10 minutes, the report after 48 h and its mark after a week', async () => {
  const { api, server, advance, bytes } = await onDisk();
  const report = newReport();
  await api.post(report);
  const onDiskAfter = async (ms) => {
    advance(ms);
    await server.tick();
    return [report.deleteSecretHash, report.id].map((value) => bytes().includes(value));
  };

  expect(await onDiskAfter(10 * MINUTE_MS)).toEqual([true, true]);
  expect(await onDiskAfter(1)).toEqual([false, true]);
  expect(await onDiskAfter(48 * HOUR_MS - 10 * MINUTE_MS)).toEqual([false, false]);
  expect(bytes()).toContain('es-trenc');
  await onDiskAfter(6 * DAY_MS);
  expect(bytes()).not.toContain('es-trenc');
});

test('a fresh forecast is served even when it cannot be stored', async () => {
  const { api, server, advance, databaseFile } = await onDisk();
  const rival = new DatabaseSync(databaseFile);
  rival.exec('BEGIN IMMEDIATE');
  advance(3 * HOUR_MS);
  await server.refresh();
  rival.close();

  expect((await api.forecast()).sources.wind).toEqual({
    fetchedAt: '2026-08-10T11:00:00.000Z',
    stale: false,
  });
  expect(server.log).toContain('Could not store wind in the database: database is locked.');
});
