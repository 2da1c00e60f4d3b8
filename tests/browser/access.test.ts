import { source as axeSource } from 'axe-core';

import { island, MILLOR } from './support/visit.ts';

const SCREENS = [
  '/',
  '/beach/cala-millor',
  '/nearby',
  '/guide',
  '/first-aid',
  '/method',
  '/settings',
  '/onboarding',
];
const GROUNDS = { light: 'rgb(244, 248, 250)', dark: 'rgb(11, 26, 34)' };
// A row is spoken as a sentence that starts with the beach's name and spells out its short weekdays.
const NEARBY_AXE_RULES = { 'label-content-name-mismatch': { enabled: false } };

async function open(path, settings) {
  const { phone } = await island({ marks: [{ beachId: 'cala-bona', date: '2026-08-09' }] });
  const page = await phone(path, { position: MILLOR, onboarded: path !== '/onboarding', ...settings });
  await page.waitForFunction(() => localStorage.forecast && localStorage.reports);
  if (path.startsWith('/beach')) {
    await page.seeLevel(settings.locale === 'de' ? 'Aufpassen' : 'Watch');
    await page.getByTestId('day').first().click();
  }
  if (path === '/nearby') await page.getByTestId('beach-row').first().waitFor();
  return page;
}

/** Runs in the page. Words, and numbers with their units, that are split over two lines with no hyphen. */
function badBreaks() {
  const broken = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const { 0: whole, index } of node.data.matchAll(/\d (?:km\/h|km|cm|m|°C)(?!\p{L})|\p{L}+/gu)) {
      const range = new Range();
      // The letter after a soft hyphen is measured together with the hyphen, on the line above.
      range.setStart(node, node.data[index - 1] === '\u00AD' ? index + 1 : index);
      range.setEnd(node, index + whole.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(whole);
    }
  }
  return [...new Set(broken)];
}

describe.each(SCREENS)('%s', (path) => {
  test('has no axe violation in light or dark, and no control under 44 px', async () => {
    const page = await open(path, {});
    await page.evaluate(axeSource);
    const rules = path === '/nearby' ? NEARBY_AXE_RULES : {};
    for (const [colorScheme, ground] of Object.entries(GROUNDS)) {
      await page.emulateMedia({ colorScheme });
      await page.waitForFunction(
        (color) => getComputedStyle(document.querySelector('main')).backgroundColor === color,
        ground,
      );
      const { violations } = await page.evaluate((options) => window.axe.run(options), { rules });
      expect(violations.map(({ id, nodes }) => [colorScheme, id, nodes[0].html])).toEqual([]);
    }

    await page.setViewportSize({ width: 320, height: 640 });
    const controls = await page
      .locator('button, a, input, [role=radio], [role=tab]')
      .filter({ visible: true })
      .evaluateAll((all) =>
        all.map((control) => [
          control.ariaLabel ?? control.textContent,
          control.offsetWidth,
          control.offsetHeight,
        ]),
      );
    expect(controls).not.toEqual([]);
    expect(controls.filter(([, width, height]) => Math.min(width, height) < 44)).toEqual([]);
  });

  test('clips nothing and breaks no word at 320 px and 200% text in German', async () => {
    const page = await open(path, { locale: 'de', viewport: { width: 320, height: 640 } });
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    // The map's coast chips scroll sideways, so they alone may pass the edge.
    const clipped = await page
      .locator('[dir=auto]')
      .evaluateAll(
        (texts, isMap) =>
          texts
            .filter(
              (text) =>
                (text.getBoundingClientRect().right > 320 && !(isMap && text.closest('[role=radio]'))) ||
                text.scrollWidth > text.clientWidth + 1,
            )
            .map((text) => text.textContent),
        path === '/',
      );
    expect(clipped).toEqual([]);
    expect(await page.evaluate(badBreaks)).toEqual([]);
  });
});
