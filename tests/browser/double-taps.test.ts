import { island, MILLOR } from './support/visit.ts';

const BEACH = '/beach/cala-millor';
const button = (page, name) => page.getByRole('button', { name, exact: true });
const path = (page) => new URL(page.url()).pathname;

async function open(address, settings) {
  const page = await (await island()).phone(address, { position: MILLOR, hasTouch: true, ...settings });
  await page.waitForFunction(() => localStorage.forecast);
  return page;
}

/** The clock stands still but for the gap, so that a slow machine makes the same double tap. */
async function doubleTap(target, { across = 0.5, down = 0.5, gapMs = 200 } = {}) {
  const page = target.page();
  await target.waitFor();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  const { x, y, width, height } = await target.boundingBox();
  for (const pauseMs of [gapMs, 1000]) {
    await page.touchscreen.tap(x + width * across, y + height * down);
    await page.clock.runFor(pauseMs);
  }
  await page.clock.resume();
}

test('in onboarding, a double tap neither answers the location question nor picks a tab', async () => {
  const page = await open('/', { onboarded: false });
  await doubleTap(button(page, 'Next'));
  await page.see('Step 3 of 4');
  await doubleTap(button(page, 'Next'), { across: 0.2 });
  await page.see('Step 4 of 4');
  await doubleTap(button(page, 'Allow location'));
  await page.getByRole('searchbox').waitFor();
  expect(path(page)).toBe('/');
});

test('a second tap after 700 ms counts', async () => {
  const page = await open('/', { onboarded: false });
  await doubleTap(button(page, 'Next'));
  await doubleTap(button(page, 'Next'), { across: 0.2, gapMs: 720 });
  await page.getByRole('searchbox').waitFor();
});

test('a double tap opens a row once, and goes back one screen', async () => {
  const page = await open('/nearby');
  await doubleTap(page.getByTestId('beach-row').first());
  expect(path(page)).toBe(BEACH);
  await doubleTap(button(page, 'Stung? First aid'));
  expect(path(page)).toBe('/first-aid');
  await doubleTap(button(page, 'Back'));
  await page.seeLevel('Watch');
  await page.tapButton('Back');
  await page.waitForURL('**/nearby');
});

test('a double tap picks nothing in the sheet, undoes no report and does not pass the backdrop', async () => {
  // So short that a choice comes to lie over the Report button.
  const page = await open(BEACH, { viewport: { width: 390, height: 400 } });
  await page.seeLevel('Watch');
  await doubleTap(button(page, 'Report'));
  expect(await page.getByRole('dialog').getByRole('radio', { checked: false }).count()).toBe(6);

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('radio', { name: 'Jellyfish seen' }).click();
  await doubleTap(button(page, 'Send'), { down: 0.1 });
  await page.getByRole('dialog').getByTestId('receipt').filter({ hasText: 'Thanks' }).waitFor();

  // Back lies under this corner.
  await doubleTap(page.getByTestId('sheet-backdrop'), { across: 0.06, down: 0.035 });
  expect(await page.getByRole('dialog').count()).toBe(0);
  await page.seeLevel('Elevated');
});

test('a quick tap on the next control works, however near', async () => {
  const page = await open('/');
  const { x, y } = await page.getByRole('tab', { name: 'Settings' }).boundingBox();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  for (const offset of [-5, 5]) await page.mouse.click(x + offset, y + 20);
  await page.clock.resume();
  await page.see('Language');
});

test('a link that has just appeared under the finger is not followed', async () => {
  const page = await open('/guide');
  await page.evaluate(() => {
    window.followed = [];
    addEventListener('click', (event) => event.target.closest('a') && window.followed.push(event), true);
  });
  const spot = { clientX: 100, clientY: 100 };
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.getByRole('tab', { name: 'Settings' }).dispatchEvent('click', spot);
  await page.clock.runFor(200);
  await page.getByRole('link').first().dispatchEvent('click', spot);
  expect(await page.evaluate(() => window.followed.map((event) => !event.defaultPrevented))).toEqual([false]);
});
