import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { parse, type Info } from 'csv-parse/sync';
import * as v from 'valibot';

import type { Column } from './columns.ts';

/** Spreadsheets that write decimal commas separate by semicolons. */
const DELIMITERS = [',', ';', '\t', '|'];

const plainName = (heading: string): string => heading.toLowerCase().replace(/[^a-z0-9]/g, '');

/** The line that names most of the columns, and what parts them. A title or `sep=;` may stand above it. */
function findHeader(
  lines: readonly string[],
  names: readonly string[],
): { above: number; delimiter: string } {
  let best = { above: 0, delimiter: ',', named: 0 };
  for (let above = 0; above < lines.length && best.named < names.length; above++) {
    for (const delimiter of DELIMITERS) {
      const headings = lines[above]!.split(delimiter).map(plainName);
      const named = names.filter((name) => headings.includes(plainName(name))).length;
      if (named > best.named) best = { above, delimiter, named };
    }
  }
  return best;
}

/** The header and all below it. */
function recordsOf(file: string, names: readonly string[]): { record: string[]; info: Info }[] {
  const lines = readFileSync(file, 'utf8').split(/\r\n|\n|\r/);
  const { above, delimiter } = findHeader(lines, names);
  try {
    // The lines above are emptied and not cut, so that messages give the file's own line numbers.
    return parse(lines.fill('', 0, above).join('\n'), {
      bom: true,
      delimiter,
      info: true,
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    }) as never;
  } catch (error) {
    throw new Error(`${basename(file)}: ${(error as Error).message}`);
  }
}

/** The rows of a CSV file. No two may agree in all of the `unique` columns. */
export function readTable<Row>(
  file: string,
  columns: { [Name in keyof Row]: Column<Row[Name]> },
  unique: (keyof NoInfer<Row> & string)[],
): Row[] {
  const names = Object.keys(columns) as (keyof Row & string)[];
  const [first, ...records] = recordsOf(file, names);
  const header = (first?.record ?? []).map(plainName);
  const unclear = names.filter((name) => header.filter((found) => found === plainName(name)).length !== 1);
  if (unclear.length > 0) {
    throw new Error(
      `${basename(file)}: one line must name each of these columns once: ${unclear.join(', ')}. ` +
        'Save the file as CSV in UTF-8.',
    );
  }

  const readers = names.map((name) => {
    const place = header.indexOf(plainName(name));
    const cells = records.map(({ record }) => (record[place] ?? '').trim());
    return { name, cells, schema: columns[name](cells) };
  });
  const lineOfKey = new Map<string, number>();
  return records.map(({ record, info }, index) => {
    const fault = (problem: string) => new Error(`${basename(file)}, line ${info.lines}: ${problem}.`);
    if (record.length !== header.length)
      throw fault(`${record.length} values under ${header.length} column names`);

    const row = {} as Row;
    for (const { name, cells, schema } of readers) {
      const result = v.safeParse(schema, cells[index]);
      if (!result.success) throw fault(`${name} is "${cells[index]}", expected ${result.issues[0].message}`);
      row[name] = result.output;
    }

    const key = unique.map((name) => `${name} ${row[name]}`).join(' and ');
    if (lineOfKey.has(key)) throw fault(`${key} is already on line ${lineOfKey.get(key)}`);
    lineOfKey.set(key, info.lines);
    return row;
  });
}
