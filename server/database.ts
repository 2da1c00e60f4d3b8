import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';

import { SECOND_MS } from '../src/config/durations.ts';
import { islandDate } from '../src/utils/time/island-time.ts';
import { messageOf, StartError } from './context.ts';
import { MIGRATIONS } from './migrations.ts';

const LOCK_WAIT_AT_START_MS = 5 * SECOND_MS;
/** SQLite's own wait stops the whole process, so once it serves, `Pacer` does the longer waiting. */
const LOCK_WAIT_MS = 10;

const RESULT_CODES = { locked: [5], corrupt: [11, 26] };

/** Takes the write lock only at the first write, so work that finds nothing to do succeeds without it. */
export function inTransaction<Result>(
  database: DatabaseSync,
  work: () => Result,
  mode: 'DEFERRED' | 'IMMEDIATE' = 'DEFERRED',
): Result {
  database.exec(`BEGIN ${mode}`);
  try {
    const result = work();
    database.exec('COMMIT');
    return result;
  } finally {
    if (database.isTransaction) database.exec('ROLLBACK');
  }
}

export function prepareAll<Name extends string>(
  database: DatabaseSync,
  texts: Record<Name, string>,
): Record<Name, StatementSync> {
  const prepared = Object.entries<string>(texts).map(([name, sql]) => [name, database.prepare(sql)]);
  return Object.fromEntries(prepared);
}

export function isDatabaseError(error: unknown, kind?: keyof typeof RESULT_CODES): boolean {
  const { code, errcode = 0 } = error as { code?: string; errcode?: number };
  // The low byte of an extended result code is its primary code.
  return code === 'ERR_SQLITE_ERROR' && (!kind || RESULT_CODES[kind].includes(errcode & 0xff));
}

function migrate(database: DatabaseSync): void {
  const version = (): number => Number(database.prepare('PRAGMA user_version').get()?.user_version);
  if (version() > MIGRATIONS.length) {
    throw new Error(`it has format ${version()}, and this release reads up to format ${MIGRATIONS.length}`);
  }
  if (version() === MIGRATIONS.length) return;
  const upgrade = (): void => {
    // Read again under the lock, since a second server may have just done the work.
    for (const step of MIGRATIONS.slice(version())) database.exec(step);
    database.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  };
  inTransaction(database, upgrade, 'IMMEDIATE');
}

export function openDatabase(file: string): DatabaseSync {
  try {
    mkdirSync(dirname(file), { recursive: true });
    const database = new DatabaseSync(file, { timeout: LOCK_WAIT_AT_START_MS });
    database.function('island_date', { deterministic: true }, (ms) => islandDate(new Date(Number(ms))));
    // FULL puts a report on disk before its 201; secure_delete overwrites what is erased.
    database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
    migrate(database);
    database.exec(`PRAGMA busy_timeout = ${LOCK_WAIT_MS}`);
    return database;
  } catch (error) {
    throw new StartError(`Cannot use the database ${file}: ${messageOf(error)}. Check DATA_DIR.`);
  }
}
