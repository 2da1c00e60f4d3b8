import {
  BEACH_ID,
  changing,
  islandWithPhones,
  offline,
  online,
  only,
  ONSHORE,
} from '../../../../tests/support/phones.ts';
import { BEACH_BY_ID } from '../../../config/beaches.ts';

test('an open beach’s list and level follow other phones within five minutes', async () => {
  const world = await islandWithPhones();
  const undo = await world.report('JELLYFISH_SEEN');
  const phone = await world.phone();
  await phone.open();
  async function after(change) {
    await change();
    await world.pass(5);
    return [phone.today().level, ...phone.listedTypes()];
  }
  expect(await after(undo)).toEqual(['WATCH']);
  expect(await after(() => world.report('FLAG_YELLOW'))).toEqual(['WATCH', 'FLAG_YELLOW']);
  await after(() => world.report('FLAG_RED'));
  expect(await after(() => world.report('FLAG_JELLYFISH'))).toEqual([
    'ELEVATED',
    'FLAG_JELLYFISH',
    'FLAG_RED',
    'FLAG_YELLOW',
  ]);
  expect(phone.today().reasons[0].params).toMatchObject({
    type: 'FLAG_RED',
    jellyfish: { type: 'FLAG_JELLYFISH' },
  });
});

test('an own flag that the server no longer has leaves its sender’s list', async () => {
  const world = await islandWithPhones();
  const phone = await world.phone();
  await phone.open();
  await phone.send('FLAG_GREEN');
  const [{ id, deleteSecret }] = phone.own();
  await world.call({ method: 'DELETE', url: `/reports/${id}`, headers: { 'x-delete-secret': deleteSecret } });
  await world.pass(5);
  expect(phone.list()).toEqual([]);
});

test('once the feed is 15 minutes old, all-clears stop counting and warnings do not', async () => {
  const world = await islandWithPhones();
  await Promise.all([
    world.report('NO_JELLYFISH'),
    world.report('NO_JELLYFISH'),
    world.report('FLAG_RED', 'es-trenc'),
  ]);
  const phone = await world.phone();
  expect(phone.today().level).toBe('LOW');
  phone.network = only('/reports/active', offline);
  world.skip(16);
  await phone.resume();
  expect([phone.today().level, phone.today('es-trenc').level]).toEqual(['WATCH', 'ELEVATED']);
  expect(phone.shown().status).toMatchObject({ reports: 'unchecked', marks: 'checked', unreachable: false });
});

test('a mark outlasts its report, offline and across a restart', async () => {
  const world = await islandWithPhones();
  await world.report('JELLYFISH_SEEN', 'cala-bona');
  const phone = await world.phone();
  phone.network = offline;
  world.skip(20 * 60);
  await phone.restart();
  expect(phone.shown().seenNearby.get(BEACH_ID)).toMatchObject({ beachId: 'cala-bona', days: 1, daysAgo: 1 });
  expect([phone.today().level, phone.shown().status.marks]).toEqual(['WATCH', 'unchecked']);
});

