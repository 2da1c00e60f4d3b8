import type { DatabaseSync } from 'node:sqlite';

import { HOUR_MS, MINUTE_MS } from '../../src/config/durations.ts';
import type { IsoTime, Source, SourceStatus } from '../../src/config/model.ts';
import { FORECAST_RULES } from '../../src/config/rules.ts';
import { ageMs } from '../../src/utils/time/age.ts';
import { type Clock, type Log, messageOf } from '../context.ts';
import { UnreachableError } from '../sources/provider-client.ts';

// Even if every failed call used its full share, these waits keep 100 cells within 10,000 calls a day.
const FIRST_RETRY_MS = 2 * MINUTE_MS;
const LONGEST_RETRY_MS = HOUR_MS;
const UNREACHABLE_RETRY_MS = MINUTE_MS;

export interface SourceAdapter<Item> {
  name: Source;
  /** Changes with the settings or the cells, which makes the source due at once. */
  requestDigest: string;
  /** Gives what to keep from now on. With a `problem`, the items are kept but the fetch counts as failed. */
  fetch: (stored: readonly Item[], now: Date) => Promise<{ items: Item[]; problem?: string }>;
}

/** Stored as JSON in the `sources` table, so a change here needs a migration. */
interface SourceState<Item> {
  items: Item[];
  fetchedAt: IsoTime | null;
  lastError: string | null;
  failures: number;
  nextAttemptMs: number;
  requestDigest: string;
}

export interface SourceCacheContext {
  database: DatabaseSync;
  now: Clock;
  log: Log;
  stopped: AbortSignal;
  onChange: () => void;
}

/** One source's last good data and its timetable. Both outlive a restart, so a crash loop costs no quota. */
export class SourceCache<Item> {
  #state: SourceState<Item>;
  #loggedError: string | null = null;
  readonly #adapter: SourceAdapter<Item>;
  readonly #context: SourceCacheContext;

  constructor(adapter: SourceAdapter<Item>, context: SourceCacheContext) {
    this.#adapter = adapter;
    this.#context = context;
    const row = context.database.prepare('SELECT state_json FROM sources WHERE name = ?').get(adapter.name);
    this.#state = row
      ? JSON.parse(String(row.state_json))
      : { items: [], fetchedAt: null, lastError: null, failures: 0, nextAttemptMs: 0, requestDigest: '' };
  }

  get state(): Readonly<SourceState<Item>> {
    return this.#state;
  }

  status(now: Date): SourceStatus {
    const { fetchedAt, lastError } = this.#state;
    const stale = lastError !== null || !fetchedAt || ageMs(fetchedAt, now) > FORECAST_RULES.staleAfterMs;
    return { fetchedAt, stale };
  }

  async refresh(force: boolean): Promise<void> {
    const now = this.#context.now();
    if (this.#context.stopped.aborted) return;
    if (force || this.#isDue(now)) await this.#attempt(now);
    this.#logNewError();
  }

  #isDue(now: Date): boolean {
    const waitMs = this.#state.nextAttemptMs - now.getTime();
    const clockWentBack = waitMs > FORECAST_RULES.refreshEveryMs + MINUTE_MS;
    return waitMs <= 0 || clockWentBack || this.#state.requestDigest !== this.#adapter.requestDigest;
  }

  async #attempt(now: Date): Promise<void> {
    const { name, requestDigest } = this.#adapter;
    const before = this.#state;
    const retryMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** before.failures);
    // Booked as a failure first, in case the process dies during the call.
    this.#save({ requestDigest, failures: before.failures + 1, nextAttemptMs: now.getTime() + retryMs });

    try {
      const { items, problem } = await this.#adapter.fetch(before.items, now);
      if (problem) return this.#save({ items, lastError: problem });
      const nextAttemptMs = now.getTime() + FORECAST_RULES.refreshEveryMs;
      this.#save({ items, fetchedAt: now.toISOString(), lastError: null, failures: 0, nextAttemptMs });
      this.#context.log(`Fetched ${name}: ${items.length} records.`);
    } catch (error) {
      // A call cut short by a clean stop says nothing about the provider.
      if (this.#context.stopped.aborted) return this.#save(before);
      const costNothing = error instanceof UnreachableError && {
        failures: before.failures,
        nextAttemptMs: now.getTime() + UNREACHABLE_RETRY_MS,
      };
      this.#save({ lastError: messageOf(error), ...costNothing });
    }
  }

  #logNewError(): void {
    const { lastError, nextAttemptMs } = this.#state;
    if (lastError && lastError !== this.#loggedError) {
      const nextTry = new Date(nextAttemptMs).toISOString();
      this.#context.log(`Could not fetch ${this.#adapter.name}: ${lastError}. Next try at ${nextTry}.`);
    }
    this.#loggedError = lastError;
  }

  /** Memory comes first, so that a database that cannot be written does not hold back fresh data. */
  #save(change: Partial<SourceState<Item>>): void {
    this.#state = { ...this.#state, ...change };
    this.#context.onChange();
    try {
      this.#context.database
        .prepare('INSERT OR REPLACE INTO sources VALUES (?, ?)')
        .run(this.#adapter.name, JSON.stringify(this.#state));
    } catch (error) {
      this.#context.log(`Could not store ${this.#adapter.name} in the database: ${messageOf(error)}.`);
    }
  }
}
