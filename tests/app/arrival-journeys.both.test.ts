import { BEACH_BY_ID } from '../../src/config/beaches.ts';
import { haversineKm } from '../../src/utils/geo/distance.ts';
import { kmToBeach } from '../../src/utils/shore.ts';
import { resetDevice, savedState, storageWith } from './support/device.js';
import { IS_IOS } from './support/phone/system.js';
import {
  appearAt,
  closeApp,
  leaveApp,
  nextDay,
  openApp,
  restartInBackground,
  settle,
  startScript,
  switchLocation,
  travel,
} from './support/phone/traveller.js';

const { device } = global;
const beach = (id) => BEACH_BY_ID.get(id);

const HOTEL = { lat: 39.5947, lon: 3.3835 };
const BEHIND_HOTEL = { lat: 39.5947, lon: 3.372 };
const MID_ISLAND = { lat: 39.6, lon: 3 };
const BEHIND_TRENC = { lat: 39.36, lon: 3 };
const MILLOR = beach('cala-millor');
const TRENC = beach('es-trenc');

let requests, reports;

const notified = () => device.notifications.map(({ data }) => data.beachId);
const watched = () => device.geofences.map(({ identifier }) => identifier.split('#')[0]);
const setting = () => [savedState('prefs').notifyOnArrival, savedState('prefs').arrivalBlock];

async function call(...request) {
  requests.push(request);
  return request[1] === '/reports/active' ? { status: 200, body: reports } : { status: 503 };
}

async function switchOnAt(position) {
  device.position = position;
  const { arrival } = await openApp();
  await arrival.switchOn();
  await settle();
  return arrival;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-08-10T06:30Z') });
  [requests, reports] = [[], []];
  resetDevice({ storage: storageWith(), server: { call }, startScript });
  closeApp();
});
afterEach(() => expect(device.taskErrors).toEqual([]));

describe('a guest of a seafront hotel', () => {
  beforeEach(async () => {
    expect(kmToBeach(MILLOR, HOTEL)).toBeLessThan(0.2);
    await switchOnAt(HOTEL);
    closeApp();
    nextDay();
  });

  test('opens the app at breakfast, drives 50 km with it closed, and is told of that beach alone', async () => {
    const tuent = beach('cala-tuent');
    expect(haversineKm(HOTEL, tuent)).toBeGreaterThan(50);
    await openApp();
    for (const stop of [BEHIND_HOTEL, MID_ISLAND, { lat: tuent.lat - 0.005, lon: tuent.lon }, tuent]) {
      expect(notified()).toEqual([]);
      closeApp();
      await travel(stop);
    }
    expect(notified()).toEqual(['cala-tuent']);
  });

  test.each(['works', 'fails'])('is told nothing by starts of the app, while the fix %s', async (fix) => {
    device.fix = fix;
    await restartInBackground();
    await openApp();
    leaveApp();
    await openApp();
    expect(notified()).toEqual([]);
  });

  test('is told nothing on a walk along the sand, and once a day on coming back from inland', async () => {
    await travel({ lat: 39.599, lon: 3.385 }, { lat: 39.59, lon: 3.386 }, HOTEL);
    expect(notified()).toEqual([]);
    await travel(BEHIND_HOTEL, HOTEL, BEHIND_HOTEL, HOTEL);
    expect(notified()).toEqual([MILLOR.id]);
    nextDay();
    await travel(BEHIND_HOTEL, HOTEL);
    expect(notified()).toEqual([MILLOR.id, MILLOR.id]);
  });

  test.each(['{broken', 'null', '{"version":1,"state":{"inside":7}}'])(
    'is still told when the stored regions read %s',
    async (text) => {
      device.storage.arrival = text;
      await openApp();
      closeApp();
      await travel(BEHIND_HOTEL);
      expect(notified()).toEqual([]);
      await travel(HOTEL);
      expect(notified()).toEqual([MILLOR.id]);
    },
  );
});

