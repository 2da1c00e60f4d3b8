import { catalogueIn } from '../../config/locales/catalogue.ts';
import { LOOK_ALIKES } from '../../config/look-alikes.ts';
import { LANGUAGES, LEVELS } from '../../config/model.ts';
import { SPECIES } from '../../config/species.ts';
import { formatAge, formatDay, formatMoment, formatMonthRange } from '../text/format.ts';
import { chooseLanguage, wordsFor } from '../text/words.ts';
import { explain } from './explanation.ts';
import { meaningText, reasonText } from './sentences.ts';
import { summaryText } from './summary.ts';

const wind = (speedKmh, fromDeg, offAxisDeg = 0) => ({
  kind: 'WIND_ONSHORE',
  params: { speedKmh, fromDeg, offAxisDeg },
});
const swell = (heightM) => ({ kind: 'SWELL_SHOREWARD', params: { heightM } });
const season = (month, peak) => ({ kind: 'SEASON', params: { month, peak } });
const sighting = (taxon, km, daysAgo, others) => ({
  kind: 'SIGHTING',
  params: { taxon, km, daysAgo, others },
});
const told = (type, minutesAgo, effect) => ({
  kind: 'REPORT',
  points: 0,
  params: { type, minutesAgo, effect },
});
const en = wordsFor('en');
const say = (reason, day, words) =>
  reasonText(reason, { date: '2026-08-11', reasons: [reason, swell(1)] }, day, words);

test.each([
  ['en', wind(14, 90), 'Wind up to 14 km/h from the east blows straight onto the beach.'],
  ['en', wind(0.3, 350, 45), 'Wind up to 1 km/h from the north blows onto the beach at an angle.'],
  ['en', wind(20.6, -50), 'Wind up to 21 km/h from the north-west blows straight onto the beach.'],
  ['es', wind(14, 360), 'El viento del norte, de hasta 14 km/h, sopla de frente hacia la playa.'],
  ['ca', wind(14, 90), "El vent de l'est, de fins a 14 km/h, bufa de cara cap a la platja."],
  ['de', swell(0.6), 'Bis zu 0,6 m hohe Wellen laufen auf das Ufer zu.'],
  ['en', swell(0.02), 'Waves up to 0.1 m are running toward the shore.'],
  ['ca', season(8, true), "El mes d'agost és plena temporada de meduses."],
  ['ca', season(5, false), 'El mes de maig és temporada mitjana de meduses.'],
  [
    'de',
    sighting('Pelagia noctiluca', 2.14, 1, 1),
    'Gestern wurde etwa 2,1 km entfernt eine Leuchtqualle gesichtet. Ihr Stich ist schmerzhaft. In der Nähe gab es eine weitere Sichtung.',
  ],
  [
    'en',
    sighting('Physalia physalis utriculus', 0.4, 5, 3),
    'A Portuguese man-of-war was seen less than 1 km away 5 days ago. Its sting is severe. There were 3 more sightings nearby.',
  ],
  [
    'en',
    sighting('Aequorea forskalea', 3, 0, 0),
    'A jellyfish (Aequorea forskalea) was seen about 3.0 km away today.',
  ],
  [
    'en',
    told('FLAG_RED', 35, 'RAISED'),
    'A red flag was reported 35 min ago: no swimming. This raises today’s level to Elevated.',
  ],
])('%s words %j', (language, reason, text) => {
  expect(say(reason, 0, wordsFor(language))).toBe(text);
});

test('a provider’s taxon stays text', () => {
  expect(say(sighting('$t(level.LOW) $& <b>', 3, 0, 0), 0, en)).toContain('($t(level.LOW) $& <b>)');
});

const COUNTS = [0, 1, 5];
const EVERY_REASON = [
  ...[0, 45, 90, 135, 180, 225, 270, 315].flatMap((deg) => COUNTS.map((n) => wind(n, deg, n * 10))),
  ...COUNTS.map(swell),
  ...[5, 6, 7, 8, 9, 10].map((month) => season(month, month > 5 && month < 10)),
  ...[...[...SPECIES, ...LOOK_ALIKES].map((species) => species.scientificName), 'Scyphozoa'].flatMap(
    (taxon) => COUNTS.map((n) => sighting(taxon, n, n, n)),
  ),
  ...[0, 1, 35, 60, 125].flatMap((minutes) => [
    told('FLAG_RED', minutes, 'RAISED'),
    told('FLAG_JELLYFISH', minutes, 'KEPT'),
    told('JELLYFISH_SEEN', minutes, 'RAISED'),
    told('NO_JELLYFISH', minutes, 'LOWERED'),
  ]),
];

