import * as fc from 'fast-check';
import * as v from 'valibot';

import { damageTo, INTACT } from '../../../../tests/app/support/damaged-storage.js';
import { asStorage, VERSION_1, VERSION_2 } from '../../../../tests/app/support/released-storage.js';
import { islandWithPhones, memoryStorage, offline } from '../../../../tests/support/phones.ts';
import { storedKey } from './stored-key.ts';

let world;
const open = (texts) => world.phone({ disk: memoryStorage({ ...texts }), network: offline });
const prefsOf = (phone) => phone.runtime.stores.prefs.getState();

beforeEach(async () => {
  world = await islandWithPhones({ start: '2026-08-10T07:35Z', sample: true });
});

test('version 1 of every format opens whole, and its queue is sent', async () => {
  const phone = await open(INTACT);
  expect(prefsOf(phone)).toMatchObject(VERSION_1.prefs.state);
  expect(
    phone
      .today()
      .reasons.map(({ kind }) => kind)
      .sort(),
  ).toEqual(['SEASON', 'SIGHTING', 'SWELL_SHOREWARD', 'WIND_ONSHORE']);
  expect(phone.today('cala-bona').reasons[0].params.type).toBe('FLAG_RED');
  await phone.reconnect();
  expect((await world.get('/reports/active')).map(({ beachId }) => beachId).sort()).toEqual([
    'albercutx',
    'es-trenc',
  ]);
});

test('the latest version of every format opens unchanged', async () => {
  const { runtime } = await open(asStorage(VERSION_2));
  for (const [key, { state }] of Object.entries(VERSION_2))
    expect(runtime.stores[key].getState()).toEqual(state);
});

test.each([
  ['QUEUED', true, 'UNANSWERED'],
  ['SENT', true, 'SENT'],
  ['UNDONE', false, 'UNDONE'],
  ['UNDONE', true, 'CANCEL_OWED'],
  ['EXPIRED', true, 'EXPIRED'],
  ['REFUSED', true, 'REFUSED'],
])(
  'version 1’s %s report (posted: %s) from a retired beach becomes %s',
  async (status, mayBeOnServer, expected) => {
    const own = [{ ...VERSION_1.outbox.state.own[0], beachId: 'cala-nau', status, mayBeOnServer }];
    const phone = await open(asStorage({ outbox: { version: 1, state: { own } } }));
    expect(phone.own()).toMatchObject([{ id: own[0].id, beachId: 'cala-millor', status: expected }]);
  },
);

test('a warning that version 1 saved for a retired beach counts at its heir', async () => {
  const phone = await open({ reports: INTACT.reports.replaceAll('cala-bona', 'cala-nau') });
  expect(phone.today('cala-millor').level).toBe('ELEVATED');
});

describe('a stored key', () => {
  const format = {
    schema: v.object({ steps: v.fallback(v.string(), '') }),
    migrations: ['a', 'b'].map((step) => (state) => ({ steps: state.steps + step })),
  };

  test.each([
    [1, '-ab!', 3],
    [2, '-b!', 3],
    [3, '-!', 3],
    [4, '-', 4],
  ])(
    'at version %d takes the steps that it lacks, and a later release’s is not overwritten',
    async (version, steps, saved) => {
      const disk = memoryStorage(asStorage({ key: { version, state: { steps: '-' } } }));
      await storedKey(disk.open(), 'key', format, jest.fn()).update((state) => ({
        steps: `${state.steps}!`,
      }));
      expect(JSON.parse(disk.texts.key)).toEqual({ version: saved, state: { steps } });
    },
  );
});

test.each(['read', 'write'])(
  'while each %s fails, nothing is lost, and both the old and the new are saved later',
  async (failing) => {
    const disk = memoryStorage({ ...INTACT });
    disk.failing[failing] = true;
    const phone = await world.phone({ disk, network: offline });
    await phone.send('FLAG_RED');
    expect([disk.texts, phone.today().level]).toEqual([INTACT, 'ELEVATED']);
    expect(phone.runtime.stores.status.getState().saveFailed).toBe(true);

    disk.failing[failing] = false;
    await phone.resume();
    expect(phone.runtime.stores.status.getState().saveFailed).toBe(false);
    await phone.restart();
    expect(phone.own().map(({ beachId }) => beachId)).toEqual(['es-trenc', 'albercutx', 'cala-millor']);
  },
);

test.each(Object.keys(INTACT))(
  'damage to %s gives no wrong reading and spares the other keys',
  async (key) => {
    const intact = await open(INTACT);
    const { score } = intact.today();
    expect(score).toBeGreaterThan(0);
    await fc.assert(
      fc.asyncProperty(damageTo(key), async (text) => {
        const phone = await open({ ...INTACT, [key]: text });
        const { status } = phone.shown();
        if (key === 'forecast' && phone.today().score === null) expect(phone.today().level).toBe('NONE');
        else expect([phone.today().score, status.sample]).toEqual([score, true]);
        if (key !== 'reports' || status.reports === 'checked')
          expect(phone.today('cala-bona').level).toBe('ELEVATED');
        if (key !== 'outbox') expect(phone.own()).toEqual(intact.own());
        for (const { beachId } of phone.own()) expect(phone.today(beachId).level).toBe('ELEVATED');
        if (key !== 'prefs') expect(prefsOf(phone)).toMatchObject(VERSION_1.prefs.state);
        expect(prefsOf(phone).notifyOnArrival).toBe(false);
      }),
      { seed: 20260810, numRuns: 60 },
    );
  },
);
