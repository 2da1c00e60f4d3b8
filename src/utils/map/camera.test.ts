import * as fc from 'fast-check';

import { BEACHES } from '../../config/beaches.ts';
import { COASTS } from '../../config/model.ts';
import {
  boundsOf,
  bringIntoView,
  fitCamera,
  fromView,
  ISLAND_BOUNDS,
  MAX_ZOOM,
  moveCamera,
  toView,
  zoomPivot,
} from './camera.ts';
import { distance } from './projection.ts';

const SEEDED = { seed: 13, numRuns: 200 };
const SIZE = { width: 390, height: 460 };
const TOP = 52;
const HOME = fitCamera(ISLAND_BOUNDS, SIZE, TOP);

const between = (min, max) => fc.double({ min, max, noNaN: true });
const pixel = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });
const moves = fc.array(fc.record({ from: pixel, to: pixel, zoomBy: between(-2, 3) }), { maxLength: 30 });
const after = (steps) => steps.reduce((camera, step) => moveCamera(camera, step, SIZE, HOME), HOME);
const isWithin = ({ x, y }, top, bottom, width = SIZE.width) =>
  x >= 0 && x <= width && y >= top && y <= bottom;

function pressZoom(camera, zoomBy, selected) {
  const pivot = zoomPivot(camera, SIZE, BEACHES, selected);
  return moveCamera(camera, { from: pivot, to: pivot, zoomBy }, SIZE, HOME);
}

test.each([SIZE, { width: 320, height: 240 }, { width: 640, height: 240 }])(
  'every coast, and the island, fits below the chips in %j',
  (size) => {
    for (const coast of [null, ...COASTS]) {
      const beaches = BEACHES.filter((beach) => !coast || beach.coast === coast);
      const camera = fitCamera(coast ? boundsOf(beaches) : ISLAND_BOUNDS, size, TOP);
      const lost = beaches.filter(
        (beach) => !isWithin(toView(beach, camera, size), TOP, size.height, size.width),
      );
      expect(lost).toEqual([]);
    }
  },
);

test('a pinch keeps the beach under the fingers', () =>
  fc.assert(
    fc.property(fc.constantFrom(...BEACHES), between(0, 12), (beach, zoomBy) => {
      const at = toView(beach, HOME, SIZE);
      const camera = moveCamera(HOME, { from: at, to: at, zoomBy }, SIZE, HOME);
      expect(distance(toView(beach, camera, SIZE), at)).toBeLessThan(0.01);
      expect(fromView(at, camera, SIZE).lat).toBeCloseTo(beach.lat, 6);
    }),
    SEEDED,
  ));

test('no run of gestures loses the island, and zooming out ends with the whole of it', () =>
  fc.assert(
    fc.property(moves, (steps) => {
      let camera = after(steps);
      const { south, north, west, east } = ISLAND_BOUNDS;
      expect(camera.lat >= south && camera.lat <= north && camera.lon >= west && camera.lon <= east).toBe(
        true,
      );
      expect(camera.zoom >= HOME.zoom && camera.zoom <= MAX_ZOOM).toBe(true);
      for (let press = 0; press < 9; press++) camera = pressZoom(camera, -1);
      expect(camera).toEqual({
        lat: expect.closeTo(HOME.lat, 6),
        lon: expect.closeTo(HOME.lon, 6),
        zoom: HOME.zoom,
      });
    }),
    SEEDED,
  ));

test('the button zooms in on the chosen beach, or on some beach, and never on empty land', () => {
  for (const selected of [undefined, ...BEACHES]) {
    let camera = HOME;
    while (camera.zoom < MAX_ZOOM) camera = pressZoom(camera, 1, selected);
    const inView = (beach) => isWithin(toView(beach, camera, SIZE), TOP, SIZE.height);
    expect((selected ? [selected] : BEACHES).some(inView)).toBe(true);
  }
});

test('a beach is brought above the card from anywhere, and one that is in sight moves nothing', () =>
  fc.assert(
    fc.property(moves, fc.constantFrom(...BEACHES), (steps, beach) => {
      const camera = bringIntoView(after(steps), beach, SIZE, { top: TOP, bottom: 150 });
      expect(isWithin(toView(beach, camera, SIZE), TOP, 150)).toBe(true);
      const centred = { ...beach, zoom: camera.zoom };
      expect(bringIntoView(centred, beach, SIZE, { top: TOP, bottom: 400 })).toBe(centred);
    }),
    SEEDED,
  ));