const textsOf = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : textsOf(value, `${path}${key}.`),
  );
const placeholdersOf = (language) =>
  Object.fromEntries(
    textsOf(catalogueIn(language)).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );

describe.each(LANGUAGES)('in %s', (language) => {
  const words = wordsFor(language);

  test('every reason is whole sentences, with no raw key or placeholder', () => {
    for (const text of EVERY_REASON.flatMap((reason) => [0, 1].map((tense) => say(reason, tense, words)))) {
      expect(text).toMatch(/^\p{Lu}.+[^.]\.$/u);
      expect(text).not.toMatch(/[{}_]|\p{L}\.\p{L}|undefined|NaN| {2}/u);
    }
  });

  test('later days speak of what is expected', () => {
    for (const reason of [wind(14, 90), swell(1)]) {
      expect(say(reason, 1, words)).not.toBe(say(reason, 0, words));
    }
  });

  test('every text has the placeholders of the English one', () => {
    expect(placeholdersOf(language)).toEqual(placeholdersOf('en'));
  });

  test('nothing says safe or gives a percentage', () => {
    expect(
      textsOf(catalogueIn(language)).filter(([, text]) => /\b(safe|sicher|segur[oa]?s?)\b|%/i.test(text)),
    ).toEqual([]);
  });

  test('each level has one sentence of meaning', () => {
    for (const level of LEVELS) expect(meaningText({ level, reasons: [] }, words)).toMatch(/^[^.]+\.$/);
  });

  test('a red flag is never put into words about jellyfish', () => {
    const reading = { level: 'ELEVATED', score: 0, reasons: [told('FLAG_RED', 5, 'RAISED')] };
    expect(meaningText(reading, words) + summaryText(reading, { day: 0 }, words)).not.toMatch(
      /jellyfish|qualle|medus/i,
    );
  });
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    const { t } = wordsFor('es');
    expect(t('sighting.others', { count: 1 })).toContain('otro avistamiento');
    expect(t('sighting.others', { count: 2 })).toContain('2 avistamientos');
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

describe('the explanation', () => {
  const lines = (score, reasons) =>
    explain({ score, reasons }, { day: 0 }, en).map((line) => line.points ?? line.text);
  const worth = (points) => ({ ...swell(1), points });

  test('shows a share that rounds to nothing as "<1"', () =>
    expect(lines(20, [worth(20), worth(0.3)])).toEqual(['+20', '<1']));

  test('says when the sum was capped', () => {
    expect(lines(100, [35, 30, 20, 20].map(worth)).at(-1)).toBe(
      'The points add up to 105; the score is capped at 100.',
    );
  });

  test('says so when there is nothing to explain', () => {
    expect(lines(0, [])).toEqual(['Nothing in the forecast raises the likelihood.']);
    expect(lines(null, [])).toEqual(['Forecast data unavailable.']);
  });

  test('keeps a warning beside a missing forecast', () => {
    expect(lines(null, [told('JELLYFISH_SEEN', 0, 'RAISED')])).toEqual([
      expect.stringContaining('just now'),
      'Forecast data unavailable.',
    ]);
  });
});

test.each([
  ['en', 'Mon 10 Aug', 'April to September'],
  ['de', 'Mo., 10. Aug.', 'April bis September'],
  ['es', 'lun 10 ago', 'de abril a septiembre'],
  ['ca', 'dl. 10 ag.', "d'abril a setembre"],
])('dates take their %s form', (language, day, months) => {
  expect(formatDay('2026-08-10', wordsFor(language))).toBe(day);
  expect(formatMonthRange([4, 5, 9], wordsFor(language))).toBe(months);
});

test('a time is the island’s, and always has its day', () => {
  const now = new Date('2026-08-09T22:30Z');
  expect(formatMoment('2026-08-09T22:10:00.000Z', now, en)).toBe('today, 00:10');
  expect(formatMoment('2026-08-09T21:50:00.000Z', now, en)).toBe('Sun 9 Aug, 23:50');
});

test('ages lose their minutes once those stop mattering', () => {
  expect([0.9, 59, 60, 179, 185].map((minutes) => formatAge(minutes, en))).toEqual([
    'just now',
    '59 min ago',
    '1 h ago',
    '2 h 59 min ago',
    '3 h ago',
  ]);
});

test.each([
  ['system', ['fr', 'ca', 'es'], 'ca'],
  ['system', ['fr', null], 'en'],
  ['de', ['es'], 'de'],
])('the choice %s on a device in %j gives %s', (choice, device, language) => {
  expect(chooseLanguage(choice, device)).toBe(language);
});
