import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { deviceStorage } from '@/api/device/storage';

/** By key: whether its latest save failed. */
const useFailedSaves = create<Record<string, boolean>>(() => ({}));

export function useSaveFailed(): boolean {
  return useFailedSaves((failed) => Object.values(failed).includes(true));
}

export interface PersistedStore<State> {
  use: UseBoundStore<StoreApi<State>>;
  /** Reads storage once, however often it is called. A failed read is tried again until something changes. */
  load(): Promise<void>;
  /**
   * Applies a change after loading, so that an early write cannot replace what was saved.
   * A change that returns nothing writes nothing. Resolves to whether something was saved.
   */
  update(change: (state: State) => Partial<State> | undefined): Promise<boolean>;
}

/** Every field of `schema` needs a fallback: it is the default, and a damaged field then costs only itself. */
export function persistedStore<State extends object>(
  key: string,
  version: number,
  schema: v.GenericSchema<unknown, State>,
): PersistedStore<State> {
  let read: 'pending' | 'done' | 'failed' = 'pending';
  const storage: StateStorage = {
    async getItem(name) {
      const text = await deviceStorage.getItem(name);
      read = 'done';
      return text;
    },
    // What could not be read may be intact, as on a phone that has not been unlocked since it started.
    setItem: (name, text) =>
      read === 'done' ? deviceStorage.setItem(name, text) : Promise.reject(new Error(`${name} is unread.`)),
    removeItem: (name) => deviceStorage.removeItem(name),
  };

  const use = create<State>()(
    persist(() => v.parse(schema, {}), {
      name: key,
      version,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge(saved, defaults) {
        const parsed = v.safeParse(schema, saved);
        return parsed.success ? parsed.output : defaults;
      },
    }),
  );

  let loading: Promise<void> | undefined;
  async function rehydrate(): Promise<void> {
    read = 'pending';
    await use.persist.rehydrate();
    if (read === 'pending') read = 'failed';
  }
  function load(): Promise<void> {
    if (!loading || (read === 'failed' && use.getState() === use.getInitialState())) loading = rehydrate();
    return loading;
  }

  async function update(change: (state: State) => Partial<State> | undefined): Promise<boolean> {
    await load();
    const changed = change(use.getState());
    if (!changed) return false;
    const saved = await Promise.resolve(use.setState(changed)).then(
      () => true,
      () => false,
    );
    useFailedSaves.setState({ [key]: !saved });
    return saved;
  }

  return { use, load, update };
}
