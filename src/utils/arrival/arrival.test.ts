import * as fc from 'fast-check';

import { BEACH_BY_ID, BEACHES } from '../../config/beaches.ts';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance.ts';
import { nearestBeaches } from '../geo/nearest-beaches.ts';
import { kmToBeach } from '../shore.ts';
import { beachIdOf, circlesOf, metresBetween } from './circles.ts';
import { planFences } from './fence-plan.ts';
import { circlesAround, presenceAfter } from './presence.ts';

const SEEDED = { seed: 30, numRuns: 200 };
const CIRCLES = BEACHES.flatMap(circlesOf);
const TUENT = BEACH_BY_ID.get('cala-tuent');

const moved = ({ lat, lon }, metres, bearingDeg = 180, errorM = 0) => ({
  lat: lat + (metres * Math.cos(bearingDeg * RADIANS_PER_DEGREE)) / 1000 / KM_PER_DEGREE,
  lon:
    lon +
    (metres * Math.sin(bearingDeg * RADIANS_PER_DEGREE)) /
      1000 /
      KM_PER_DEGREE /
      Math.cos(lat * RADIANS_PER_DEGREE),
  errorM,
});
// The half metre keeps points off the very edge of a circle.
const step = (maxM) =>
  fc.tuple(
    fc.nat(maxM).map((m) => m + 0.5),
    fc.nat(359),
  );
const nearABeach = (maxM) =>
  fc.tuple(fc.constantFrom(...CIRCLES), step(maxM)).map(([from, by]) => moved(from, ...by));
const contains = (region, point) => metresBetween(region, point) <= region.radiusM;
const statesAt = (point) => CIRCLES.map((circle) => ({ id: circle.id, entered: contains(circle, point) }));
const beachesAt = (point) =>
  CIRCLES.filter((circle) => contains(circle, point)).map(({ id }) => beachIdOf(id));

describe('circles', () => {
  test('have distinct ids, each of which leads back to its beach', () => {
    expect(new Set(CIRCLES.map(({ id }) => id)).size).toBe(CIRCLES.length);
    for (const beach of BEACHES)
      expect(new Set(circlesOf(beach).map(({ id }) => beachIdOf(id)))).toEqual(new Set([beach.id]));
  });

  test('reach nothing outside their beach’s radius', () => {
    for (const beach of BEACHES)
      for (const circle of circlesOf(beach))
        expect(kmToBeach(beach, circle) * 1000 + circle.radiusM).toBeCloseTo(beach.radiusM, 0);
  });

  test('cover all that lies within 200 m of a shore', () => {
    const legs = BEACHES.flatMap((beach) =>
      (beach.shore ?? []).slice(1).map((to, index) => [beach, beach.shore[index], to]),
    );
    return fc.assert(
      fc.property(fc.constantFrom(...legs), fc.nat(10), fc.nat(359), ([beach, from, to], tenths, bearing) => {
        const between = (key) => from[key] + ((to[key] - from[key]) * tenths) / 10;
        const point = moved({ lat: between('lat'), lon: between('lon') }, 200, bearing);
        expect(beachesAt(point)).toContain(beach.id);
      }),
      { ...SEEDED, numRuns: 1000 },
    );
  });

  test.each([1, 3])('are one for a shore that is the same corner %i times', (times) => {
    const corner = { lat: 39.5, lon: 3 };
    expect(circlesOf({ ...TUENT, shore: Array(times).fill(corner) })).toMatchObject([corner]);
  });
});

