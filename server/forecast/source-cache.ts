import type { DatabaseSync } from 'node:sqlite';

import type { GenericSchema } from 'valibot';

import { MINUTE_MS } from '../../src/config/durations.ts';
import type { IsoTime, Source, SourceStatus } from '../../src/config/model.ts';
import { CLOCK_TOLERANCE_MS, FORECAST_RULES } from '../../src/config/rules.ts';
import { isAhead, isFresh } from '../../src/utils/time/age.ts';
import { type Clock, type Log, messageOf } from '../context.ts';
import type { DatabaseHealth } from '../database-health.ts';
import { UnreachableError } from '../sources/provider-client.ts';
import { loadState, NEVER_FETCHED, type SourceState, storeState } from './source-state.ts';

// Even if every failed call used its full share, these waits keep 90 cells within 10,000 calls a day.
const FIRST_RETRY_MS = 2 * MINUTE_MS;
const LONGEST_RETRY_MS = 30 * MINUTE_MS;
const UNREACHABLE_RETRY_MS = MINUTE_MS;

interface Fetched<Item> {
  /** What to keep from now on. */
  items: Item[];
  /** Makes the fetch count as failed, though its items are kept. */
  problem?: string;
  /** Rows that a good reply lacked, which are asked for again as soon as after a failure. */
  missing?: number;
}

export interface SourceAdapter<Item> {
  name: Source;
  /** Changes with the settings or the cells, which makes the source due at once. */
  requestDigest: string;
  itemSchema: GenericSchema<unknown, Item>;
  /** Whether the items' age is told by this server's clock, and not by a date of the provider's. */
  stampedHere: boolean;
  fetch: (stored: readonly Item[], now: Date) => Promise<Fetched<Item>>;
}

export interface SourceCacheContext {
  database: DatabaseSync;
  databaseHealth: DatabaseHealth;
  now: Clock;
  log: Log;
  stopped: AbortSignal;
  onChange: () => void;
}

/** One source's last good data and its timetable. Both outlive a restart, so a crash loop costs no quota. */
export class SourceCache<Item> {
  #state: SourceState<Item> = NEVER_FETCHED;
  #checkedAt: IsoTime | null = null;
  #loggedError: string | null = null;
  readonly #adapter: SourceAdapter<Item>;
  readonly #context: SourceCacheContext;

  constructor(adapter: SourceAdapter<Item>, context: SourceCacheContext) {
    this.#adapter = adapter;
    this.#context = context;
    try {
      this.#state = loadState(context.database, adapter.name, adapter.itemSchema);
    } catch {
      context.log(`The stored ${adapter.name} data cannot be read, and will be fetched again.`);
    }
  }

  get state(): Readonly<SourceState<Item>> {
    return this.#state;
  }

  status(now: Date): SourceStatus {
    const { fetchedAt, lastError } = this.#state;
    return { fetchedAt, stale: lastError !== null || !isFresh(fetchedAt, FORECAST_RULES.staleAfterMs, now) };
  }

  async refresh(force: boolean): Promise<void> {
    const now = this.#context.now();
    if (this.#context.stopped.aborted) return;
    if (this.#clockWentBack(now)) this.#forgetStamps();
    this.#checkedAt = now.toISOString();
    if (force || this.#isDue(now)) await this.#attempt(now);
    this.#logNewError();
  }

  #isDue(now: Date): boolean {
    const { failures, lastError, nextAttemptMs, requestDigest } = this.#state;
    const waitMs = nextAttemptMs - now.getTime();
    const longestWaitMs = failures > 0 || lastError ? LONGEST_RETRY_MS : FORECAST_RULES.refreshEveryMs;
    const setByAnotherClock = waitMs > longestWaitMs + CLOCK_TOLERANCE_MS;
    return waitMs <= 0 || setByAnotherClock || requestDigest !== this.#adapter.requestDigest;
  }

  /** The stored time shows a correction that was made while the server was stopped. */
  #clockWentBack(now: Date): boolean {
    return [this.#checkedAt, this.#state.fetchedAt].some((time) => time && isAhead(time, now));
  }

  /** Left alone, what a fast clock stamped would pass for newer than it is. */
  #forgetStamps(): void {
    const { name, stampedHere } = this.#adapter;
    this.#context.log(
      `The clock was set back, so the ${name} data is of unknown age and will be fetched again.`,
    );
    this.#save({ fetchedAt: null, nextAttemptMs: 0, ...(stampedHere && { items: [] }) });
  }

  async #attempt(now: Date): Promise<void> {
    const { name, requestDigest } = this.#adapter;
    const before = this.#state;
    const retryMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** before.failures);
    // Booked as a failure first, in case the process dies during the call.
    this.#save({ requestDigest, failures: before.failures + 1, nextAttemptMs: now.getTime() + retryMs });

    try {
      const { items, problem, missing } = await this.#adapter.fetch(before.items, now);
      if (problem) return this.#save({ items, lastError: problem });
      const settled = !missing && {
        failures: 0,
        nextAttemptMs: now.getTime() + FORECAST_RULES.refreshEveryMs,
      };
      this.#save({ items, fetchedAt: now.toISOString(), lastError: null, ...settled });
      this.#context.log(
        `Fetched ${name}: ${items.length} records${missing ? `, ${missing} not in the reply` : ''}.`,
      );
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
      storeState(this.#context.database, this.#adapter.name, this.#state);
    } catch (error) {
      this.#context.databaseHealth.failed(error);
      this.#context.log(`Could not store ${this.#adapter.name} in the database: ${messageOf(error)}.`);
    }
  }
}
