import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const folder = join(process.env.REFERENCE_DATA, 'hindcast');
const output = execFileSync(process.execPath, ['scripts/hindcast.ts', folder], { encoding: 'utf8' });
const rows = output
  .trim()
  .split('\n')
  .slice(4)
  .map((line) => line.split(/ {2,}/));

test('the product’s scoring gives the figures that were calculated apart from it', () => {
  expect(output).toContain('3734 beach-days, 163 with Pelagia.');
  expect(rows.map((row) => row.map((cell) => cell.replace(/ of \d+/, '')))).toEqual([
    ['Pelagia', 'Pelagia', '0.740', '0.9%', '4.2%', '10.9%'],
    ['Any species', 'Any species', '0.714', '1.4%', '23.5%', '45.2%'],
    ['Any species', 'Pelagia', '0.671', '0.2%', '3.3%', '6.8%'],
    ['None', 'Pelagia', '0.579', '3.0%', '5.3%', 'no such day'],
  ]);
});

test('the docs give the same figures', () => {
  const page = readFileSync('docs/forecast.md', 'utf8').replace(/ +/g, ' ');
  for (const row of rows) expect(page).toContain(`| ${row.join(' | ')} |`);
});
