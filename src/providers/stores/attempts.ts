import { create } from 'zustand';

import type { IsoTime } from '@/config/model';

/** The latest request of a kind since the app started. `failed` keeps the last outcome while a retry runs. */
export interface Attempt {
  startedAt: IsoTime;
  running: boolean;
  failed: boolean;
}

export type AttemptKey = 'forecast' | 'feed' | 'outbox' | `list ${string}`;

export const useAttempts = create<Partial<Record<AttemptKey, Attempt>>>(() => ({}));

const running = new Map<AttemptKey, Promise<void>>();

/** Runs and records a request that resolves to whether it worked. Callers during a run share it. */
export function attempt(key: AttemptKey, request: () => Promise<boolean>): Promise<void> {
  async function run(): Promise<void> {
    const startedAt = new Date().toISOString();
    useAttempts.setState((all) => ({
      [key]: { startedAt, running: true, failed: all[key]?.failed ?? false },
    }));
    const worked = await request().catch(() => false);
    running.delete(key);
    useAttempts.setState({ [key]: { startedAt, running: false, failed: !worked } });
  }
  if (!running.has(key)) running.set(key, run());
  return running.get(key)!;
}
