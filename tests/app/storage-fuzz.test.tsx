import * as fc from 'fast-check';

import { BEACH, device, launch, serve } from './support/app';
import { asStorage, VERSION_1 } from './support/released-storage.js';

const SEED = 20260810;
const INTACT = asStorage(VERSION_1);
const kindOf = (value) => Object.prototype.toString.call(value);

const pathsIn = (value) =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([name, inner]) => [
        [name],
        ...pathsIn(inner).map((path) => [name, ...path]),
      ])
    : [];

/** The text of a key with one field removed, or replaced by a value of another kind. */
function withBrokenField(text) {
  return fc.constantFrom(...pathsIn(JSON.parse(text))).chain((path) => {
    const ownerIn = (root) => path.slice(0, -1).reduce((value, name) => value[name], root);
    const kind = kindOf(ownerIn(JSON.parse(text))[path.at(-1)]);
    return fc
      .option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined })
      .filter((junk) => kindOf(junk) !== kind)
      .map((junk) => {
        const root = JSON.parse(text);
        ownerIn(root)[path.at(-1)] = junk;
        return JSON.stringify(root);
      });
  });
}

const damageTo = (key) =>
  fc.oneof(
    { weight: 8, arbitrary: withBrokenField(INTACT[key]) },
    fc.nat(INTACT[key].length - 1).map((length) => INTACT[key].slice(0, length)),
    fc.json(),
  );

async function open(storage) {
  device.storage = storage;
  jest.resetModules();
  await require('@/providers/stores/load').loadStores();
  const { currentReadings, dataStatus } = require('@/providers/stores/readings');
  const readings = currentReadings();
  return {
    today: (beachId) => readings.outlooks.get(beachId)[0],
    status: dataStatus(readings),
    own: readings.known.own,
    prefs: require('@/providers/stores/prefs').prefs.use.getState(),
  };
}

test.each(Object.keys(INTACT))(
  'damage to %s gives no wrong reading and spares the other keys',
  async (key) => {
    const { score } = (await open(INTACT)).today('cala-millor');
    expect(score).toBeGreaterThan(0);
    await fc.assert(
      fc.asyncProperty(damageTo(key), async (text) => {
        const { today, status, own, prefs } = await open({ ...INTACT, [key]: text });
        if (key === 'forecast' && today('cala-millor').score === null)
          expect(today('cala-millor').level).toBe('NONE');
        else expect([today('cala-millor').score, status.sample]).toEqual([score, true]);
        if (key !== 'reports' || status.reports === 'checked')
          expect(today('cala-bona').level).toBe('ELEVATED');
        if (key !== 'outbox') expect(own).toEqual(VERSION_1.outbox.state.own);
        for (const { beachId } of own) expect(today(beachId).level).toBe('ELEVATED');
        if (key !== 'prefs') expect(prefs).toEqual(VERSION_1.prefs.state);
        expect(prefs.notifyOnArrival).toBe(false);
      }),
      { seed: SEED, numRuns: 60 },
    );
  },
);

test('the app starts with every key damaged, and the server’s reading replaces what was lost', async () => {
  const everyKey = fc.record(Object.fromEntries(Object.keys(INTACT).map((key) => [key, damageTo(key)])));
  await fc.assert(
    fc.asyncProperty(everyKey, async (storage) => {
      await serve();
      device.storage = { ...storage };
      const screen = await launch(BEACH);
      expect(screen.queryByLabelText('Next') ?? screen.getByTestId('today')).toHaveTextContent(/Next|Watch/);
    }),
    { seed: SEED, numRuns: 8 },
  );
});
