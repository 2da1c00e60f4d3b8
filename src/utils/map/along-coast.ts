import { BEACHES } from '../../config/beaches.ts';
import type { Beach } from '../../config/model.ts';
import { OUTLINE } from '../../config/outline.ts';

/** The index of the nearest corner of the island's outline. Plain degrees are enough to rank them. */
function placeOnOutline({ lat, lon }: Beach): number {
  const island = OUTLINE[0]!;
  let nearest = 0;
  let least = Infinity;
  for (let index = 0; index < island.length; index++) {
    const corner = island[index]!;
    const gap = (corner[0] - lon) ** 2 + (corner[1] - lat) ** 2;
    if (gap < least) [nearest, least] = [index, gap];
  }
  return nearest;
}

let aroundIsland: Beach[] | undefined;

/** The neighbour among `shown`, wrapping round. Some pins lie too close together for a finger to tell apart. */
export function stepAlongCoast(from: Beach, step: 1 | -1, shown: readonly Beach[]): Beach {
  aroundIsland ??= BEACHES.map((beach) => ({ beach, place: placeOnOutline(beach) }))
    .sort((first, second) => second.place - first.place)
    .map(({ beach }) => beach);
  const visible = new Set(shown);
  const order = aroundIsland.filter((beach) => visible.has(beach));
  return order.at((order.indexOf(from) + step) % order.length)!;
}
