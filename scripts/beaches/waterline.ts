import { bearingDeg, distanceM, maxBy, nearestOn, travel, type Spot } from './plane.ts';
import { nearestSegment, type Shore } from './shore.ts';

/** Wider than the foot of a pier or a groyne. */
const STRIDE_M = 40;

/** The corners of a closed coast, going once round from the place on it that is nearest to `start`. */
function roundFrom(coast: Shore, start: Spot): Spot[] {
  const first = nearestSegment(coast, start);
  const place = coast.indexOf(first);
  const foot = nearestOn(first, start);
  return [foot, ...[...coast.slice(place), ...coast.slice(0, place)].map(({ to }) => to), foot];
}

/** The shortest walk along a line for someone who strides across whatever is narrow. */
function withoutPiers(line: readonly Spot[]): Spot[] {
  const walks = [{ end: line[0]!, lengthM: 0, spots: [line[0]!] }];
  for (const end of line.slice(1)) {
    const inReach = walks.filter((walk) => walk === walks.at(-1) || distanceM(walk.end, end) <= STRIDE_M);
    const best = maxBy(inReach, (walk) => -walk.lengthM - distanceM(walk.end, end));
    walks.push({ end, lengthM: best.lengthM + distanceM(best.end, end), spots: [...best.spots, end] });
  }
  return walks.at(-1)!.spots;
}

/** The coast from one end of a beach to the other, counter-clockwise. */
export function waterlineBetween(coast: Shore, from: Spot, to: Spot): Spot[] {
  const last = nearestSegment(coast, to);
  const ahead = roundFrom(coast, from);
  return withoutPiers([...ahead.slice(0, ahead.indexOf(last.to)), nearestOn(last, to)]);
}

function firstMetres(line: readonly Spot[], lengthM: number): Spot[] {
  let leftM = lengthM;
  let count = 1;
  for (; distanceM(line[count - 1]!, line[count]!) < leftM; count++) {
    leftM -= distanceM(line[count - 1]!, line[count]!);
  }
  const last = line[count - 1]!;
  return [...line.slice(0, count), travel(last, bearingDeg(last, line[count]!), leftM)];
}

/** So much coast with `middle` half-way along it, counter-clockwise. */
export function waterlineAround(coast: Shore, middle: Spot, lengthM: number): Spot[] {
  const round = roundFrom(coast, middle);
  const ahead = firstMetres(round, lengthM / 2);
  const behind = firstMetres(round.reverse(), lengthM / 2);
  return [...behind.reverse(), ...ahead.slice(1)];
}
