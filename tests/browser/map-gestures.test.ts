import { BEACH_BY_ID, BEACHES } from '../../src/config/beaches.ts';
import {
  card,
  chip,
  drawnPins,
  pageProjection,
  painted,
  placeOf,
  surface,
  tapPoint,
  touch,
  wheelAt,
} from './support/map.ts';
import { island, MILLOR } from './support/visit.ts';

const GALE = { windKmh: 30, windFromDeg: 90, waveM: 1.4, waveFromDeg: 150 };
const INLAND = { lat: 39.63, lon: 2.95 };

async function openMap(settings, options) {
  const page = await (await island(options)).phone('/', settings);
  await page.getByTestId('pins-WATCH').waitFor();
  await page.evaluate(() => document.fonts.ready);
  await painted(page);
  return page;
}

const near = ({ x, y }) => ({ x: expect.closeTo(x, -0.5), y: expect.closeTo(y, -0.5) });
const shifted = ({ x, y }, right, down) => ({ x: x + right, y: y + down });
const islandWidth = async (page) => (await pageProjection(page)).width;

test('the map takes the free height, with every pin and the towns in sight', async () => {
  const page = await openMap();
  const { x, y, width, height } = await surface(page).boundingBox();
  expect(height).toBeGreaterThan(844 / 2);
  const pins = await drawnPins(page);
  expect(
    pins.filter((pin) => pin.x > x && pin.x < x + width && pin.y > y && pin.y < y + height),
  ).toHaveLength(231);
  for (const town of ['Palma', 'Manacor', 'Inca', 'Sóller']) await page.see(town, surface(page));

  await page.setViewportSize({ width: 390, height: 1000 });
  expect((await surface(page).boundingBox()).height).toBeCloseTo(height + 156);
});

test('the wheel zooms at the pointer, a drag pans and opens nothing, and the buttons lead back', async () => {
  const page = await openMap();
  const [start, width] = [await placeOf(page, MILLOR), await islandWidth(page)];
  await wheelAt(page, start, 1);
  expect(await islandWidth(page)).toBeCloseTo(2 * width, 0);
  expect(await placeOf(page, MILLOR)).toEqual(near(start));

  await page.mouse.down();
  await page.mouse.move(start.x - 120, start.y + 40, { steps: 4 });
  await page.mouse.up();
  await painted(page);
  expect(await placeOf(page, MILLOR)).toEqual(near(shifted(start, -120, 40)));
  expect(await card(page).count()).toBe(0);

  await page.getByRole('button', { name: 'Zoom in' }).dblclick();
  expect((await islandWidth(page)) / width).toBeCloseTo(8, 1);
  await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 4 });
  expect(await placeOf(page, MILLOR)).toEqual(near(start));
});

test('fingers pinch and drag the map without scrolling the page, and a slip is still a tap', async () => {
  const page = await openMap({ hasTouch: true, isMobile: true, viewport: { width: 320, height: 568 } });
  const [start, width] = [await placeOf(page, INLAND), await islandWidth(page)];
  const box = await surface(page).boundingBox();
  await touch(page, ...[-1, 1].map((side) => [shifted(start, side * 30, 0), shifted(start, side * 60, 0)]));
  expect((await islandWidth(page)) / width).toBeCloseTo(2, 1);
  expect(await placeOf(page, INLAND)).toEqual(near(start));

  await touch(page, [start, shifted(start, -130, -40)]);
  expect(await placeOf(page, INLAND)).toEqual(near(shifted(start, -130, -40)));
  expect(await surface(page).boundingBox()).toEqual(box);
  expect(await card(page).count()).toBe(0);

  const pin = await placeOf(page, MILLOR);
  await touch(page, [pin, shifted(pin, 4, 3)]);
  await card(page).getByText('East coast').waitFor();
});

test('zoomed right in, each of the 231 beaches opens from its own pin', async () => {
  const page = await openMap();
  await wheelAt(page, await placeOf(page, MILLOR), 8);
  const { at } = await pageProjection(page);
  const { x, y, width, height } = await surface(page).boundingBox();

  // In the page, because 231 drags and taps sent one by one would take minutes.
  const opened = await surface(page).evaluate(
    async (map, [pins, middle]) => {
      const mouse = (type, x, y) =>
        map.dispatchEvent(new MouseEvent(type, { bubbles: true, buttons: 1, clientX: x, clientY: y }));
      const cards = [];
      const pan = { x: 0, y: 0 };
      for (const pin of pins) {
        const drag = { x: Math.round(middle.x - pin.x - pan.x), y: Math.round(middle.y - pin.y - pan.y) };
        mouse('mousedown', middle.x, middle.y);
        mouse('mousemove', middle.x + drag.x, middle.y + drag.y);
        mouse('mouseup', middle.x + drag.x, middle.y + drag.y);
        Object.assign(pan, { x: pan.x + drag.x, y: pan.y + drag.y });
        await scheduler.postTask(() => {}, { priority: 'background' });
        // As a thumb lands: 10 px off.
        for (const type of ['mousedown', 'mouseup']) mouse(type, middle.x + 7, middle.y + 7);
        await scheduler.postTask(() => {}, { priority: 'background' });
        cards.push(document.querySelector('[data-testid=preview] [data-testid=beach-row]')?.ariaLabel);
      }
      return cards;
    },
    [BEACHES.map(at), { x: Math.round(x + width / 2), y: Math.round(y + height / 2) }],
  );
  const isOwnCard = ({ name, localNames, municipality }, index) =>
    opened[index]?.startsWith(`${localNames.en ?? name}, `) && opened[index].includes(municipality);
  expect(BEACHES.filter((beach, index) => !isOwnCard(beach, index)).map(({ id }) => id)).toEqual([]);
  expect(opened).toHaveLength(231);
});

