import beaches from './data/beaches.json' with { type: 'json' };
import type { Beach } from './model.ts';

/** In name order. Written by `npm run beaches`; © OpenStreetMap contributors and others, see docs/data.md. */
export const BEACHES = beaches as readonly Beach[];

export const BEACH_BY_ID: ReadonlyMap<string, Beach> = new Map(BEACHES.map((beach) => [beach.id, beach]));
