import { BEACHES } from '../../config/beaches.ts';
import { MAP_TOWNS } from '../../config/places.ts';
import { fitCamera, ISLAND_BOUNDS, MAX_ZOOM } from './camera.ts';
import { placeSeenBadges, placeTowns, SEEN_BADGE } from './labels.ts';
import { distance, toPixel } from './projection.ts';

const zoomFor = (width, height) => fitCamera(ISLAND_BOUNDS, { width, height }, 52).zoom;
const namesAt = (zoom) => placeTowns(zoom).map(({ name }) => name);

test('a phone shows most towns at once, the smallest still has Palma, and one step in has them all', () => {
  expect(namesAt(zoomFor(390, 460)).length).toBeGreaterThanOrEqual(8);
  expect(namesAt(zoomFor(320, 240))).toContain('Palma');
  expect(namesAt(zoomFor(390, 460) + 1)).toHaveLength(MAP_TOWNS.length);
});

test.each([zoomFor(320, 240), 9, 11, 13])(
  'at zoom %d every marked pin has a badge or is beside one that has',
  (zoom) => {
    const badged = placeSeenBadges(BEACHES, zoom).map(({ beach }) => toPixel(beach, zoom));
    const isTold = (beach) =>
      badged.some((pin) => distance(pin, toPixel(beach, zoom)) < 2 * SEEN_BADGE.radius);
    expect(BEACHES.filter((beach) => !isTold(beach))).toEqual([]);
    expect(badged.length).toBeLessThan(BEACHES.length);
  },
);

test('zoomed right in, every marked pin has its own badge', () => {
  expect(placeSeenBadges(BEACHES, MAX_ZOOM)).toHaveLength(BEACHES.length);
});
