import type { DatabaseSync } from 'node:sqlite';

import * as v from 'valibot';

import { IsoTimeSchema } from '../../src/api/contract.ts';
import type { IsoTime, Source } from '../../src/config/model.ts';

/** Stored as JSON in the `sources` table, so a change here needs a migration. */
export interface SourceState<Item> {
  items: Item[];
  fetchedAt: IsoTime | null;
  lastError: string | null;
  /** Fetches in a row that failed or left rows missing. */
  failures: number;
  nextAttemptMs: number;
  requestDigest: string;
}

export const NEVER_FETCHED: SourceState<never> = {
  items: [],
  fetchedAt: null,
  lastError: null,
  failures: 0,
  nextAttemptMs: 0,
  requestDigest: '',
};

const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Throws when the row is damaged. */
export function loadState<Item>(
  database: DatabaseSync,
  name: Source,
  itemSchema: v.GenericSchema<unknown, Item>,
): SourceState<Item> {
  const row = database.prepare('SELECT state_json FROM sources WHERE name = ?').get(name);
  if (!row) return NEVER_FETCHED;
  const schema = v.object({
    items: v.array(itemSchema),
    fetchedAt: v.nullable(IsoTimeSchema),
    lastError: v.nullable(v.string()),
    failures: CountSchema,
    nextAttemptMs: CountSchema,
    requestDigest: v.string(),
  });
  return v.parse(schema, JSON.parse(String(row.state_json)));
}

export function storeState(database: DatabaseSync, name: Source, state: SourceState<unknown>): void {
  database.prepare('INSERT OR REPLACE INTO sources VALUES (?, ?)').run(name, JSON.stringify(state));
}
