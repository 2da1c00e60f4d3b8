import {
  answering,
  changing,
  islandWithPhones,
  offline,
  only,
  ONSHORE,
} from '../../../tests/support/phones.ts';

const DAY = 24 * 60;
const CALM = { windKmh: 5, windFromDeg: 270, waveM: 0.1, waveFromDeg: 270 };
const healthCalls = (phone) => phone.requests.filter(({ url }) => url === '/health').length;

test.each([186, -186, 2 * DAY, -400 * DAY])(
  'a phone whose clock is %d minutes out shows a new warning, also offline after a restart',
  async (clockOffMinutes) => {
    const world = await islandWithPhones();
    await world.report('JELLYFISH_SEEN');
    const phone = await world.phone({ clockOffMinutes });
    const expected = { date: '2026-08-10', level: 'ELEVATED', score: expect.any(Number) };
    expect(phone.today()).toMatchObject(expected);
    expect([phone.shown().status.reports, healthCalls(phone)]).toEqual(['checked', 1]);

    phone.network = offline;
    await phone.restart();
    expect(phone.today()).toMatchObject(expected);
  },
);

test('a clock within two minutes is left alone', async () => {
  const phone = await (await islandWithPhones()).phone({ clockOffMinutes: 2 });
  expect(healthCalls(phone)).toBe(0);
});

describe('a clock two days slow, with weather saved two days ago', () => {
  async function twoDaysOn(network) {
    let weather = CALM;
    const world = await islandWithPhones({ weather: () => weather });
    const { disk, quit } = await world.phone();
    quit();
    world.skip(2 * DAY);
    weather = ONSHORE;
    await world.fetchWeather();
    return world.phone({ disk, network, clockOffMinutes: -2 * DAY });
  }

  test('shows today’s reading', async () => {
    expect((await twoDaysOn()).today()).toMatchObject({ date: '2026-08-12', level: 'WATCH' });
  });

  test('shows none while the time cannot be checked', async () => {
    const phone = await twoDaysOn(only('/health', offline));
    expect(
      phone
        .shown()
        .outlooks.get('cala-millor')
        .map(({ level }) => level),
    ).toEqual(Array(4).fill('NONE'));
    expect(phone.shown().status.reports).toBe('unchecked');
  });
});

test('a cached Date does not set the clock, nor does a login page in place of /health', async () => {
  const world = await islandWithPhones();
  const headers = { date: 'Sat, 08 Aug 2026 08:00:00 GMT' };
  const cached = changing(() => ({ headers }));
  const loginPage = async () => ({ ...(await answering(200)()), headers });
  for (const health of [(_, deliver) => deliver(), loginPage]) {
    const phone = await world.phone({
      network: (request, deliver) => (request.url === '/health' ? health : cached)(request, deliver),
    });
    expect(phone.runtime.clock.now()).toEqual(world.now());
    expect(phone.shown().status.reports).toBe('unchecked');
  }
});

test('a /health reply that waited while the app slept does not set the clock', async () => {
  const world = await islandWithPhones();
  const asleep = (_, deliver) => deliver().finally(() => world.skip(60));
  const phone = await world.phone({ clockOffMinutes: 10, network: only('/health', asleep) });
  expect(phone.runtime.stores.clock.getState().correctionMs).toBe(0);
});

test('a warning shows while the clock is still being checked', async () => {
  const world = await islandWithPhones();
  await world.report('FLAG_RED');
  const phone = await world.phone({
    clockOffMinutes: 10,
    network: only('/health', () => new Promise(() => {})),
  });
  expect([phone.today().level, phone.shown().status.reports]).toEqual(['ELEVATED', 'checking']);
});

test('a correction moves a queued report with it, so that it keeps its age, guard and undo', async () => {
  const world = await islandWithPhones();
  const phone = await world.phone({ clockOffMinutes: 186, network: offline });
  await phone.send('FLAG_RED');
  await world.pass(6);
  await phone.reconnect();
  expect(await world.get('/reports/active')).toMatchObject([{ createdAt: '2026-08-10T08:01:00.000Z' }]);
  await phone.send('FLAG_GREEN');
  await phone.undo();
  expect(phone.statuses()).toEqual(['UNDONE']);
});

test('when the clock is put right, the correction goes and the guard does not outlast its 30 minutes', async () => {
  const world = await islandWithPhones();
  const phone = await world.phone({ clockOffMinutes: 186 });
  await phone.send('FLAG_RED');
  phone.clockOffMinutes = 0;
  await phone.resume();
  expect([phone.runtime.clock.now(), phone.today().level]).toEqual([world.now(), 'ELEVATED']);
  world.skip(30);
  await phone.send('FLAG_GREEN');
  expect(phone.statuses()).toEqual(['SENT', 'SENT']);
});

test('after the clock is set back, a queued warning is sent and a queued all-clear is not', async () => {
  const phone = await (await islandWithPhones()).phone({ clockOffMinutes: 186, network: offline });
  await phone.send('FLAG_RED');
  await phone.send('NO_JELLYFISH', 'cala-bona');
  phone.clockOffMinutes = 0;
  await phone.reconnect();
  expect(phone.statuses()).toEqual(['SENT', 'EXPIRED']);
});
