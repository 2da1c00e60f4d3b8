import { source as axeSource } from 'axe-core';

import { BEACH_BY_ID, BEACHES } from '../../src/config/beaches.ts';
import { apiClient, newReport } from '../support/api-client.ts';
import { card, chip, drawnPins, painted, placeOf, surface, tapPoint, wheelAt } from './support/map.ts';
import { island, MILLOR, OFFSHORE, ONSHORE } from './support/visit.ts';

const GALE = { ...ONSHORE, windKmh: 30, waveM: 1.4 };
const WEEK = { '2026-08-10': OFFSHORE, '2026-08-12': GALE, '2026-08-13': { ...ONSHORE, waveM: null } };
const weather = (_, date) => WEEK[date] ?? ONSHORE;
const SMALL = { width: 320, height: 568 };
const TEN = ['cala-millor', ...BEACHES.slice(0, 9).map(({ id }) => id)];

async function ready(page) {
  await page.getByTestId('pins-LOW').waitFor();
  await page.getByText('Checking').waitFor({ state: 'hidden' });
  await page.evaluate(() => document.fonts.ready);
  await painted(page);
  return page;
}

async function openMillor(page) {
  await wheelAt(page, await placeOf(page, MILLOR), 5);
  await tapPoint(page, MILLOR);
  await card(page).getByText('Cala Millor').waitFor();
}

/** Opens the app again with these beaches saved, and perhaps with the browser's text size changed. */
async function reopen(page, savedBeachIds, textSize = 1) {
  await page.evaluate((ids) => {
    const prefs = JSON.parse(localStorage.prefs);
    localStorage.prefs = JSON.stringify({ ...prefs, state: { ...prefs.state, savedBeachIds: ids } });
  }, savedBeachIds);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textSize } });
  await page.reload();
  return ready(page);
}

const title = (page) =>
  page
    .getByRole('heading', { level: 1 })
    .innerText()
    .then((text) => text.replace(/\s/g, ' '));
const spokenRow = (scope) =>
  scope.getByTestId('beach-row').filter({ visible: true }).first().getAttribute('aria-label');
const levelsDrawn = async (page) => [...new Set((await drawnPins(page)).map(({ level }) => level))];

/** How many pixels of its height are in sight, inside whatever scrolls around it. */
const heightInSight = (part) =>
  part.evaluate(
    (element) =>
      new Promise((resolve) =>
        new IntersectionObserver(([seen]) => resolve(seen.intersectionRect.height)).observe(element),
      ),
  );
const isWhollyInSight = async (part) => (await heightInSight(part)) >= (await part.boundingBox()).height - 1;

test('a day chip changes the title, the pins, the card, the description and the list together', async () => {
  const page = await ready(await (await island({ weather })).phone('/'));
  expect(await chip(page, 'Today').isChecked()).toBe(true);
  expect(await title(page)).toBe('Jellyfish today');
  await openMillor(page);
  expect(await spokenRow(card(page))).toMatch(/^Cala Millor, [^,]+, Today: Low/);
  expect(await levelsDrawn(page)).not.toContain('ELEVATED');

  await chip(page, 'Wed 12').click();
  expect(await title(page)).toBe('Wednesday');
  expect(await levelsDrawn(page)).toContain('ELEVATED');
  expect(await card(page).innerText()).toMatch(/Wed:\sElevated[^]*30\skm\/h/);
  await page.getByRole('img', { name: 'by their level on Wednesday 12 August' }).waitFor();

  await chip(page, 'Thu 13').click();
  expect(await levelsDrawn(page)).toEqual(['NONE']);
  await page.tapButton('Show as a list');
  expect(await spokenRow(page)).toMatch(/^[^:]+Thursday: No reading/);
  await chip(page, 'Tue 11').click();
  expect(await spokenRow(page)).toMatch(/^[^:]+Tuesday: /);
});

test('at island midnight the chosen date stays chosen, and a day that has passed gives way to today', async () => {
  const { phone, pass } = await island({ at: '2026-08-10T21:58Z', weather });
  const pages = [];
  for (const day of ['Today', 'Tue 11', 'Wed 12']) {
    pages.push(await ready(await phone('/', { timezoneId: 'America/New_York' })));
    await chip(pages.at(-1), day).click();
  }
  await pass(4);
  for (const page of pages) await chip(page, 'Fri 14').waitFor();
  expect(await Promise.all(pages.map(title))).toEqual(['Jellyfish today', 'Jellyfish today', 'Wednesday']);
  expect(await levelsDrawn(pages[1])).toEqual(['LOW', 'WATCH']);
  expect(await levelsDrawn(pages[2])).toContain('ELEVATED');
});