describe('a fence plan', () => {
  test('holds the nearest circles, in a wide region that leaves the phone room and reaches no other', () =>
    fc.assert(
      fc.property(
        fc.oneof(nearABeach(1000), nearABeach(30_000), nearABeach(3_000_000)),
        fc.constantFrom(19, 20),
        (phone, count) => {
          const { circles, wide } = planFences(BEACHES, phone, count);
          const leftOut = CIRCLES.filter(({ id }) => !circles.some((circle) => circle.id === id));
          const edgeM = (circle) => metresBetween(wide, circle) - circle.radiusM;
          expect(circles).toHaveLength(count);
          expect(Math.min(...leftOut.map(edgeM))).toBeGreaterThanOrEqual(
            Math.max(wide.radiusM, ...circles.map(edgeM)),
          );
          expect(wide.radiusM - metresBetween(wide, phone)).toBeGreaterThan(500);
          expect(wide.radiusM).toBeLessThanOrEqual(100_000);
        },
      ),
      SEEDED,
    ));

  test('is the same throughout a square of the grid, so it does not tell where in it the phone is', () => {
    const plan = planFences(BEACHES, { lat: 39.5851, lon: 3.3751 }, 20);
    expect(plan.wide).toMatchObject({ lat: 39.59, lon: 3.38 });
    expect(planFences(BEACHES, { lat: 39.5949, lon: 3.3849 }, 20)).toEqual(plan);
  });
});

describe('an arrival', () => {
  test('on any walk, is a step into a beach’s circles from outside them all, and means the nearest beach', () =>
    fc.assert(
      fc.property(nearABeach(600), fc.array(step(500), { minLength: 4, maxLength: 8 }), (start, steps) => {
        let here = start;
        let inside = circlesAround(CIRCLES, here);
        for (const by of steps) {
          const before = beachesAt(here);
          here = moved(here, ...by);
          const after = presenceAfter(inside, statesAt(here), here, BEACHES);
          const now = beachesAt(here);
          const [nearest] = nearestBeaches(
            here,
            BEACHES.filter(({ id }) => now.includes(id)),
          );
          expect(after.arrivedAt).toBe(now.some((id) => !before.includes(id)) ? nearest.beach.id : null);
          inside = after.inside;
        }
      }),
      { ...SEEDED, numRuns: 80 },
    ));

  test('is never the system repeating where the phone already was, with a fix or without', () =>
    fc.assert(
      fc.property(nearABeach(400), fc.nat(2000), fc.boolean(), (point, errorM, hasFix) => {
        const fix = { ...point, errorM };
        const { arrivedAt } = presenceAfter(
          circlesAround(CIRCLES, fix),
          statesAt(point),
          hasFix ? fix : null,
          BEACHES,
        );
        expect(arrivedAt).toBeNull();
      }),
      SEEDED,
    ));

  test('never names a beach over 500 m from an exact fix, even if the system says that it entered them all', () =>
    fc.assert(
      fc.property(nearABeach(1500), (fix) => {
        const enters = CIRCLES.map(({ id }) => ({ id, entered: true }));
        const [{ beach, km }] = nearestBeaches(fix);
        expect(presenceAfter([], enters, fix, BEACHES).arrivedAt).toBe(km <= 0.5 ? beach.id : null);
      }),
      { ...SEEDED, numRuns: 80 },
    ));

  const { id } = TUENT;
  const ENTER = { id, entered: true };
  const EXIT = { id, entered: false };

  test.each([
    ['an Enter that comes a little early', [], [ENTER], moved(TUENT, 400), [id], id],
    ['an Enter with a vague fix', [], [ENTER], moved(TUENT, 1500, 180, 2000), [id], id],
    ['an Enter with no fix', [], [ENTER], null, [], id],
    ['an Enter that comes after the phone has gone', [], [ENTER], moved(TUENT, 900), [], null],
    ['an Enter and its Exit together, with no fix', [], [ENTER, EXIT], null, [], null],
    [
      'an Enter of a circle that the table lacks',
      [],
      [{ ...ENTER, id: `${id}#9` }],
      moved(TUENT, 400),
      [],
      id,
    ],
    ['an Exit at the edge', [id], [EXIT], moved(TUENT, 295, 180, 10), [], null],
    ['an Exit with no fix', [id], [EXIT], null, [], null],
    ['an Exit that the fix disproves', [id], [EXIT], moved(TUENT, 100, 180, 30), [id], null],
    ['being there with no word from the system', [], [], moved(TUENT, 100), [id], id],
  ])('is judged for %s', (_case, before, crossings, fix, inside, arrivedAt) => {
    expect(presenceAfter(before, crossings, fix, BEACHES)).toEqual({ inside, arrivedAt });
  });
});
