import { island, OFFSHORE, ONSHORE } from './support/visit.ts';

const BEACH = '/beach/cala-millor';
const why = (page) => page.getByTestId('why').innerText();

test('check 1: search works offline on a fresh install', async () => {
  const page = await (await island({ switches: { offline: true } })).phone('/');
  await page.see('The forecast could not be loaded. Check your connection.');
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('a');
  await page.getByTestId('beach-row').nth(5).waitFor();
  await page.getByRole('searchbox').fill('zzz');
  await page.see('No beach by that name.');
  await page.getByRole('searchbox').fill('ES TRENC ');
  await page
    .getByRole('button', { name: /^Es Trenc/ })
    .first()
    .click();
  await page.seeLevel('No reading');
});

test('check 2: onshore wind and the season are explained', async () => {
  const page = await (await island()).phone(BEACH);
  await page.seeLevel('Watch');
  await page.see('Reading dated today, 09:40');
  expect(await why(page)).toMatch(
    /14 km\/h from the east[^]*August is peak|August is peak[^]*14 km\/h from the east/,
  );
});

test('check 3: offshore wind gives no wind reason', async () => {
  const page = await (await island({ weather: () => OFFSHORE })).phone(BEACH);
  await page.seeLevel('Low');
  expect(await why(page)).not.toContain('Wind');
});

test('check 4: no forecast reads grey, and a retry recovers', async () => {
  const { phone, server } = await island({ switches: { providersFailing: true } });
  const page = await phone(BEACH);
  await page.see('No wind and wave forecast has arrived for this day.');
  expect(await page.getByTestId('today').evaluate((card) => getComputedStyle(card).backgroundColor)).toBe(
    'rgb(208, 208, 208)',
  );
  server.switches.providersFailing = false;
  await server.refresh();
  await page.tapButton('Try again');
  await page.seeLevel('Watch');
});

test('check 5: three day cards that expand, each standing alone', async () => {
  const weather = (_, date) => (date === '2026-08-12' ? { ...ONSHORE, waveM: null } : ONSHORE);
  const page = await (await island({ weather })).phone(BEACH);
  await page.seeLevel('Watch');
  const days = page.getByTestId('day');
  expect(await days.allInnerTexts()).toEqual(
    [/Tue 11 Aug\s+Watch/, /Wed 12 Aug\s+No reading/, /Thu 13 Aug\s+Watch/].map((text) =>
      expect.stringMatching(text),
    ),
  );
  expect((await days.allInnerTexts()).join()).not.toMatch(/\d:\d\d/);
  await days.first().click();
  await page.see('Waves up to 0.6 m should run toward the shore.');
  expect(await days.first().getAttribute('aria-expanded')).toBe('true');
});

test('the cache shows before any answer, then says it is saved, then too old', async () => {
  const { phone, server, pass } = await island({ switches: { delayMs: 3000 } });
  const page = await phone(BEACH);
  await page.see('Loading the forecast…');
  await page.seeLevel('Watch');
  server.switches.delayMs = 60_000;
  await page.reload();
  await page.seeLevel('Watch');
  await page.see('Saved data from today, 09:40');
  server.switches.offline = true;
  await pass(24 * 60 + 1);
  await page.seeLevel('No reading');
  await page.see('The last forecast, from Mon 10 Aug, 09:40, is more than 24 hours old.');
});

test('sample weather and unchecked sightings are named', async () => {
  const page = await (
    await island({ sample: true, switches: { providersFailing: ['sightings'] } })
  ).phone(BEACH);
  await page.see('Recent sightings could not be checked.');
  await page.see('Sample data · Not the real forecast.');
});

test.each(['UTC', 'America/New_York', 'Pacific/Auckland'])(
  'the days roll at island midnight in %s',
  async (timezoneId) => {
    const { phone, pass } = await island({ at: '2026-08-09T21:58Z' });
    const page = await phone(BEACH, { timezoneId });
    await page.see('Reading dated today, 23:58');
    await pass(4);
    await page.see('Jellyfish likelihood today, Mon 10 Aug');
    await page.see('Reading dated Sun 9 Aug, 23:58');
    expect(await page.getByTestId('day').filter({ hasText: 'Watch' }).count()).toBe(3);
  },
);

test('an unknown beach leads back to the map', async () => {
  const page = await (await island()).phone('/beach/atlantis');
  await page.see('We don’t know this beach');
  await page.tapButton('Go to the map');
  await page.see('Updated today, 09:40');
});
