import { hash } from 'node:crypto';
import type { DatabaseSync } from 'node:sqlite';

import type { NewReport } from '../../src/api/contract.ts';
import { BEACHES } from '../../src/config/beaches.ts';
import { MINUTE_MS } from '../../src/config/durations.ts';
import type { Report } from '../../src/config/model.ts';
import { REPORT_RULES } from '../../src/config/rules.ts';
import { isWarning } from '../../src/utils/reading/overrides.ts';
import { inTransaction } from '../database.ts';
import { prepareStatements, type Statements, toReport } from './statements.ts';

/** Each beach has this budget for warnings and again for the rest, so all-clears cannot silence a warning. */
const BUDGET = { reports: 6, windowMs: 10 * MINUTE_MS } as const;

/** Counted apart for stored and unknown ids, so that a flood of made-up ids cannot push out a real undo. */
export const MAX_WITHDRAWN_IDS = 2000;

export type UndoResult = 'undone' | 'unknown' | 'wrong-secret' | 'too-late';

export class ReportStore {
  /** Goes up whenever a report comes or is undone. */
  revision = 0;
  readonly #database: DatabaseSync;
  readonly #sql: Statements;

  constructor(database: DatabaseSync) {
    this.#database = database;
    this.#sql = prepareStatements(database);
  }

  /** Null when the beach's budget is spent. A retry is accepted again and changes nothing. */
  add({ id, beachId, type, deleteSecretHash, ageMinutes = 0 }: NewReport, now: Date): Report | null {
    const stored = this.#sql.find.get(id);
    if (stored) return toReport(stored);

    const nowMs = now.getTime();
    const createdMs = nowMs - ageMinutes * MINUTE_MS;
    const report = { id, beachId, type, createdAt: new Date(createdMs).toISOString() };
    if (this.#sql.isWithdrawn.get(id)) return report;

    const budget = { beachId, sinceMs: nowMs - BUDGET.windowMs, warning: Number(isWarning(type)) };
    if (Number(this.#sql.budgetUsed.get(budget)?.used) >= BUDGET.reports) return null;

    this.#sql.insert.run(id, beachId, type, createdMs, nowMs, deleteSecretHash.toLowerCase());
    this.revision++;
    return report;
  }

  undo(id: string, secret: string, now: Date): UndoResult {
    if (this.#sql.isWithdrawn.get(id)) return 'undone';

    const stored = this.#sql.find.get(id);
    if (stored) {
      const expired = now.getTime() - Number(stored.received_ms) > REPORT_RULES.undoWindowMs;
      if (expired || stored.delete_secret_hash === null) return 'too-late';
      if (hash('sha256', secret) !== stored.delete_secret_hash) return 'wrong-secret';
    }

    // An unknown id is remembered too, because its POST may still be on the way.
    const wasStored = stored ? 1 : 0;
    inTransaction(this.#database, () => {
      this.#sql.remove.run(id);
      this.#sql.withdraw.run(id, wasStored, now.getTime());
      this.#sql.trimWithdrawn.run(wasStored, MAX_WITHDRAWN_IDS);
    });
    this.revision += wasStored;
    return stored ? 'undone' : 'unknown';
  }

  latest(beachId: string, withinMs: number, now: Date): Report[] {
    return this.#sql.latest.all(beachId, now.getTime() - withinMs).map(toReport);
  }

  /** The reports that can decide a level, newest first. */
  active(now: Date): Report[] {
    const sinceMs = now.getTime() - REPORT_RULES.countsForMs;
    return BEACHES.flatMap(({ id }) => [
      ...this.#sql.newestWarning.all(id, sinceMs),
      ...this.#sql.newestAllClears.all(id, sinceMs),
    ])
      .sort((first, second) => Number(second.created_ms) - Number(first.created_ms))
      .map(toReport);
  }

  /** Erases what has had its time. Reads and undo go by the clock, so they never wait for this. */
  sweep(now: Date): void {
    const nowMs = now.getTime();
    this.#sql.eraseHashes.run(nowMs - REPORT_RULES.undoWindowMs);
    this.#sql.deleteOld.run(nowMs - REPORT_RULES.keptForMs);
    this.#sql.forgetWithdrawn.run(nowMs - REPORT_RULES.queuedForMs);
    // Erased values would otherwise live on in the write-ahead log.
    this.#database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  }
}
