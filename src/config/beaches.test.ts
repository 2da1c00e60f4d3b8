import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { haversineKm, KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../utils/geo/distance.ts';
import { nearestBeaches } from '../utils/geo/nearest-beaches.ts';
import { kmBetweenBeaches, kmToBeach } from '../utils/shore.ts';
import { BEACH_BY_ID, BEACHES, currentBeachId, RETIRED_BEACH_IDS } from './beaches.ts';
import { CELLS } from './cells.ts';
import { COASTS, LANGUAGES } from './model.ts';
import { OUTLINE } from './outline.ts';
import { MAP_TOWNS, PLACES } from './places.ts';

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

  test('stand in name order', () => {
    const names = BEACHES.map((beach) => beach.name);
    expect(names).toEqual(names.toSorted(new Intl.Collator('ca', { ignorePunctuation: true }).compare));
  });

  test('answer to a retired id, which no beach takes again', () => {
    expect(['cala-nau', 'cala-sa-nau', 'nowhere'].map(currentBeachId)).toEqual([
      'cala-millor',
      'cala-sa-nau',
      'nowhere',
    ]);
    for (const ids of RETIRED_BEACH_IDS) expect(ids.map((id) => BEACH_BY_ID.has(id))).toEqual([false, true]);
  });

  test.each([
    ['Cala Nau', ['cala-millor']],
    ['Cala Egos', ['cala-egos', 'cala-egos-santanyi']],
  ])('that go by %s are %j', (called, ids) => {
    expect(idsWhere(({ name, aliases }) => [name, ...aliases].includes(called))).toEqual(ids);
  });

  test.each([
    ['cala-millor', 'SAND', 1750, 'EASY'],
    ['cala-egos-santanyi', 'SAND', 20, 'EASY'],
    ['coll-baix', 'MIXED', 220, 'HARD'],
    ['calo-des-homos-morts', undefined, undefined, undefined],
  ])('give of %s what the ministry’s guide does: %s, %s m, %s', (id, ...facts) => {
    const { surface, lengthM, access } = BEACH_BY_ID.get(id);
    expect([surface, lengthM, access]).toEqual(facts);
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

describe('the shores', () => {
  test('are 40, and each passes its beach’s point', () => {
    expect(idsWhere((beach) => beach.shore)).toHaveLength(40);
    expect(idsWhere((beach) => kmToBeach(beach, beach) > 0.025)).toEqual([]);
    expect(idsWhere((beach) => nearestBeaches(beach)[0].beach !== beach)).toEqual([]);
  });

  test('put someone at the far end of Platja de Palma on that beach', () => {
    const [{ beach, km }] = nearestBeaches({ lat: 39.5289, lon: 2.7294 });
    expect([beach.id, km]).toEqual(['platja-de-palma', expect.closeTo(0, 1)]);
  });

  test('leave no gap along the Bay of Alcúdia', () => {
    const ids = ['can-picafort', 'es-comu', 'platja-de-muro', 'platja-dels-francesos', 'platja-d-alcudia'];
    const strand = ids.map((id) => BEACH_BY_ID.get(id));
    expect(strand.slice(1).map((beach, index) => kmBetweenBeaches(strand[index], beach))).toEqual([
      0, 0, 0, 0,
    ]);
  });
});

describe('the cells', () => {
  test('fit in one provider request, and each serves a beach', () => {
    expect(CELLS.length).toBeLessThanOrEqual(100);
    expect(CELLS.map((cell) => cell.id).sort()).toEqual(
      [...new Set(BEACHES.map((beach) => beach.cellId))].sort(),
    );
  });

  test('are named after their positions, so that a saved forecast is never taken for another place', () => {
    const idAt = ({ lat, lon }) => `c${lat.toFixed(2).slice(1)}${lon.toFixed(2)}`.replaceAll('.', '');
    expect(CELLS.map((cell) => cell.id)).toEqual(CELLS.map(idAt));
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

test('each place has a name of its own, and the map’s towns lie on land', () => {
  expect(new Set(PLACES.map((place) => place.name)).size).toBe(PLACES.length);
  expect(MAP_TOWNS.filter(isLand)).toHaveLength(10);
});

test('the outline is closed', () => {
  for (const ring of OUTLINE) expect(ring.at(-1)).toEqual(ring[0]);
});

test('the data that the first screen needs is light', () => {
  const files = ['beaches', 'outline', 'places'].map((name) => readFileSync(`src/config/data/${name}.json`));
  expect(gzipSync(Buffer.concat(files)).length).toBeLessThan(20_000);
});
