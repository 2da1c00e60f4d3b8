import { fold, weightOf } from './words.ts';

/** A place's names, then its aliases, then its municipality: an earlier field outranks a later one. */
export type Fields = readonly (readonly string[])[];

/** One way to refer to a place, such as "Platja d’Alcúdia". */
export interface Label {
  field: number;
  /** platja, d, alcudia */
  words: string[];
  weights: number[];
  /** Words of this weight are the ones that make the name. */
  topWeight: number;
  /** "platjadalcudia" */
  joined: string;
}

export interface Entry {
  labels: Label[];
  /** Every joined label, so that one look rules most places out. */
  letters: string;
}

export function entriesFor(places: readonly Fields[]): Entry[] {
  // A few passes over one long text beat thousands over short ones.
  const lines = fold(places.flat(2).join('\n')).split('\n');
  let line = 0;
  return places.map((fields) => {
    const labels: Label[] = [];
    let letters = '';
    fields.forEach((texts, field) => {
      for (const end = line + texts.length; line < end; line++) {
        const words = lines[line]!.trim().split(' ');
        const weights = words.map(weightOf);
        const joined = words.join('');
        labels.push({ field, words, weights, topWeight: Math.max(...weights), joined });
        letters += `${joined} `;
      }
    });
    return { labels, letters };
  });
}
