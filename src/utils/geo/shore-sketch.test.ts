import { BEACH_BY_ID, BEACHES } from '../../config/beaches.ts';
import { haversineKm, RADIANS_PER_DEGREE } from './distance.ts';
import { shoreSketchOf } from './shore-sketch.ts';

const idsWhere = (matches) =>
  BEACHES.filter((beach) => matches(shoreSketchOf(beach.id), beach)).map((beach) => beach.id);

function isLandToward({ land, spot, widthM }, bearingDeg, metres) {
  const x = spot[0] + (Math.sin(bearingDeg * RADIANS_PER_DEGREE) * metres) / widthM;
  const y = spot[1] - (Math.cos(bearingDeg * RADIANS_PER_DEGREE) * metres) / widthM;
  const crossings = land.flatMap((corners) =>
    corners.filter(([toX, toY], index) => {
      const [fromX, fromY] = corners.at(index - 1);
      return fromY > y !== toY > y && x < fromX + ((y - fromY) * (toX - fromX)) / (toY - fromY);
    }),
  );
  return crossings.length % 2 === 1;
}

test('every beach lies inside its square', () => {
  expect(idsWhere(({ beach, spot }) => [...beach, spot].flat().some((at) => at < 0.04 || at > 0.96))).toEqual(
    [],
  );
});

test('every beach has water where it faces, and land close by', () => {
  expect(
    idsWhere((sketch, { facingDeg }) =>
      [40, 80, 400].every((metres) => isLandToward(sketch, facingDeg, metres)),
    ),
  ).toEqual([]);
  expect(
    idsWhere(
      (sketch, { facingDeg }) =>
        ![90, 180, 270].some((turnDeg) => isLandToward(sketch, facingDeg + turnDeg, sketch.widthM / 10)),
    ),
  ).toEqual([]);
});

test.each([
  ['cala-pi', 211, [31, 121, 301]],
  ['es-trenc', 230, [50]],
  ['cala-mesquida', 21, [201]],
])('north is up at %s: sea toward %d°, land toward %j', (id, seaDeg, landDegs) => {
  const sketch = shoreSketchOf(id);
  expect([seaDeg, ...landDegs].filter((towardDeg) => isLandToward(sketch, towardDeg, 150))).toEqual(landDegs);
});

test('a long beach is drawn whole and to scale', () => {
  const { shore } = BEACH_BY_ID.get('platja-de-palma');
  const { beach, widthM } = shoreSketchOf('platja-de-palma');
  const span = Math.hypot(beach[0][0] - beach.at(-1)[0], beach[0][1] - beach.at(-1)[1]);
  expect((span * widthM) / 1000).toBeCloseTo(haversineKm(shore[0], shore.at(-1)), 1);
});
