import type { Entry, Label } from './entries.ts';
import type { Query, Term } from './query.ts';
import { DOUBT } from './spellings.ts';
import { WEIGHT } from './words.ts';

/** Outweighs every cost, so that a guess never outranks what was typed. */
export const PER_DOUBT = 100_000;
const A_TYPO = DOUBT.typo * PER_DOUBT;

/** A rank is a sum of these, and the lowest comes first. */
const COST = {
  otherSpelling: 1,
  unfinished: { last: 10, earlier: 60 },
  /** For the most telling word of the label that was not typed. */
  untyped: { byWeight: [2, 2, 5], naming: 20 },
  /** For a typed "beach" or "de" that the label lacks. The last may be the beginning of a name. */
  extra: { earlier: 1, last: 30 },
  /** For any other typed word that it lacks. Beside part of a name, passing one over is a guess. */
  besideWholeName: { inOtherLabel: 30, nearlyExtra: 50, kind: 110 },
  besidePart: { inOtherLabel: 120, nearlyExtra: A_TYPO + PER_DOUBT, kind: A_TYPO + 110 },
  perField: 100,
  perWordBefore: 100,
  insideName: 900,
  anyPlace: 950,
};

interface Found {
  /** One bit for each word of the label that the term accounts for. */
  words: number;
  finished: boolean;
  doubt: number;
  cost: number;
}

/** As a word, the beginning of one, or several run together: "trenc", "tre", "estrenc". */
function locate(
  { words, joined }: Label,
  text: string,
  usedUp: number,
  mayRunOn: boolean,
): Found | undefined {
  let begun: Found | undefined;
  for (let first = 0, at = 0; first < words.length; at += words[first++]!.length) {
    if (!joined.startsWith(text, at) || (!mayRunOn && text.length > words[first]!.length)) continue;
    let bits = 0;
    let length = 0;
    for (let index = first; length < text.length; length += words[index++]!.length) bits |= 1 << index;
    if (bits & usedUp) continue;
    if (length === text.length) return { words: bits, finished: true, doubt: 0, cost: 0 };
    begun ??= { words: bits, finished: false, doubt: 0, cost: 0 };
  }
  return begun;
}

function find(label: Label, { text, weight, last, spellings }: Term, usedUp: number): Found | undefined {
  const naming = weight === WEIGHT.name;
  const asTyped = label.joined.includes(text) ? locate(label, text, usedUp, naming) : undefined;
  if (asTyped?.finished) return asTyped;
  const begun = naming || last ? asTyped : undefined;

  for (let index = 0; index < spellings.length; index++) {
    const { word, finished, doubt } = spellings[index]!;
    if (begun && (doubt > 0 || !finished)) break;
    const spelt = label.joined.includes(word)
      ? locate(label, word, usedUp, word === label.joined)
      : undefined;
    if (spelt?.finished) return { words: spelt.words, finished, doubt, cost: COST.otherSpelling };
  }
  return begun;
}

function leastDoubt({ labels }: Entry, term: Term): number {
  let least = Infinity;
  for (const label of labels) least = Math.min(least, find(label, term, 0)?.doubt ?? Infinity);
  return least;
}

/** How the typed words fit one label. */
interface Fit {
  rank: number;
  /** The typed words that it lacks. */
  lacking: Term[];
  /** It has one of the most telling words that were typed. */
  anchored: boolean;
  /** Every word that makes its name was typed in full: "trenc", "mondrago". */
  whole: boolean;
  /** So was its kind, and nothing is a guess. */
  exact: boolean;
}

