import type { Beach, Cell, Coast } from '../../src/config/model.ts';
import { CELL_DECIMALS, chooseCells } from './cells.ts';
import { lightRing } from './outline.ts';
import { segmentsOf, toPoint, toSpot } from './plane.ts';
import { facingDeg, nearestSegment, wadeIn, type Shore } from './shore.ts';
import { readCurated, readLand, type CuratedBeach, type Land } from './sources.ts';

const RADIUS_M = 300;
/** A smaller rock shelters no beach. */
const MIN_SHELTER_M2 = 5000;
const MIN_DRAWN_M2 = 20_000;
/** Cabrera lies south of this and has none of the beaches; drawing it would shrink the map. */
const MIN_DRAWN_LAT = 39.25;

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

export interface Island {
  beaches: Beach[];
  cells: Cell[];
  outline: [number, number][][];
}

export function shoreOf(land: readonly Land[]): Shore {
  return land.filter(({ areaM2 }) => areaM2 >= MIN_SHELTER_M2).flatMap(({ ring }) => segmentsOf(ring));
}

function withCoasts(beaches: readonly CuratedBeach[], shore: Shore): (CuratedBeach & { coast: Coast })[] {
  const inOrder = beaches
    .map((beach) => ({ beach, place: shore.indexOf(nearestSegment(shore, toSpot(beach))) }))
    .sort((first, second) => first.place - second.place)
    .map(({ beach }) => beach);
  // The ring begins part of the way along a coast: the one that starts last.
  let coast = inOrder.flatMap(({ id }) => COAST_STARTS[id] ?? []).at(-1)!;
  return inOrder.map((beach) => {
    coast = COAST_STARTS[beach.id] ?? coast;
    return { ...beach, coast };
  });
}

export function deriveIsland(folder: string): Island {
  const land = readLand(folder);
  const shore = shoreOf(land);
  const curated = withCoasts(readCurated(folder), shoreOf(land.slice(0, 1)));
  const shallows = new Map(curated.map((beach) => [beach.id, wadeIn(shore, toSpot(beach))]));
  const cellOf = chooseCells(shore, shallows);

  // Phones keep forecasts by cell id. An id made from the position can never come to mean another place.
  const cells = new Map(
    [...cellOf.values()].map((spot) => {
      const { lat, lon } = toPoint(spot, CELL_DECIMALS);
      return [spot, { id: `c${Math.round(lat * 100) % 1000}${Math.round(lon * 100)}`, lat, lon }];
    }),
  );

  const beaches = curated.map((beach) => ({
    ...beach,
    facingDeg: Math.round(facingDeg(shore, shallows.get(beach.id)!)) % 360,
    radiusM: RADIUS_M,
    cellId: cells.get(cellOf.get(beach.id)!)!.id,
  }));

  // Sorted here, so that the phone never has to collate.
  const byName = new Intl.Collator('ca', { ignorePunctuation: true }).compare;
  beaches.sort((first, second) => byName(first.name, second.name) || byName(first.id, second.id));

  return {
    beaches,
    cells: [...cells.values()],
    outline: land
      .filter(({ areaM2, ring }) => areaM2 >= MIN_DRAWN_M2 && toPoint(ring[0]!, 2).lat >= MIN_DRAWN_LAT)
      .map(({ ring }) => lightRing(ring)),
  };
}
