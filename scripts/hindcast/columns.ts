import * as v from 'valibot';

/** Given all of a column's cells, how to read one of them. A schema's message says what was expected. */
export type Column<Value> = (cells: readonly string[]) => v.GenericSchema<string, Value>;

/** How spreadsheets, data frames and databases write a missing value. */
const MISSING = /^(|-|na|nan|#?n\/a|null|none)$/i;

/** Data frames write the id 3 as 3.0. */
export const identifier: Column<string> = () =>
  v.pipe(
    v.string(),
    v.nonEmpty('an id'),
    v.transform((cell) => cell.replace(/^(\d+)[.,]0+$/, '$1')),
  );

export function number(min: number, max: number): Column<number> {
  const expected = `a number from ${min} to ${max}`;
  return () =>
    v.pipe(
      v.string(),
      v.regex(/^[+-]?\d*[.,]?\d+(e[+-]?\d+)?$/i, expected),
      v.transform((cell) => Number(cell.replace(',', '.'))),
      v.minValue(min, expected),
      v.maxValue(max, expected),
    );
}

/** An empty cell is missing, never zero. */
export function orMissing(column: Column<number>): Column<number | null> {
  return (cells) =>
    v.pipe(
      v.string(),
      v.transform((cell) => (MISSING.test(cell) ? null : cell)),
      v.nullable(column(cells)),
    );
}
