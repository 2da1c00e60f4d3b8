import type { DatabaseSync, StatementSync } from 'node:sqlite';

import type { Report, ReportType } from '../../src/config/model.ts';
import { REPORT_RULES } from '../../src/config/rules.ts';

const IS_WARNING = `type IN (${REPORT_RULES.warningTypes.map((type) => `'${type}'`).join()})`;

// Reports made in the same millisecond keep the order in which they arrived.
const newestAtBeach = (condition: string, limit: number): string =>
  `SELECT id, beach_id, type, created_ms FROM reports
   WHERE beach_id = ? AND created_ms >= ? AND ${condition}
   ORDER BY created_ms DESC, rowid DESC LIMIT ${limit}`;

const SQL = {
  find: 'SELECT * FROM reports WHERE id = ?',
  insert: 'INSERT INTO reports VALUES (?, ?, ?, ?, ?, ?)',
  remove: 'DELETE FROM reports WHERE id = ?',
  latest: newestAtBeach('TRUE', REPORT_RULES.listedPerBeach),
  newestWarning: newestAtBeach(IS_WARNING, 1),
  newestAllClears: newestAtBeach(`type = 'NO_JELLYFISH'`, REPORT_RULES.allClearsToLower),
  // The bound on created_ms only lets the index skip the beach's older reports.
  budgetUsed: `SELECT count(*) AS used FROM reports
    WHERE beach_id = :beachId AND received_ms > :sinceMs AND (${IS_WARNING}) = :warning
      AND created_ms > :sinceMs - ${REPORT_RULES.queuedForMs}`,
  isWithdrawn: 'SELECT 1 FROM withdrawn WHERE id = ?',
  withdraw: 'INSERT INTO withdrawn VALUES (?, ?, ?)',
  trimWithdrawn: `DELETE FROM withdrawn WHERE rowid IN (
    SELECT rowid FROM withdrawn WHERE was_stored = ? ORDER BY withdrawn_ms DESC, rowid DESC LIMIT -1 OFFSET ?)`,
  eraseHashes: `UPDATE reports SET delete_secret_hash = NULL
    WHERE delete_secret_hash IS NOT NULL AND received_ms < ?`,
  deleteOld: 'DELETE FROM reports WHERE created_ms < ?',
  forgetWithdrawn: 'DELETE FROM withdrawn WHERE withdrawn_ms < ?',
};

export type Statements = Record<keyof typeof SQL, StatementSync>;

export function prepareStatements(database: DatabaseSync): Statements {
  const prepared = Object.entries(SQL).map(([name, sql]) => [name, database.prepare(sql)]);
  return Object.fromEntries(prepared) as Statements;
}

export function toReport(row: Record<string, unknown>): Report {
  return {
    id: row.id as string,
    beachId: row.beach_id as string,
    type: row.type as ReportType,
    createdAt: new Date(row.created_ms as number).toISOString(),
  };
}
