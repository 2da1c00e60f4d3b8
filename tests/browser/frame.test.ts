import { source as axeSource } from 'axe-core';

import { island, MILLOR } from './support/visit.ts';

const SMALL = { viewport: { width: 320, height: 568 } };
const open = async (path, settings) => (await island()).phone(path, { position: MILLOR, ...settings });
const enlargeText = (page) => page.addStyleTag({ content: 'html { font-size: 200% }' });

/** Wholly within the window, with nothing over it. */
const isInSight = (control) =>
  control.evaluate((element) => {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    const isOnTop = element.contains(document.elementFromPoint((left + right) / 2, (top + bottom) / 2));
    return isOnTop && left >= 0 && top >= 0 && right <= innerWidth && bottom <= innerHeight;
  });

const scrollToEnd = (page) =>
  page.locator('main *').evaluateAll((all) => all.forEach((element) => (element.scrollTop = 1e5)));

test.each([
  ['/', 'Stung? First aid'],
  ['/nearby', 'Stung? First aid'],
  ['/guide', 'Stung? First aid'],
  ['/settings', 'Stung? First aid'],
  ['/beach/cala-millor', 'Stung? First aid'],
  ['/onboarding', 'Stung? First aid'],
  ['/first-aid', 'Call 112'],
])('%s keeps "%s" in sight on a small phone with large text', async (path, name) => {
  const page = await open(path, { ...SMALL, onboarded: path !== '/onboarding' });
  const control = page.getByRole('button', { name });
  if (path === '/nearby') await page.getByTestId('beach-row').first().waitFor();
  await enlargeText(page);
  expect(await isInSight(control)).toBe(true);
  await scrollToEnd(page);
  expect(await isInSight(control)).toBe(true);
});

test('first aid opens on small children, and covers having no signal', async () => {
  const page = await open('/first-aid', SMALL);
  expect(await isInSight(page.getByText('A small child'))).toBe(true);
  await page.getByText('No signal? Try 112 anyway').waitFor();
});

test.each(['/guide', '/nearby'])('the header of %s gets a divider once it is scrolled', async (path) => {
  const page = await open(path);
  await page
    .getByTestId(path === '/guide' ? 'species' : 'beach-row')
    .nth(4)
    .waitFor();
  const hasDivider = () =>
    getComputedStyle(document.querySelector('[data-testid=header]')).borderBottomColor !==
    getComputedStyle(document.querySelector('main')).backgroundColor;
  expect(await page.evaluate(hasDivider)).toBe(false);
  await scrollToEnd(page);
  await page.waitForFunction(hasDivider);
});

test('each onboarding card starts at its top, and Back returns to the last', async () => {
  const page = await open('/', { ...SMALL, onboarded: false });
  await page.getByTestId('species-art').waitFor();
  await enlargeText(page);
  await scrollToEnd(page);
  expect(await isInSight(page.getByText('Step 1 of 4'))).toBe(false);
  await page.tapButton('Next');
  expect(await isInSight(page.getByText('Step 2 of 4'))).toBe(true);
  await page.tapButton('Back');
  await page.see('Step 1 of 4');
});

test.each(['light', 'dark'])(
  'the sheet holds the keyboard’s focus and gives it back, in %s',
  async (colorScheme) => {
    const page = await open('/beach/cala-millor', { colorScheme });
    const focused = () => page.evaluate(() => document.activeElement.ariaLabel);
    await page.getByRole('button', { name: 'Report', exact: true }).press('Enter');
    await page.getByRole('dialog', { name: 'Cala Millor' }).waitFor();
    await page.locator('[aria-label=Close]:focus').waitFor();

    await page.keyboard.press('Tab');
    await page.keyboard.press('Space');
    await page.getByRole('radio', { checked: true }).waitFor();
    const visited = [];
    for (let step = 0; step < 7; step++) {
      await page.keyboard.press('Tab');
      visited.push(await focused());
    }
    expect(visited.slice(-2)).toEqual(['Send', 'Close']);

    await page.evaluate(axeSource);
    const { violations } = await page.evaluate(() => window.axe.run());
    expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);

    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    expect(await focused()).toBe('Report');
  },
);

test.each(['/nowhere', '/_sitemap', '//nowhere', '/beach/%E0'])(
  '%s leads nowhere, and then to the map',
  async (path) => {
    const page = await open(path);
    await page.see('Search for your beach by name on the map.');
    await page.tapButton('Go to the map');
    await page.getByRole('searchbox').waitFor();
  },
);

test('a doubled slash opens the screen that was meant', async () => {
  await (await open('//guide')).see('Five species to know');
});

test('a screen that fails to draw gives first aid, 112 and a way back', async () => {
  const page = await open('/settings');
  await page.see('Language');
  // Only a species card asks for a list's last month.
  await page.evaluate(() => {
    const { at } = Array.prototype;
    window.mend = () => Object.assign(Array.prototype, { at });
    Object.assign(Array.prototype, {
      at(index) {
        if (this.join() === '3,4,5,6') throw new Error('Broken on purpose.');
        return at.call(this, index);
      },
    });
  });
  await page.tapTab('Guide');
  await page.see('Something went wrong');
  expect(await isInSight(page.getByRole('button', { name: 'Call 112' }))).toBe(true);
  expect(await page.getByTestId('first-aid-step').count()).toBe(5);
  await page.evaluate(() => void window.mend());
  await page.tapButton('Try again');
  await page.getByRole('tab', { name: 'Map' }).waitFor();
});
