import { BEACHES } from '../../src/config/beaches.ts';
import { CELLS } from '../../src/config/cells.ts';
import type { Beach, Cell } from '../../src/config/model.ts';
import type { Place } from '../../src/config/places.ts';
import type { Steps } from '../../src/config/steps.ts';
import { chooseCells } from './cells.ts';
import { coastsOf } from './coasts.ts';
import { factsOf } from './facts.ts';
import { simplify } from './lines.ts';
import { outlineOf } from './outline.ts';
import { segmentsOf, toPoint, toSpot } from './plane.ts';
import { facingDeg, wadeIn, type Shore } from './shore.ts';
import { sketchOf, type StoredSketch } from './sketch.ts';
import { readLand, readPlaces, readRecords, type Land } from './sources.ts';
import { waterlineAround, waterlineBetween } from './waterline.ts';

const RADIUS_M = 300;
/** A smaller rock shelters no beach. */
const MIN_SHELTER_M2 = 5000;
/** Less than the width of the sand, and a small part of the 500 m from which a report can be sent. */
const SHORE_TOLERANCE_M = 20;
const SHORE_DECIMALS = 4;
/** Where a beach's length is unknown, its sketch only marks the place. */
const UNKNOWN_LENGTH_M = 30;
/** About 100 m, which is less than any town is wide. */
const PLACE_DECIMALS = 3;

/** The rows of each file in src/config/data. */
export interface Island {
  beaches: Beach[];
  cells: Cell[];
  outline: Steps[];
  places: Place[];
  sketches: StoredSketch[];
}

export function shoreOf(land: readonly Land[]): Shore {
  return land.filter(({ areaM2 }) => areaM2 >= MIN_SHELTER_M2).flatMap(({ ring }) => segmentsOf(ring));
}

/** Lists are sorted here, so that the phone never has to collate. */
const byName = new Intl.Collator('ca', { ignorePunctuation: true }).compare;

/** Names and cells are edited in the bundled files themselves, and are kept. The rest comes from the folder. */
export function deriveIsland(folder: string): Island {
  const land = readLand(folder);
  const shore = shoreOf(land);
  const mainland = shoreOf(land.slice(0, 1));
  const records = readRecords(folder);
  const unplaced = BEACHES.find(({ id }) => !records.has(id));
  if (unplaced) throw new Error(`${unplaced.id} has no row in scripts/beaches/records.csv.`);

  const spots = new Map(BEACHES.map(({ id }) => [id, toSpot(records.get(id)!.point)]));
  const coasts = coastsOf(mainland, spots);
  const shallowsOf = (id: string) => wadeIn(shore, spots.get(id)!);
  // An installed app has no reading at a beach whose cell the server has dropped, so cells stay where they are.
  const withoutCell = BEACHES.filter(({ cellId }) => !CELLS.some((cell) => cell.id === cellId));
  const newCells = chooseCells(shore, new Map(withoutCell.map(({ id }) => [id, shallowsOf(id)])), CELLS);

  const derived = BEACHES.map(({ id, name, localNames, municipality, aliases, cellId }) => {
    const { point, guideRow, ends } = records.get(id)!;
    const waterline = ends
      ? waterlineBetween(mainland, ...ends)
      : waterlineAround(mainland, spots.get(id)!, guideRow?.lengthM ?? UNKNOWN_LENGTH_M);
    const beach: Beach = {
      id,
      name,
      localNames,
      municipality,
      aliases,
      ...point,
      coast: coasts.get(id)!,
      facingDeg: Math.round(facingDeg(shore, shallowsOf(id))) % 360,
      radiusM: RADIUS_M,
      cellId: newCells.get(id)?.id ?? cellId,
      ...(guideRow && factsOf(guideRow)),
      shore: ends && simplify(waterline, SHORE_TOLERANCE_M).map((spot) => toPoint(spot, SHORE_DECIMALS)),
    };
    return { beach, sketch: sketchOf(beach, waterline, land) };
  }).sort(
    ({ beach: first }, { beach: second }) => byName(first.name, second.name) || byName(first.id, second.id),
  );

  return {
    beaches: derived.map(({ beach }) => beach),
    cells: [...new Set([...CELLS, ...newCells.values()])],
    outline: outlineOf(land),
    places: readPlaces(folder)
      .map((place) => ({ name: place.name, ...toPoint(toSpot(place), PLACE_DECIMALS) }))
      .sort((first, second) => byName(first.name, second.name)),
    sketches: derived.map(({ sketch }) => sketch),
  };
}
