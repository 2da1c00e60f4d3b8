import * as fc from 'fast-check';

import { at, coasts, longBeach, naiveKm } from '../../tests/support/coast.ts';
import { BEACHES } from '../config/beaches.ts';
import { nearestBeaches } from './geo/nearest-beaches.ts';
import { neighboursAmong } from './geo/neighbours.ts';
import { kmBetweenBeaches, kmToBeach } from './shore.ts';

const BAY = longBeach('bay', [0, 0], [0, 4], [3, 4]);

test.each([
  ['on the sand, far from its point', BAY, at(0, 3), 0],
  ['behind the sand', BAY, at(-0.4, 2), 0.4],
  ['past its end', BAY, at(5, 4), 2],
  ['on the straight line between its ends', BAY, at(1.5, 2), 1.5],
  ['outside its bend', BAY, at(-0.3, 4.4), 0.5],
  ['at a beach without a shore', at(0, 0), at(0, 3), 3],
  ['at a shore that repeats a corner', longBeach('', [0, 0], [0, 0], [0, 1]), at(0, 3), 2],
  ['at a shore of one corner', longBeach('', [0, 1]), at(0, 3), 2],
])('the distance to a beach %s', (_where, beach, point, km) => {
  expect(kmToBeach(beach, point)).toBeCloseTo(km, 2);
});

test.each([
  ['a cove beside its middle', at(-1, 2), 1],
  ['a long beach that ends beside its middle', longBeach('', [-9, 2], [-2, 2]), 2],
  ['the next beach on its strand', longBeach('', [8, 4], [3, 4]), 0],
])('between a long beach and %s, either way', (_other, other, km) => {
  expect(kmBetweenBeaches(BAY, other)).toBeCloseTo(km, 2);
  expect(kmBetweenBeaches(other, BAY)).toBe(kmBetweenBeaches(BAY, other));
});

test('the long beach underfoot is nearer than a cove whose point is closer', () => {
  const nearest = nearestBeaches(at(2.9, 4), [{ id: 'cove', ...at(3.5, 4) }, BAY]);
  expect(nearest.map(({ beach }) => beach.id)).toEqual(['bay', 'cove']);
});

test('distances agree with trial and error to within 2 m', async () => {
  const property = fc.property(coasts(3), (beaches) => {
    for (const other of [beaches[1], beaches.at(-1)]) {
      expect(Math.abs(kmBetweenBeaches(beaches[0], other) - naiveKm(beaches[0], other))).toBeLessThan(0.002);
    }
  });
  await fc.assert(property, { seed: 22, numRuns: 30 });
});

test.each([0.5, 3, 25])('the neighbours within %d km are those that measuring every beach finds', (km) => {
  const neighbours = neighboursAmong(BEACHES, km);
  for (let index = 0; index < BEACHES.length; index += 5) {
    const measured = [...BEACHES.keys()].filter(
      (other) => kmBetweenBeaches(BEACHES[index], BEACHES[other]) <= km,
    );
    expect(neighbours[index].toSorted((first, second) => first - second)).toEqual(measured);
  }
});