function fitOf(label: Label, entry: Entry, { terms, topWeight }: Query): Fit | undefined {
  const fit: Fit = { rank: 0, lacking: [], anchored: false, whole: true, exact: true };
  let typed = 0;
  let usedUp = 0;
  let finished = 0;
  for (const term of terms) {
    const found = find(label, term, usedUp);
    if (!found || (found.doubt > 0 && leastDoubt(entry, term) < found.doubt)) {
      fit.lacking.push(term);
      continue;
    }
    typed |= found.words;
    if (term.weight > WEIGHT.extra) usedUp |= found.words;
    if (found.finished) finished |= found.words;
    else fit.rank += term.last ? COST.unfinished.last : COST.unfinished.earlier;
    fit.anchored ||= term.weight === topWeight;
    fit.exact &&= found.doubt === 0;
    fit.rank += found.doubt * PER_DOUBT + found.cost;
  }
  if (typed === 0) return undefined;

  let untyped = 0;
  for (let index = 0; index < label.words.length; index++) {
    if (finished & (1 << index)) continue;
    const weight = label.weights[index]!;
    const naming = weight === label.topWeight;
    if (!(typed & (1 << index)))
      untyped = Math.max(untyped, naming ? COST.untyped.naming : COST.untyped.byWeight[weight]!);
    fit.whole &&= !naming;
    fit.exact &&= weight < WEIGHT.kind;
  }
  fit.rank += untyped;
  return fit;
}

function labelRank(label: Label, entry: Entry, query: Query): number {
  const fit = fitOf(label, entry, query);
  if (!fit || !(fit.anchored || fit.whole)) return Infinity;
  const costs = fit.whole ? COST.besideWholeName : COST.besidePart;
  let rank = label.field * COST.perField + fit.rank;
  for (const term of fit.lacking) {
    if (term.weight < WEIGHT.kind) rank += term.last ? COST.extra.last : COST.extra.earlier;
    else if (term.weight === WEIGHT.kind) rank += costs.kind;
    else {
      const inOtherLabel = leastDoubt(entry, term) * PER_DOUBT + costs.inOtherLabel;
      const asExtra = term.nearlyExtra ? costs.nearlyExtra : Infinity;
      rank += Math.min(inOtherLabel, asExtra);
    }
  }
  return rank;
}

function mayHave({ letters }: Entry, { text, spellings }: Term): boolean {
  if (letters.includes(text)) return true;
  for (let index = 0; index < spellings.length; index++)
    if (letters.includes(spellings[index]!.word)) return true;
  return false;
}

/** A quick look that rules most places out. */
function mayBeMeant(entry: Entry, { terms, topWeight }: Query): boolean {
  let possible = false;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index]!;
    if (term.weight < WEIGHT.kind && term.weight < topWeight) continue;
    if (mayHave(entry, term)) possible = true;
    else if (term.weight === WEIGHT.name && !term.nearlyExtra) return false;
  }
  return possible;
}

/** Infinity when the place is not meant. */
export function rankOf(entry: Entry, query: Query): number {
  let best = query.allExtra
    ? COST.anyPlace + (query.topWeight === WEIGHT.extra ? 0 : COST.besidePart.nearlyExtra)
    : Infinity;
  if (!mayBeMeant(entry, query)) return best;
  for (const label of entry.labels) {
    if (label.field * COST.perField >= best) break;
    best = Math.min(best, labelRank(label, entry, query));
    if (best > COST.insideName && label.field === 0 && label.joined.includes(query.joined))
      best = COST.insideName;
  }
  return best;
}

/** For a name typed exactly beside some other place on the island: "Playa de Muro Alcudia". The first is meant. */
export function rankBesideOtherPlace(entry: Entry, query: Query): number {
  let best = Infinity;
  if (!query.terms.some(({ text, weight }) => weight === WEIGHT.name && entry.letters.includes(text)))
    return best;
  for (const label of entry.labels) {
    if (label.field > 0) break;
    const fit = fitOf(label, entry, query);
    if (!fit?.exact || !fit.anchored) continue;
    const position = query.terms.findIndex(
      (term) => term.weight === WEIGHT.name && !fit.lacking.includes(term),
    );
    best = Math.min(best, position * COST.perWordBefore + fit.lacking.length + fit.rank);
  }
  return best;
}