test.each(['cala-barques', 'cala-clara', 'cala-molins'])(
  'where three radii overlap, the level is that of %s when it is nearest',
  async (id) => {
    const three = ['cala-barques', 'cala-clara', 'cala-molins'].map(beach);
    const towardsClara = (key) => 0.7 * beach(id)[key] + 0.3 * three[1][key];
    const spot = { lat: towardsClara('lat'), lon: towardsClara('lon') };
    for (const each of three) expect(kmToBeach(each, spot)).toBeLessThan(0.3);
    reports = [{ id: 'seen', beachId: id, type: 'JELLYFISH_SEEN', createdAt: new Date().toISOString() }];

    await switchOnAt({ ...spot, lat: spot.lat - 0.01 });
    closeApp();
    await appearAt(spot);
    expect(device.notifications.map(({ title }) => title)).toEqual([
      `${beach(id).name}, jellyfish likelihood: Elevated`,
    ]);
  },
);

test('the far end of Platja de Palma is an arrival', async () => {
  const farEnd = { lat: 39.5289, lon: 2.7294 };
  expect(haversineKm(farEnd, beach('platja-de-palma'))).toBeGreaterThan(1.2);
  await switchOnAt(MID_ISLAND);
  closeApp();
  await travel(farEnd);
  expect(notified()).toEqual(['platja-de-palma']);
});

test('a phone that is already on the sand when the system sees it leave the wide region has arrived', async () => {
  await switchOnAt({ lat: 52.52, lon: 13.4 });
  expect(watched()).not.toContain(TRENC.id);
  closeApp();
  await appearAt(TRENC);
  expect(notified()).toEqual([TRENC.id]);
  expect(watched()).toContain(TRENC.id);
});

test('the system takes every region, and no exact position is registered, stored or sent', async () => {
  await switchOnAt(HOTEL);
  expect(device.geofences).toEqual(device.savedRegions);
  expect(device.geofences).toHaveLength(IS_IOS ? 20 : 21);
  expect(device.geofences.filter(({ radius }) => radius !== 300)).toMatchObject([
    { latitude: 39.59, longitude: 3.38 },
  ]);

  closeApp();
  requests = [];
  await travel(BEHIND_HOTEL, MID_ISLAND, BEHIND_TRENC);
  expect(requests).toEqual([]);
  await travel(TRENC);
  expect(notified()).toEqual([TRENC.id]);
  expect(new Set(requests.map(([method, url]) => `${method} ${url}`))).toEqual(
    new Set(['GET /forecast', 'GET /reports/active', 'GET /reports/recent']),
  );
  expect(JSON.stringify(device.storage)).not.toMatch(/39\.\d\d[,\d]|millor/);
});

test('location going off only pauses it, and opening the app with location on brings it back', async () => {
  await switchOnAt(BEHIND_TRENC);
  leaveApp();
  await switchLocation(false);
  await openApp();
  expect(setting()).toEqual([true, 'unavailable']);
  leaveApp();
  await switchLocation(true);
  expect(watched().includes(TRENC.id)).toBe(IS_IOS);

  device.fix = 'fails';
  await openApp();
  expect(setting()).toEqual([true, null]);
  device.fix = 'works';
  leaveApp();
  await travel(TRENC);
  expect(notified()).toEqual([TRENC.id]);
  expect(device.dialogs).toEqual([]);
});

describe('a failure in the background leaves it on:', () => {
  beforeEach(async () => {
    await switchOnAt(BEHIND_HOTEL);
    closeApp();
  });
  afterEach(() => expect(setting()).toEqual([true, null]));

  test.each(['fails', 'hangs'])(
    'when every fix %s, the fences still follow and the Enter is believed',
    async (fix) => {
      device.fix = fix;
      await travel(MID_ISLAND, BEHIND_TRENC, TRENC);
      expect(notified()).toEqual([TRENC.id]);
    },
  );

  test.each(['startGeofencingAsync', 'getLastKnownPositionAsync'])(
    'when %s throws, the next start moves the fences',
    async (name) => {
      Object.assign(device, { fix: 'fails', failing: new Set([name]) });
      await appearAt(BEHIND_TRENC);
      expect(watched()).not.toContain(TRENC.id);
      device.failing.clear();
      await restartInBackground();
      await travel(TRENC);
      expect(notified()).toEqual([TRENC.id]);
    },
  );

  test('an arrival is told although the fences cannot be moved', async () => {
    device.failing.add('startGeofencingAsync');
    await appearAt(TRENC);
    expect(notified()).toEqual([TRENC.id]);
  });

  test('a notification that could not be shown does not use up the day', async () => {
    device.failing.add('scheduleNotificationAsync');
    await travel(HOTEL, BEHIND_HOTEL);
    device.failing.clear();
    await travel(HOTEL);
    expect(notified()).toEqual([MILLOR.id]);
  });

  test('with no fix and no answer from the server, the notification comes within ten seconds', async () => {
    Object.assign(device, { fix: 'hangs', server: { call: () => new Promise(() => undefined) } });
    const start = Date.now();
    await appearAt(HOTEL);
    expect(device.notifications[0].title).toBe('Cala Millor, jellyfish likelihood: No reading');
    expect(Date.now() - start).toBeLessThan(10_000);
  });

  test('a fix that is stuck far from where the system puts the phone does not register without end', async () => {
    Object.assign(device, { fixOverrides: BEHIND_HOTEL, registrations: 0 });
    await appearAt(BEHIND_TRENC);
    expect(device.registrations).toBe(1);
  });
});

