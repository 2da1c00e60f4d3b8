import * as fc from 'fast-check';

import { BEACHES } from '../config/beaches.ts';
import { PLACES } from '../config/places.ts';
import { searchBeaches, searchPlaces } from './search.ts';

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
  ['cala millor mallorca', 'cala-millor'],
  ['cala pi mallorca', 'cala-pi'],
  ['Cala Vinas, Mallorca, Spain', 'cala-vinyes'],
  ['es trench mallorca', 'es-trenc'],
  ['es trenc mallor', 'es-trenc'],
  ['Strand es trench malor', 'es-trenc'],
  ['Sta. Ponsa', 'santa-ponca'],
  ['Mondrago-Buchten', 'cala-mondrago'],
  ['Alcudiabucht', 'platja-d-alcudia'],
  ['Naturstrand Es Trenc', 'es-trenc'],
  ['Spiaggia Es Trenc', 'es-trenc'],
  ['cala trenk', 'es-trenc'],
  ['cala miyor', 'cala-millor'],
  ['Cala Santa Ponça', 'santa-ponca'],
  ['Es Caló, Artà', 'es-calo-arta'],
  ['Es Caló (Pollensa)', 'es-calo-pollenca'],
  ["Cala Egos (Cala d'Or)", 'cala-egos-santanyi'],
  ['Caló de ses Dones', 'cala-d-or'],
  ['Arenal de Canyamel', 'canyamel'],
  ['calo dse moro', 'calo-des-moro'],
  ['Son Moro', 'cala-millor'],
  ['Playa del Toro', 'el-toro'],
  ['Ballermann 6', 'platja-de-palma'],
  ['Playa de Muro, Alcudia', 'platja-de-muro'],
  ['Cala Agulla, 07580 Capdepera, Illes Balears', 'cala-agulla'],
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

test.each([
  'zzz',
  'barcelona',
  'cala xyz',
  'Cala Mitjana, Menorca',
  'Bondi beach',
  'constructor',
  'пляж',
  '???',
  'x'.repeat(100_000),
])('query %# finds nothing', (query) => expect(ids(query)).toEqual([]));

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

const EXTRAS =
  `Mallorca|Majorca|Majorque|Maiorca|Balearic Islands|Balearen|Islas Baleares|Illes Balears|Îles Baléares
Isole Baleari|Spain|Spanien|España|Espanya|Espagne|Spagna|Spanje|beach|Strand|Strände|playa|platja|plage|spiaggia
bay|Bucht|bahía|badia|baie|baia|baai|jellyfish|Quallen|medusas|meduses|méduses|meduse|kwallen`.split(/[|\n]/);
const someExtras = fc.array(fc.constantFrom(...EXTRAS), { maxLength: 2 });

test('every name is in the first three among words for the island, a beach or jellyfish', async () => {
  const separators = fc.constantFrom(' ', ', ', '-', ' (');
  for (const [seed, { id, name }] of BEACHES.entries()) {
    const isFound = (before, after, separator) =>
      ids([...before, name, ...after].join(separator))
        .slice(0, 3)
        .includes(id);
    await fc.assert(fc.property(someExtras, someExtras, separators, isFound), { seed, numRuns: 8 });
  }
});

test.each([
  ['Pollensa', 'Pollença'],
  ['Andrach', 'Andratx'],
  ['Bañalbufar', 'Banyalbufar'],
  ['Deyá', 'Deià'],
  ['Felanich', 'Felanitx'],
  ['Lluchmayor', 'Llucmajor'],
  ['Santañy', 'Santanyí'],
  ['San Lorenzo del Cardezar', 'Sant Llorenç des Cardassar'],
  ['Santa Margarita', 'Santa Margalida'],
  ['Las Salinas', 'Ses Salines'],
  ['Campos del Puerto', 'Campos'],
  ['Palma de Mallorca', 'Palma'],
])('%s finds every beach of %s', (query, town) => {
  const beaches = BEACHES.filter(({ municipality }) => municipality === town);
  expect(beaches).not.toEqual([]);
  expect(searchBeaches(query)).toEqual(expect.arrayContaining(beaches));
});

test('every place is found first by its name', () => {
  expect(PLACES.filter((place) => searchPlaces(plain(place.name))[0] !== place)).toEqual([]);
});

test.each([
  ['Paguera', 'Peguera'],
  ['cala ratjada', 'Cala Rajada'],
  ['Puerto de Alcudia', 'Port d’Alcúdia'],
  ['playa de palma', 'Platja de Palma'],
  ['Palma de Mallorca', 'Palma'],
  ['El Arenal', 'S’Arenal'],
  ['Calas de Mallorca', 'Cales de Mallorca'],
  ['sta ponsa', 'Santa Ponça'],
  ['La Puebla', 'Sa Pobla'],
  ['porto petro', 'Portopetro'],
])('%j finds the place %s first', (query, name) => {
  expect(searchPlaces(query)[0].name).toBe(name);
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

test('one wrong, extra or swapped letter in a long word still finds the beach, beside extra words', async () => {
  const slips = [
    (word, at) => `${word.slice(0, at)}w${word.slice(at + 1)}`,
    (word, at) => `${word.slice(0, at)}w${word.slice(at)}`,
    (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  ];
  await check(anyBeach, fc.constantFrom(...slips), fc.nat(), someExtras, (beach, slip, place, extras) => {
    const word = plain(beach.name).match(/[a-z]{7,}/)?.[0];
    fc.pre(word !== undefined);
    const mistyped = plain(beach.name).replace(word, slip(word, place % (word.length - 1)));
    const halfTyped = 'Mallorca'.slice(0, place % 8);
    expect(ids([...extras, mistyped, halfTyped].join(' '))).toContain(beach.id);
  });
});

test('any text gives each beach at most once', async () => {
  await check(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
    expect(new Set(ids(text)).size).toBe(ids(text).length);
  });
});
