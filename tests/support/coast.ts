import * as fc from 'fast-check';

import { haversineKm, KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../../src/utils/geo/distance.ts';

/** A point on a made-up map at the island's latitude. */
export const at = (eastKm, northKm) => ({
  lat: 39.6 + northKm / KM_PER_DEGREE,
  lon: 3 + eastKm / KM_PER_DEGREE / Math.cos(39.6 * RADIANS_PER_DEGREE),
});

/** A long beach through corners given as `[eastKm, northKm]`. Its point is the first. */
export const longBeach = (id, ...corners) => {
  const shore = corners.map((corner) => at(...corner));
  return { id, ...shore[0], shore };
};

/** Beaches along a coast that winds northwards, so that long ones may touch but never cross. */
export function coasts(maxStepKm) {
  const km = (minKm) => fc.integer({ min: minKm * 997, max: maxStepKm * 997 }).map((whole) => whole / 997.3);
  const step = fc.tuple(km(-maxStepKm), km(0));
  const plan = fc.record({ gap: fc.option(step, { nil: [0, 0] }), legs: fc.array(step, { maxLength: 3 }) });
  return fc.array(plan, { minLength: 2, maxLength: 14, size: 'max' }).map((plans) => {
    let here = [0, 0];
    const walk = ([east, north]) => (here = [here[0] + east, here[1] + north]);
    return plans.map(({ gap, legs }, index) => {
      const corners = [gap, ...legs].map(walk);
      return legs.length > 0 ? longBeach(`b${index}`, ...corners) : { id: `b${index}`, ...at(...here) };
    });
  });
}

/** The least of a function over 0 to 1 that falls and then rises. */
function least(valueAt) {
  let [low, high] = [0, 1];
  while (high - low > 1e-4) {
    const third = (high - low) / 3;
    if (valueAt(low + third) < valueAt(high - third)) high -= third;
    else low += third;
  }
  return valueAt(low);
}

function leastAlong(beach, kmFrom) {
  if (!beach.shore) return kmFrom(beach);
  const legs = beach.shore.slice(1).map((to, index) => {
    const { lat, lon } = beach.shore[index];
    return least((share) => kmFrom({ lat: lat + share * (to.lat - lat), lon: lon + share * (to.lon - lon) }));
  });
  return Math.min(...legs);
}

/** Shore to shore by trial and error, with no geometry but the haversine. */
export const naiveKm = (first, second) =>
  leastAlong(first, (one) => leastAlong(second, (other) => haversineKm(one, other)));
