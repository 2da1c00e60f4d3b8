import * as fc from 'fast-check';

import { BEACHES } from '../config/beaches.ts';
import { searchBeaches } from './search.ts';

const ids = (query) => searchBeaches(query).map((beach) => beach.id);
const plain = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
const namesOf = (beach) => [beach.name, ...Object.values(beach.localNames)];
const anyBeach = fc.constantFrom(...BEACHES);
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 300 });

test.each([
  ['playa de palma', 'platja-de-palma'],
  ['es trench', 'es-trenc'],
  ['s’arenal', 's-arenal'],
  ['el arenal', 's-arenal'],
  ['santa ponsa', 'santa-ponca'],
  ['can picafort', 'can-picafort'],
  ["Ca'n Picafort", 'can-picafort'],
  ['soller', 'port-de-soller'],
  ['Hafen Sóller', 'port-de-soller'],
  ['CALO DES MORO ', 'calo-des-moro'],
  ['calo del moro', 'calo-des-moro'],
  ['strand alcudia', 'platja-d-alcudia'],
  ['Bucht von Alcudia', 'platja-d-alcudia'],
  ['Alcúdia'.normalize('NFD'), 'platja-d-alcudia'],
  ['magalluf', 'magaluf'],
  ['mondrago', 'cala-mondrago'],
  ['trenc es', 'es-trenc'],
  ['estrenc', 'es-trenc'],
  ['estrench', 'es-trenc'],
  ['cala trenc', 'es-trenc'],
  ['es trenc mallorca', 'es-trenc'],
  ['🏖 es\u00a0trenc\n', 'es-trenc'],
  ['palma nova', 'palmanova'],
  ['portocristo', 'porto-cristo'],
  ['puerto cristo', 'porto-cristo'],
  ['cala dor', 'cala-d-or'],
  ['cala d´or', 'cala-d-or'],
  ['cala l·lamp', 'cala-llamp'],
  ['puerto pollensa', 'port-de-pollenca'],
  ['St. Elm', 'sant-elm'],
  ['san telmo', 'sant-elm'],
  ['cala guya', 'cala-agulla'],
  ['calas de mallorca', 'cala-antena'],
  ['ballermann', 'platja-de-palma'],
  ['plya de muro', 'platja-de-muro'],
  ['playa de palam', 'platja-de-palma'],
  ['cla millor', 'cala-millor'],
  ['cala py', 'cala-pi'],
  ['cala mitjana arta', 'cala-mitjana-arta'],
  ['felanitx cala mitjana', 'cala-mitjana-felanitx'],
])('%j finds %s first', (query, id) => {
  expect(ids(query)[0]).toBe(id);
});

test.each([
  ['paguera', 'platja-de-palmira'],
  ['cala ratjada', 'son-moll'],
  ['porto colom', 's-arenal-gran'],
  ['cala san vicente', 'cala-molins'],
  ['colonia sant jordi', 'platja-des-port'],
])('the resort %j has %s among the first three', (query, id) => {
  expect(ids(query).slice(0, 3)).toContain(id);
});

test.each(['zzz', 'barcelona', 'cala xyz', 'constructor', 'пляж', '???', 'x'.repeat(100_000)])(
  'query %# finds nothing',
  (query) => expect(ids(query)).toEqual([]),
);

test.each(['', '   '])('%j lists every beach in name order', (query) => {
  expect(searchBeaches(query)).toEqual(BEACHES);
  expect(ids(query).indexOf('cala-pi')).toBeLessThan(ids(query).indexOf('es-trenc'));
});

test.each(['playa', 'platja', 'beach', 'Strand'])('%j alone rules no beach out', (query) => {
  expect(searchBeaches(query)).toHaveLength(BEACHES.length);
});

test('one letter lists every name that contains it', () => {
  for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
    const expected = BEACHES.filter((beach) => plain(beach.name).includes(letter)).map((beach) => beach.id);
    expect(ids(letter)).toEqual(expect.arrayContaining(expected));
  }
});

test('a name outranks an alias, and an alias a municipality', () => {
  expect(ids('cala barques')).toEqual(['cala-barques', 'cala-varques']);
  expect(ids('manacor').slice(0, 2)).toEqual(['porto-cristo', 'cala-anguila']);
});

test('a typo is forgiven only when nothing matches as typed', () => {
  expect(ids('cala murta')).toEqual(['cala-murta']);
  expect(ids('cala gata')).toEqual(['cala-gata']);
});

test('every name finds its beach first, in every language', () => {
  const missed = BEACHES.flatMap(namesOf).filter((name) => !namesOf(searchBeaches(name)[0]).includes(name));
  expect(missed).toEqual([]);
});

test('every alias finds its beach', () => {
  const missed = BEACHES.flatMap(({ id, aliases }) => aliases.filter((alias) => !ids(alias).includes(id)));
  expect(missed).toEqual([]);
});

test('the beach stays in the list at every keystroke', async () => {
  await check(
    anyBeach,
    fc.constantFrom('', 'playa ', 'Strand '),
    fc.constantFrom('', ' beach'),
    (beach, before, after) => {
      const text = beach.name + after;
      for (let length = 1; length <= text.length; length++) {
        expect(ids(before + text.slice(0, length))).toContain(beach.id);
      }
    },
  );
});

test('case, accents, apostrophes and spacing change nothing', async () => {
  await check(anyBeach, fc.constantFrom("'", '´', '`', ' '), ({ name }, apostrophe) => {
    const typed = ` ${plain(name).toUpperCase().replaceAll('’', apostrophe).replaceAll(' ', '  ')} `;
    expect(ids(typed)).toEqual(ids(name));
  });
});

test('one wrong, extra or swapped letter in a long word still finds the beach', async () => {
  const slips = [
    (word, at) => `${word.slice(0, at)}w${word.slice(at + 1)}`,
    (word, at) => `${word.slice(0, at)}w${word.slice(at)}`,
    (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  ];
  await check(anyBeach, fc.constantFrom(...slips), fc.nat(), (beach, slip, place) => {
    const word = plain(beach.name).match(/[a-z]{7,}/)?.[0];
    fc.pre(word !== undefined);
    expect(ids(plain(beach.name).replace(word, slip(word, place % (word.length - 1))))).toContain(beach.id);
  });
});

test('any text gives each beach at most once', async () => {
  await check(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
    expect(new Set(ids(text)).size).toBe(ids(text).length);
  });
});
