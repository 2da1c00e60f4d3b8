import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { messageOf, StartError } from './context.ts';

/** Step N takes the stored format from version N to N + 1. Add steps; never edit a released one. */
const MIGRATIONS = [
  `CREATE TABLE sources (name TEXT PRIMARY KEY, state_json TEXT NOT NULL) STRICT;

   CREATE TABLE reports (
     id TEXT NOT NULL UNIQUE COLLATE NOCASE,
     beach_id TEXT NOT NULL,
     type TEXT NOT NULL,
     created_ms INTEGER NOT NULL,
     received_ms INTEGER NOT NULL,
     delete_secret_hash TEXT
   ) STRICT;
   CREATE INDEX reports_by_beach ON reports (beach_id, created_ms);
   CREATE INDEX reports_by_age ON reports (created_ms);
   CREATE INDEX reports_undoable ON reports (received_ms) WHERE delete_secret_hash IS NOT NULL;

   CREATE TABLE withdrawn (
     id TEXT NOT NULL UNIQUE COLLATE NOCASE,
     was_stored INTEGER NOT NULL,
     withdrawn_ms INTEGER NOT NULL
   ) STRICT;
   CREATE INDEX withdrawn_by_age ON withdrawn (was_stored, withdrawn_ms);`,
];

export function inTransaction(database: DatabaseSync, work: () => void): void {
  database.exec('BEGIN IMMEDIATE');
  try {
    work();
    database.exec('COMMIT');
  } finally {
    if (database.isTransaction) database.exec('ROLLBACK');
  }
}

export function isDatabaseError(error: unknown): boolean {
  return (error as { code?: string }).code === 'ERR_SQLITE_ERROR';
}

function migrate(database: DatabaseSync): void {
  const version = Number(database.prepare('PRAGMA user_version').get()?.user_version);
  if (version > MIGRATIONS.length) {
    throw new Error(`it has format ${version}, and this release reads up to format ${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;
  inTransaction(database, () => {
    for (const step of MIGRATIONS.slice(version)) database.exec(step);
    database.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

export function openDatabase(file: string): DatabaseSync {
  try {
    mkdirSync(dirname(file), { recursive: true });
    const database = new DatabaseSync(file);
    // FULL puts a report on disk before its 201; secure_delete overwrites what is erased.
    database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
    migrate(database);
    return database;
  } catch (error) {
    throw new StartError(`Cannot use the database ${file}: ${messageOf(error)}. Check DATA_DIR.`);
  }
}
