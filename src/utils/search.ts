import { BEACHES } from '../config/beaches.ts';
import type { Beach } from '../config/model.ts';
import { type Place, PLACES } from '../config/places.ts';
import { entriesFor, type Entry, type Fields } from './search/entries.ts';
import { queryOf } from './search/query.ts';
import { PER_DOUBT, rankBesideOtherPlace, rankOf } from './search/rank.ts';
import { type Dictionary, dictionaryOf } from './search/spellings.ts';

interface Index {
  entries: Entry[];
  dictionary: Dictionary;
}

function indexOf(places: readonly Fields[]): Index {
  const entries = entriesFor(places);
  const words: string[] = [];
  for (const { labels } of entries) {
    // The name as one word too, so that "estrench" can be mended.
    words.push(labels[0]!.joined);
    for (const label of labels) words.push(...label.words);
  }
  return { entries, dictionary: dictionaryOf(new Set(words)) };
}

/** Lists only the matches that need the least guessing. Equal ones keep their order in `places`. */
export function createSearch<T>(places: readonly T[], fieldsOf: (place: T) => Fields): (text: string) => T[] {
  let index: Index | undefined;
  return (text) => {
    if (!text.trim()) return [...places];
    index ??= indexOf(places.map(fieldsOf));
    const query = queryOf(text, index.dictionary);
    let ranks = index.entries.map((entry) => rankOf(entry, query));
    // A word that the island does not know may name a beach elsewhere: Cala Mitjana, Menorca.
    if (Math.min(...ranks) === Infinity && query.terms.every(({ known }) => known))
      ranks = index.entries.map((entry) => rankBesideOtherPlace(entry, query));
    const limit = (Math.floor(Math.min(...ranks) / PER_DOUBT) + 1) * PER_DOUBT;
    return [...ranks.keys()]
      .filter((at) => ranks[at]! < limit)
      .sort((first, second) => ranks[first]! - ranks[second]! || first - second)
      .map((at) => places[at]!);
  };
}

export function beachFields({ name, localNames, aliases, municipality }: Beach): Fields {
  return [[name, ...new Set(Object.values(localNames))], aliases, [municipality]];
}

/** Best match first; every beach, in name order, for an empty query. */
export const searchBeaches: (query: string) => Beach[] = createSearch(BEACHES, beachFields);

export const searchPlaces: (query: string) => Place[] = createSearch(PLACES, ({ name }) => [[name]]);

/** Builds the index ahead of the first letter, while the keyboard opens. */
export function prepareSearch(): void {
  searchBeaches('a');
}
