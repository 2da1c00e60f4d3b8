import { BEACHES } from '../../../src/config/beaches.ts';

export const surface = (page) => page.getByTestId('outline-map');
export const card = (page) => page.getByTestId('preview');
export const chip = (page, name) => page.getByRole('radio', { name, exact: true });

/** Each drawn pin's level and middle on the page, read from the picture alone. */
export function drawnPins(page) {
  return page.locator('[data-testid^=pins-]').evaluateAll((paths) =>
    paths.flatMap((path) => {
      const level = path.dataset.testid.slice('pins-'.length);
      const { e, f } = path.getScreenCTM();
      const shapes = path.getAttribute('d').split('M').slice(1);
      return shapes.map((shape) => {
        const [x, y, step] = shape.match(/-?[\d.]+/g).map(Number);
        const toMiddle = { LOW: [1, 0], WATCH: [0, 0.9], ELEVATED: [0, 1], NONE: [0.5, 0.5] }[level];
        return { level, x: e + x + toMiddle[0] * step, y: f + y + toMiddle[1] * step };
      });
    }),
  );
}

const extent = (values) => [Math.min(...values), Math.max(...values)];

/** Where any point lies on the page, going by the outermost of all the island's pins. */
export async function pageProjection(page) {
  const pins = await drawnPins(page);
  const [[left, right], [top, bottom]] = ['x', 'y'].map((axis) => extent(pins.map((pin) => pin[axis])));
  const [[west, east], [south, north]] = ['lon', 'lat'].map((axis) =>
    extent(BEACHES.map((beach) => beach[axis])),
  );
  return {
    width: right - left,
    at: ({ lat, lon }) => ({
      x: left + ((lon - west) / (east - west)) * (right - left),
      y: top + ((north - lat) / (north - south)) * (bottom - top),
    }),
  };
}

export const placeOf = async (page, point) => (await pageProjection(page)).at(point);

/** Waits for the frame that shows what was just done. */
export const painted = (page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));

export async function tapPoint(page, point) {
  const { x, y } = await placeOf(page, point);
  await page.mouse.click(x, y);
}

export async function wheelAt(page, { x, y }, turns) {
  await page.mouse.move(x, y);
  for (let turn = 0; turn < turns; turn++) await page.mouse.wheel(0, -200);
  await painted(page);
}

/** Real touches: each finger goes from the first of its two places to the second. */
export async function touch(page, ...fingers) {
  const devTools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (const share of [0, 0.25, 0.5, 0.75, 1]) {
    const points = fingers.map(([from, to], id) => ({
      id,
      x: from.x + share * (to.x - from.x),
      y: from.y + share * (to.y - from.y),
    }));
    await send(share === 0 ? 'touchStart' : 'touchMove', points);
  }
  await send('touchEnd', []);
  await painted(page);
}
