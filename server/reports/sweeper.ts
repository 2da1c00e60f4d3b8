import type { DatabaseSync } from 'node:sqlite';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { type Clock, type Log, messageOf } from '../context.ts';
import type { DatabaseHealth } from '../database-health.ts';
import type { Pacer } from '../pacer.ts';
import type { ReportStore } from './report-store.ts';

interface SweeperContext {
  database: DatabaseSync;
  reports: ReportStore;
  pacer: Pacer;
  databaseHealth: DatabaseHealth;
  now: Clock;
  log: Log;
}

/** The store's upkeep. It runs from timers, so a failure goes to the log and /health, and is never thrown. */
export class Sweeper {
  #running: Promise<void> | null = null;
  #stopped = false;
  readonly #context: SweeperContext;

  constructor(context: SweeperContext) {
    this.#context = context;
  }

  /** Sweeps batch by batch, with requests served in between. A call during a sweep joins that one. */
  sweep(): Promise<void> {
    return (this.#running ??= this.#sweepAll()
      .catch((error) => this.#failed(error))
      .finally(() => (this.#running = null)));
  }

  noticeOutsideChanges(): void {
    try {
      this.#context.reports.noticeOutsideChanges();
    } catch (error) {
      this.#failed(error);
    }
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    await this.#running;
  }

  async #sweepAll(): Promise<void> {
    const { database, reports, pacer, databaseHealth, now } = this.#context;
    try {
      while (!this.#stopped && (await pacer.write(() => reports.sweep(now())))) await nextTurn();
      await pacer.write(() => reports.tryWriting());
    } finally {
      // Erased values would otherwise live on in the write-ahead log. On a full disk, this also makes room.
      database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
    }
    databaseHealth.worked();
  }

  #failed(error: unknown): void {
    const { databaseHealth, log } = this.#context;
    if (databaseHealth.status.ok) log(`The database cannot be used: ${messageOf(error)}.`);
    databaseHealth.failed(error);
  }
}
