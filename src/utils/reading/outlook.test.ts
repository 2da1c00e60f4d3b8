import { fiveDays, minutesBefore, northOf, report, weather } from '../../../tests/support/builders.ts';
import { addDays } from '../time/calendar.ts';
import { outlooksFor } from './outlook.ts';
import { wholeShares } from './shares.ts';

const BEACH = { id: 'east', lat: 39.6, lon: 3.39, facingDeg: 90, cellId: 'c1' };
const TODAY = '2026-08-10';
const NOW = new Date('2026-08-10T08:00Z');
const OFFSHORE = weather(14, 270, 0.6, 280);
const BY_LEVEL = { LOW: OFFSHORE, WATCH: weather(14, 90, 0.6, 100), ELEVATED: weather(30, 90, 1.4, 90) };

const rows = (values, today = TODAY, fetchedAt = `${today}T06:00:00.000Z`) =>
  fiveDays('c1', today, values, fetchedAt);
const read = (inputs, now = NOW, beach = BEACH) =>
  outlooksFor([beach], { days: [], sightings: [], reports: [], ...inputs }, now).get(beach.id);
const reasonOf = (reading, kind) => reading.reasons.find((reason) => reason.kind === kind);
const pointsOf = (reading, kind) => reasonOf(reading, kind)?.points ?? 0;
const sighting = (km, daysAgo, rest = {}) => ({
  id: `${km}-${daysAgo}`,
  ...northOf(BEACH, km),
  observedOn: addDays(TODAY, -daysAgo),
  taxon: 'Pelagia noctiluca',
  verified: true,
  ...rest,
});

describe('the score', () => {
  test.each([
    [[14, 90, 0.6, 100], '08', 21, 9, 20, 50, 'WATCH'],
    [[14, 270, 0.6, 280], '08', 0, 0, 20, 20, 'LOW'],
    [[30, 149, 1.4, 149], '08', 23.18, 20, 20, 63, 'ELEVATED'],
    [[30, 150, 1.4, 150], '08', 0, 20, 20, 40, 'WATCH'],
    [[30, 30, 1.4, 30], '08', 0, 20, 20, 40, 'WATCH'],
    [[30, 151, 1.4, 151], '08', 0, 0, 20, 20, 'LOW'],
    [[13, 90, 0, 90], '05', 19.5, 0, 10, 29, 'LOW'],
    [[8.1, 90, 1.19, 90], '01', 12.15, 17.85, 0, 30, 'WATCH'],
    [[10, 270, 0.2, 270], '01', 0, 0, 0, 0, 'LOW'],
    [[13, 90, 2, 90], '08', 19.5, 20, 20, 59, 'WATCH'],
    [[20, 90, 2, 90], '10', 30, 20, 10, 60, 'ELEVATED'],
    [[90, 90, 5, 90], '01', 35, 20, 0, 55, 'WATCH'],
    [[0, 90, 0, 90], '01', 0, 0, 0, 0, 'LOW'],
  ])(
    '%j in month %s: wind %d, swell %d, season %d, score %d, %s',
    (values, month, wind, swell, season, score, level) => {
      const today = `2026-${month}-10`;
      const [reading] = read({ days: rows(weather(...values), today) }, new Date(`${today}T08:00Z`));
      expect(pointsOf(reading, 'WIND_ONSHORE')).toBeCloseTo(wind);
      expect(pointsOf(reading, 'SWELL_SHOREWARD')).toBeCloseTo(swell);
      expect(pointsOf(reading, 'SEASON')).toBe(season);
      expect(reading).toMatchObject({ score, level });
      expect(reading.reasons).toHaveLength([wind, swell, season].filter(Boolean).length);
    },
  );

  test.each([
    [-10, 20],
    [350, 20],
    [360, 10],
  ])('wind from %d° is %d° off a beach facing 10°', (fromDeg, offAxisDeg) => {
    const [reading] = read({ days: rows(weather(10, fromDeg, 0, 0)) }, NOW, { ...BEACH, facingDeg: 10 });
    expect(reasonOf(reading, 'WIND_ONSHORE').params.offAxisDeg).toBe(offAxisDeg);
  });

  test.each([
    ['2026-04-29', [0, 0, 10, 10]],
    ['2026-05-30', [10, 10, 20, 20]],
    ['2026-09-29', [20, 20, 10, 10]],
    ['2026-10-30', [10, 10, 0, 0]],
  ])('the season follows each date from %s', (today, scores) => {
    expect(
      read({ days: rows(OFFSHORE, today) }, new Date(`${today}T08:00Z`)).map((day) => day.score),
    ).toEqual(scores);
  });

  test('reasons run from most points to fewest, and ties keep wind, swell, season', () => {
    const kinds = (values) => read({ days: rows(values) })[0].reasons.map((reason) => reason.kind);
    expect(kinds(weather(5, 90, 0.6, 90))).toEqual(['SEASON', 'SWELL_SHOREWARD', 'WIND_ONSHORE']);
    expect(kinds(weather(40 / 3, 90, 2, 90))).toEqual(['WIND_ONSHORE', 'SWELL_SHOREWARD', 'SEASON']);
  });

  test('is capped at 100, while the shares show the whole sum', () => {
    const [reading] = read({
      days: rows(weather(50, 90, 3, 90)),
      sightings: [sighting(0, 0), sighting(1, 0)],
    });
    expect(reading.score).toBe(100);
    expect(wholeShares(reading.reasons)).toEqual([35, 30, 20, 20]);
  });

  test('the spare point goes to the largest remainder', () => {
    const [reading] = read({ days: rows(weather(8.1, 90, 1.19, 90)) });
    expect(wholeShares(reading.reasons)).toEqual([20, 18, 12]);
  });
});

