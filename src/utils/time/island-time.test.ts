import * as fc from 'fast-check';

import { islandClock, islandDate } from './island-time.ts';

const madrid = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Madrid',
  dateStyle: 'short',
  timeStyle: 'short',
});
const wallClock = (instant) => `${islandDate(instant)} ${islandClock(instant)}`;

test.each([
  ['2026-08-09T22:30Z', '2026-08-10 00:30'],
  ['2026-01-09T22:59Z', '2026-01-09 23:59'],
  ['2026-03-29T00:59Z', '2026-03-29 01:59'],
  ['2026-03-29T01:00Z', '2026-03-29 03:00'],
  ['2025-10-26T00:30Z', '2025-10-26 02:30'],
  ['2025-10-26T01:30Z', '2025-10-26 02:30'],
  // New York and Auckland skip 02:30 on these days.
  ['2026-03-08T01:30Z', '2026-03-08 02:30'],
  ['2026-09-27T00:30Z', '2026-09-27 02:30'],
])('%s is %s on the island', (instant, expected) => {
  expect(wallClock(new Date(instant))).toBe(expected);
});

test('agrees with Intl at any instant', () => {
  const instants = fc.date({ min: new Date('2018-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
  return fc.assert(
    fc.property(instants, (instant) => wallClock(instant) === madrid.format(instant)),
    { seed: 1, numRuns: 500 },
  );
});
