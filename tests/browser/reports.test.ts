import { BEACH_BY_ID } from '../../src/config/beaches.ts';
import { island, MILLOR, sendReport } from './support/visit.ts';

const BEACH = '/beach/cala-millor';
const westOfMillor = (km) => ({
  lat: MILLOR.lat,
  lon: Math.min(...MILLOR.shore.map(({ lon }) => lon)) - km / 85.7,
});
const feed = async (server) => (await fetch(`${server.url}/reports/active`)).json();

test('check 8: a report in two taps reaches every screen of another phone', async () => {
  const { phone } = await island();
  const sender = await phone(BEACH, { position: MILLOR });
  await sendReport(sender, 'Jellyfish seen');
  await sender.see('Thanks');

  const other = await phone('/', { position: MILLOR });
  const row = other.getByRole('button', { name: /Cala Millor,.*Today: Elevated/ });
  await other.getByTestId('pins-ELEVATED').waitFor();
  await other.getByRole('searchbox').fill('cala millor');
  await row.waitFor();
  await other.tapTab('Nearby');
  await row.filter({ hasText: '0.0 km' }).click();
  await other.seeLevel('Elevated');
  await other.see('Forecast alone: Watch · Score 50 of 100');
  await other.getByTestId('report').filter({ hasText: 'Jellyfish seen' }).waitFor();
});

test('check 9: sending is blocked 2 km away', async () => {
  const page = await (await island()).phone(BEACH, { position: westOfMillor(2) });
  await page.tapButton('Report');
  await page.see('Reports can only be sent from the beach.');
  await page.see('You are 2.0 km away.');
  await page.getByRole('radio', { name: 'Flag red' }).click();
  expect(await page.getByRole('button', { name: 'Send' }).isDisabled()).toBe(true);
});

test('undo survives a restart, and frees the guard', async () => {
  const { phone, server } = await island();
  const page = await phone(BEACH, { position: MILLOR });
  await sendReport(page, 'Flag red');
  await page.see('Thanks');
  await page.see('You can report from this beach again in 30 min.');
  await page.reload();
  await page.tapButton('Undo');
  await page.see('Report withdrawn');
  await page.seeLevel('Watch');
  expect(await feed(server)).toEqual([]);
  await sendReport(page, 'Flag green');
  await page.see('Thanks');
});

test('a queued report survives a restart and is sent with its age, its secret erased', async () => {
  const { phone, server, pass } = await island();
  const page = await phone(BEACH, { position: MILLOR });
  await page.seeLevel('Watch');
  server.switches.offline = true;
  await sendReport(page, 'Jellyfish seen');
  await page.see('Saved, not sent yet');
  await page.reload();
  await page.seeLevel('Elevated');
  await pass(22);
  await page.waitForFunction(() => localStorage.outbox.includes('"deleteSecret":null'));
  server.switches.offline = false;
  await page.reload();
  await page.waitForFunction(() => localStorage.outbox.includes('SENT'));
  expect((await feed(server))[0].createdAt).toBe('2026-08-10T07:42:00.000Z');
});

test('a report that gets no answer in time is queued, and arrives once', async () => {
  const { phone, server, pass } = await island();
  const page = await phone(BEACH, { position: MILLOR });
  await page.seeLevel('Watch');
  // A request's time-out is not on the page's clock, so it is run ten times as fast.
  await page.evaluate(() => {
    const { set } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'timeout');
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
      set(ms) {
        set.call(this, ms / 10);
      },
    });
  });
  server.switches.delayMs = 1500;
  await sendReport(page, 'Flag red');
  await page.see('Saved, not sent yet', page.getByTestId('receipt'));
  server.switches.delayMs = 0;
  await pass(0.75);
  await page.waitForFunction(() => localStorage.outbox.includes('SENT'));
  expect(await feed(server)).toMatchObject([{ type: 'FLAG_RED' }]);
});

test('a queued report is dropped after 2 h', async () => {
  const { phone, pass } = await island({ switches: { offline: true } });
  const page = await phone(BEACH, { position: MILLOR });
  await sendReport(page, 'No jellyfish');
  await page.see('Saved, not sent yet');
  await pass(122);
  await page.see('Report not sent');
});