describe('sightings', () => {
  const outlookWith = (...sightings) => read({ days: rows(OFFSHORE), sightings });
  const pointsWith = (...sightings) =>
    outlookWith(...sightings).map((day) => Number(pointsOf(day, 'SIGHTING').toFixed(6)));

  test.each([
    ['2 km away and five days old', sighting(2, 5), [11, 9, 7, 0]],
    ['seven days old', sighting(1, 7), [9, 0, 0, 0]],
    ['eight days old', sighting(1, 8), [0, 0, 0, 0]],
    ['at the edge of its reach', sighting(12.4, 0), [0.2, 0, 0, 0]],
    ['beyond its reach', sighting(12.6, 0), [0, 0, 0, 0]],
    ['dated tomorrow', sighting(1, -1), [0, 0, 0, 0]],
    ['unverified', sighting(1, 0, { verified: false }), [0, 0, 0, 0]],
  ])('one that is %s', (_, seen, points) => expect(pointsWith(seen)).toEqual(points));

  test('one listed twice counts once', () => expect(pointsWith(sighting(2, 5), sighting(2, 5))[0]).toBe(11));

  test('make one capped reason that names the strongest, with its real age, and counts those that add', () => {
    const strongest = sighting(3, 1, { taxon: 'Physalia physalis' });
    const outlook = outlookWith(sighting(1, 6), strongest, sighting(10, 0), sighting(14, 0));
    expect(reasonOf(outlook[0], 'SIGHTING')).toEqual({
      kind: 'SIGHTING',
      points: 30,
      params: { taxon: 'Physalia physalis', km: expect.closeTo(3), daysAgo: 1, others: 2 },
    });
    expect(reasonOf(outlook[3], 'SIGHTING').params).toMatchObject({ daysAgo: 1, others: 0 });
  });
});

describe('missing and old forecasts', () => {
  test('no row gives no reading and no reasons, whatever else is known', () => {
    expect(read({ sightings: [sighting(1, 0)] })[0]).toEqual({
      beachId: 'east',
      date: TODAY,
      level: 'NONE',
      score: null,
      reasons: [],
      computedAt: NOW.toISOString(),
      sourceAgeHours: null,
      datedAt: null,
    });
  });

  test('each day stands alone', () => {
    const days = rows(OFFSHORE).filter((row) => row.date !== '2026-08-12');
    expect(read({ days }).map((day) => day.level)).toEqual(['LOW', 'LOW', 'NONE', 'LOW']);
  });

  test.each(Object.keys(OFFSHORE))('a null %s is missing, never zero', (field) => {
    expect(read({ days: rows({ ...OFFSHORE, [field]: null }) })[0].level).toBe('NONE');
  });

  test.each([
    ['2026-08-09T08:00:00.000Z', 'LOW', 24],
    ['2026-08-09T07:59:59.999Z', 'NONE', 24],
    [minutesBefore(NOW, -2), 'LOW', 0],
    [minutesBefore(NOW, -2.01), 'NONE', 0],
  ])('a row fetched at %s reads %s', (fetchedAt, level, hours) => {
    expect(read({ days: rows(OFFSHORE, TODAY, fetchedAt) })[0]).toMatchObject({
      level,
      sourceAgeHours: expect.closeTo(hours),
      datedAt: fetchedAt,
    });
  });

  test('the newer of two rows for a day is used', () => {
    const days = [...rows(BY_LEVEL.WATCH), ...rows(OFFSHORE, TODAY, '2026-08-10T01:00:00.000Z')];
    expect(read({ days })[0].level).toBe('WATCH');
  });
});

