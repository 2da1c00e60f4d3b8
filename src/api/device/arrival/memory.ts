import * as v from 'valibot';

import { deviceStorage } from '../storage';

const KEY = 'arrival';
const VERSION = 1;

const StoredSchema = v.object({
  version: v.literal(VERSION),
  state: v.object({ inside: v.array(v.string()), inWideRegion: v.boolean() }),
});

/** The regions that the phone is in. Each start of the app reports them again, and that is no arrival. */
export type Memory = v.InferOutput<typeof StoredSchema>['state'];

export const NOTHING_KNOWN: Memory = { inside: [], inWideRegion: false };

let held: Memory | undefined;

export async function recall(): Promise<Memory> {
  held ??= await deviceStorage
    .getItem(KEY)
    .then((text) => v.parse(StoredSchema, JSON.parse(text ?? '{}')).state)
    .catch(() => NOTHING_KNOWN);
  return held;
}

/** A failed write costs one needless notification at most, so it stops nothing. */
export async function remember(state: Memory): Promise<void> {
  held = state;
  await deviceStorage.setItem(KEY, JSON.stringify({ version: VERSION, state })).catch(() => undefined);
}
