import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IsoTime } from '@/config/model';
import { SYNC_RULES } from '@/config/rules';
import { isDue } from '@/utils/time/age';

/** The latest request of a kind since the app started. `failed` keeps the last outcome while a retry runs. */
export interface Attempt {
  startedAt: IsoTime;
  running: boolean;
  failed: boolean;
}

export type AttemptKey = 'clock' | 'forecast' | 'feed' | 'marks' | `${'list' | 'POST' | 'DELETE'} ${string}`;
export type AttemptsByKey = Partial<Record<AttemptKey, Attempt>>;

export interface Attempts extends Omit<StoreApi<AttemptsByKey>, 'setState'> {
  /** Runs and records a request that resolves to whether it worked. Callers during a run share it. */
  run(key: AttemptKey, request: () => Promise<boolean>): Promise<void>;
  /** Resolves once the request that is now running, if any, is over. */
  finished(key: AttemptKey): Promise<void>;
  /** Whether a request that should run `everyMs`, or that has failed, cannot wait for the next tick. */
  isDue(key: AttemptKey, everyMs: number): boolean;
}

/** Before its first failure, a request that is running or about to is worth waiting for. */
export function isAwaited(attempt: Attempt | undefined): boolean {
  return !attempt || (attempt.running && !attempt.failed);
}

export function createAttempts(phoneNow: () => Date): Attempts {
  const store = createStore<AttemptsByKey>(() => ({}));
  const running = new Map<AttemptKey, Promise<void>>();

  async function record(key: AttemptKey, request: () => Promise<boolean>): Promise<void> {
    const startedAt = phoneNow().toISOString();
    store.setState((all) => ({ [key]: { startedAt, running: true, failed: all[key]?.failed ?? false } }));
    const worked = await request().catch(() => false);
    running.delete(key);
    store.setState({ [key]: { startedAt, running: false, failed: !worked } });
  }

  return {
    ...store,
    run(key, request) {
      if (!running.has(key)) running.set(key, record(key, request));
      return running.get(key)!;
    },
    finished: async (key) => running.get(key),
    isDue(key, everyMs) {
      const last = store.getState()[key];
      const intervalMs = last?.failed ? SYNC_RULES.retryFailedMs : everyMs;
      return isDue(last?.startedAt, intervalMs - SYNC_RULES.tickMs, phoneNow());
    },
  };
}
