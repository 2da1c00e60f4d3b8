import { WORD_BREAKS } from '../../config/locales/word-breaks.ts';

const UNITS =
  'km/h|km|cm|m|°C|h|min|Min|Std|[Mm]inut\\w*|hours?|Stunden?|hor[ae]s?|days?|Tag\\w*|d[ií][ae]s?';
const OUT_OF = '(?:of|von|de) \\d+';

/** A number or a range with its unit, or "3 of 4". The one group makes `split` keep it. */
export const MEASURE = new RegExp(`(\\d[\\d.,–]* (?:${UNITS}|${OUT_OF}))(?![A-Za-zÀ-ÿ])`, 'g');

/** So many letters fit the narrowest column of a small phone at twice the text size. */
export const MAX_UNBROKEN_LETTERS = 10;
const LONG_WORD = new RegExp(`[A-Za-zÀ-ÿ]{${MAX_UNBROKEN_LETTERS + 1},}`, 'g');
const MIN_PART_LETTERS = 2;
const SOFT_HYPHEN = '\u00AD';

const PATTERNS = WORD_BREAKS.map((pattern) => ({
  letters: pattern.replace('-', ''),
  at: pattern.indexOf('-'),
}));

function hyphenateWord(word: string): string {
  const lowerCase = word.toLowerCase();
  const breaks = PATTERNS.filter(({ letters }) => lowerCase.includes(letters))
    .map(({ letters, at }) => lowerCase.indexOf(letters) + at)
    .filter((index) => index >= MIN_PART_LETTERS && index <= word.length - MIN_PART_LETTERS);
  return [...word].map((letter, index) => (breaks.includes(index) ? SOFT_HYPHEN + letter : letter)).join('');
}

/** Marks where long words may break. Neither iOS nor every browser has a dictionary to do it. */
export function hyphenate(text: string): string {
  return text.replace(LONG_WORD, hyphenateWord);
}
