import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { RETIRED_BEACH_IDS } from '../../src/config/beaches.ts';
import { newReport } from '../support/api-client.ts';
import { rowsOf, runSql } from '../support/database-file.ts';
import { scenario, tempDatabase } from '../support/scenario.ts';
import { answerWith } from '../support/test-providers.ts';

const FORMAT_1 = readFileSync(join(import.meta.dirname, 'format-1.sql'), 'utf8');
const storedId = (number) => `00000000-0000-4000-8000-00000000000${number}`;

/** With the providers down, so that all that is served comes from the file. */
async function upgraded(moreSql = '') {
  const databaseFile = tempDatabase();
  runSql(databaseFile, FORMAT_1 + moreSql);
  const down = answerWith('', 503);
  const world = await scenario({ databaseFile, answers: { wind: down, waves: down, sightings: down } });
  return Object.assign(world, { databaseFile });
}

describe('a database of format 1', () => {
  test('keeps its forecast, sightings, reports, undo secrets and undone ids', async () => {
    const { api, levels, databaseFile } = await upgraded();
    expect(rowsOf(databaseFile, 'PRAGMA user_version')).toEqual([{ user_version: 2 }]);
    expect(await levels()).toEqual(['WATCH', 'WATCH', 'WATCH', 'WATCH']);
    expect((await api.forecast()).sightings).toMatchObject([{ taxon: 'Pelagia noctiluca' }]);
    expect(rowsOf(databaseFile, 'SELECT id FROM reports')).toHaveLength(7);

    await api.post(newReport({ id: storedId(8) }));
    expect((await api.undo(storedId(7))).status).toBe(204);
    expect((await api.feed()).map(({ id }) => id)).toEqual([6, 5].map(storedId));
  });

  test('gets a mark for each beach and island date with a jellyfish report, once', async () => {
    const world = await upgraded();
    await world.restart();
    expect(await world.api.marks()).toEqual([
      { beachId: 'cala-bona', date: '2026-08-10' },
      { beachId: 'cala-deia', date: '2026-08-08' },
      { beachId: 'cala-millor', date: '2026-08-09' },
      { beachId: 'camp-de-mar', date: '2026-08-10' },
    ]);
  });

  test('has Cala Nau’s reports moved to Cala Millor', async () => {
    const { api, levels } = await upgraded();
    expect((await api.reportsAt('cala-millor')).map(({ id }) => id)).toEqual([5, 3, 2].map(storedId));
    expect((await levels('cala-millor'))[0]).toBe('ELEVATED');
  });
});

test.each([...RETIRED_BEACH_IDS])(
  'reports for %s, stored or still queued, count at %s',
  async (retired, heir) => {
    const { api } = await upgraded(`UPDATE reports SET beach_id = '${retired}'`);
    expect(await api.post(newReport({ beachId: retired, ageMinutes: 30 }))).toMatchObject({
      status: 201,
      body: { beachId: heir },
    });
    expect(await api.reportsAt(heir)).toHaveLength(8);
    expect(new Set((await api.marks()).map(({ beachId }) => beachId))).toEqual(new Set([heir]));
  },
);
