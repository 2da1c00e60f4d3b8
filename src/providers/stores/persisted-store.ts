import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '@/api/device/storage';

export const useStorageHealth = create(() => ({ saveFailed: false }));

export interface PersistedStore<State> {
  use: UseBoundStore<StoreApi<State>>;
  /** Reads storage once, however often it is called. */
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
  const use = create<State>()(
    persist(() => v.parse(schema, {}), {
      name: key,
      version,
      storage: createJSONStorage(() => deviceStorage),
      skipHydration: true,
      merge(saved, defaults) {
        const parsed = v.safeParse(schema, saved);
        return parsed.success ? parsed.output : defaults;
      },
    }),
  );

  let loading: Promise<void> | undefined;
  const load = (): Promise<void> => (loading ??= Promise.resolve(use.persist.rehydrate()));

  async function update(change: (state: State) => Partial<State> | undefined): Promise<boolean> {
    await load();
    const changed = change(use.getState());
    if (!changed) return false;
    const saved = await Promise.resolve(use.setState(changed)).then(
      () => true,
      () => false,
    );
    useStorageHealth.setState({ saveFailed: !saved });
    return saved;
  }

  return { use, load, update };
}
