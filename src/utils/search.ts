import { BEACHES } from '../config/beaches.ts';
import type { Beach } from '../config/model.ts';
import { entriesFor, type Entry } from './search/entries.ts';
import { ACROSS_LABELS, rankAsTyped, rankWithTypo, WHOLE_NAME, type Query } from './search/rank.ts';
import { ARTICLES, BEACH_WORDS, beginsWithinOneTypo, fold, PLACE_WORDS } from './search/words.ts';

interface Hit {
  beach: Beach;
  rank: number;
  index: number;
}

function queryOf(words: readonly string[]): Query {
  const named = [...new Set(words)].filter((word) => !BEACH_WORDS.includes(word));
  const withoutArticles = named.filter((word) => !ARTICLES.includes(word));
  const terms = withoutArticles.length > 0 ? withoutArticles : named;
  return { joined: words.join(''), terms, core: terms.join('') };
}

/** "Es Trenc bea" on its way to "beach", or "plya de Muro". */
function isNearlyBeachWord(word: string): boolean {
  const isMistyped = (full: string) =>
    full.length > 4 && word.length >= full.length - 1 && beginsWithinOneTypo(full, word);
  return BEACH_WORDS.some((full) => full.startsWith(word) || isMistyped(full));
}

function hitsFor(entries: readonly Entry[], words: readonly string[], rankOf: typeof rankAsTyped): Hit[] {
  const query = queryOf(words);
  const hits: Hit[] = [];
  entries.forEach((entry, index) => {
    const rank = rankOf(entry, query);
    if (rank < Infinity) hits.push({ beach: entry.beach, rank, index });
  });
  return hits.sort((first, second) => first.rank - second.rank || first.index - second.index);
}

function bestHits(entries: readonly Entry[], words: readonly string[]): Hit[] {
  const hitsWithout = (isExtra: (word: string) => boolean) => {
    const kept = words.filter((word) => !isExtra(word));
    return kept.length < words.length ? hitsFor(entries, kept, rankAsTyped) : [];
  };
  const asTyped = hitsFor(entries, words, rankAsTyped);
  const withoutBeachWord = hitsWithout(isNearlyBeachWord);
  const withoutPlaceWord = hitsWithout((word) => PLACE_WORDS.includes(word));

  if (asTyped.length > 0) {
    // "Cala Trenc" means Es Trenc, although another beach has those letters scattered about.
    const named = [...withoutBeachWord, ...withoutPlaceWord].filter((hit) => hit.rank <= WHOLE_NAME);
    return [...asTyped.filter((hit) => hit.rank < ACROSS_LABELS), ...named, ...asTyped];
  }
  if (withoutBeachWord.length > 0) return withoutBeachWord;
  const mended = hitsFor(entries, words, rankWithTypo);
  return mended.length > 0 ? mended : withoutPlaceWord;
}

/** Equal matches keep the order of `beaches`. The index is built at the first letter. */
export function createSearch(beaches: readonly Beach[]): (text: string) => Beach[] {
  let entries: Entry[] | undefined;
  return (text) => {
    if (!text.trim()) return [...beaches];
    const words = fold(text).split(/\s/).filter(Boolean);
    if (words.length === 0) return [];
    entries ??= entriesFor(beaches);
    return [...new Set(bestHits(entries, words).map((hit) => hit.beach))];
  };
}

/** Best match first; every beach, in name order, for an empty query. */
export const searchBeaches: (query: string) => Beach[] = createSearch(BEACHES);

/** Builds the index ahead of the first letter, while the keyboard opens. */
export function prepareSearch(): void {
  searchBeaches('a');
}
