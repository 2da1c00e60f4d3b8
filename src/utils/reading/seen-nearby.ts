import type { IsoDate, Mark, SeenNearby } from '../../config/model.ts';
import { SEEN_NEARBY_RULES } from '../../config/rules.ts';
import { neighboursAmong } from '../geo/neighbours.ts';
import { type BeachExtent, kmBetweenBeaches } from '../shore.ts';
import { addDays } from '../time/calendar.ts';
import { islandDate } from '../time/island-time.ts';

interface PlacedBeach extends BeachExtent {
  id: string;
}

/** A set of days as bits: bit 0 is today, bit 1 yesterday. */
type DaySet = number;

function sizeOf(days: DaySet): number {
  let size = 0;
  for (let left = days; left > 0; left >>= 1) size += left & 1;
  return size;
}

/** The set that holds only the newest of these days. */
const newestOf = (days: DaySet): DaySet => days & -days;

function markedDaysByBeach(marks: readonly Mark[], today: IsoDate): Map<string, DaySet> {
  const week = new Map<IsoDate, DaySet>();
  for (let daysAgo = 0; daysAgo <= SEEN_NEARBY_RULES.withinDays; daysAgo++) {
    week.set(addDays(today, -daysAgo), 1 << daysAgo);
  }
  const byBeach = new Map<string, DaySet>();
  marks.forEach(({ beachId, date }) => {
    const day = week.get(date);
    if (day) byBeach.set(beachId, (byBeach.get(beachId) ?? 0) | day);
  });
  return byBeach;
}

type MarkedBeach = Pick<SeenNearby, 'beachId' | 'km'>;

function nearer(first: MarkedBeach, second: MarkedBeach): MarkedBeach {
  return first.km < second.km || (first.km === second.km && first.beachId < second.beachId) ? first : second;
}

/** Beaches never move, so each list's neighbours are found once. */
const knownNeighbours = new WeakMap<readonly PlacedBeach[], number[][]>();

function neighboursIn(beaches: readonly PlacedBeach[]): number[][] {
  const neighbours = knownNeighbours.get(beaches) ?? neighboursAmong(beaches, SEEN_NEARBY_RULES.withinKm);
  knownNeighbours.set(beaches, neighbours);
  return neighbours;
}

/** By beach id: the marks of today and the week before, at the beach or near it. No marks, no entry. */
export function seenNearbyFor(
  beaches: readonly PlacedBeach[],
  marks: readonly Mark[],
  now: Date,
): Map<string, SeenNearby> {
  const markedDays = markedDaysByBeach(marks, islandDate(now));
  const daysAt = beaches.map(({ id }) => markedDays.get(id) ?? 0);

  const seenNearby = new Map<string, SeenNearby>();
  neighboursIn(beaches).forEach((neighbours, index) => {
    const days = neighbours.reduce((union, neighbour) => union | daysAt[neighbour]!, 0);
    if (days === 0) return;
    const beach = beaches[index]!;
    const newestDay = newestOf(days);
    const isMarkedThen = (place: number) => (daysAt[place]! & newestDay) > 0;
    // A neighbour on the same strand is 0 km away too, but a mark at the beach itself says more.
    const { beachId, km } = isMarkedThen(index)
      ? { beachId: beach.id, km: 0 }
      : neighbours
          .filter(isMarkedThen)
          .map((place) => ({ beachId: beaches[place]!.id, km: kmBetweenBeaches(beach, beaches[place]!) }))
          .reduce(nearer);
    seenNearby.set(beach.id, { days: sizeOf(days), beachId, km, daysAgo: sizeOf(newestDay - 1) });
  });
  return seenNearby;
}
