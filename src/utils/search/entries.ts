import type { Beach } from '../../config/model.ts';
import { ARTICLES, BEACH_WORDS, fold } from './words.ts';

/** One way to refer to a beach, such as "Platja d’Alcúdia". */
export interface Label {
  /** 0 for a name, 1 for an alias, 2 for the municipality. */
  field: number;
  /** " platja d alcudia " */
  spaced: string;
  /** "platjadalcudia", which makes it no matter where the typed spaces fall. */
  joined: string;
  /** "alcudia" */
  core: string;
}

export interface Entry {
  beach: Beach;
  labels: Label[];
  /** Every joined label, so that one look rules most beaches out. */
  letters: string;
}

export function entriesFor(beaches: readonly Beach[]): Entry[] {
  const textsByField = beaches.map((beach) => [
    [beach.name, ...Object.values(beach.localNames)],
    beach.aliases,
    [beach.municipality],
  ]);

  // The first keystroke waits for this, and a few passes over one long text beat thousands over short ones.
  const text = fold(` ${textsByField.flat(2).join(' \n ')} `);
  const optionalWords = new RegExp(` (?:${[...BEACH_WORDS, ...ARTICLES].join('|')})(?= )| `, 'g');
  const spaced = text.split('\n');
  const joined = text.replaceAll(' ', '').split('\n');
  const core = text.replace(optionalWords, '').split('\n');

  let line = 0;
  return beaches.map((beach, index) => {
    const firstLine = line;
    const labels: Label[] = [];
    textsByField[index]!.forEach((texts, field) => {
      for (const end = line + texts.length; line < end; line++) {
        labels.push({ field, spaced: spaced[line]!, joined: joined[line]!, core: core[line]! });
      }
    });
    return { beach, labels, letters: joined.slice(firstLine, line).join(' ') };
  });
}
