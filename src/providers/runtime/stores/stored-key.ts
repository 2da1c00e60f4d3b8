import isEqual from 'react-fast-compare';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/api/device/storage';

export interface StoredFormat<State> {
  /** Every field needs a fallback: it is the default, and a damaged field then costs only itself. */
  schema: v.GenericSchema<unknown, State>;
  /** The steps from version 1 onwards. Adding one raises the version. */
  migrations?: readonly ((state: unknown) => unknown)[];
}

type Change<State> = (state: State) => Partial<State> | undefined;

export interface StoredKey<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Takes in what storage holds now. */
  load(): Promise<unknown>;
  /**
   * Applies a change to what storage holds now, so that it undoes nothing saved earlier or by another tab.
   * One that could not be saved may be applied again, to a later read. Resolves to whether something was saved.
   */
  update(change: Change<State>): Promise<boolean>;
}

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), state: v.unknown() }),
);

export function storedKey<State extends object>(
  storage: Storage,
  key: string,
  { schema, migrations = [] }: StoredFormat<State>,
  onSave: (worked: boolean) => void,
): StoredKey<State> {
  const version = migrations.length + 1;
  const store = createStore(() => v.parse(schema, {}));
  let knownText: string | null | undefined;
  // What is unread may be intact, as on a phone that is still locked. What a later release wrote is not ours.
  let mayWrite = false;
  let unsaved: Change<State>[] = [];
  let lastTurn: Promise<unknown> = Promise.resolve();

  const applied = (state: State, change: Change<State>): State => ({ ...state, ...change(state) });

  function takeIn(text: string | null): void {
    if (text === knownText) return;
    const saved = v.parse(v.fallback(EnvelopeSchema, { version, state: {} }), text);
    const migrated = migrations.slice(saved.version - 1).reduce((state, step) => step(state), saved.state);
    const opened = v.parse(v.fallback(schema, store.getInitialState), migrated);
    knownText = text;
    mayWrite = saved.version <= version;
    store.setState(unsaved.reduce(applied, opened), true);
  }

  async function save(): Promise<void> {
    if (!mayWrite) return;
    const text = JSON.stringify({ state: store.getState(), version });
    await storage.setItem(key, text);
    knownText = text;
    unsaved = [];
  }

  async function readChangeSave(change: Change<State>): Promise<boolean> {
    await storage.getItem(key).then(takeIn, () => undefined);
    const next = applied(store.getState(), change);
    if (!isEqual(next, store.getState())) {
      unsaved.push(change);
      store.setState(next, true);
    }
    if (unsaved.length === 0) return false;
    await save().catch(() => undefined);
    onSave(unsaved.length === 0);
    return unsaved.length === 0;
  }

  function update(change: Change<State>): Promise<boolean> {
    const turn = lastTurn.then(() => readChangeSave(change));
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  const load = (): Promise<unknown> => update(() => undefined);
  storage.onChange(key, load);
  return { ...store, load, update };
}
