import { minutesBefore, northOf, report } from '../../../tests/support/builders.ts';
import { reportsThatCount, reportsToList } from './known-reports.ts';
import { ageMinutesToSend, guardMinutesLeft } from './own-reports.ts';
import { checkRange } from './range.ts';

const NOW = new Date('2026-08-10T08:00Z');
const ago = (minutes) => minutesBefore(NOW, minutes);
const warning = report('b', 'JELLYFISH_SEEN', ago(20));
const allClear = report('b', 'NO_JELLYFISH', ago(20));
const fetched = (minutes, ...reports) => ({ reports, checkedAt: ago(minutes) });
const known = (parts) => ({ feed: fetched(0), lists: {}, own: [], ...parts });

test.each([
  ['a feed of 15 minutes', { feed: fetched(15, warning, allClear) }, [warning, allClear]],
  ['an older feed', { feed: fetched(16, warning, allClear) }, [warning]],
  ['a feed from before the clock was set back', { feed: fetched(-5, warning, allClear) }, [warning]],
  ['a list ahead of the feed', { feed: fetched(5), lists: { b: fetched(0, warning, allClear) } }, [warning]],
  ['a list behind the feed', { lists: { b: fetched(5, warning) } }, []],
  [
    'own queued reports',
    { own: [warning, allClear].map((mine) => ({ ...mine, status: 'QUEUED' })) },
    [warning],
  ],
  ['an own all-clear that was sent', { own: [{ ...allClear, status: 'SENT' }] }, [allClear]],
  [
    'a cached copy of an undone warning',
    { feed: fetched(0, warning), own: [{ ...warning, status: 'UNDONE' }] },
    [],
  ],
])('what counts from %s', (_, parts, counted) => {
  expect(reportsThatCount(known(parts), NOW).map(({ id }) => id)).toEqual(counted.map(({ id }) => id));
});

test('a beach lists its newest ten of 48 h', () => {
  const listed = (hours) =>
    reportsToList(
      known({ lists: { b: fetched(0, ...hours.map((h) => report('b', 'FLAG_GREEN', ago(h * 60)))) } }),
      'b',
      NOW,
    );
  expect(listed([49, 48, 1]).map(({ createdAt }) => createdAt)).toEqual([ago(60), ago(48 * 60)]);
  expect(listed(Array(12).fill(1))).toHaveLength(10);
});

test.each([
  [0.5, 0],
  [1, 5],
  [5, 5],
  [6, 10],
  [120, 120],
  [-30, 0],
])('a report of %d min is sent as %d', (minutes, sent) => {
  expect(ageMinutesToSend({ createdAt: ago(minutes) }, NOW)).toBe(sent);
});

test.each([
  ['SENT', 10],
  ['QUEUED', 10],
  ['UNDONE', 0],
  ['REFUSED', 0],
  ['EXPIRED', 0],
])('a %s report leaves %d min of guard', (status, minutes) => {
  expect(guardMinutesLeft([{ ...warning, status }], 'b', NOW)).toBe(minutes);
});

test.each([
  [0.499, 500, 1.9, 'atBeach'],
  [0.501, 10, 0, 'tooFar'],
  [0, 501, 0, 'vagueFix'],
  [0, 10, 2, 'noFix'],
])('%d km off, good to %d m and %d min old is %s', (km, errorM, minutes, kind) => {
  const beach = { lat: 39.6, lon: 3.39 };
  expect(
    checkRange(beach, { kind: 'fix', fix: { ...northOf(beach, km), errorM, takenAt: ago(minutes) } }, NOW)
      .kind,
  ).toBe(kind);
});
