import * as fc from 'fast-check';
import * as v from 'valibot';

import { boxAround, fetchSightings } from '../../server/sources/inaturalist.ts';
import { parseWeather } from '../../server/sources/open-meteo.ts';
import { observationRecord } from '../../server/stand-ins/inaturalist.ts';
import { SightingSchema } from '../../src/api/contract.ts';
import { BEACHES } from '../../src/config/beaches.ts';
import { CELLS } from '../../src/config/cells.ts';
import { MINUTE_MS } from '../../src/config/durations.ts';
import { REPORT_TYPES } from '../../src/config/model.ts';
import { outlooksFor } from '../../src/utils/reading/outlook.ts';
import { apiClient, newReport, SECRET } from '../support/api-client.ts';
import { afterThisTest, scenario, START, tempFolder } from '../support/scenario.ts';
import { serverCommand, spawnServer } from '../support/server-process.ts';

const seed = 20_260_810;
const rubbish = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(undefined, null, '', -1, 1e308, '1'));

function pathsIn(value) {
  const inner = value && typeof value === 'object' ? Object.entries(value) : [];
  return [[], ...inner.flatMap(([key, child]) => pathsIn(child).map((path) => [key, ...path]))];
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value[key], rest, replacement),
  });
}

/** A good value with one part of it, at any depth, swapped for rubbish. */
const damaged = (good) =>
  fc.tuple(fc.constantFrom(...pathsIn(good)), rubbish).map(([path, bad]) => replaced(good, path, bad));

test('no request gets a 5xx or ends the real server', async () => {
  const server = spawnServer([...serverCommand(), '--demo'], { env: { DATA_DIR: tempFolder() } });
  afterThisTest(server.stop);
  const api = apiClient(await server.ready());
  const segment = fc.oneof(
    fc.constantFrom('es-trenc', '__proto__', '%', '%00', "'--", 'x'.repeat(300)),
    fc.uuid(),
    fc.string({ unit: 'grapheme' }).map(encodeURIComponent),
  );
  const path = fc.oneof(
    fc.constantFrom('/forecast', '/health', '/reports/active', '/reports'),
    segment.map((id) => `/reports/${id}`),
    fc.tuple(segment, segment).map(([id, since]) => `/beaches/${id}/reports?since=${since}`),
    segment.map((id) => `/${id}`),
  );
  const headerNames = ['content-type', 'accept-encoding', 'if-none-match', 'x-delete-secret'];
  const body = fc.oneof(damaged(newReport({ ageMinutes: 5 })), fc.string({ maxLength: 2000, size: 'max' }));
  const request = fc.oneof(
    fc.record({ method: fc.constant('POST'), path: fc.constant('/reports'), body }),
    fc.record({
      method: fc.constantFrom('GET', 'POST', 'DELETE', 'PUT', 'OPTIONS'),
      path,
      body,
      headers: fc.dictionary(fc.constantFrom(...headerNames), fc.string()),
    }),
  );

  await fc.assert(
    fc.asyncProperty(request, async ({ method, path, body, headers }) => {
      const reply = await api.call(method, path, { headers, body: method === 'GET' ? undefined : body });
      expect(reply.status).toBeLessThan(500);
      if (reply.status >= 400) expect(Object.keys(reply.body)).toEqual(['error', 'message']);
    }),
    { seed, numRuns: 800 },
  );
  expect((await api.health()).status).toBe('ok');
});

test('a damaged weather reply is refused, or gives only numbers from their own cell and day', async () => {
  const time = ['2026-08-10', '2026-08-11'];
  const good = [0, 1].map((cell) => ({
    location_id: cell,
    daily_units: { wave_height_max: 'm', wave_direction_dominant: '°' },
    daily: {
      time,
      wave_height_max: [cell + 0.1, cell + 0.2],
      wave_direction_dominant: [cell + 10, cell + 20],
    },
  }));
  const cells = CELLS.slice(0, 2);

  await fc.assert(
    fc.property(damaged(good), (reply) => {
      let days;
      try {
        days = parseWeather('waves', reply, cells, new Date(START));
      } catch (error) {
        return error.name === 'Error';
      }
      return days.every(({ cellId, date, amount, fromDeg }) => {
        const { daily } = reply[cells.findIndex((cell) => cell.id === cellId)];
        const day = time.indexOf(date);
        const inPlace =
          amount === daily.wave_height_max[day] && fromDeg === daily.wave_direction_dominant[day];
        return inPlace && Number.isFinite(amount) && amount >= 0 && Number.isFinite(fromDeg);
      });
    }),
    { seed, numRuns: 3000 },
  );
});

test('a damaged record never moves a sighting, breaks the contract or costs its neighbour', async () => {
  const seen = { lat: 39.5, lon: 2.7, observedOn: '2026-08-09', taxon: 'Pelagia noctiluca' };
  await fc.assert(
    fc.asyncProperty(damaged(observationRecord(seen, 1)), async (record) => {
      const page = { results: [record, observationRecord(seen, 4242)] };
      const { sightings } = await fetchSightings(async () => page, boxAround(BEACHES), '2026-08-10');
      expect(sightings.at(-1).id).toBe('4242');
      for (const sighting of sightings) {
        expect(v.parse(SightingSchema, sighting)).toMatchObject({
          lat: 39.5,
          lon: 2.7,
          observedOn: '2026-08-09',
        });
      }
    }),
    { seed, numRuns: 1500 },
  );
});

test('after any run of reports and undos, the feed gives the level that all the reports would', async () => {
  const step = fc.record({
    type: fc.constantFrom(...REPORT_TYPES, ...Array(8).fill('NO_JELLYFISH')),
    ageMinutes: fc.nat(24).map((steps) => steps * 5),
    undone: fc.boolean(),
    waitMinutes: fc.nat(40),
  });
  const weather = () => ({ windKmh: 20, windFromDeg: 230, waveM: 0.2, waveFromDeg: 230 });
  const { api, server, advance, now, levels } = await scenario({ weather });
  const reports = [];
  const seen = new Set();

  for (const { undone, waitMinutes, ...fields } of await fc.sample(step, { seed, numRuns: 200 })) {
    const { status, body } = await api.post(newReport(fields));
    if (status === 201 && undone) await api.undo(body.id, SECRET);
    else if (status === 201) reports.push(body);
    advance(waitMinutes * MINUTE_MS);
    await server.tick();

    const [expected] = outlooksFor(BEACHES, { ...(await api.forecast()), reports }, now()).get('es-trenc');
    expect((await levels())[0]).toBe(expected.level);
    seen.add(expected.level);
  }
  expect([...seen].sort()).toEqual(['ELEVATED', 'LOW', 'WATCH']);
});