test('an Enter that is delivered after the phone has left notifies nobody', async () => {
  await switchOnAt(BEHIND_TRENC);
  leaveApp();
  const region = device.geofences.find(({ identifier }) => identifier.startsWith(TRENC.id));
  await device.task({ data: { eventType: 1, region }, error: null });
  expect(notified()).toEqual([]);
});

(IS_IOS ? describe : describe.skip)('on an iPhone that holds events until the app opens', () => {
  test.each([
    ['has left the beach', [TRENC, BEHIND_TRENC]],
    ['is still there', [TRENC]],
  ])('opening it notifies nobody who %s, and keeps the day for the next arrival', async (_who, stops) => {
    await switchOnAt(BEHIND_TRENC);
    closeApp();
    device.connectsScene = false;
    await travel(...stops);
    expect(device.heldEvents).not.toEqual([]);
    await openApp();
    expect(notified()).toEqual([]);
    leaveApp();
    await travel(BEHIND_TRENC, TRENC);
    expect(notified()).toEqual([TRENC.id]);
  });
});

test.each([
  ['es-trenc', TRENC, BEHIND_TRENC],
  ['cala-nau', MILLOR, BEHIND_HOTEL],
])(
  'the fence that version 0.1 registered for %s notifies, and gives way to new ones',
  async (identifier, at, inland) => {
    const regions = [
      {
        identifier,
        latitude: at.lat,
        longitude: at.lon,
        radius: 300,
        notifyOnEnter: true,
        notifyOnExit: false,
      },
    ];
    Object.assign(device, {
      savedRegions: regions,
      geofences: regions,
      storage: storageWith({ notifyOnArrival: true }),
    });
    await appearAt(at);
    expect(notified()).toEqual([at.id]);
    nextDay();
    await travel(inland, at);
    expect(notified()).toEqual([at.id, at.id]);
  },
);

test('switching off forgets the beach, and a crossing that is still on its way brings nothing back', async () => {
  const arrival = await switchOnAt(HOTEL);
  const wide = device.geofences.find(({ radius }) => radius > 300);
  expect(device.storage.arrival).toContain(MILLOR.id);
  await arrival.switchOff();
  device.position = TRENC;
  await device.task({ data: { eventType: 2, region: wide }, error: null });
  expect([device.savedRegions, notified(), savedState('arrival').inside]).toEqual([null, [], []]);
});

describe('permissions', () => {
  const ASKED = ['notifications', 'location', 'backgroundLocation'];
  const LACKS = [
    ...ASKED.map((name) => [name, { refused: new Set([name]) }]),
    ['preciseLocation', { approximate: true }],
    ...(IS_IOS ? [] : [['notifications', { channelBlocked: true }]]),
  ];

  test('are asked for in the order that the systems require', async () => {
    device.unasked = new Set(ASKED);
    await switchOnAt(HOTEL);
    expect([device.dialogs, setting(), notified()]).toEqual([ASKED, [true, null], []]);
  });

  test.each([...LACKS, ['unavailable', { locationOn: false }], ['unavailable', { fix: 'fails' }]])(
    'the switch stays off for %s (%#)',
    async (block, lack) => {
      Object.assign(device, lack);
      await switchOnAt(HOTEL);
      expect([setting(), device.savedRegions]).toEqual([[false, block], null]);
    },
  );

  test.each(LACKS)('taking away %s switches it off at the next opening (%#)', async (block, lack) => {
    await switchOnAt(HOTEL);
    leaveApp();
    Object.assign(device, lack);
    await openApp();
    expect([setting(), device.savedRegions]).toEqual([[false, block], null]);
  });
});
