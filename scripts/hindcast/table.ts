import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { parse, type Info } from 'csv-parse/sync';
import * as v from 'valibot';

/** Data frames write the id 3 as 3.0. */
export const identifier = v.pipe(
  v.string(),
  v.nonEmpty('an id'),
  v.transform((cell) => cell.replace(/^(\d+)[.,]0$/, '$1')),
);

export const date = v.pipe(
  v.string(),
  v.check(
    (cell) => new Date(`${cell}T00:00Z`).toJSON()?.slice(0, 10) === cell,
    'a date written like 2023-07-31',
  ),
);

export function number(min: number, max: number): v.GenericSchema<string, number> {
  const expected = `a number from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.regex(/^[+-]?\d*[.,]?\d+(e[+-]?\d+)?$/i, expected),
    v.transform((cell) => Number(cell.replace(',', '.'))),
    v.minValue(min, expected),
    v.maxValue(max, expected),
  );
}

/** An empty cell is missing, never zero. */
export function orMissing(schema: v.GenericSchema<string, number>): v.GenericSchema<string, number | null> {
  return v.pipe(
    v.string(),
    v.transform((cell) => cell || null),
    v.nullable(schema),
  );
}

function recordsOf(file: string): { record: string[]; info: Info }[] {
  const content = readFileSync(file, 'utf8');
  try {
    return parse(content, {
      bom: true,
      // Spreadsheets that write decimal commas separate by semicolons.
      delimiter: [';', '\t'].find((mark) => content.split('\n', 1)[0]!.includes(mark)) ?? ',',
      record_delimiter: ['\r\n', '\n', '\r'],
      info: true,
      trim: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
    }) as never;
  } catch (error) {
    throw new Error(`${basename(file)}: ${(error as Error).message}`);
  }
}

/** The rows of a CSV file. No two may agree in all of the `unique` columns. */
export function readTable<Columns extends v.ObjectEntries>(
  file: string,
  columns: Columns,
  unique: (keyof Columns & string)[],
): v.InferOutput<v.ObjectSchema<Columns, undefined>>[] {
  const [first, ...records] = recordsOf(file);
  const header = (first?.record ?? []).map((name) => name.toLowerCase().replace(/[ -]/g, '_'));
  const unclear = Object.keys(columns).filter(
    (name) => header.filter((found) => found === name).length !== 1,
  );
  if (unclear.length > 0) {
    throw new Error(
      `${basename(file)}: the first line must name each of these columns once: ${unclear.join(', ')}. ` +
        'Save the file as CSV in UTF-8, with nothing above the column names.',
    );
  }

  const schema = v.object(columns);
  const lineOfKey = new Map<string, number>();
  return records.map(({ record, info }) => {
    const fault = (problem: string) => new Error(`${basename(file)}, line ${info.lines}: ${problem}.`);
    if (record.length !== header.length)
      throw fault(`${record.length} values under ${header.length} column names`);

    const cells = Object.fromEntries(header.map((name, index) => [name, record[index]!.trim()]));
    const result = v.safeParse(schema, cells);
    if (!result.success) {
      const column = v.getDotPath(result.issues[0])!;
      throw fault(`${column} is "${cells[column]}", expected ${result.issues[0].message}`);
    }

    const key = unique
      .map((name) => `${name} ${(result.output as Record<string, unknown>)[name]}`)
      .join(' and ');
    if (lineOfKey.has(key)) throw fault(`${key} is already on line ${lineOfKey.get(key)}`);
    lineOfKey.set(key, info.lines);
    return result.output;
  });
}
