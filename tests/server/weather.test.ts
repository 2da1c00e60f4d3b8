import { parseWeather } from '../../server/sources/open-meteo.ts';
import { answerWeather } from '../../server/stand-ins/open-meteo.ts';
import { BEACH_BY_ID, BEACHES } from '../../src/config/beaches.ts';
import { CELLS } from '../../src/config/cells.ts';
import { HOUR_MS } from '../../src/config/durations.ts';
import { outlooksFor } from '../../src/utils/reading/outlook.ts';
import { scenario, START } from '../support/scenario.ts';
import { answerWith, MILD_WEATHER } from '../support/test-providers.ts';

const beach = BEACH_BY_ID.get('es-trenc');
const NO_READINGS = ['NONE', 'NONE', 'NONE', 'NONE'];
const weatherWith = (change) => (cell, date) => ({ ...MILD_WEATHER, ...change(cell, date) });

/** The stand-in's wind reply, as changed by `edit`. */
const editedWind =
  (edit, madeAt = START) =>
  (response, url) =>
    answerWith(edit(answerWeather('wind', url.searchParams, () => MILD_WEATHER, new Date(madeAt)).body))(
      response,
    );

test('asks once for every cell, in island days and metric units, at sea', async () => {
  const { callsTo } = await scenario({ providerSettings: { contact: 'ops@forecast.example' } });
  const shared = {
    latitude: CELLS.map((cell) => cell.lat).join(),
    longitude: CELLS.map((cell) => cell.lon).join(),
    timezone: 'Europe/Madrid',
    forecast_days: '5',
    cell_selection: 'sea',
  };
  const queries = (source) => callsTo(source).map(({ url }) => Object.fromEntries(url.searchParams));

  expect(queries('wind')).toEqual([
    { ...shared, daily: 'wind_speed_10m_max,wind_direction_10m_dominant', wind_speed_unit: 'kmh' },
  ]);
  expect(queries('waves')).toEqual([
    { ...shared, daily: 'wave_height_max,wave_direction_dominant', length_unit: 'metric' },
  ]);
  expect(callsTo('sightings')[0].headers['user-agent']).toMatch(
    /^jellyfish-beach-forecast\/\S+ \(ops@forecast/,
  );
});

test('each cell gets its own values, matched by position in the reply', async () => {
  const { api } = await scenario({ weather: weatherWith((cell) => ({ windKmh: CELLS.indexOf(cell) })) });
  const { days } = await api.forecast();
  expect(days).toHaveLength(CELLS.length * 5);
  expect(days.filter((day) => CELLS[day.windSpeedMaxKmh].id !== day.cellId)).toEqual([]);
});

test('a single location, which comes as an object, reads too', () => {
  const reply = {
    daily_units: { wave_height_max: 'm', wave_direction_dominant: '°' },
    daily: { time: ['2026-08-10'], wave_height_max: [0.6], wave_direction_dominant: [100] },
  };
  expect(parseWeather('waves', reply, [CELLS[0]], new Date(START))).toEqual([
    { cellId: CELLS[0].id, date: '2026-08-10', amount: 0.6, fromDeg: 100, fetchedAt: START },
  ]);
});

test('a cell whose waves are all null has no reading, and the others keep theirs', async () => {
  const { api, now } = await scenario({
    weather: weatherWith((cell) => cell.id === beach.cellId && { waveM: null, waveFromDeg: null }),
  });
  const outlooks = await api.outlooks(now());
  for (const { id, cellId } of BEACHES) {
    const missing = outlooks.get(id).filter((reading) => reading.level === 'NONE');
    expect(missing).toHaveLength(cellId === beach.cellId ? 4 : 0);
  }
  expect(await api.health()).toMatchObject({ status: 'degraded', cellsWithoutData: [beach.cellId] });
});

test('heights that end after two days give two readings', async () => {
  const heights = { '2026-08-10': 0.6, '2026-08-11': 0.5 };
  const { levels } = await scenario({
    weather: weatherWith((_, date) => ({ waveM: heights[date] ?? null })),
  });
  expect((await levels()).map((level) => level === 'NONE')).toEqual([false, false, true, true]);
});

test.each([
  ['a null direction', { windKmh: 14, windFromDeg: null }],
  ['a negative speed', { windKmh: -1 }],
  ['a filler for a direction', { waveFromDeg: -999 }],
  ['a flat sea on all five days', { waveM: 0, waveFromDeg: 0 }],
  ['wind over 250 km/h', { windKmh: 250.1 }],
  ['waves over 20 m', { waveM: 20.01 }],
  ['a speed in quotes', { windKmh: '14' }],
])('%s gives no reading', async (_, values) => {
  const { levels } = await scenario({ weather: weatherWith((cell) => cell.id === beach.cellId && values) });
  expect(await levels()).toEqual(NO_READINGS);
});

test('a single flat day, a windless week and the highest plausible values are kept', async () => {
  const { api } = await scenario({
    weather: weatherWith((cell, date) => ({
      windKmh: cell.id === beach.cellId ? 0 : 250,
      waveM: date === '2026-08-10' ? 0 : 20,
    })),
  });
  expect((await api.forecast()).days).toHaveLength(CELLS.length * 5);
});

test('a reply that starts yesterday is read', async () => {
  const { levels } = await scenario({
    start: '2026-08-11T08:00:00Z',
    answers: { wind: editedWind((body) => body) },
  });
  expect(await levels()).not.toContain('NONE');
});

test.each([
  [-10, 20],
  [350, 20],
  [360, 10],
])('wind from %i° is %i° off a beach that faces 10°', async (windFromDeg, offAxisDeg) => {
  const { api, now } = await scenario({ weather: weatherWith(() => ({ windFromDeg })) });
  const inputs = { ...(await api.forecast()), reports: [] };
  const [today] = outlooksFor([{ ...beach, facingDeg: 10 }], inputs, now()).get(beach.id);
  expect(today.reasons.find(({ kind }) => kind === 'WIND_ONSHORE').params.offAxisDeg).toBe(offAxisDeg);
});

test.each([
  ['a bare nan', answerWith('[{"latitude":nan,"daily":{}}]'), /not valid JSON/],
  ['a cut-off body', editedWind((body) => JSON.stringify(body).slice(0, 900)), /not valid JSON/],
  [
    'a dropped connection',
    (response) => response.write('[', () => response.destroy()),
    /connection .* failed/,
  ],
  ['a location too few', editedWind((body) => body.slice(0, -1)), /asked for \d+ locations/],
  ['locations out of order', editedWind((body) => body.reverse()), /another order/],
  ['another unit', editedWind((body) => JSON.stringify(body).replaceAll('km/h', 'm/s')), /daily_units/],
  ['a short column', editedWind((body) => JSON.stringify(body).replace('[10,', '[')), /at 0.daily$/],
  [
    'only old dates',
    editedWind((body) => JSON.stringify(body).replaceAll('2026-', '2025-')),
    /starts before/,
  ],
  ['a start two days ago', editedWind((body) => body, '2026-08-08T08:00Z'), /starts before 2026-08-09/],
  ['only later dates', editedWind((body) => body, '2026-08-20T08:00Z'), /no value/],
  ['an oversized body', answerWith(' '.repeat(5 * 2 ** 20)), /over 4 MB/],
  ['no answer', () => {}, /no complete reply within 0.5 s/, 500],
])(
  '%s makes the source stale and leaves the last good rows',
  async (_, answer, lastError, timeoutMs = 10_000) => {
    const { api, server, providers, advance } = await scenario({ providerSettings: { timeoutMs } });
    const before = await api.forecast();
    providers.answers.wind = answer;
    advance(3 * HOUR_MS);
    await server.tick();

    const after = await api.forecast();
    expect(after.days).toEqual(before.days);
    expect(after.sources).toEqual({
      wind: { fetchedAt: START, stale: true },
      waves: { fetchedAt: '2026-08-10T11:00:00.000Z', stale: false },
      sightings: { fetchedAt: '2026-08-10T11:00:00.000Z', stale: false },
    });
    expect((await api.health()).sources.wind.lastError).toMatch(lastError);
  },
);

test('a row that goes missing stays with its own date, and ages out by itself', async () => {
  let gap = false;
  const { api, server, advance, levels } = await scenario({
    weather: weatherWith((cell) => gap && cell.id === beach.cellId && { waveM: null }),
  });
  gap = true;
  advance(24 * HOUR_MS);
  await server.tick();

  const rows = (await api.forecast()).days.filter((day) => day.cellId === beach.cellId);
  expect(rows.map((row) => row.fetchedAt)).toEqual([START, START, START, START]);
  expect(await levels()).not.toContain('NONE');
  advance(1);
  expect(await levels()).toEqual(NO_READINGS);
});

test('a copy fetched before island midnight still covers four days after it', async () => {
  const { api, advance, levels } = await scenario({ start: '2026-08-09T21:58:00Z' });
  expect((await api.forecast()).days[0].date).toBe('2026-08-09');
  advance(HOUR_MS / 15);
  expect((await api.forecast()).days[0].date).toBe('2026-08-10');
  expect(await levels()).not.toContain('NONE');
});
