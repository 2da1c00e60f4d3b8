import * as fc from 'fast-check';

import { fiveDays, minutesBefore, report, weather } from '../../../tests/support/builders.ts';
import { at, coasts, longBeach } from '../../../tests/support/coast.ts';
import { REPORT_TYPES } from '../../config/model.ts';
import { kmBetweenBeaches } from '../shore.ts';
import { lowerNearbyFor } from './lower-nearby.ts';
import { outlooksFor } from './outlook.ts';
import { seenNearbyFor } from './seen-nearby.ts';

const TODAY = '2026-08-10';
const NOW = new Date(`${TODAY}T10:00Z`);
/** What gives Low, Watch, Elevated and no reading at a beach that faces east. */
const WEATHER = { L: weather(0, 90, 0, 90), W: weather(14, 90, 0, 90), E: weather(30, 90, 1, 90), N: {} };

/** Each beach says what holds there: its four days' `forecast`, its `reports`, oldest first, and its last mark. */
function islandOf(plans) {
  const beaches = plans.map((plan) => ({ facingDeg: 90, cellId: plan.id, reports: [], ...plan }));
  const days = beaches.flatMap(({ id, forecast }) =>
    fiveDays(id, TODAY, {}, minutesBefore(NOW, 5)).map((row, day) => ({ ...row, ...WEATHER[forecast[day]] })),
  );
  const reports = beaches.flatMap((beach) =>
    beach.reports.map((type, index) => report(beach.id, type, minutesBefore(NOW, 60 - index))),
  );
  const marks = beaches.flatMap(({ id, markedOn }) => (markedOn ? { beachId: id, date: markedOn } : []));
  return {
    beaches,
    outlooks: outlooksFor(beaches, { days, sightings: [], reports }, NOW),
    seenNearby: seenNearbyFor(beaches, marks, NOW),
  };
}

const idsOf = (days) => days.map((offers) => offers && offers.map(({ beach }) => beach.id).join(' '));
const cove = (id, northKm, forecast, more = {}) => ({ id, ...at(0, northKm), forecast, ...more });
const everyDay = (ids) => [ids, ids, ids, ids];
const ALL_CLEARS = { reports: ['NO_JELLYFISH', 'NO_JELLYFISH'] };

test.each([
  [
    'only a Watch or Elevated day calls for offers',
    [cove('here', 0, 'LWEN'), cove('a', 5, 'LLLL')],
    [null, 'a', 'a', null],
  ],
  [
    'so does every day with a mark nearby, even one that lapses tonight',
    [cove('here', 0, 'LLNL', { markedOn: '2026-08-03' }), cove('a', 5, 'LLLW')],
    ['a', 'a', 'a', ''],
  ],
  [
    'the nearest three, within 25 km',
    [
      cove('here', 0, 'WWWW'),
      cove('e', 25.1, 'LLLL'),
      cove('d', 24.9, 'LLLW'),
      cove('c', 3, 'LWWW'),
      cove('b', -2, 'LLWW'),
      cove('a', 1, 'LLWW'),
    ],
    ['a b c', 'a b d', 'd', ''],
  ],
  [
    'Watch only for Elevated, and only when nothing is Low',
    [cove('here', 0, 'EEWE'), cove('a', 1, 'WWWE'), cove('b', 20, 'LWWN')],
    ['b', 'a b', '', ''],
  ],
  [
    'easy beaches first, and never a hard one',
    [
      cove('here', 0, 'WWWW'),
      cove('hard', 1, 'LLLL', { access: 'HARD' }),
      cove('unknown', 2, 'LLLL'),
      cove('easy', 20, 'LLLL', { access: 'EASY' }),
    ],
    everyDay('easy unknown'),
  ],
  [
    'none with a mark nearby',
    [
      cove('here', 0, 'WWWW'),
      cove('a', 5, 'LLLL', { markedOn: TODAY }),
      cove('b', 7.9, 'LLLL'),
      cove('c', 8.1, 'LLLL'),
    ],
    everyDay('c'),
  ],
  [
    'today, none that all-clears lowered',
    [cove('here', 0, 'EEEE'), cove('a', 1, 'WLLL', ALL_CLEARS), cove('b', 2, 'LLLL', ALL_CLEARS)],
    ['b', 'a b', 'a b', 'a b'],
  ],
  [
    'today, none within 3 km of a red flag, wherever that flies',
    [
      cove('here', 0, 'LWWW', { reports: ['FLAG_RED'] }),
      cove('a', 2.9, 'LLWW'),
      cove('b', 3.1, 'LLLL'),
      cove('c', 24, 'LLWW'),
      cove('far', 26, 'LLLL', { access: 'HARD', reports: ['FLAG_RED'] }),
    ],
    ['b', 'a b c', 'b', 'b'],
  ],
  [
    'a later jellyfish report does not hide the red flag',
    [cove('here', 0, 'LLLL', { reports: ['FLAG_RED', 'JELLYFISH_SEEN'] }), cove('a', 1, 'LLLL')],
    ['', null, null, null],
  ],
  [
    'a long beach is as near as its shore',
    [
      cove('here', 0, 'WWWW'),
      cove('a', 24, 'LLLL'),
      { ...longBeach('long', [0, -27], [0, -23]), forecast: 'LLLL' },
    ],
    everyDay('long a'),
  ],
])('%s', (_rule, plans, expected) => {
  const island = islandOf(plans);
  expect(idsOf(lowerNearbyFor(island.beaches[0], island.beaches, island))).toEqual(expected);
});

