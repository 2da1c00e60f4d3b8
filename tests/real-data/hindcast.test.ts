import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const folder = join(process.env.REFERENCE_DATA, 'hindcast');
const output = execFileSync(process.execPath, ['scripts/hindcast.ts', folder], { encoding: 'utf8' });
const [, scores, , seenNearby, , lowerNearby] = output
  .trim()
  .split('\n\n')
  .map((part) =>
    part
      .split('\n')
      .slice(1)
      .map((line) => line.split(/ {2,}/)),
  );

// Every expected figure was calculated apart from the product, the sampled ones from other random draws.

test('the product’s scoring gives the known figures', () => {
  expect(output).toContain('3734 beach-days, 163 with Pelagia.');
  expect(scores.slice(0, 4).map((row) => row.map((cell) => cell.replace(/ of \d+/, '')))).toEqual([
    ['Pelagia', 'Pelagia', '0.740', '0.9%', '4.2%', '10.9%'],
    ['Any species', 'Any species', '0.714', '1.4%', '23.5%', '45.2%'],
    ['Any species', 'Pelagia', '0.671', '0.2%', '3.3%', '6.8%'],
    ['None', 'Pelagia', '0.579', '3.0%', '5.3%', 'no such day'],
  ]);
  expect([scores[4][2], seenNearby[0][2], seenNearby[3][2]]).toEqual(['0.532', '0.532', '0.859']);
});

const largestGap = (cells, figures) =>
  Math.max(...figures.map((known, index) => Math.abs(parseFloat(cells[index]) - known)));

test.each([
  ['10%', 0.8, [50, 9]],
  ['30%', 0.86, [45, 3]],
  ['100%', 0.859, [40, 2]],
])('seen nearby gives the known figures with %s reported', (share, knownAuc, knownRates) => {
  const [, , auc, ...rates] = seenNearby.find(([reported]) => reported === share);
  expect(largestGap([auc], [knownAuc])).toBeLessThan(0.015);
  expect(largestGap(rates, knownRates)).toBeLessThan(1);
});

test('lower nearby gives the known figures', () => {
  expect(largestGap(lowerNearby[0].slice(3), [25, 22, 6])).toBeLessThan(1.5);
});

test('the docs give the same figures', () => {
  const page = readFileSync('docs/forecast.md', 'utf8').replace(/ +/g, ' ');
  for (const row of [...scores, ...seenNearby, ...lowerNearby])
    expect(page).toContain(`| ${row.join(' | ')} |`);
});
