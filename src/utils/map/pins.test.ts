import * as fc from 'fast-check';

import { BEACH_BY_ID, BEACHES } from '../../config/beaches.ts';
import { LEVELS } from '../../config/model.ts';
import { MAX_ZOOM } from './camera.ts';
import { DRAWING_ORDER, pinAt } from './pins.ts';
import { distance, plus, toPixel, toPoint } from './projection.ts';

const SEEDED = { seed: 13, numRuns: 5 };
const WHOLE_ISLAND = 7.7;
const MILLOR = BEACH_BY_ID.get('cala-millor');

const beside = (point, x, y, zoom = WHOLE_ISLAND) => toPoint(plus(toPixel(point, zoom), { x, y }), zoom);
const anyLevels = fc
  .array(fc.constantFrom(...LEVELS), { minLength: BEACHES.length, maxLength: BEACHES.length })
  .map((levels) => BEACHES.map((beach, index) => ({ beach, level: levels[index] })));

test('zoomed right in, no two pins are within a thumb of each other', () => {
  const pixels = BEACHES.map((beach) => toPixel(beach, MAX_ZOOM));
  const gaps = pixels.flatMap((pixel, index) =>
    pixels.slice(index + 1).map((other) => distance(pixel, other)),
  );
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(44);
});

test('a tap on a pin’s middle never opens a calmer beach', () =>
  fc.assert(
    fc.property(anyLevels, (pins) => {
      const layerOf = ({ level }) => DRAWING_ORDER.indexOf(level);
      expect(pins.filter((pin) => layerOf(pinAt(pin.beach, pins, WHOLE_ISLAND)) < layerOf(pin))).toEqual([]);
    }),
    SEEDED,
  ));

test.each([
  ['3 px off its middle, right on the Low one’s', 3, 0, 'ELEVATED'],
  ['on the part of the Low one that shows', 6.5, 0, 'LOW'],
  ['just beside it', -12, 0, 'ELEVATED'],
  ['far from both', -25, 0, undefined],
])('an Elevated pin over a Low one, tapped %s', (_, x, y, level) => {
  const pins = [
    { beach: MILLOR, level: 'ELEVATED' },
    { beach: { ...MILLOR, ...beside(MILLOR, 3, 0) }, level: 'LOW' },
  ];
  expect(pinAt(beside(MILLOR, x, y), pins, WHOLE_ISLAND)?.level).toBe(level);
});

test('a pin that others hide is not picked from beside it either, though its middle is the nearest', () => {
  const at = (x, level) => ({ beach: { ...MILLOR, ...beside(MILLOR, x, 0) }, level });
  const pins = [at(-2, 'ELEVATED'), at(0, 'NONE'), at(2, 'ELEVATED')];
  expect(pinAt(beside(MILLOR, 0, 12), pins, WHOLE_ISLAND).level).toBe('ELEVATED');
});
