import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { hindcastReport } from './report.ts';

// Made up. "east" and "west" share a spot, so a sighting at one adds 23 points at both on the next day.
const FILES = {
  'beaches.csv':
    'beach_id,lat,lon,facing_deg\neast,41.38,2.19,90\nwest,41.38,2.19,270\nfar,42.4,3.1,90\nblank,,,\n',
  'wind-2023.csv': 'date,gust_kmh,wind_from_deg\n2023-07-01,22.5,90\n2023-07-02,22.5,90\n2023-07-31,,90\n',
  'beach-days-2023.csv': [
    'date,beach_id,level,pelagia',
    '2023-07-01,east,1,1',
    '2023-07-01,west,0,0',
    '2023-07-01,far,1,1',
    '2023-07-01,blank,1,1',
    '2023-07-02,east,2,2',
    '2023-07-02,west,1,0',
    '2023-07-31,east,0,0',
  ].join('\n'),
};

function reportFor(change = (content) => content, files = FILES) {
  const folder = mkdtempSync(join(tmpdir(), 'hindcast-'));
  try {
    for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), change(content));
    return hindcastReport(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** The rows of the score's table, seen nearby's and lower nearby's. */
const tablesOf = (report) =>
  report
    .split('\n\n')
    .filter((_part, index) => index % 2 === 1)
    .map((table) =>
      table
        .split('\n')
        .slice(1)
        .map((line) => line.split(/ {2,}/)),
    );

const CLEAN = reportFor();

test('scores the beach-days that have a bearing and wind, from earlier sightings only', () => {
  expect(CLEAN).toMatch(/^4 beach-days, 2 with Pelagia/);
  // The scores are 42 (east) and 20 (west), then with the sighting 65 and 43.
  expect(tablesOf(CLEAN)[0]).toEqual([
    ['Pelagia', 'Pelagia', '0.750', '0.0% of 1', '50.0% of 2', '100.0% of 1'],
    ['Any species', 'Any species', '1.000', '0.0% of 1', '100.0% of 2', '100.0% of 1'],
    ['Any species', 'Pelagia', '0.750', '0.0% of 1', '50.0% of 2', '100.0% of 1'],
    ['None', 'Pelagia', '1.000', '0.0% of 2', '100.0% of 2', 'no such day'],
    ['None', 'Any species', '0.833', '50.0% of 2', '100.0% of 2', 'no such day'],
  ]);
});

describe('with jellyfish that linger in one bay, and a clear beach 5 km off', () => {
  const [, seenNearby, lowerNearby] = tablesOf(
    reportFor(undefined, {
      ...FILES,
      'beaches.csv': `${FILES['beaches.csv']}clear,41.425,2.19,270`,
      'beach-days-2023.csv': `${FILES['beach-days-2023.csv']}\n2023-07-02,clear,0,0`,
    }),
  );

  test('a report marks the bay from the next day on', () => {
    expect(seenNearby).toContainEqual(['0%', 'Any species', '0.833', 'no such day', '33.3%']);
    expect(seenNearby).toContainEqual(['100%', 'Any species', '1.000', '100.0%', '0.0%']);
  });

  test('the offered beach beats the nearest Low one, which beats staying', () => {
    const [staying, nearestLow, offered] = lowerNearby[0].slice(3).map(parseFloat);
    expect(staying).toBe(100);
    expect(nearestLow).toBeLessThan(staying);
    expect(offered).toBeLessThan(nearestLow);
  });
});

test.each([
  ['semicolons and decimal commas', (content) => content.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', (content) => content.replaceAll(',', '\t')],
  ['a byte order mark and Windows line ends', (content) => `\ufeff${content.replaceAll('\n', '\r\n')}`],
  ['empty rows and stray spaces', (content) => content.replaceAll(',', ' , ').replaceAll('\n', '\n,,\n\n')],
  ['capitals in the column names', (content) => content.replace(/.*/, (header) => header.toUpperCase())],
  ['a title above the column names', (content) => `"Summer" 2023; by date, beach\n\n${content}`],
  ['a sep= line', (content) => `sep=;\r\n${content.replaceAll(',', ';')}`],
  ['NA for a missing value', (content) => content.replace(',,90', ',NA,90')],
  [
    'the rows in another order',
    (content) => content.replace(/(?<=\n)[^]*/, (rows) => rows.split('\n').reverse().join('\n')),
  ],
])('reads files with %s', (_form, change) => {
  expect(reportFor(change)).toBe(CLEAN);
});

const withDatesAs = (form) => (content) => content.replace(/2023-07-(\d\d)/g, form);

test.each([
  '$1.07.2023',
  '$1.7.23',
  '2023/07/$1',
  '202307$1',
  '$1/07/2023',
  '7/$1/23',
  '$1-Jul-23',
  '"July $1, 2023"',
  '2023-07-$1 00:00:00',
])('reads dates written as %s', (form) => {
  expect(reportFor(withDatesAs(form))).toBe(CLEAN);
});

test('reads a spreadsheet’s day number as the same date as the other files’', () => {
  expect(reportFor((content) => content.replace('2023-07-02,22.5', '45109,22.5'))).toBe(CLEAN);
});

test.each([
  [
    '2023-07-02,22.5',
    '02/07/2023,22.5',
    /wind-2023.csv, line 3: date is "02.07.2023".*whether the day or the month comes first/,
  ],
  [/2023-07-01(,22[^]*)2023-07-31/, '07/30/2023$1 31/07/2023', /line 2.*whether the day or the month/],
  [/(date,gust.*\n.*),22.5/, 'Wind\n\n$1,calm', 'line 4: gust_kmh is "calm"'],
  ['2023-07-02,22.5', '2023-06-31,22.5', 'line 3: date is "2023-06-31"'],
  ['22.5,90', '22,5,90', 'wind-2023.csv, line 2: 4 values under 3 column names'],
  ['22.5,90', '-999,90', 'line 2: gust_kmh is "-999", expected a number from 0 to 400'],
  ['west,0,0', 'west,,0', 'line 3: level is ""'],
  ['01,west', '01,east', 'line 3: date 2023-07-01 and beach_id east is already on line 2'],
  ['01,west', '01,north', 'beach_id north is not in beaches.csv'],
  ['facing_deg', 'facing', 'beaches.csv: one line must name each of these columns once: facing_deg'],
  [/41\.38/g, '39.5', 'No beach-day can be scored'],
])('%s written as %s stops with the cause', (clean, faulty, message) => {
  expect(() => reportFor((content) => content.replace(clean, faulty))).toThrow(message);
});