test('where pins overlap, the worse level is on top and a tap opens the level that is seen', async () => {
  const page = await openMap({}, { weather: () => GALE });
  const { layers, taps } = await surface(page).evaluate(
    async (map, pins) => {
      const paths = [...map.querySelectorAll('[data-testid^=pins-]')];
      const levelsAt = (x, y, isIn) =>
        paths
          .filter((path) => path[isIn](new DOMPoint(x, y).matrixTransform(path.getScreenCTM().inverse())))
          .map((path) => path.dataset.testid.slice('pins-'.length));
      const taps = [];
      for (const [index, pin] of pins.entries()) {
        const [x, y] = [pin.x + 3 * Math.cos(index), pin.y + 3 * Math.sin(index)].map(Math.round);
        const levels = levelsAt(x, y, 'isPointInFill');
        if (levels.length < 2 || levelsAt(x, y, 'isPointInStroke').some((level) => !levels.includes(level)))
          continue;
        for (const type of ['mousedown', 'mouseup'])
          map.dispatchEvent(new MouseEvent(type, { bubbles: true, buttons: 1, clientX: x, clientY: y }));
        await scheduler.postTask(() => {}, { priority: 'background' });
        const { ariaLabel } = document.querySelector('[data-testid=preview] [data-testid=beach-row]');
        taps.push({ seen: levels.at(-1), opened: /Today: (\w+)/.exec(ariaLabel)[1].toUpperCase() });
      }
      return { layers: paths.map((path) => path.dataset.testid), taps };
    },
    // The north and middle, where opening a card does not move the map.
    await northernPins(page),
  );
  expect(layers).toEqual(['pins-LOW', 'pins-WATCH', 'pins-ELEVATED']);
  expect(taps.length).toBeGreaterThan(50);
  expect(taps.filter(({ seen, opened }) => seen !== opened)).toEqual([]);
});

async function northernPins(page) {
  const limit = await placeOf(page, { lat: 39.45, lon: 3 });
  return (await drawnPins(page)).filter(({ y }) => y < limit.y);
}

test('a tap far from any pin opens nothing, and the card closes by its button or by such a tap', async () => {
  const page = await openMap();
  await tapPoint(page, INLAND);
  expect(await card(page).count()).toBe(0);
  await tapPoint(page, MILLOR);
  await page.getByTestId('selection-ring').waitFor();
  await page.tapButton('Close');
  expect(await card(page).or(page.getByTestId('selection-ring')).count()).toBe(0);
  await tapPoint(page, MILLOR);
  await card(page).waitFor();
  await tapPoint(page, INLAND);
  expect(await card(page).count()).toBe(0);
});

test('on a small phone a double tap opens one card, with its pin above it and its own sample label', async () => {
  const page = await openMap({ viewport: { width: 320, height: 568 } }, { sample: true });
  const { x, y } = await placeOf(page, BEACH_BY_ID.get('es-trenc'));
  await page.mouse.dblclick(x, y, { delay: 30 });
  await card(page).getByText('South coast').waitFor();
  await card(page).getByText('Sample data').waitFor();
  await painted(page);
  const [top, ring, box, tabs] = await Promise.all(
    [
      page.getByTestId('map-page'),
      page.getByTestId('selection-ring'),
      card(page),
      page.getByRole('tablist'),
    ].map((part) => part.boundingBox()),
  );
  expect(ring.y).toBeGreaterThanOrEqual(top.y);
  expect(ring.y + ring.height).toBeLessThanOrEqual(box.y);
  expect(box.y + box.height).toBeLessThanOrEqual(tabs.y);
});

test('a coast shows only its pins, its chip brings the camera back, and the card leads to the beach', async () => {
  const page = await openMap();
  await chip(page, 'East').click();
  const pins = await drawnPins(page);
  expect(pins).toHaveLength(BEACHES.filter(({ coast }) => coast === 'EAST').length);
  await wheelAt(page, pins[0], 2);
  expect(await drawnPins(page)).not.toEqual(pins);
  await chip(page, 'East').click();
  expect(await drawnPins(page)).toEqual(pins);

  await page.mouse.click(pins[0].x, pins[0].y);
  const first = await card(page).innerText();
  await page.tapButton('Next beach along the coast');
  expect(await card(page).innerText()).not.toBe(first);
  await card(page).getByText('East coast').waitFor();
  await page.tapButton('See details');
  await page.see('Next three days');
});

test('searching, the list and a visit to a beach keep the camera, and typing leaves the map alone', async () => {
  const page = await openMap();
  await wheelAt(page, await placeOf(page, MILLOR), 3);
  const pins = await drawnPins(page);
  await page.getByTestId('map-page').evaluate((panel) => {
    window.changes = [];
    const watched = { subtree: true, childList: true, attributes: true };
    new MutationObserver(() => window.changes.push('redrawn')).observe(panel, watched);
    new ResizeObserver(() => window.changes.push('measured')).observe(panel);
  });
  await page.getByRole('searchbox').pressSequentially('trenc');
  await page.getByTestId('beach-row').first().waitFor();
  await painted(page);
  expect(await page.evaluate(() => window.changes)).toEqual(['measured']);
  expect(await page.getByRole('button', { name: 'Zoom in' }).count()).toBe(0);

  await page.getByTestId('beach-row').first().click();
  await page.see('Next three days');
  await page.goBack();
  for (const button of ['Clear the search', 'Show as a list', 'Show the map']) await page.tapButton(button);
  await surface(page).waitFor();
  expect(await drawnPins(page)).toEqual(pins);
});
