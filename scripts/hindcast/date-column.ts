import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import * as v from 'valibot';

import type { IsoDate } from '../../src/config/model.ts';
import { addDays } from '../../src/utils/time/calendar.ts';
import type { Column } from './columns.ts';

const withEitherYear = (...forms: string[]): string[] =>
  forms.flatMap((form) => [`${form}yyyy`, `${form}yy`]);

/** Forms that mean one thing everywhere. Wherever dates are written with points, the day comes before the month. */
const CLEAR = [
  ...['yyyy-M-d', 'yyyy/M/d', 'yyyy.M.d', 'yyyyMMdd'],
  ...withEitherYear('d.M.', 'd MMMM ', 'd-MMMM-', 'MMMM d, '),
];
const DAY_FIRST = [...CLEAR, ...withEitherYear('d/M/', 'd-M-')];
const MONTH_FIRST = [...CLEAR, ...withEitherYear('M/d/', 'M-d-')];

/** What spreadsheets and data frames add to a date. Any other time could lie on another date in Spain. */
const MIDNIGHT = /[ T]0?0:00(:00(\.0+)?)?(Z|[+-]\d\d:?\d\d)?$/;
/** Two-digit years are read as the nearest to this one. */
const REFERENCE = new Date(2020, 0);
/** A spreadsheet's date that has lost its format is saved as the number of days since this one. */
const SERIAL_ZERO = '1899-12-30';

function dateIn(cell: string, forms: readonly string[]): IsoDate | undefined {
  if (/^\d{5}$/.test(cell)) return addDays(SERIAL_ZERO, Number(cell));
  const found = forms
    .map((form) => parse(cell.replace(MIDNIGHT, ''), form, REFERENCE))
    .find((parsed) => parsed.getFullYear() >= 1900 && parsed.getFullYear() < 2100);
  return found && lightFormat(found, 'yyyy-MM-dd');
}

/** The whole column settles whether 02/07/2023 is in July: it does if it also holds, say, 31/07/2023. */
export const date: Column<IsoDate> = (cells) => {
  const readings = [DAY_FIRST, MONTH_FIRST].map(
    (forms) => new Map([...new Set(cells)].map((cell) => [cell, dateIn(cell, forms)])),
  );
  const isDate = (cell: string) => readings.some((reading) => reading.get(cell));
  const fitting = readings.filter((reading) => cells.every((cell) => reading.get(cell) || !isDate(cell)));
  const possible = fitting.length > 0 ? fitting : readings;
  return v.pipe(
    v.string(),
    v.check(isDate, 'a date such as 2023-07-31'),
    v.check(
      (cell) => new Set(possible.map((reading) => reading.get(cell))).size === 1,
      'a date such as 2023-07-31, since the column does not settle whether the day or the month comes first',
    ),
    v.transform((cell) => possible[0]!.get(cell)!),
  );
};
