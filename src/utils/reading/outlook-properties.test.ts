import * as fc from 'fast-check';

import { fiveDays, minutesBefore, report, weather } from '../../../tests/support/builders.ts';
import { REPORT_TYPES } from '../../config/model.ts';
import { addDays, daysBetween } from '../time/calendar.ts';
import { haversineKm } from '../geo/distance.ts';
import { outlooksFor } from './outlook.ts';
import { wholeShares } from './shares.ts';

const whole = (min, max) => fc.integer({ min, max });
const bearing = whole(0, 360);
const scenes = fc.record({
  dayOfYear: whole(0, 364),
  facingDeg: whole(0, 359),
  values: fc.tuple(
    whole(0, 900).map((n) => n / 10),
    bearing,
    whole(0, 500).map((n) => n / 100),
    bearing,
  ),
  seen: fc.array(fc.tuple(whole(-1500, 1500), whole(-1800, 1800), whole(-1, 9)), { maxLength: 8 }),
  told: fc.array(fc.tuple(fc.constantFrom(...REPORT_TYPES), whole(0, 240)), { maxLength: 4 }),
});

function build({ dayOfYear, facingDeg, values, seen, told }) {
  const today = addDays('2026-01-01', dayOfYear);
  const now = new Date(`${today}T10:00Z`);
  const beach = { id: 'b', lat: 39.6, lon: 3, facingDeg, cellId: 'c' };
  const inputs = {
    days: fiveDays('c', today, weather(...values), minutesBefore(now, 30)),
    sightings: seen.map(([north, east, daysAgo], index) => ({
      id: String(index),
      lat: beach.lat + north / 1e4,
      lon: beach.lon + east / 1e4,
      observedOn: addDays(today, -daysAgo),
      taxon: `Taxon ${index}`,
      verified: true,
    })),
    reports: told.map(([type, minutes]) => report('b', type, minutesBefore(now, minutes))),
  };
  return { today, now, beach, inputs };
}

const read = ({ beach, inputs, now }) => outlooksFor([beach], inputs, now).get('b');
const scores = (scene) => read(build(scene)).map((reading) => reading.score);
const always = (...args) => fc.assert(fc.property(...args), { seed: 231, numRuns: 400 });

test('the score is a whole number from 0 to 100, and the shares on screen add up to it', () => {
  return always(scenes, (scene) => {
    for (const { score, reasons } of read(build(scene))) {
      const shown = wholeShares(reasons).reduce((sum, share) => sum + share, 0);
      expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true);
      expect(Math.min(100, shown)).toBe(score);
    }
  });
});

test('more wind never lowers the score', () => {
  return always(scenes, whole(1, 40), (scene, extraKmh) => {
    const [kmh, ...rest] = scene.values;
    expect(scores({ ...scene, values: [kmh + extraKmh, ...rest] })[0]).toBeGreaterThanOrEqual(
      scores(scene)[0],
    );
  });
});

test('turning beach and weather together changes nothing', () => {
  return always(scenes, bearing, (scene, turnDeg) => {
    const [kmh, windDeg, metres, waveDeg] = scene.values;
    const values = [kmh, (windDeg + turnDeg) % 360, metres, waveDeg + turnDeg];
    expect(scores({ ...scene, facingDeg: (scene.facingDeg + turnDeg) % 360, values })).toEqual(scores(scene));
  });
});

test('input order does not matter', () => {
  return always(scenes, (scene) => {
    const built = build(scene);
    const reversed = Object.entries(built.inputs).map(([key, list]) => [key, list.toReversed()]);
    expect(read({ ...built, inputs: Object.fromEntries(reversed) })).toEqual(read(built));
  });
});

test('skipping far sightings gives the points that measuring every one would', () => {
  return always(scenes, (scene) => {
    const built = build(scene);
    for (const { date, reasons } of read(built)) {
      const sum = built.inputs.sightings
        .filter(({ observedOn }) => observedOn <= built.today && daysBetween(observedOn, date) <= 7)
        .map((seen) => 25 - 2 * haversineKm(built.beach, seen) - 2 * daysBetween(seen.observedOn, date))
        .reduce((total, points) => total + Math.max(0, points), 0);
      expect(reasons.find(({ kind }) => kind === 'SIGHTING')?.points ?? 0).toBeCloseTo(Math.min(30, sum), 9);
    }
  });
});