describe('a reply with something unreadable', () => {
  const stranger = {
    id: 'new',
    beachId: BEACH_ID,
    type: 'FLAG_BLACK',
    createdAt: '2026-08-10T08:00:00.000Z',
  };

  test.each([
    ['a report of an unknown type is skipped', (feed) => [stranger, ...feed], 'ELEVATED', 'checked'],
    ['also when it is the only one', () => [stranger], 'WATCH', 'checked'],
    ['a broken entry is skipped', (feed) => [null, ...feed], 'ELEVATED', 'checked'],
    ['a feed of broken entries is not an empty one', () => [{ id: 'x' }], 'WATCH', 'unchecked'],
  ])('%s', async (_, change, level, check) => {
    const world = await islandWithPhones();
    await world.report('FLAG_RED');
    const phone = await world.phone({
      network: only(
        '/reports/active',
        changing(({ data }) => ({ data: change(data) })),
      ),
    });
    expect([phone.today().level, phone.shown().status.reports]).toEqual([level, check]);
  });

  test.each([
    ['weather', { days: [{ cellId: 'c', windSpeedMaxKmh: null }] }],
    ['sightings', { sightings: [{ id: 'x' }] }],
  ])('broken %s leave the saved reading in use, with a caveat', async (_, broken) => {
    const sightings = [
      { ...BEACH_BY_ID.get(BEACH_ID), observedOn: '2026-08-10', taxon: 'Pelagia noctiluca' },
    ];
    const phone = await (await islandWithPhones({ sightings })).phone();
    const before = phone.today();
    phone.network = only(
      '/forecast',
      changing(({ data }) => ({ data: { ...data, ...broken } })),
    );
    await phone.restart();
    expect([phone.today(), before.level]).toEqual([before, 'ELEVATED']);
    expect(phone.shown().status.sightings).toBe('unchecked');
  });
});

test('a missing row is asked for within five minutes, even after “Try again”, and a whole forecast is not', async () => {
  let missing = true;
  const { cellId } = BEACH_BY_ID.get(BEACH_ID);
  const world = await islandWithPhones({
    weather: (cell) => ({ ...ONSHORE, ...(missing && cell.id === cellId && { waveM: null }) }),
  });
  const phone = await world.phone();
  await phone.refresh();
  expect(phone.today().level).toBe('NONE');
  missing = false;
  await world.fetchWeather();
  await world.pass(5);
  expect(phone.today().level).toBe('WATCH');

  phone.requests.length = 0;
  await world.pass(10);
  expect(phone.requests.map(({ url }) => url)).not.toContain('/forecast');
});

test('a reading that aged in the background is gone on return', async () => {
  const world = await islandWithPhones();
  const phone = await world.phone();
  phone.network = offline;
  world.skip(24 * 60 + 1);
  await phone.resume();
  expect(phone.today().level).toBe('NONE');
});

test('reports made beside sample weather never reach a live server', async () => {
  const demo = await islandWithPhones({ sample: true });
  const { disk, send } = await demo.phone({ network: only('POST', offline) });
  await send('FLAG_RED');
  await demo.close();
  const live = await islandWithPhones();
  const phone = await live.phone({ disk, network: online });
  expect([phone.today().level, await live.get('/reports/active')]).toEqual(['WATCH', []]);
});

test('nor when the app is closed while it checks its clock against that server', async () => {
  const demo = await islandWithPhones({ sample: true });
  const { disk, send } = await demo.phone({ network: only('POST', offline) });
  await send('FLAG_RED');
  await demo.close();
  const live = await islandWithPhones();
  const network = only('/health', () => new Promise(() => {}));
  const phone = await live.phone({ disk, network, clockOffMinutes: 10 });
  phone.network = online;
  await phone.restart();
  expect([phone.today().level, await live.get('/reports/active')]).toEqual(['WATCH', []]);
});

test('only what has changed becomes a new object', async () => {
  const world = await islandWithPhones();
  await world.report('JELLYFISH_SEEN', 'es-trenc');
  world.skip(4 * 60);
  const phone = await world.phone();
  const before = phone.shown();
  await world.pass(1);
  await phone.refresh();
  expect(phone.shown().outlooks).toBe(before.outlooks);
  expect(phone.shown().seenNearby).toBe(before.seenNearby);

  await phone.send('JELLYFISH_SEEN');
  const { outlooks, seenNearby } = phone.shown();
  expect([...outlooks].filter(([id, days]) => days !== before.outlooks.get(id)).map(([id]) => id)).toEqual([
    BEACH_ID,
  ]);
  expect(outlooks.get(BEACH_ID)[1]).toBe(before.outlooks.get(BEACH_ID)[1]);
  expect(seenNearby.get('es-trenc')).toBe(before.seenNearby.get('es-trenc'));
});
