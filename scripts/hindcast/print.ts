export const NO_SUCH_DAY = 'no such day';

const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** The mean and standard deviation of the samples in which the figure exists. */
export function figure(samples: readonly number[], decimals: number, unit = ''): string {
  const values = samples.filter((value) => !Number.isNaN(value));
  if (values.length === 0) return NO_SUCH_DAY;
  const middle = mean(values);
  const spread = Math.sqrt(mean(values.map((value) => (value - middle) ** 2))).toFixed(decimals);
  return middle.toFixed(decimals) + unit + (Number(spread) > 0 ? ` ± ${spread}` : '');
}

export const percent = (shares: readonly number[]): string =>
  figure(
    shares.map((share) => 100 * share),
    1,
    '%',
  );

export function aligned(table: readonly (readonly string[])[]): string {
  const widthOf = (column: number) => Math.max(...table.map((row) => row[column]!.length));
  return table
    .map((row) => row.map((cell, column) => cell.padEnd(widthOf(column))))
    .map((row) => row.join('  ').trimEnd())
    .join('\n');
}
