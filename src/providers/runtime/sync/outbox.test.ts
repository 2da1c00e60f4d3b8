import {
  answering,
  islandWithPhones,
  loseReply,
  offline,
  online,
  only,
  timeOut,
} from '../../../../tests/support/phones.ts';

let world;
let phone;
const feed = () => world.get('/reports/active');
const sent = (method) => phone.requests.filter((request) => request.method === method);

beforeEach(async () => {
  world = await islandWithPhones();
  phone = await world.phone();
  await phone.open();
});

describe('sending', () => {
  test('a double tap sends one report', async () => {
    await Promise.all([phone.send('FLAG_RED'), phone.send('FLAG_RED')]);
    expect([phone.statuses(), sent('POST').length]).toEqual([['SENT'], 1]);
  });

  test.each([
    ['no signal', offline],
    ['a lost reply', loseReply],
    ['a proxy’s 408', answering(408)],
    ['a 503', answering(503)],
    ['a login page', answering(200)],
  ])('after %s, a report counts on its phone, is tried again and arrives once', async (_, network) => {
    phone.network = network;
    await phone.send('FLAG_RED');
    expect([phone.statuses(), phone.today().level]).toEqual([['UNANSWERED'], 'ELEVATED']);
    phone.network = online;
    await world.pass(0.5);
    expect(phone.statuses()).toEqual(['SENT']);
    expect(phone.list()).toMatchObject([{ unsent: false }]);
    expect(await feed()).toMatchObject([{ type: 'FLAG_RED' }]);
  });

  test('a queued report leaves as soon as the connection returns', async () => {
    phone.network = offline;
    await phone.send('FLAG_RED');
    await phone.reconnect();
    expect(await feed()).toMatchObject([{ type: 'FLAG_RED' }]);
  });

  test('a refusal is never retried, and frees the guard', async () => {
    phone.network = only('POST', answering(429));
    await phone.send('FLAG_RED');
    await world.pass(1);
    expect([sent('POST').length, phone.today().level]).toEqual([1, 'WATCH']);
    phone.network = online;
    await phone.send('FLAG_RED');
    expect(phone.statuses()).toEqual(['REFUSED', 'SENT']);
  });

  test('a report whose replies are all lost is known to be sent once the feed has it', async () => {
    phone.network = only('POST', loseReply);
    await phone.send('NO_JELLYFISH');
    await phone.refresh();
    expect(phone.statuses()).toEqual(['SENT']);
  });

  test('a red flag that waited is still listed above an earlier green', async () => {
    await world.report('FLAG_GREEN');
    world.skip(2);
    phone.network = offline;
    await phone.send('FLAG_RED');
    world.skip(1);
    await phone.reconnect();
    expect(phone.listedTypes()).toEqual(['FLAG_RED', 'FLAG_GREEN']);
  });

  test.each([3, 100])(
    'a report that expired while the app was closed for %d h waits to be told',
    async (hours) => {
      phone.network = offline;
      await phone.send('FLAG_RED');
      world.skip(hours * 60);
      phone.network = online;
      await phone.restart();
      await phone.restart();
      expect(phone.own()).toMatchObject([{ status: 'EXPIRED', untold: true, deleteSecret: null }]);
      expect(await feed()).toEqual([]);
    },
  );
});

describe('undo', () => {
  test('leaves another person’s warning in force', async () => {
    await world.report('JELLYFISH_SEEN');
    world.skip(20);
    await phone.send('FLAG_RED');
    world.skip(1);
    await phone.resume();
    phone.network = only('GET', offline);
    await phone.undo();
    expect([phone.today().level, phone.listedTypes()]).toEqual(['ELEVATED', ['JELLYFISH_SEEN']]);
  });

  test('takes the report’s mark with it', async () => {
    await phone.send('JELLYFISH_SEEN');
    expect(phone.shown().seenNearby.get('cala-bona')).toMatchObject({ beachId: 'cala-millor', daysAgo: 0 });
    await phone.undo();
    expect(phone.shown().seenNearby.size).toBe(0);
  });

  test.each([
    ['no signal', offline],
    ['a lost reply', loseReply],
    ['a proxy’s 404', answering(404)],
    ['a proxy’s 403', answering(403)],
    ['another API’s 404', answering(404, { error: 'Not Found', message: 'No such route.' })],
  ])('is owed after %s, across a restart, until the server answers', async (_, network) => {
    await phone.send('FLAG_RED');
    phone.network = network;
    await phone.undo();
    await phone.restart();
    expect([phone.statuses(), phone.today().level]).toEqual([['UNDO_OWED'], 'ELEVATED']);
    phone.network = online;
    await world.pass(0.5);
    expect([phone.statuses(), phone.today().level, await feed()]).toEqual([['UNDONE'], 'WATCH', []]);
  });

  test('goes on past ten minutes from the tap while the server’s own window is open', async () => {
    phone.network = offline;
    await phone.send('FLAG_RED');
    world.skip(8);
    await phone.reconnect();
    phone.network = offline;
    await phone.undo();
    world.skip(9);
    await phone.reconnect();
    expect([phone.statuses(), await feed()]).toEqual([['UNDONE'], []]);
  });

  test.each([
    ['never arrived', offline, { status: 'UNDO_REFUSED', untold: true }, 'ELEVATED'],
    ['arrived unanswered', loseReply, { status: 'UNDONE', untold: false }, 'WATCH'],
  ])('that %s is found out, even after the secret is erased', async (_, network, outcome, level) => {
    await phone.send('FLAG_RED');
    phone.network = network;
    await phone.undo();
    world.skip(150);
    await phone.reconnect();
    expect(phone.own()).toMatchObject([{ ...outcome, deleteSecret: null }]);
    expect(phone.today().level).toBe(level);
  });

  test('cancels a queued report at once, and a copy that arrives late stays out', async () => {
    let arriveLate;
    phone.network = only('POST', (_, deliver) => ((arriveLate = deliver), timeOut()));
    await phone.send('FLAG_RED');
    phone.network = offline;
    await phone.undo();
    expect([phone.statuses(), phone.today().level]).toEqual([['CANCEL_OWED'], 'WATCH']);
    await phone.reconnect();
    await arriveLate();
    expect([phone.statuses(), await feed()]).toEqual([['UNDONE'], []]);
  });

  test('does nothing after ten minutes', async () => {
    await phone.send('FLAG_RED');
    world.skip(10);
    await phone.undo();
    expect([phone.statuses(), sent('DELETE')]).toEqual([['SENT'], []]);
  });
});

test.each([true, false])(
  'two tabs lose no report and share the guard (they hear of each other: %s)',
  async (hear) => {
    phone.disk.tellsOtherTabs = hear;
    const tab = await world.phone({ disk: phone.disk, network: offline });
    phone.network = offline;
    await phone.send('FLAG_RED');
    await tab.send('JELLYFISH_SEEN', 'es-trenc');
    await tab.send('FLAG_GREEN');
    await Promise.all([phone.reconnect(), tab.reconnect()]);
    expect((await feed()).map(({ type }) => type).sort()).toEqual(['FLAG_RED', 'JELLYFISH_SEEN']);
    await phone.restart();
    expect(phone.statuses()).toEqual(['SENT', 'SENT']);
  },
);
