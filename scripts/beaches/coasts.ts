import type { Coast } from '../../src/config/model.ts';
import type { Spot } from './plane.ts';
import { nearestSegment, type Shore } from './shore.ts';

/** The beach at which each coast begins, going counter-clockwise. */
const COAST_STARTS: Record<string, Coast> = {
  'cala-beltran': 'SOUTH',
  's-amarador': 'EAST',
  'cala-lliteras': 'NORTH_EAST',
  'es-comu': 'NORTH',
  'torrent-de-pareis': 'WEST',
  'cala-en-basset': 'SOUTH_WEST',
  'portals-vells': 'PALMA_BAY',
};

export function coastsOf(mainland: Shore, beaches: ReadonlyMap<string, Spot>): Map<string, Coast> {
  const inOrder = [...beaches]
    .map(([id, spot]) => ({ id, place: mainland.indexOf(nearestSegment(mainland, spot)) }))
    .sort((first, second) => first.place - second.place);
  // The ring begins part of the way along a coast: the one that starts last.
  let coast = inOrder.flatMap(({ id }) => COAST_STARTS[id] ?? []).at(-1)!;
  return new Map(
    inOrder.map(({ id }) => {
      coast = COAST_STARTS[id] ?? coast;
      return [id, coast];
    }),
  );
}
