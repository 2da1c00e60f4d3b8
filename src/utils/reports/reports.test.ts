import { minutesBefore, northOf, report } from '../../../tests/support/builders.ts';
import { BEACH_BY_ID } from '../../config/beaches.ts';
import { ageMinutesToSend, guardMinutesLeft } from './own-reports.ts';
import { checkRange } from './range.ts';
import { listedAt, standingReports } from './standing-reports.ts';

const NOW = new Date('2026-08-10T08:00Z');
const ago = (minutes) => minutesBefore(NOW, minutes);
const warning = report('b', 'JELLYFISH_SEEN', ago(20));
const allClear = report('b', 'NO_JELLYFISH', ago(20));
const fetched = (minutes, ...reports) => ({ reports, checkedAt: ago(minutes) });
const mine = (told, status, minutes = 0) => ({ ...told, status, movedAt: ago(minutes) });
const standing = (parts) =>
  standingReports({ feed: fetched(0), lists: {}, own: [], correctionMs: 0, ...parts }, NOW);
const newer = [5, 10].map((minutes) => report('b', 'FLAG_JELLYFISH', ago(minutes)));
const idsOf = (reports) => reports.map(({ id }) => id).sort();

test.each([
  ['a feed of 15 minutes', { feed: fetched(15, warning, allClear) }, [warning, allClear]],
  ['an older feed', { feed: fetched(16, warning, allClear) }, [warning]],
  ['a feed from before the clock was set back', { feed: fetched(-5, warning, allClear) }, [warning]],
  [
    'a list ahead of the feed',
    { feed: fetched(5), lists: { b: fetched(0, warning, allClear) } },
    [warning, allClear],
  ],
  [
    'a list beside an old feed',
    { feed: fetched(16), lists: { b: fetched(0, warning, allClear) } },
    [warning],
  ],
  ['a list that a cached feed may be behind', { lists: { b: fetched(0.5, warning) } }, [warning]],
  ['a list behind the feed', { lists: { b: fetched(5, warning, allClear) } }, []],
  [
    'a list behind a feed with no room',
    { feed: fetched(0, ...newer), lists: { b: fetched(15, warning) } },
    [...newer, warning],
  ],
  ['own queued reports', { own: [mine(warning, 'QUEUED', 20), mine(allClear, 'QUEUED', 20)] }, [warning]],
  ['an own all-clear that was sent', { own: [mine(allClear, 'SENT')] }, [allClear]],
  ['an own warning that the server has dropped since', { own: [mine(warning, 'SENT', 5)] }, []],
  ['an own warning whose undo is owed', { own: [mine(warning, 'UNDO_OWED')] }, [warning]],
  ['an own warning cancelled before any answer', { own: [mine(warning, 'CANCEL_OWED')] }, []],
  ['a cached copy of an undone warning', { feed: fetched(0, warning), own: [mine(warning, 'UNDONE')] }, []],
])('what counts from %s', (_, parts, counted) => {
  expect(idsOf(standing(parts).filter(({ counts }) => counts))).toEqual(idsOf(counted));
});

test('a beach lists its newest ten of 48 h', () => {
  const listed = (hours) =>
    listedAt(
      'b',
      standing({ lists: { b: fetched(5, ...hours.map((h) => report('b', 'FLAG_GREEN', ago(h * 60)))) } }),
    );
  expect(listed([49, 48, 1]).map(({ createdAt }) => createdAt)).toEqual([ago(60), ago(48 * 60)]);
  expect(listed(Array(12).fill(1))).toHaveLength(10);
});

test.each([
  [0.1, 0, 0],
  [0.5, 0, 5],
  [5, 5, 5],
  [6, 5, 10],
  [120, 120, 120],
  [-30, 0, 0],
])('after %d min a warning is sent as %d and any other report as %d', (minutes, asWarning, asOther) => {
  const sent = (type) => ageMinutesToSend({ type, createdAt: ago(minutes) }, NOW);
  expect(['FLAG_RED', 'JELLYFISH_SEEN', 'FLAG_GREEN', 'NO_JELLYFISH'].map(sent)).toEqual([
    asWarning,
    asWarning,
    asOther,
    asOther,
  ]);
});

test.each([
  ['SENT', 10],
  ['QUEUED', 10],
  ['UNANSWERED', 10],
  ['UNDO_OWED', 0],
  ['CANCEL_OWED', 0],
  ['UNDONE', 0],
  ['REFUSED', 0],
  ['EXPIRED', 0],
])('a %s report leaves %d min of guard', (status, minutes) => {
  expect(guardMinutesLeft([{ ...warning, status }], 'b', NOW)).toBe(minutes);
});

test('all of a long beach is in range, and from there a neighbour’s sheet offers it', () => {
  const onTheSand = { kind: 'fix', fix: { lat: 39.5289, lon: 2.7294, errorM: 10, takenAt: ago(0) } };
  const { kind, inRangeOf } = checkRange(BEACH_BY_ID.get('can-pere-antoni'), onTheSand, NOW);
  expect([kind, inRangeOf.name]).toEqual(['tooFar', 'Platja de Palma']);
  expect(checkRange(inRangeOf, onTheSand, NOW).kind).toBe('atBeach');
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
