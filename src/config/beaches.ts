import beaches from './data/beaches.json' with { type: 'json' };
import type { Beach } from './model.ts';

/** In name order. © OpenStreetMap contributors and others: docs/data.md has the credits, and how to edit it. */
export const BEACHES = beaches as readonly Beach[];

export const BEACH_BY_ID: ReadonlyMap<string, Beach> = new Map(BEACHES.map((beach) => [beach.id, beach]));

/** Each id that has left the table, with the beach that took its place. Old links and reports still name it. */
export const RETIRED_BEACH_IDS: ReadonlyMap<string, string> = new Map([['cala-nau', 'cala-millor']]);

export function currentBeachId(id: string): string {
  return RETIRED_BEACH_IDS.get(id) ?? id;
}
