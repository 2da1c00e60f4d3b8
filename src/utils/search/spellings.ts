import { GROUPED_WORDS, sameWords } from './words.ts';

/** A known word that a typed one may stand for. */
export interface Spelling {
  word: string;
  /** How much of a guess it is; 0 is none. */
  doubt: number;
  finished: boolean;
}

export interface Dictionary {
  used: ReadonlySet<string>;
  /** Those used, and those that can stand for them. */
  words: readonly string[];
  /** Of each word. */
  sounds: readonly string[];
}

export const DOUBT = { sound: 1, typo: 2, soundAndTypo: 3, unfinished: 1 };
/** A shorter beginning is one slip away from half of the island. */
const MIN_LETTERS = { start: 3, guessedStart: 5, soundAndTypo: 6 };

/** Evens out what Catalan, Spanish and a visitor's ear spell differently: Peguera and Paguera, Trenc and Trenk. */
function soundOf(text: string): string {
  return text
    .replace(/ny|gn/g, 'n')
    .replace(/l[lj]|y/g, 'i')
    .replace(/t?s?ch|t[xjg]|j|g(?=[ei])/g, 'x')
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/qu|c/g, 'k')
    .replace(/h/g, '')
    .replace(/[vw]/g, 'b')
    .replace(/e/g, 'a')
    .replace(/u/g, 'o')
    .replace(/([a-z])\1/g, '$1');
}

export function dictionaryOf(used: ReadonlySet<string>): Dictionary {
  const words = [...used, ...GROUPED_WORDS.filter((word) => !used.has(word))];
  return { used, words, sounds: soundOf(words.join(' ')).split(' ') };
}

/**
 * How many letters of `word` are still to come after `typed`, give or take one wrong, extra, missing or
 * swapped letter. Negative when `word` does not begin like that.
 */
export function leftAfterTypo(word: string, typed: string): number {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const left = word.length - typed.length;
  const rest = typed.slice(at + 1);
  if (left > 0 && word.startsWith(typed.slice(at), at + 1)) return left - 1;
  const swapped = word[at] === typed[at + 1] && word[at + 1] === typed[at];
  if (left >= 0 && (swapped ? word.startsWith(rest.slice(1), at + 2) : word.startsWith(rest, at + 1)))
    return left;
  return word.startsWith(rest, at) ? left + 1 : -1;
}

/** A quick look first: one slip is either in the first two letters or after them. */
function linesNear(typed: string, words: readonly string[]): number[] {
  const lines: number[] = [];
  if (typed.length < 2) return lines;
  const [first, second] = typed;
  const tail = typed.slice(2);
  for (let line = 0; line < words.length; line++) {
    const word = words[line]!;
    if ((word[0] === first && (word[1] === second || word[2] === second)) || word.includes(tail))
      lines.push(line);
  }
  return lines;
}

/** The least doubtful first. Only a word that is still being typed can be a guess at the beginning of another. */
export function spellingsOf(typed: string, last: boolean, dictionary: Dictionary): Spelling[] {
  const sound = soundOf(typed);
  const spellings: Spelling[] = [];

  function offer(line: number, lettersLeft: number, doubt: number): void {
    const finished = lettersLeft === 0;
    const mayBeUnfinished =
      doubt === 0 ? typed.length >= MIN_LETTERS.start : last && typed.length >= MIN_LETTERS.guessedStart;
    if (lettersLeft < 0 || !(finished || mayBeUnfinished)) return;
    const inAll = doubt > 0 && !finished ? doubt + DOUBT.unfinished : doubt;
    for (const word of sameWords(dictionary.words[line]!))
      if (dictionary.used.has(word)) spellings.push({ word, finished, doubt: inAll });
  }

  for (const line of linesNear(typed, dictionary.words)) {
    const word = dictionary.words[line]!;
    if (word.startsWith(typed)) offer(line, word.length - typed.length, 0);
    if (word !== typed) offer(line, leftAfterTypo(word, typed), DOUBT.typo);
  }
  for (const line of linesNear(sound, dictionary.sounds)) {
    const known = dictionary.sounds[line]!;
    if (known.startsWith(sound)) offer(line, known.length - sound.length, DOUBT.sound);
    if (sound.length >= MIN_LETTERS.soundAndTypo && leftAfterTypo(known, sound) === 0)
      offer(line, 0, DOUBT.soundAndTypo);
  }
  return spellings
    .sort((first, second) => first.doubt - second.doubt || +second.finished - +first.finished)
    .filter(({ word }, at) => spellings.findIndex((other) => other.word === word) === at);
}
