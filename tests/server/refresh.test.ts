import { CELLS } from '../../src/config/cells.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/config/durations.ts';
import { scenario, START, tempDatabase } from '../support/scenario.ts';
import { answerWith, MILD_WEATHER } from '../support/test-providers.ts';

const onDisk = (options) => scenario({ databaseFile: tempDatabase(), ...options });

async function runFor(durationMs, { advance, server }) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += MINUTE_MS) {
    advance(MINUTE_MS);
    await server.tick();
  }
}

test('fetches at the start and every 3 h', async () => {
  const world = await scenario();
  await runFor(3 * HOUR_MS - MINUTE_MS, world);
  expect(world.providers.calls).toHaveLength(3);
  await runFor(MINUTE_MS, world);
  expect(world.providers.calls).toHaveLength(6);
});

test.each([
  [
    '429 with JSON',
    answerWith({ error: true, reason: 'Hourly limit exceeded' }, 429),
    'HTTP 429: Hourly limit exceeded',
  ],
  ['429 with HTML', answerWith('<html><body>Too many requests</body></html>', 429), 'HTTP 429'],
  [
    '400',
    answerWith({ reason: 'Latitude out of range', error: true }, 400),
    'HTTP 400: Latitude out of range',
  ],
])('%s is stale, logged and backed off, and the source recovers by itself', async (_, answer, reason) => {
  const world = await scenario({ answers: { wind: answer } });
  expect((await world.api.health()).sources).toMatchObject({
    wind: { stale: true, fetchedAt: null, lastError: reason },
    waves: { stale: false, lastError: null },
  });
  expect(world.server.log).toContainEqual(expect.stringContaining(`Could not fetch wind: ${reason}.`));

  await runFor(HOUR_MS, world);
  expect(world.callsTo('wind')).toHaveLength(6);

  delete world.providers.answers.wind;
  await runFor(HOUR_MS, world);
  expect((await world.api.health()).status).toBe('ok');
});

const withGap = (isOpen) => (cell) => ({
  ...MILD_WEATHER,
  ...(cell === CELLS[0] && isOpen() && { windKmh: null, waveM: null }),
});

test.each([
  [0, 2],
  [240, 30],
])('a cell that the provider lacks for %i minutes is back within %i more', async (minutes, within) => {
  let gap = true;
  const world = await scenario({ weather: withGap(() => gap) });
  await runFor(minutes * MINUTE_MS, world);
  expect(await world.api.health()).toMatchObject({
    cellsWithoutData: [CELLS[0].id],
    sources: { waves: { stale: false } },
  });

  gap = false;
  await runFor(within * MINUTE_MS, world);
  expect((await world.api.health()).status).toBe('ok');
  const calls = world.callsTo('waves').length;
  await runFor(2 * HOUR_MS, world);
  expect(world.callsTo('waves')).toHaveLength(calls);
});

test.each([
  ['useless replies', { answers: { wind: answerWith('nan'), waves: answerWith('nan') } }],
  ['a missing cell', { weather: withGap(() => true) }],
])('a month of days with %s stays within the free quota', async (_, options) => {
  const world = await scenario(options);
  await runFor(DAY_MS, world);
  const calls = world.callsTo('wind').length + world.callsTo('waves').length;
  expect(calls).toBeGreaterThan(96);
  expect(calls * CELLS.length).toBeLessThan(300_000 / 31);
});

test('a restart loop fetches nothing again, whether the data is fresh or the source is failing', async () => {
  const world = await onDisk({ answers: { sightings: answerWith('', 429) } });
  const before = await world.api.forecast();
  for (let restart = 0; restart < 5; restart++) await world.restart();

  expect(world.providers.calls).toHaveLength(3);
  expect(await world.api.forecast()).toEqual(before);
  expect(world.server.log).toEqual([expect.stringContaining('Could not fetch sightings: HTTP 429')]);
});

test('a changed setting ends the back-off', async () => {
  const world = await onDisk({ answers: { wind: answerWith({ reason: 'Invalid key' }, 400) } });
  delete world.providers.answers.wind;
  await world.restart({ providerSettings: { openMeteoKey: 'mended' } });
  expect((await world.api.health()).status).toBe('ok');
});

test('Open-Meteo gets one request at a time, however often a refresh is asked for', async () => {
  const { providers, server } = await scenario();
  const events = [];
  for (const source of ['wind', 'waves']) {
    providers.answers[source] = (response) => {
      events.push(`${source} asked`);
      setTimeout(() => events.push(`${source} answered`) && answerWith('', 503)(response), 50);
    };
  }
  await Promise.all([server.refresh(), server.refresh(), server.tick()]);
  expect(events).toEqual(['wind asked', 'wind answered', 'waves asked', 'waves answered']);
});

test('a source turns stale after 6 h, and serving it never makes it look newer', async () => {
  const { api, advance } = await scenario({ start: '2026-08-10T08:20:00.000Z' });
  advance(6 * HOUR_MS);
  expect((await api.forecast()).sources.wind.stale).toBe(false);
  advance(1);
  expect((await api.forecast()).sources.wind).toEqual({ fetchedAt: '2026-08-10T08:20:00.000Z', stale: true });
  expect((await api.health()).sources.wind.ageMinutes).toBe(360);
});

test('a row is as old as the older of its wind and its waves', async () => {
  const { api, server, providers, advance } = await scenario();
  providers.switches.providersFailing = ['waves'];
  advance(3 * HOUR_MS);
  await server.tick();
  expect(new Set((await api.forecast()).days.map((day) => day.fetchedAt))).toEqual(new Set([START]));
});

test('the API key goes to Open-Meteo alone, and a provider’s words reach the log as one short line', async () => {
  const reason = `The key k-123 is wrong.\n2026 forged line\u001b[2J${'!'.repeat(5000)}`;
  const { api, server, providers } = await scenario({
    providerSettings: { openMeteoKey: 'k-123' },
    answers: { wind: answerWith({ reason }, 400) },
  });
  const keys = providers.calls.map(({ source, url }) => [source, url.searchParams.get('apikey')]);
  expect(Object.fromEntries(keys)).toEqual({ wind: 'k-123', waves: 'k-123', sightings: null });

  const line = server.log.find((entry) => entry.includes('wind'));
  expect(line).toMatch(/^[ -~]{200,320}$/);
  expect(line + JSON.stringify(await api.health())).not.toContain('k-123');
});