test.each([
  ['2026-08-09T22:30Z', ['2026-08-10', '2026-08-11', '2026-08-12', '2026-08-13']],
  ['2025-10-25T22:30Z', ['2025-10-26', '2025-10-27', '2025-10-28', '2025-10-29']],
  ['2026-03-28T22:30Z', ['2026-03-28', '2026-03-29', '2026-03-30', '2026-03-31']],
  ['2026-12-30T23:00Z', ['2026-12-31', '2027-01-01', '2027-01-02', '2027-01-03']],
])('at %s the days are %j', (now, dates) => {
  expect(read({}, new Date(now)).map((day) => day.date)).toEqual(dates);
});

describe('reports', () => {
  const told = (type, minutes, now = NOW) => report('east', type, minutesBefore(now, minutes));
  const clear = (minutes) => told('NO_JELLYFISH', minutes);
  const once = clear(5);

  test.each([
    ['a red flag', 'LOW', [told('FLAG_RED', 5)], 'ELEVATED', 'RAISED'],
    ['a jellyfish flag', 'WATCH', [told('FLAG_JELLYFISH', 5)], 'ELEVATED', 'RAISED'],
    ['a sighting', 'ELEVATED', [told('JELLYFISH_SEEN', 5)], 'ELEVATED', 'KEPT'],
    ['a sighting', 'NONE', [told('JELLYFISH_SEEN', 5)], 'ELEVATED', 'RAISED'],
    ['a warning of exactly 3 h', 'LOW', [told('JELLYFISH_SEEN', 180)], 'ELEVATED', 'RAISED'],
    ['a warning just over 3 h', 'LOW', [told('JELLYFISH_SEEN', 180.01)], 'LOW', undefined],
    ['a warning elsewhere', 'LOW', [{ ...told('FLAG_RED', 5), beachId: 'west' }], 'LOW', undefined],
    [
      'green and yellow flags',
      'WATCH',
      [told('FLAG_GREEN', 1), told('FLAG_GREEN', 2), told('FLAG_YELLOW', 3)],
      'WATCH',
      undefined,
    ],
    ['one all-clear', 'WATCH', [clear(5)], 'WATCH', undefined],
    ['one all-clear listed twice', 'WATCH', [once, once], 'WATCH', undefined],
    ['a fresh and a lapsed all-clear', 'WATCH', [clear(5), clear(181)], 'WATCH', undefined],
    ['two all-clears', 'WATCH', [clear(5), clear(180)], 'LOW', 'LOWERED'],
    ['four all-clears', 'ELEVATED', [1, 2, 3, 4].map(clear), 'WATCH', 'LOWERED'],
    ['two all-clears', 'LOW', [clear(5), clear(6)], 'LOW', undefined],
    ['two all-clears', 'NONE', [clear(5), clear(6)], 'NONE', undefined],
    [
      'all-clears after a warning',
      'WATCH',
      [clear(1), clear(2), told('FLAG_RED', 170)],
      'ELEVATED',
      'RAISED',
    ],
  ])('%s on a %s day', (_, forecastLevel, reports, level, effect) => {
    const days = forecastLevel === 'NONE' ? [] : rows(BY_LEVEL[forecastLevel]);
    const [forecastToday, ...forecastLater] = read({ days });
    const [today, ...later] = read({ days, reports });
    expect(today).toMatchObject({ level, score: forecastToday.score });
    expect(today.reasons).toEqual([
      ...(effect ? [{ kind: 'REPORT', points: 0, params: expect.objectContaining({ effect }) }] : []),
      ...forecastToday.reasons,
    ]);
    expect(later).toEqual(forecastLater);
  });

  test('a warning outlasts midnight', () => {
    const now = new Date('2026-08-09T22:30Z');
    expect(read({ reports: [told('JELLYFISH_SEEN', 60, now)] }, now)[0].level).toBe('ELEVATED');
  });

  test('a red flag and jellyfish are both told, and a warning from the future has no age', () => {
    const reports = [told('FLAG_RED', 50), told('FLAG_JELLYFISH', 30), told('JELLYFISH_SEEN', -20)];
    expect(read({ reports })[0].reasons[0].params).toMatchObject({
      type: 'FLAG_RED',
      minutesAgo: 50,
      jellyfish: { type: 'JELLYFISH_SEEN', minutesAgo: 0 },
    });
  });

  test.each([
    [-2, 'LOW'],
    [-3, 'WATCH'],
  ])('with an all-clear of %d minutes, Watch reads %s', (minutes, level) => {
    const reports = [told('NO_JELLYFISH', 5), told('NO_JELLYFISH', minutes)];
    expect(read({ days: rows(weather(14, 90, 0.6, 100)), reports })[0].level).toBe(level);
  });
});
