import { gzipSync } from 'node:zlib';

import { haversineKm, KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../utils/geo/distance.ts';
import { BEACH_BY_ID, BEACHES } from './beaches.ts';
import { CELLS } from './cells.ts';
import { COASTS, LANGUAGES } from './model.ts';
import { OUTLINE } from './outline.ts';

const idsWhere = (matches) => BEACHES.filter(matches).map((beach) => beach.id);
const cellOf = (beach) => CELLS.find((cell) => cell.id === beach.cellId);
const isLand = ({ lat, lon }) =>
  OUTLINE.some(
    (ring) =>
      ring.slice(1).filter(([x, y], index) => {
        const [lastX, lastY] = ring[index];
        return y > lat !== lastY > lat && lon < x + ((lat - y) * (lastX - x)) / (lastY - y);
      }).length % 2,
  );
const outToSea = ({ lat, lon, facingDeg }, km) => ({
  lat: lat + (km * Math.cos(facingDeg * RADIANS_PER_DEGREE)) / KM_PER_DEGREE,
  lon:
    lon +
    (km * Math.sin(facingDeg * RADIANS_PER_DEGREE)) / KM_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE),
});

describe('the beaches', () => {
  test('are 231, each with a slug of its own', () => {
    expect(BEACHES).toHaveLength(231);
    expect(BEACH_BY_ID.size).toBe(231);
    expect(idsWhere(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  test.each(LANGUAGES)('never look the same in a list in %s', (language) => {
    const rows = BEACHES.map((beach) => `${beach.localNames[language] ?? beach.name}, ${beach.municipality}`);
    expect(rows.filter((row, index) => rows.indexOf(row) !== index)).toEqual([]);
  });

  test('have tidy names', () => {
    const names = BEACHES.flatMap((beach) => [
      beach.name,
      ...Object.values(beach.localNames),
      ...beach.aliases,
    ]);
    expect(names.filter((name) => !/^\p{Lu}[\p{L}’()]*( [\p{L}’()]+)*$/u.test(name))).toEqual([]);
  });

  test('face a whole bearing, with water ahead', () => {
    expect(
      idsWhere(({ facingDeg }) => !Number.isInteger(facingDeg) || facingDeg < 0 || facingDeg > 359),
    ).toEqual([]);
    // The outline closes the narrowest coves, so the water may only begin at their mouth.
    expect(idsWhere((beach) => [0.1, 0.2, 0.4].every((km) => isLand(outToSea(beach, km))))).toEqual([]);
  });

  test.each([
    ['NORTH', 'cala-castell', 'es-comu'],
    ['NORTH_EAST', 'can-picafort', 'cala-lliteras'],
    ['EAST', 'cala-gat', 's-amarador'],
    ['SOUTH', 'cala-santanyi', 'cala-beltran'],
    ['PALMA_BAY', 'calo-de-ses-lleonardes', 'portals-vells'],
    ['SOUTH_WEST', 'caleta-del-toro', 'cala-en-basset'],
    ['WEST', 'can-pruaga', 'torrent-de-pareis'],
  ])('of the %s coast run from %s to %s', (coast, ...ends) => {
    expect(ends.map((id) => BEACH_BY_ID.get(id).coast)).toEqual([coast, coast]);
  });

  test('lie on the seven coasts', () => {
    expect(new Set(BEACHES.map((beach) => beach.coast))).toEqual(new Set(COASTS));
  });
});

describe('the cells', () => {
  test('fit in one provider request, and each serves a beach', () => {
    expect(CELLS.length).toBeLessThanOrEqual(100);
    expect(CELLS.map((cell) => cell.id).sort()).toEqual(
      [...new Set(BEACHES.map((beach) => beach.cellId))].sort(),
    );
  });

  test('lie at sea, within 6 km of their beaches', () => {
    expect(CELLS.filter(isLand)).toEqual([]);
    expect(idsWhere((beach) => haversineKm(beach, cellOf(beach)) > 6)).toEqual([]);
  });

  test.each([
    ['Formentor', 'cala-figuera', 'cala-murta'],
    ['Cap des Pinar', 'coll-baix', 'caleta-des-capellans'],
    ['Punta de Capdepera', 'cala-lliteras', 'cala-gat'],
    ['Cap de ses Salines', 'es-caragol', 'cala-marmols'],
    ['Cap de Cala Figuera', 'portals-vells', 'caleta-del-toro'],
  ])('differ on the two sides of %s', (_headland, oneSide, otherSide) => {
    expect(BEACH_BY_ID.get(oneSide).cellId).not.toBe(BEACH_BY_ID.get(otherSide).cellId);
  });
});

test('the outline is closed and light', () => {
  for (const ring of OUTLINE) expect(ring.at(-1)).toEqual(ring[0]);
  expect(gzipSync(JSON.stringify(OUTLINE)).length).toBeLessThan(12_000);
});
