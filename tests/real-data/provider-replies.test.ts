import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { fetchSightings } from '../../server/sources/inaturalist.ts';
import { parseWeather } from '../../server/sources/open-meteo.ts';
import { createProviderClient } from '../../server/sources/provider-client.ts';
import { answerWith, startTestProviders } from '../support/test-providers.ts';

const FOLDER = join(process.env.REFERENCE_DATA, 'replies');
const WORLD = { swlat: -90, swlng: -180, nelat: 90, nelng: 180 };
const recorded = (name) => readFileSync(join(FOLDER, `${name}.json`), 'utf8');

let providers;
beforeAll(async () => (providers = await startTestProviders({})));
afterAll(() => providers.close());

function fetchThroughClient(source, body, status) {
  providers.answers[source] = answerWith(body, status);
  return createProviderClient({ timeoutMs: 10_000 }, new AbortController().signal)(
    providers.urls[source],
    {},
  );
}

async function weatherIn(name, source, today, cellCount = 1) {
  const cells = ['first', 'second'].slice(0, cellCount).map((id) => ({ id }));
  return parseWeather(
    source,
    await fetchThroughClient(source, recorded(name)),
    cells,
    new Date(`${today}T10:00Z`),
  );
}

async function sightingsIn(body, today) {
  return fetchSightings(() => fetchThroughClient('sightings', body), WORLD, today);
}

const READABLE = [
  ['adapted-om-wind-daily-marseille', 'wind', 1, 'wind_speed_10m_max', 'wind_direction_10m_dominant', 5],
  ['om-marine-daily-north-sea', 'waves', 1, 'wave_height_max', 'wave_direction_dominant', 3],
  [
    'adapted-om-marine-daily-two-locations-one-null',
    'waves',
    2,
    'wave_height_max',
    'wave_direction_dominant',
    5,
  ],
];

test.each(READABLE)(
  '%s gives the days of its sea location',
  async (name, source, cells, amount, from, dayCount) => {
    const { daily } = [JSON.parse(recorded(name))].flat()[0];
    const days = await weatherIn(name, source, daily.time[0], cells);
    expect(days.map((day) => [day.cellId, day.date, day.amount, day.fromDeg])).toEqual(
      daily.time.slice(0, dayCount).map((date, day) => ['first', date, daily[amount][day], daily[from][day]]),
    );
  },
);

const NOT_ASKED_FOR = [
  ['om-wind-daily-marseille-unixtime', 'wind', '2026-10-30', 1, 'daily.time'],
  ['om-marine-daily-marseille-unixtime', 'waves', '2026-10-30', 1, 'daily.time'],
  ['om-marine-daily-inland-nulls-unixtime', 'waves', '2026-10-30', 1, 'daily.time'],
  ['om-wind-daily-legacy-names', 'wind', '2026-10-03', 1, 'wind_speed_10m_max'],
  ['om-marine-multi-location-barcelona-dst-day', 'waves', '2026-10-25', 2, 'daily_units'],
];

test.each(NOT_ASKED_FOR)(
  '%s is refused as a shape that was not asked for',
  async (name, source, today, cells, at) => {
    await expect(weatherIn(name, source, today, cells)).rejects.toThrow(
      new RegExp(`not what was asked for.*${at}`),
    );
  },
);

const ERRORS = [
  ['om-error-400', 'wind', 400, 'reason'],
  ['om-error-429', 'waves', 429, 'reason'],
  ['inat-v1-error-403', 'sightings', 403, 'error'],
];

test.each(ERRORS)('%s fails with the provider’s reason', async (name, source, status, key) => {
  const reason = JSON.parse(recorded(name))[key];
  await expect(fetchThroughClient(source, recorded(name), status)).rejects.toThrow(
    `HTTP ${status}: ${reason}`,
  );
});

// With each, the records that would be kept if they were research-grade jellyfish seen that day.
const OBSERVATIONS = [
  ['adapted-inat-v2-selected-fields', [0]],
  ['inat-v2-all-fields', [0]],
  ['inat-v1-research', [0]],
  ['inat-v1-research-null-accuracy', [0]],
  ['inat-v1-page-1-of-3', [0]],
  ['inat-v1-obscured', []],
  ['inat-v1-empty', []],
];

test.each(OBSERVATIONS)('%s holds no jellyfish, and is read rightly once it does', async (name, kept) => {
  const page = JSON.parse(recorded(name));
  const today = page.results[0]?.observed_on ?? '2026-08-10';
  expect(await sightingsIn(recorded(name), today)).toEqual({ sightings: [], complete: true });

  for (const record of page.results) {
    Object.assign(record, { quality_grade: 'research', observed_on: today });
    record.taxon.ancestor_ids.push(48332);
  }
  const { sightings } = await sightingsIn(page, today);
  expect(sightings.map(({ id, lat, lon }) => [Number(id), lat, lon])).toEqual(
    kept.map((index) => page.results[index]).map(({ id, location }) => [id, ...JSON.parse(`[${location}]`)]),
  );
});

const UNREADABLE = [['inat-v1-no-location']];

test.each(UNREADABLE)('%s is a failed fetch, and not a week without jellyfish', async (name) => {
  await expect(sightingsIn(recorded(name), '2026-08-10')).rejects.toThrow(
    'no record in the reply can be read',
  );
});

test('no recorded reply is left out above', () => {
  const named = [...READABLE, ...NOT_ASKED_FOR, ...ERRORS, ...OBSERVATIONS, ...UNREADABLE].map(
    ([name]) => `${name}.json`,
  );
  expect(named.sort()).toEqual(
    readdirSync(FOLDER)
      .filter((file) => file.endsWith('.json'))
      .sort(),
  );
});
