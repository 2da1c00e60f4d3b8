import type { Beach, Surface } from '../../src/config/model.ts';

/** A beach in the ministry's guide. Each text lists one or more Spanish terms, as in "Arena / Grava". */
export interface GuideRow {
  lengthM: number;
  surface: string;
  access: string;
}

function termsOf<Term extends string>(text: string, known: readonly Term[]): Set<Term> {
  const terms = text.split('/').map((term) => term.trim() as Term);
  const unknown = terms.find((term) => !known.includes(term));
  if (unknown !== undefined)
    throw new Error(`The guide’s term "${unknown}" is none of: ${known.join(', ')}.`);
  return new Set(terms);
}

/** Whether there is sand matters most, so a beach without any is never called mixed. */
function surfaceOf(text: string): Surface {
  const terms = termsOf(text, ['Arena', 'Grava', 'Bolos', 'Roca']);
  if (terms.has('Arena')) return terms.size === 1 ? 'SAND' : 'MIXED';
  return terms.has('Roca') ? 'ROCK' : 'PEBBLES';
}

function accessOf(text: string): NonNullable<Beach['access']> {
  const terms = termsOf(text, ['Coche', 'A pie fácil', 'A pie difícil', 'Barco']);
  return terms.has('Coche') || (terms.has('A pie fácil') && !terms.has('A pie difícil')) ? 'EASY' : 'HARD';
}

export function factsOf({ surface, lengthM, access }: GuideRow): Pick<Beach, keyof GuideRow> {
  return { surface: surfaceOf(surface), lengthM, access: accessOf(access) };
}
