import { apiClient, newReport } from '../support/api-client.ts';
import { island, OFFSHORE, ONSHORE } from './support/visit.ts';

const BEACH = '/beach/cala-millor';
const WEEK_AT_BONA = ['09', '07', '05'].map((day) => ({ beachId: 'cala-bona', date: `2026-08-${day}` }));
const offers = (scope) => scope.getByTestId('offer').filter({ visible: true });
const report = (server, beachId, type) => apiClient(server.url).post(newReport({ beachId, type }));

describe('seen nearby', () => {
  test('is told inside today’s card, in rows and offline, and changes no level', async () => {
    const { phone, server } = await island({ marks: WEEK_AT_BONA, weather: () => OFFSHORE });
    const page = await phone(BEACH);
    const sentence =
      'Jellyfish were reported yesterday at Cala Bona, 0.7 km away, and on 2 more days this past week.';
    await page.see(sentence, page.getByTestId('today'));
    await page.seeLevel('Low');
    await offers(page).first().waitFor();

    server.switches.offline = true;
    await page.reload();
    await page.see(sentence);
    await page.tapButton('Back');
    await page.getByRole('searchbox').fill('cala millor');
    await page.see('Jellyfish reported nearby yesterday', page.getByTestId('beach-row').first());
  });

  test('outlasts the warning that left it', async () => {
    const { phone, server, pass } = await island({ weather: () => OFFSHORE });
    await report(server, 'cala-millor', 'JELLYFISH_SEEN');
    const page = await phone(BEACH);
    await page.seeLevel('Elevated');
    await pass(185);
    await page.seeLevel('Low');
    await page.see('Jellyfish were reported here today.');
  });
});

describe('a reading explains itself', () => {
  test('with the way that the beach faces, its shore, and the kinds of a day’s other reasons', async () => {
    const page = await (await island()).phone(BEACH);
    await page.see('This beach faces east.');
    await page.getByTestId('sketch').locator('path').first().waitFor({ state: 'attached' });
    expect(await page.getByTestId('day').first().innerText()).toContain('Also: season, waves.');
  });

  test('when only the season adds points', async () => {
    const page = await (await island({ weather: () => OFFSHORE })).phone(BEACH);
    await page.see('Only the season adds points: August is peak jellyfish season.', page.getByTestId('why'));
    expect(await page.getByTestId('lower-nearby').count()).toBe(0);
  });
});

describe('lower nearby', () => {
  test('an Elevated card leads to three Low beaches in one tap, and each opens', async () => {
    const { phone, server } = await island();
    await report(server, 'cala-millor', 'FLAG_JELLYFISH');
    const page = await phone(BEACH);
    await page.seeLevel('Elevated');
    await page.tapButton('See lower beaches nearby');
    await page.waitForFunction(
      () => document.querySelector('[data-testid=offer]').getBoundingClientRect().bottom < innerHeight - 80,
    );
    const texts = await offers(page).allInnerTexts();
    expect(texts).toEqual(Array(3).fill(expect.stringMatching(/km away.*Low/s)));
    await page.tapOn(offers(page).first());
    await page.getByRole('heading', { name: texts[0].split('\n')[0] }).waitFor();
    await page.seeLevel('Low');
  });

  test('an expanded day has its own', async () => {
    const weather = (_, date) => (date === '2026-08-11' ? ONSHORE : OFFSHORE);
    const page = await (await island({ weather })).phone(BEACH);
    await page.seeLevel('Low');
    await page.tapOn(page.getByTestId('day').first());
    await page.see('Lower nearby on Tue 11 Aug');
    expect(await offers(page).count()).toBe(3);
  });

  test('says so when there is none', async () => {
    const sightings = [0, 1].flatMap((twice) =>
      Array.from({ length: 49 }, (_, n) => ({
        lat: 39.35 + (n % 7) * 0.08 + twice / 1000,
        lon: 3.08 + Math.floor(n / 7) * 0.07,
        observedOn: '2026-08-10',
        taxon: 'Pelagia noctiluca',
      })),
    );
    const calm = { ...OFFSHORE, windKmh: 0, waveM: 0.1 };
    const page = await (await island({ sightings, weather: () => calm })).phone(BEACH);
    await page.seeLevel('Watch');
    await page.see('We found no lower beach to suggest within 25 km.');
  });
});

test('a starred beach is in sight with its four days at the next start, and never leaves the phone', async () => {
  const page = await (await island()).phone(BEACH);
  await page.tapButton('Save this beach');
  await page.getByRole('button', { name: 'Remove from saved beaches' }).waitFor();
  const next = await page.newTab('/');
  const row = next.getByRole('button', { name: /^Cala Millor, Today: Watch, Tuesday.*Thursday: Watch$/ });
  await row.waitFor();
  expect(next.sent.map((request) => request.url()).join()).not.toContain('millor');

  await page.tapButton('Remove from saved beaches');
  await row.waitFor({ state: 'detached' });
});

test('Share gives the level, its date and a link, which opens the beach before onboarding', async () => {
  const { phone, server } = await island();
  const page = await phone(BEACH, { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.seeLevel('Watch');
  await page.tapButton('Share');
  await page.see('Reading and link copied.');
  const message = await page.evaluate(() => navigator.clipboard.readText());
  expect(message).toMatch(/^Cala Millor, jellyfish likelihood on .*10 Aug.*: Watch/);
  expect(message.endsWith(server.url + BEACH)).toBe(true);

  const friend = await phone(BEACH, { onboarded: false });
  await friend.seeLevel('Watch');
  await friend.tapButton('Back');
  await friend.see('Step 1 of 4');
});

test('a link to the retired Cala Nau opens Cala Millor', async () => {
  const page = await (await island()).phone('/beach/cala-nau');
  await page.getByRole('heading', { name: 'Cala Millor', level: 1 }).waitFor();
});
