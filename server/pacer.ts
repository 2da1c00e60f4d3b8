import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '../src/config/durations.ts';
import { isDatabaseError } from './database.ts';

/** Parsing and answering the requests, which is not timed, can take twice as long again. */
const SHARE_OF_TIME = 0.05;
/** The share of this much quiet time is saved up, so that ordinary use never waits. */
const SAVED_UP_MS = 2 * SECOND_MS;
const LONGEST_REST_MS = 250;
const LOCK_WAIT = { totalMs: 2 * SECOND_MS, stepMs: 50 };

/**
 * Writing and rebuilding a shared reply stop every reader while they run. This holds them to a share of the
 * time. A write takes effect at once and only its caller rests, so a flood cannot hold up someone's warning.
 */
export class Pacer {
  #restUntilMs = -Infinity;

  /** Runs `work` and counts its time against the share. */
  timed<Result>(work: () => Result): Result {
    const startMs = performance.now();
    try {
      return work();
    } finally {
      const endMs = performance.now();
      const paidMs = Math.max(this.#restUntilMs, startMs - SAVED_UP_MS) + (endMs - startMs) / SHARE_OF_TIME;
      this.#restUntilMs = Math.min(paidMs, endMs + LONGEST_REST_MS);
    }
  }

  /** `work` is one transaction, which is run again while another process holds the lock. */
  async write<Result>(work: () => Result): Promise<Result> {
    const result = await this.#whenUnlocked(work);
    const restMs = this.#restUntilMs - performance.now();
    if (restMs > 0) await sleep(restMs);
    return result;
  }

  async #whenUnlocked<Result>(work: () => Result): Promise<Result> {
    const giveUpMs = performance.now() + LOCK_WAIT.totalMs;
    for (;;) {
      try {
        return this.timed(work);
      } catch (error) {
        if (!isDatabaseError(error, 'locked') || performance.now() > giveUpMs) throw error;
      }
      await sleep(LOCK_WAIT.stepMs);
    }
  }
}
