import {
  type Dictionary,
  dictionaryOf,
  DOUBT,
  leftAfterTypo,
  type Spelling,
  spellingsOf,
} from './spellings.ts';
import { EXTRA_WORDS, fold, LINK_WORDS, sameWords, WEIGHT, weightOf } from './words.ts';

/** One typed word. */
export interface Term {
  text: string;
  weight: number;
  spellings: readonly Spelling[];
  /** The last word may still be being typed. */
  last: boolean;
  /** "Es Trenc bea" on its way to "beach", or "plya de Muro". */
  nearlyExtra: boolean;
  /** Some place on the island has it in its name. */
  known: boolean;
}

export interface Query {
  terms: readonly Term[];
  topWeight: number;
  /** Nothing typed so far need name a place: "Strand", "quall". */
  allExtra: boolean;
  /** All that was typed, without spaces. */
  joined: string;
}

/** Longer than any name with its whole address. */
const MAX_LENGTH = 200;
/** Shorter extra words are one slip away from real names: "bay" and Baix, "cove" and Cova. */
const MIN_MISTYPED_EXTRA = 5;

let extras: Dictionary | undefined;

function isMistypedExtra(text: string, last: boolean): boolean {
  if (LINK_WORDS.some((word) => word.length > 1 && leftAfterTypo(word, text) === 0)) return true;
  extras ??= dictionaryOf(new Set(EXTRA_WORDS.filter((word) => word.length >= MIN_MISTYPED_EXTRA)));
  // One slip at most: with two, Menorca would pass for Mallorca.
  return spellingsOf(text, last, extras).some(({ doubt, finished }) =>
    finished ? doubt <= DOUBT.typo : last,
  );
}

function termOf(text: string, last: boolean, dictionary: Dictionary): Term {
  const weight = weightOf(text);
  const naming = weight === WEIGHT.name;
  const spellings = naming
    ? spellingsOf(text, last, dictionary).filter(({ word }) => weightOf(word) > WEIGHT.link)
    : sameWords(text).map((word) => ({ word, doubt: 0, finished: true }));
  const known = spellings.some(({ doubt, finished }) => finished && doubt === 0);
  const beginsExtra = last && EXTRA_WORDS.some((word) => word.startsWith(text));
  return {
    text,
    weight,
    // The word itself, and one that continues it, are found as typed.
    spellings: spellings.filter(({ word, finished }) => (finished ? word !== text : !word.startsWith(text))),
    last,
    nearlyExtra: naming && (beginsExtra || (!known && isMistypedExtra(text, last))),
    known,
  };
}

export function queryOf(text: string, dictionary: Dictionary): Query {
  const words: string[] = fold(text.trim().slice(0, MAX_LENGTH)).match(/[a-z]+/g) ?? [];
  const terms = words.map((word, index) => termOf(word, index === words.length - 1, dictionary));
  return {
    terms,
    topWeight: Math.max(...terms.map(({ weight }) => weight)),
    allExtra:
      terms.length > 0 && terms.every(({ weight, nearlyExtra }) => weight === WEIGHT.extra || nearlyExtra),
    joined: words.join(''),
  };
}