function naiveOffers(here, day, { beaches, outlooks, seenNearby }) {
  const levelAt = (beach) => outlooks.get(beach.id)[day].level[0];
  if (!'WE'.includes(levelAt(here)) && !seenNearby.has(here.id)) return null;
  const isLowered = (beach) => ['WL', 'EW'].includes(beach.forecast[0] + levelAt(beach));
  const isNearRedFlag = (beach) =>
    beaches.some((other) => other.reports.includes('FLAG_RED') && kmBetweenBeaches(beach, other) <= 3);
  const allowed = beaches
    .filter((beach) => beach !== here && !seenNearby.has(beach.id))
    .filter((beach) => day > 0 || !(isLowered(beach) || isNearRedFlag(beach)))
    .map((beach) => ({ beach, km: kmBetweenBeaches(here, beach) }))
    .filter(({ km }) => km <= 25)
    .sort((one, other) => one.km - other.km || (one.beach.id < other.beach.id ? -1 : 1));
  const ofLevel = (level) =>
    ['EASY', undefined].flatMap((access) =>
      allowed.filter(({ beach }) => beach.access === access && levelAt(beach) === level),
    );
  return ofLevel(ofLevel('L').length === 0 && levelAt(here) === 'E' ? 'W' : 'L').slice(0, 3);
}

test('agrees with a naive version on any coast', async () => {
  const conditions = fc.record({
    forecast: fc.array(fc.constantFrom(...'LWEN'), { minLength: 4, maxLength: 4 }),
    access: fc.constantFrom('EASY', 'HARD', undefined),
    reports: fc.oneof(
      fc.constantFrom([], ALL_CLEARS.reports),
      fc.array(fc.constantFrom(...REPORT_TYPES), { maxLength: 3 }),
    ),
    markedOn: fc.nat(9).map((roll) => (roll === 5 ? TODAY : undefined)),
  });
  const property = fc.property(
    coasts(4),
    fc.array(conditions, { minLength: 14, maxLength: 14 }),
    (coast, held) => {
      const island = islandOf(coast.map((beach, index) => ({ ...beach, ...held[index] })));
      for (const here of island.beaches.slice(0, 3)) {
        expect(lowerNearbyFor(here, island.beaches, island)).toEqual(
          [0, 1, 2, 3].map((day) => naiveOffers(here, day, island)),
        );
      }
    },
  );
  await fc.assert(property, { seed: 26, numRuns: 120 });
});
