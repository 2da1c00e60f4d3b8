import * as fc from 'fast-check';

import { at, coasts, longBeach } from '../../../tests/support/coast.ts';
import { BEACHES } from '../../config/beaches.ts';
import { kmBetweenBeaches } from '../shore.ts';
import { addDays, daysBetween } from '../time/calendar.ts';
import { seenNearbyFor } from './seen-nearby.ts';

const TODAY = '2026-08-10';
const NOW = new Date(`${TODAY}T10:00Z`);
const mark = (beachId, daysAgo) => ({ beachId, date: addDays(TODAY, -daysAgo) });

const COAST = [
  longBeach('adjoining', [0, -8], [0, 0]),
  { id: 'here', ...at(0, 0) },
  { id: 'close', ...at(0, 1) },
  { id: 'edge', ...at(0, 2.99) },
  { id: 'beyond', ...at(0, 3.01) },
  longBeach('long', [9, 0], [2, 0]),
];

test.each([
  ['a mark here today', [mark('here', 0)], [1, 'here', 0, 0]],
  ['a mark just within a week and 3 km', [mark('edge', 7)], [1, 'edge', 2.99, 7]],
  ['a long beach whose shore is in reach', [mark('long', 1)], [1, 'long', 2, 1]],
  ['a newer mark farther off', [mark('here', 2), mark('edge', 1)], [2, 'edge', 2.99, 1]],
  ['several marks of one day', [mark('edge', 3), mark('close', 3), mark('close', 3)], [1, 'close', 1, 3]],
  ['marks here and on the adjoining sand', [mark('adjoining', 0), mark('here', 0)], [1, 'here', 0, 0]],
  ['a mark on every day', [0, 1, 2, 3, 4, 5, 6, 7, 8].map((ago) => mark('close', ago)), [8, 'close', 1, 0]],
])('%s', (_case, marks, [days, beachId, km, daysAgo]) => {
  expect(seenNearbyFor(COAST, marks, NOW).get('here')).toEqual({
    days,
    beachId,
    km: expect.closeTo(km),
    daysAgo,
  });
});

test.each([
  ['over 3 km away', mark('beyond', 0)],
  ['eight days old', mark('here', 8)],
  ['dated tomorrow', mark('here', -1)],
  ['at an unknown beach', mark('nowhere', 0)],
  ['without a real date', { beachId: 'here', date: 'soon' }],
])('a mark %s gives no entry', (_case, ignored) => {
  expect(seenNearbyFor(COAST, [ignored], NOW).has('here')).toBe(false);
});

test.each([
  ['2026-10-18T21:59Z', 0],
  ['2026-10-18T22:00Z', 1],
  ['2026-10-25T22:59Z', 7],
  ['2026-10-25T23:00Z', undefined],
])(
  'a mark ages at the island’s midnight, across a clock change: at %s it is %s days old',
  (time, daysAgo) => {
    const seen = seenNearbyFor(COAST, [{ beachId: 'here', date: '2026-10-18' }], new Date(time));
    expect(seen.get('here')?.daysAgo).toBe(daysAgo);
  },
);

test('Cala Millor hears of Cala Bona, 0.7 km along the coast', () => {
  const seen = seenNearbyFor(
    BEACHES,
    [mark('cala-bona', 1), mark('cala-millor', 4), mark('sa-coma', 6)],
    NOW,
  );
  expect(seen.get('cala-millor')).toEqual({
    days: 3,
    beachId: 'cala-bona',
    km: expect.closeTo(0.7, 1),
    daysAgo: 1,
  });
});

function naiveSeenNearby(beach, beaches, marks) {
  const near = beaches
    .flatMap((other) =>
      marks
        .filter(({ beachId }) => beachId === other.id)
        .map(({ beachId, date }) => ({
          beachId,
          km: kmBetweenBeaches(beach, other),
          daysAgo: daysBetween(date, TODAY),
        })),
    )
    .filter(({ km, daysAgo }) => km <= 3 && daysAgo >= 0 && daysAgo <= 7)
    .sort((one, other) => (one.beachId < other.beachId ? -1 : 1))
    .sort((one, other) => Number(other.beachId === beach.id) - Number(one.beachId === beach.id))
    .sort((one, other) => one.daysAgo - other.daysAgo || one.km - other.km);
  return near[0] && { ...near[0], days: new Set(near.map(({ daysAgo }) => daysAgo)).size };
}

test('agrees with a naive version on any coast, in any order', async () => {
  const anyMarks = fc.array(
    fc
      .tuple(fc.nat(13), fc.integer({ min: -1, max: 9 }))
      .map(([index, daysAgo]) => mark(`b${index}`, daysAgo)),
    { maxLength: 25, size: 'max' },
  );
  const property = fc.property(coasts(2), anyMarks, (beaches, marks) => {
    const seen = seenNearbyFor(beaches, marks, NOW);
    expect(beaches.map(({ id }) => seen.get(id))).toEqual(
      beaches.map((beach) => naiveSeenNearby(beach, beaches, marks)),
    );
    expect(seenNearbyFor(beaches.toReversed(), marks.toReversed(), NOW)).toEqual(seen);
  });
  await fc.assert(property, { seed: 25, numRuns: 150 });
});
