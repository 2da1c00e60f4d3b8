import { type BeachExtent, kmBetweenBeaches } from '../shore.ts';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from './distance.ts';

interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

export interface Neighbour<B> {
  beach: B;
  km: number;
}

/** Flat-earth distances are well under 1% off at this range; the margin keeps them from cutting too much. */
const REACH_MARGIN = 1.02;

function boxOf({ lat, lon, shore }: BeachExtent): Box {
  const box = { south: lat, north: lat, west: lon, east: lon };
  shore?.forEach((corner) => {
    if (corner.lat < box.south) box.south = corner.lat;
    if (corner.lat > box.north) box.north = corner.lat;
    if (corner.lon < box.west) box.west = corner.lon;
    if (corner.lon > box.east) box.east = corner.lon;
  });
  return box;
}

/**
 * Gives a search for those of `beaches` that lie within `withinKm` of a beach, shore to shore, in no order.
 * They are filed by bands of latitude, so that a search measures only the few that could be in reach.
 */
export function beachesWithin<B extends BeachExtent>(
  beaches: readonly B[],
  withinKm: number,
): (from: BeachExtent) => Neighbour<B>[] {
  const latReach = (withinKm * REACH_MARGIN) / KM_PER_DEGREE;
  const bands = new Map<number, { beach: B; box: Box; firstBand: number }[]>();
  beaches.forEach((beach) => {
    const box = boxOf(beach);
    const filed = { beach, box, firstBand: Math.floor(box.south / latReach) };
    for (let band = filed.firstBand; band <= box.north / latReach; band++) {
      const inBand = bands.get(band);
      if (inBand) inBand.push(filed);
      else bands.set(band, [filed]);
    }
  });

  return (from) => {
    const own = boxOf(from);
    const lonReach = latReach / Math.cos(from.lat * RADIANS_PER_DEGREE);
    const south = own.south - latReach;
    const north = own.north + latReach;
    const west = own.west - lonReach;
    const east = own.east + lonReach;
    const southmost = Math.floor(south / latReach);
    const found: Neighbour<B>[] = [];
    for (let band = southmost; band <= north / latReach; band++) {
      const inBand = bands.get(band);
      if (!inBand) continue;
      for (let index = 0; index < inBand.length; index++) {
        const { beach, box, firstBand } = inBand[index]!;
        if (box.east < west || box.west > east || box.north < south || box.south > north) continue;
        const metInEarlierBand = band > southmost && band > firstBand;
        if (metInEarlierBand) continue;
        const km = beach === from ? 0 : kmBetweenBeaches(from, beach);
        if (km <= withinKm) found.push({ beach, km });
      }
    }
    return found;
  };
}
