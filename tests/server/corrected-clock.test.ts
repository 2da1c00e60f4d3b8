import { BEACHES } from '../../src/config/beaches.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/config/durations.ts';
import { newReport } from '../support/api-client.ts';
import { rowsOf } from '../support/database-file.ts';
import { scenario, START, tempDatabase } from '../support/scenario.ts';

/** A server whose clock is ahead. `correct` takes the error off it, and lets the timers run once. */
async function runningAhead(aheadMs, options) {
  const world = await scenario({ start: new Date(Date.parse(START) + aheadMs).toISOString(), ...options });
  const correct = () => {
    world.advance(-aheadMs);
    return world.server.tick();
  };
  return Object.assign(world, { correct });
}

describe('reports that came while the clock was 49 h ahead', () => {
  test('are dated now, once, with their marks, and lapse 3 h later', async () => {
    const { api, server, advance, correct } = await runningAhead(49 * HOUR_MS);
    await api.post(newReport());
    await correct();
    expect(await api.marks()).toEqual([{ beachId: 'es-trenc', date: '2026-08-10' }]);

    advance(3 * HOUR_MS);
    await server.tick();
    expect(await api.feed()).toMatchObject([{ createdAt: START }]);
    advance(1);
    expect(await api.feed()).toEqual([]);
    advance(3 * DAY_MS);
    expect(await api.marks()).toHaveLength(1);
  });

  test('can be undone, and use the budget, for 10 minutes more', async () => {
    const databaseFile = tempDatabase();
    const { api, server, advance, correct } = await runningAhead(49 * HOUR_MS, { databaseFile });
    const undone = (await api.post(newReport({ beachId: 'cala-bona' }))).body;
    await api.undo(newReport().id);
    await api.postMany(6, { type: 'FLAG_GREEN' });
    await correct();
    expect((await api.undo(undone.id)).status).toBe(204);
    expect(await api.marks()).toEqual([]);
    expect(await api.postMany(1, { type: 'FLAG_GREEN' })).toEqual([429]);

    advance(10 * MINUTE_MS + 1);
    expect((await api.undo((await api.reportsAt('es-trenc'))[0].id)).status).toBe(410);
    expect(await api.postMany(1, { type: 'FLAG_GREEN' })).toEqual([201]);
    advance(2 * HOUR_MS);
    await server.tick();
    expect(rowsOf(databaseFile, 'SELECT * FROM withdrawn')).toEqual([]);
  });

  test('do not lower a level or use the budget again once their time was over', async () => {
    const { api, server, advance, correct } = await runningAhead(49 * HOUR_MS);
    await api.postMany(6, { type: 'NO_JELLYFISH' });
    advance(HOUR_MS);
    await api.postMany(6, { type: 'FLAG_GREEN' });
    advance(3 * HOUR_MS);
    await api.post(newReport({ type: 'FLAG_GREEN' }));
    await server.tick();
    await correct();
    expect(await api.feed()).toEqual([]);
    expect(await api.postMany(1, { type: 'FLAG_GREEN' })).toEqual([201]);
  });

  test('do not hold their sender’s allowance for days', async () => {
    const { api, correct } = await runningAhead(49 * HOUR_MS);
    const allClear = async ({ id }) =>
      (await api.post(newReport({ beachId: id, type: 'NO_JELLYFISH' }), '203.0.113.9')).status;
    expect(await Promise.all(BEACHES.slice(0, 13).map(allClear))).toContain(429);
    await correct();
    expect(await allClear(BEACHES[0])).toBe(201);
  });
});

describe('weather that was fetched while the clock was ahead', () => {
  test.each([2 * HOUR_MS, 30 * DAY_MS])('by %i ms is fetched again at once', async (aheadMs) => {
    const { api, server, advance, now, correct } = await runningAhead(aheadMs);
    advance(2.5 * HOUR_MS);
    await server.tick();
    await correct();
    const { days } = await api.forecast();
    expect(new Set(days.map((day) => day.fetchedAt))).toEqual(new Set([now().toISOString()]));
    expect((await api.health()).status).toBe('ok');
  });

  test('does not pass for new when the clock reaches its date, also across a restart', async () => {
    const sightings = [{ lat: 39.5, lon: 2.7, observedOn: '2026-08-09', taxon: 'Pelagia noctiluca' }];
    const world = await runningAhead(20 * HOUR_MS, { sightings, databaseFile: tempDatabase() });
    world.providers.switches.providersFailing = true;
    world.advance(-20 * HOUR_MS);
    await world.restart();
    world.advance(25 * HOUR_MS);
    expect(await world.levels()).toEqual(['NONE', 'NONE', 'NONE', 'NONE']);
    expect((await world.api.forecast()).sightings).toHaveLength(1);
  });

  test('by under 2 minutes is kept', async () => {
    const { api, callsTo, correct } = await runningAhead(MINUTE_MS);
    await correct();
    expect(callsTo('wind')).toHaveLength(1);
    expect((await api.health()).status).toBe('ok');
  });
});