test('a refusal is shown and never retried', async () => {
  const { phone, server, pass } = await island({ switches: { refuse: true } });
  const page = await phone(BEACH, { position: MILLOR });
  await sendReport(page, 'Flag yellow');
  await page.see('Try again later');
  await pass(6);
  await page.reload();
  await page.seeLevel('Watch');
  expect(server.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
});

test('a visit sends no coordinate, calls no other host and links no two reports', async () => {
  const { phone, server, pass } = await island();
  const page = await phone('/nearby', { position: MILLOR });
  await page.getByTestId('beach-row').first().click();
  for (const type of ['Flag green', 'Flag yellow']) {
    await sendReport(page, type);
    await page.see('Thanks');
    await page.tapButton('Close');
    await pass(31);
    await page.getByText('Thanks').waitFor({ state: 'detached' });
  }
  for (const request of page.sent) {
    expect(request.url().startsWith(server.url)).toBe(true);
    expect(`${request.url()} ${request.postData()}`).not.toMatch(/39\.\d\d|\b3\.\d\d/);
    expect(await request.allHeaders()).not.toHaveProperty('cookie');
  }
  const [first, second] = page.sent
    .filter((request) => request.method() === 'POST')
    .map((request) => request.postDataJSON());
  expect(Object.keys(first).filter((key) => first[key] === second[key])).toEqual(['beachId']);
});

test('a report can be queued when the signal went before any beach was opened', async () => {
  const page = await (await island()).phone('/nearby', { position: MILLOR });
  await page.see('Updated today, 09:40');
  await page.context().setOffline(true);
  await page.getByTestId('beach-row').first().click();
  await sendReport(page, 'Jellyfish seen');
  await page.see('Saved, not sent yet');
  await page.tapButton('Close');
  await page.seeLevel('Elevated');
});

test('a report can be sent from the far end of a long beach', async () => {
  const position = { lat: 39.5289, lon: 2.7294 };
  const page = await (await island()).phone('/beach/platja-de-palma', { position });
  await sendReport(page, 'Flag yellow');
  await page.see('Thanks');
});

test('at another beach, the sheet offers that one and sends from it', async () => {
  const { phone, server } = await island();
  const page = await phone('/beach/es-trenc', { position: MILLOR });
  await page.tapButton('Report');
  await page.tapButton('Report from Cala Millor');
  await page.see('What do you see at Cala Millor?');
  await page.tapOn(page.getByRole('radio', { name: 'Flag red' }));
  await page.tapButton('Send');
  await page.see('Thanks');
  expect(await feed(server)).toMatchObject([{ beachId: 'cala-millor', type: 'FLAG_RED' }]);
});

test('two tabs that each queue a report lose neither, and share the guard', async () => {
  const { phone, server, pass } = await island({ switches: { offline: true } });
  const first = await phone(BEACH, { position: MILLOR });
  const second = await first.newTab('/beach/es-trenc');
  await sendReport(first, 'Flag red');
  await first.see('Saved, not sent yet');
  const { lat, lon } = BEACH_BY_ID.get('es-trenc');
  await second.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 10 });
  await sendReport(second, 'Jellyfish seen');
  await second.see('Saved, not sent yet');

  const third = await first.newTab(`${BEACH}?report=1`);
  await third.see('You can report from this beach again in 30 min.');
  server.switches.offline = false;
  await pass(0.75);
  for (const tab of [first, second]) await tab.see('Thanks');
  expect((await feed(server)).map(({ type }) => type).sort()).toEqual(['FLAG_RED', 'JELLYFISH_SEEN']);
});

test('a report that expired while the app was closed is told on the map, once', async () => {
  const { phone, pass } = await island({ switches: { offline: true } });
  const page = await phone(BEACH, { position: MILLOR });
  await sendReport(page, 'Flag red');
  await page.see('Saved, not sent yet');
  const home = new URL(page.url()).origin;
  await page.goto('about:blank');
  await pass(180);
  await page.goto(home);
  await page.see('Report not sent');
  await page.tapButton('Got it');
  await page.getByText('Report not sent').waitFor({ state: 'detached' });
});

test('the open sheet takes a new report after a refusal, and after a slow undo', async () => {
  const { phone, server } = await island({ switches: { refuse: true } });
  const page = await phone(BEACH, { position: MILLOR });
  await sendReport(page, 'Flag yellow');
  await page.see('Try again later');
  server.switches.refuse = false;
  await page.tapOn(page.getByRole('radio', { name: 'Flag red' }));
  await page.tapButton('Send');
  await page.see('Thanks');

  server.switches.delayMs = 1000;
  await page.tapButton('Undo');
  await page.see('Withdrawing…');
  await page.see('Report withdrawn');
  expect(await page.getByRole('dialog').getByRole('radio').count()).toBe(6);
});
