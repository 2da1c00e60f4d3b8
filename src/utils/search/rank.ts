import type { Entry, Label } from './entries.ts';
import { beginsWithinOneTypo } from './words.ts';

export interface Query {
  /** All that was typed, without spaces. */
  joined: string;
  /** The words that a beach must have. */
  terms: readonly string[];
  /** The terms without spaces. */
  core: string;
}

// Lower ranks come first. How the words fit a label counts least, then which field it is, then these.
const FIT = { exact: 0, exactCore: 1, start: 2, startOfCore: 3, wholeWords: 4, wordStarts: 5 };
export const WHOLE_NAME = FIT.exactCore;
const PER_FIELD = 10;
/** From here on, a match may be chance: no one label has all the words. */
export const ACROSS_LABELS = 50;
const INSIDE_WORDS = 100;
const PER_GUESSED_LETTER = 1000;

/** Alone, a shorter word is one typo away from half of the island. */
const MIN_TYPO_LENGTH = 4;

function labelRank({ field, spaced, joined, core }: Label, query: Query): number {
  const base = field * PER_FIELD;
  if (joined === query.joined) return base + FIT.exact;
  if (core === query.core) return base + FIT.exactCore;
  if (joined.startsWith(query.joined)) return base + FIT.start;
  if (core.startsWith(query.core)) return base + FIT.startOfCore;

  let rank = base + FIT.wholeWords;
  for (const term of query.terms) {
    if (!joined.includes(term)) return Infinity;
    if (!spaced.includes(` ${term}`)) rank = base + INSIDE_WORDS;
    else if (!spaced.includes(` ${term} `)) rank = Math.max(rank, base + FIT.wordStarts);
  }
  return rank;
}

/** Infinity when the beach lacks a term. */
export function rankAsTyped({ labels, letters }: Entry, query: Query): number {
  for (const term of query.terms) if (!letters.includes(term)) return Infinity;

  let best = Infinity;
  for (const label of labels) {
    if (label.field * PER_FIELD > best) break;
    best = Math.min(best, labelRank(label, query));
  }
  if (best < ACROSS_LABELS) return best;
  const startsWords = query.terms.every((term) => labels.some(({ spaced }) => spaced.includes(` ${term}`)));
  return Math.min(best, startsWords ? ACROSS_LABELS : ACROSS_LABELS + INSIDE_WORDS);
}

/** The rank after mending the one term that the beach lacks. */
export function rankWithTypo(entry: Entry, query: Query): number {
  const { labels, letters } = entry;
  const typo = query.terms.find((term) => !letters.includes(term));
  if (!typo || typo.length < 2 || query.joined.length < MIN_TYPO_LENGTH) return Infinity;
  if (query.terms.some((term) => term !== typo && !letters.includes(term))) return Infinity;
  // One slip leaves the letters before or after the middle one as they should be.
  const middle = typo.length >> 1;
  if (!letters.includes(typo.slice(0, middle)) && !letters.includes(typo.slice(middle + 1))) return Infinity;

  let best = Infinity;
  for (const { spaced, joined, core } of labels) {
    for (const word of [joined, core, ...spaced.split(' ')]) {
      // A whole word beats one that has still to be finished, and a short typo must be a whole word.
      const guessed = Math.max(0, word.length - typo.length - 1);
      if (!word || (guessed > 0 && typo.length < MIN_TYPO_LENGTH) || !beginsWithinOneTypo(word, typo))
        continue;
      const terms = query.terms.map((term) => (term === typo ? word : term));
      const mended = { joined: query.joined.replace(typo, word), terms, core: terms.join('') };
      best = Math.min(best, rankAsTyped(entry, mended) + guessed * PER_GUESSED_LETTER);
    }
  }
  return best;
}