test('jellyfish reported nearby are marked at the pins, explained in the legend and told in the card', async () => {
  const { phone, server, pass } = await island({ weather });
  const page = await ready(await phone('/'));
  expect(await page.getByTestId('seen-badges').count()).toBe(0);
  await apiClient(server.url).post(newReport({ beachId: 'cala-bona', type: 'JELLYFISH_SEEN' }));
  await pass(6);
  await page.see('Jellyfish reported nearby in the past week', page.getByTestId('legend'));
  await painted(page);
  const badges = await page.getByTestId('seen-badges').boundingBox();
  const bona = await placeOf(page, BEACH_BY_ID.get('cala-bona'));
  expect(
    Math.hypot(badges.x + badges.width / 2 - bona.x, badges.y + badges.height / 2 - bona.y),
  ).toBeLessThan(25);

  await openMillor(page);
  expect(await card(page).innerText()).toMatch(/Low[^]*Jellyfish reported nearby today/);
});

test('the user’s dot shows where location is allowed, and the map neither asks for it nor moves to it', async () => {
  const { phone } = await island();
  const without = await ready(await phone('/'));
  await without.addInitScript(() => {
    window.asked = 0;
    navigator.geolocation.getCurrentPosition = navigator.geolocation.watchPosition = () => window.asked++;
  });
  await reopen(without, []);
  expect(await without.evaluate(() => window.asked)).toBe(0);
  expect(await without.getByTestId('user-dot').count()).toBe(0);

  const inca = { lat: 39.721, lon: 2.911 };
  const page = await ready(await phone('/', { position: inca }));
  await page.see('You', page.getByTestId('legend'));
  const [dot, place] = [await page.getByTestId('user-dot').boundingBox(), await placeOf(page, inca)];
  expect(Math.hypot(dot.x + dot.width / 2 - place.x, dot.y + dot.height / 2 - place.y)).toBeLessThan(1);
  expect(await drawnPins(page)).toEqual(await drawnPins(without));
});

test.each([1, 10])('with %d saved, a small phone opens on their four days and on the map', async (count) => {
  const page = await ready(await (await island({ weather })).phone('/', { viewport: SMALL }));
  await reopen(page, TEN.slice(0, count));
  const saved = page.getByTestId('saved-beaches');
  const rows = saved.getByTestId('beach-row');
  expect(await rows.count()).toBe(count);
  expect(await spokenRow(saved)).toBe(
    'Cala Millor, Today: Low, Tuesday: Watch, Wednesday: Elevated, Thursday: No reading',
  );
  expect(await isWhollyInSight(rows.first())).toBe(true);
  expect(await heightInSight(surface(page))).toBeGreaterThanOrEqual(180);

  await reopen(page, TEN.slice(0, count), 2);
  expect(await isWhollyInSight(rows.first().getByTestId('day-marks'))).toBe(true);
  await surface(page).scrollIntoViewIfNeeded();
  expect(await isWhollyInSight(surface(page))).toBe(true);
  await openMillor(page);
  for (const part of [
    card(page).getByText('Low', { exact: true }),
    card(page).getByRole('button', { name: 'Close' }),
  ])
    expect(await isWhollyInSight(part)).toBe(true);
  await page.tapButton('Close');

  await rows.last().click();
  await page.getByRole('heading', { name: BEACH_BY_ID.get(TEN[count - 1]).name }).waitFor();
});

// A row is spoken as a sentence that starts with the beach's name and spells out its short weekdays.
const AXE_RULES = { 'label-content-name-mismatch': { enabled: false } };

test.each([
  ['en', 'light', 1],
  ['de', 'dark', 2],
  ['es', 'light', 2],
  ['ca', 'dark', 1],
])(
  'in %s and %s at %d× text, saved beaches and a card pass axe and clip nothing',
  async (locale, colorScheme, size) => {
    const { phone, server } = await island({ weather });
    await apiClient(server.url).post(newReport({ beachId: 'cala-bona', type: 'JELLYFISH_SEEN' }));
    const page = await phone('/', { locale, colorScheme, viewport: SMALL, position: MILLOR });
    await reopen(await ready(page), TEN, size);

    const days = page.getByRole('radiogroup').first();
    const top = (await days.boundingBox()).y;
    for (const day of [3, 2, 1]) {
      await days.getByRole('radio').nth(day).click();
      expect((await days.boundingBox()).y).toBe(top);
    }

    await page.evaluate(axeSource);
    await surface(page).scrollIntoViewIfNeeded();
    for (const step of [painted, openMillor]) {
      await step(page);
      const { violations } = await page.evaluate((rules) => window.axe.run({ rules }), AXE_RULES);
      expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
      // Chips scroll sideways, so they alone may pass the edge.
      const clipped = await page
        .locator('[dir=auto]')
        .evaluateAll((texts) =>
          texts
            .filter(
              (text) =>
                (text.getBoundingClientRect().right > 320 && !text.closest('[role=radio]')) ||
                text.scrollWidth > text.clientWidth + 1,
            )
            .map((text) => text.textContent),
        );
      expect(clipped).toEqual([]);
    }
  },
);
