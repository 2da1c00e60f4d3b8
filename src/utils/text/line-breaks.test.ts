import { catalogueIn } from '../../config/locales/catalogue.ts';
import { hyphenate, MAX_UNBROKEN_LETTERS, MEASURE } from './line-breaks.ts';

const textsOf = (tree) => (typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(textsOf));
const shown = (text) => hyphenate(text).replaceAll('\u00AD', '|');

test('every German word can break before it outgrows a narrow line', () => {
  const parts = textsOf(catalogueIn('de')).flatMap(
    (text) => hyphenate(text.replace(/{{.*?}}/g, '')).match(/\p{L}+/gu) ?? [],
  );
  expect([...new Set(parts.filter((part) => part.length > MAX_UNBROKEN_LETTERS))]).toEqual([]);
});

test.each([
  'Sag den Rettungs|schwim|mern Bescheid',
  'Mittelmeer-Würfel|qualle',
  'Spiegel|ei|qualle',
  'Brust|schmerzen',
  'Quallen|risiko',
  'Cala Santanyí, Banyalbufar',
])('breaks as %s', (text) => {
  expect(shown(text.replaceAll('|', ''))).toBe(text);
});

test.each([
  ['Wind up to 14 km/h from the east', ['14 km/h']],
  ['Wellen bis 0,6 m, vor 1 Std. 5 Min.', ['0,6 m', '1 Std', '5 Min']],
  ['(40–45 °C) uns 20 minuts', ['40–45 °C', '20 minuts']],
  ['Dolorosa (3 de 4)', ['3 de 4']],
  ['2 more sightings, 3 meduses, 10 März', []],
])('the measures in "%s"', (text, measures) => {
  expect(text.match(MEASURE) ?? []).toEqual(measures);
});
