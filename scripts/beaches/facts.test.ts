import { factsOf } from './facts.ts';

const ROW = { surface: 'Arena', lengthM: 80, access: 'Coche', lifeguard: true };

test('takes the surface, length and access, and nothing else', () => {
  expect(factsOf(ROW)).toEqual({ surface: 'SAND', lengthM: 80, access: 'EASY' });
});

test.each([
  ['surface', 'Bolos / Roca / Grava / Arena', 'MIXED'],
  ['surface', 'Bolos / Grava', 'PEBBLES'],
  ['surface', 'Roca / Grava', 'ROCK'],
  ['access', 'A pie fácil / Barco', 'EASY'],
  ['access', 'A pie difícil / Coche', 'EASY'],
  ['access', 'A pie difícil / Barco', 'HARD'],
  ['access', 'Barco', 'HARD'],
])('the %s "%s" is %s', (fact, text, expected) => {
  expect(factsOf({ ...ROW, [fact]: text })[fact]).toBe(expected);
});

test('an unknown term is named, not guessed at', () => {
  expect(() => factsOf({ ...ROW, surface: 'Hormigón' })).toThrow('"Hormigón" is none of');
});
