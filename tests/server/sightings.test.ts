import { observationRecord } from '../../server/stand-ins/inaturalist.ts';
import { BEACH_BY_ID } from '../../src/config/beaches.ts';
import { DAY_MS } from '../../src/config/durations.ts';
import { scenario } from '../support/scenario.ts';
import { answerWith } from '../support/test-providers.ts';

const { lat, lon } = BEACH_BY_ID.get('es-trenc');
const SEEN = { lat, lon, observedOn: '2026-08-09', taxon: 'Pelagia noctiluca' };
const record = (id, fields) => ({ ...observationRecord(SEEN, id), ...fields });
const withRecords = (...results) => scenario({ answers: { sightings: answerWith({ results }) } });
const allWith = (fields) => answerWith({ results: [record(1, fields), record(2, fields)] });
const ids = async (api) => (await api.forecast()).sightings.map((sighting) => sighting.id);

test('asks for a week of open, research-grade jellyfish photos around the island', async () => {
  const { callsTo } = await scenario({ start: '2026-08-09T22:30:00Z' });
  const query = Object.fromEntries(callsTo('sightings')[0].url.searchParams);
  expect(query).toMatchObject({
    taxon_id: '48332,68095,117302',
    quality_grade: 'research',
    photos: 'true',
    captive: 'false',
    geoprivacy: 'open',
    taxon_geoprivacy: 'open',
    d1: '2026-08-03',
  });
  const box = ['swlat', 'swlng', 'nelat', 'nelng'].map((edge) => Number(query[edge]));
  [39.13, 2.17, 40.09, 3.65].forEach((degrees, edge) => expect(box[edge]).toBeCloseTo(degrees, 1));
});

test('a location is latitude first, and nothing about the observer is kept', async () => {
  const { api } = await withRecords(record(7, { location: '39.5,2.7', user: { login: 'observer' } }));
  expect((await api.forecast()).sightings).toEqual([
    { id: '7', lat: 39.5, lon: 2.7, observedOn: '2026-08-09', taxon: 'Pelagia noctiluca', verified: true },
  ]);
});

test('an obscured record gives no sighting reason, where an open one does', async () => {
  const kinds = async (fields) => {
    const { api, now } = await withRecords(record(1, fields));
    return (await api.outlooks(now())).get('es-trenc')[0].reasons.map((reason) => reason.kind);
  };
  expect(await kinds({})).toContain('SIGHTING');
  expect(
    await kinds({ obscured: true, positional_accuracy: 20, public_positional_accuracy: 28_000 }),
  ).not.toContain('SIGHTING');
});

test.each([
  ['no position', { location: null }],
  ['half a position', { location: '39.5,' }],
  ['an obscured position', { obscured: true }],
  ['a position vaguer than 2 km', { public_positional_accuracy: 2001 }],
  ['a position off another coast', { location: '41.3,2.2' }],
  ['no date', { observed_on: null }],
  ['a date eight days ago', { observed_on: '2026-08-02' }],
  ['tomorrow’s date', { observed_on: '2026-08-11' }],
  ['no research grade', { quality_grade: 'needs_id' }],
  ['no photo', { photos: [] }],
  ['a captive animal', { captive: true }],
  ['no taxon', { taxon: null }],
  ['a comb jelly', { taxon: { id: 180788, name: 'Mnemiopsis leidyi', ancestor_ids: [1, 180788] } }],
])('a record with %s is skipped and the rest are kept', async (_, fields) => {
  const { api } = await withRecords(record(1), record(2, fields), record(3));
  expect(await ids(api)).toEqual(['1', '3']);
});

test.each([
  ['unknown accuracy', { public_positional_accuracy: null }],
  ['an accuracy of exactly 2 km', { public_positional_accuracy: 2000 }],
  ['a date seven days ago', { observed_on: '2026-08-03' }],
  ['a man o’ war', { taxon: { id: 117302, name: 'Physalia physalis', ancestor_ids: [48921] } }],
])('a record with %s is kept', async (_, fields) => {
  expect(await ids((await withRecords(record(1, fields))).api)).toEqual(['1']);
});

test('pages by id until a short page', async () => {
  const { api, callsTo } = await scenario({ sightings: Array(450).fill(SEEN) });
  expect(callsTo('sightings').map(({ url }) => url.searchParams.get('id_above'))).toEqual([
    null,
    '200',
    '400',
  ]);
  expect(await ids(api)).toHaveLength(450);
});

test('when full pages of old records keep coming, paging stops and the source is stale', async () => {
  const { api, server, providers, callsTo } = await scenario({ sightings: [SEEN] });
  providers.answers.sightings = (response, url) => {
    const firstId = Number(url.searchParams.get('id_above') ?? 100) + 1;
    const results = Array.from({ length: 200 }, (_, n) => record(firstId + n, { observed_on: '2019-07-01' }));
    answerWith({ results: results.with(0, record(firstId)) })(response);
  };
  await server.refresh();

  expect(callsTo('sightings')).toHaveLength(1 + 5);
  expect(await ids(api)).toEqual(['1', '101', '301', '501', '701', '901']);
  expect((await api.forecast()).sources.sightings.stale).toBe(true);
});

test('a page of whole records that are all left out is a success', async () => {
  const { api } = await withRecords(record(1, { obscured: true }), record(2, { quality_grade: 'needs_id' }));
  expect(await api.forecast()).toMatchObject({ sightings: [], sources: { sightings: { stale: false } } });
});

test('an empty page is a success and replaces the list', async () => {
  const sightings = [SEEN];
  const { api, server } = await scenario({ sightings });
  sightings.pop();
  await server.refresh();
  expect(await api.forecast()).toMatchObject({ sightings: [], sources: { sightings: { stale: false } } });
});

test.each([
  [
    'an error',
    answerWith({ status: '500', errors: [{ message: 'Elasticsearch error' }] }, 500),
    /500: Elastic/,
  ],
  ['records without their fields', answerWith({ results: [{ uuid: 'a' }] }), /no record .* can be read/],
  ...['id', 'observed_on', 'location', 'quality_grade', 'taxon', 'photos'].flatMap((field) =>
    [undefined, null, []].map((value) => [
      `records whose ${field} is ${JSON.stringify(value)}`,
      allWith({ [field]: value }),
      /no record/,
    ]),
  ),
  ['taxa without ancestors', allWith({ taxon: { id: 256089, name: SEEN.taxon } }), /no record/],
  ['no list of results', answerWith({ total_results: 0 }), /at results/],
])('after %s the last good list goes on ageing', async (_, answer, lastError) => {
  const { api, server, providers, advance } = await scenario({ sightings: [SEEN] });
  providers.answers.sightings = answer;
  await server.refresh();

  expect(await ids(api)).toEqual(['1']);
  expect((await api.health()).sources.sightings).toMatchObject({
    stale: true,
    lastError: expect.stringMatching(lastError),
  });
  advance(7 * DAY_MS);
  expect(await ids(api)).toEqual([]);
});
