import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { shoreOf } from '../../scripts/beaches/island.ts';
import { segmentsOf, toPoint, toSpot, travel } from '../../scripts/beaches/plane.ts';
import { clearanceM, isLand, nearestSegment, openWaterM, wadeIn } from '../../scripts/beaches/shore.ts';
import { readLand, readRecords } from '../../scripts/beaches/sources.ts';
import { BEACHES } from '../../src/config/beaches.ts';
import { CELLS } from '../../src/config/cells.ts';
import { OUTLINE } from '../../src/config/outline.ts';
import { kmToBeach } from '../../src/utils/shore.ts';

const FOLDER = join(process.env.REFERENCE_DATA, 'island');
const shore = shoreOf(readLand(FOLDER));

test('the bundled files are what the sources give', () => {
  // Inside Jest's sandbox this arithmetic takes ten times as long.
  const program = `import { deriveIsland } from './scripts/beaches/island.ts';
    console.log(JSON.stringify(deriveIsland(process.argv[1])));`;
  const output = execFileSync(process.execPath, ['--input-type=module', '-e', program, FOLDER], {
    encoding: 'utf8',
  });
  const island = JSON.parse(output);
  for (const name of ['beaches', 'cells', 'outline', 'places', 'sketches']) {
    expect(JSON.parse(readFileSync(`src/config/data/${name}.json`, 'utf8'))).toEqual(island[name]);
  }
});

test('every bearing leads out over water, bar the bends of three coves', () => {
  const blocked = BEACHES.filter(
    (beach) => openWaterM(shore, wadeIn(shore, toSpot(beach)), beach.facingDeg, 150) < 150,
  );
  expect(blocked.map((beach) => beach.id).sort()).toEqual([
    'cala-s-almunia',
    'cala-sa-nau',
    'calo-d-en-monjo',
  ]);
  for (const cove of blocked) expect(isLand(shore, travel(toSpot(cove), cove.facingDeg, 1000))).toBe(false);
});

test('every cell lies at least 1.5 km out at sea', () => {
  const inshore = CELLS.filter(
    (cell) => isLand(shore, toSpot(cell)) || clearanceM(shore, toSpot(cell)) < 1500,
  );
  expect(inshore).toEqual([]);
});

test('every pin sits on the drawn shore', () => {
  const drawn = segmentsOf(OUTLINE[0].map(([lon, lat]) => toSpot({ lon, lat })));
  expect(BEACHES.filter((beach) => clearanceM(drawn, toSpot(beach)) > 60)).toEqual([]);
});

describe('a long beach’s shore', () => {
  const records = readRecords(FOLDER);
  const long = BEACHES.filter((beach) => beach.shore);

  test('never strays 30 m from the coast', () => {
    const middles = long
      .flatMap((beach) => segmentsOf(beach.shore.map(toSpot)))
      .map(({ from, to }) => ({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }));
    expect(Math.max(...middles.map((spot) => clearanceM(shore, spot)))).toBeLessThan(30);
  });

  test('is well within a report’s range of all the coast between its ends, piers included', () => {
    const km = long.flatMap((beach) =>
      shore
        .slice(...records.get(beach.id).ends.map((end) => shore.indexOf(nearestSegment(shore, end))))
        .map(({ to }) => kmToBeach(beach, toPoint(to, 6))),
    );
    expect(km.length).toBeGreaterThan(1000);
    expect(Math.max(...km)).toBeLessThan(0.3);
  });
});
