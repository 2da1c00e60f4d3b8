import { HOUR_MS } from '../../src/config/durations.ts';
import type { Report, ReportKind, ReportType } from '../../src/config/model.ts';
import { REPORT_RULES } from '../../src/config/rules.ts';
import { isKind } from './kinds.ts';

const LONGEST_DAY_MS = 25 * HOUR_MS;

// Reports made in the same millisecond keep the order in which they arrived.
const NEWEST_FIRST = 'ORDER BY created_ms DESC, rowid DESC';
const SHOWN = 'SELECT id, beach_id, type, created_ms FROM reports';
const AT_BEACH_OF_TYPES = 'beach_id = :beachId AND type IN (SELECT value FROM json_each(:types))';

const newestAtEachBeach = (kind: ReportKind): string =>
  `SELECT reports.rowid FROM json_each(:beachIds) AS beach CROSS JOIN reports WHERE reports.rowid IN (
     SELECT rowid FROM reports WHERE beach_id = beach.value AND created_ms >= :sinceMs AND ${isKind(kind)}
     ${NEWEST_FIRST} LIMIT ${REPORT_RULES.fedPerKind})`;

export const REPORT_SQL = {
  find: 'SELECT * FROM reports WHERE id = ?',
  insert: 'INSERT INTO reports VALUES (?, ?, ?, ?, ?, ?)',
  remove: 'DELETE FROM reports WHERE id = ?',
  latest: `${SHOWN} WHERE beach_id = ? AND created_ms >= ? ${NEWEST_FIRST} LIMIT ${REPORT_RULES.listedPerBeach}`,
  active: `${SHOWN} WHERE rowid IN (
    ${newestAtEachBeach('redFlag')} UNION ALL
    ${newestAtEachBeach('jellyfish')} UNION ALL
    ${newestAtEachBeach('allClear')}) ${NEWEST_FIRST}`,
  // The bound on created_ms only lets the index skip the beach's older reports.
  budgetUsed: `SELECT count(*) AS used FROM reports
    WHERE ${AT_BEACH_OF_TYPES} AND received_ms > :sinceMs AND received_ms <= :nowMs
      AND created_ms > :sinceMs - ${REPORT_RULES.queuedForMs}`,
  makeFinal: `UPDATE reports SET created_ms = max(created_ms, :createdMs), delete_secret_hash = NULL
    WHERE rowid = (SELECT rowid FROM reports WHERE ${AT_BEACH_OF_TYPES} ${NEWEST_FIRST} LIMIT 1) RETURNING id`,
  isWithdrawn: 'SELECT 1 FROM withdrawn WHERE id = ?',
  withdraw: 'INSERT INTO withdrawn VALUES (?, ?, ?)',
  trimWithdrawn: `DELETE FROM withdrawn WHERE rowid IN (
    SELECT rowid FROM withdrawn WHERE was_stored = ? ORDER BY withdrawn_ms DESC, rowid DESC LIMIT -1 OFFSET ?)`,
  markReport: `INSERT OR IGNORE INTO marks
    SELECT beach_id, island_date(created_ms) FROM reports WHERE id = ? AND ${isKind('jellyfish')}`,
  unmarkUnlessSupported: `DELETE FROM marks
    WHERE beach_id = :beachId AND date = island_date(:createdMs) AND NOT EXISTS (
      SELECT 1 FROM reports WHERE beach_id = :beachId AND ${isKind('jellyfish')}
        AND created_ms BETWEEN :createdMs - ${LONGEST_DAY_MS} AND :createdMs + ${LONGEST_DAY_MS}
        AND island_date(created_ms) = marks.date)`,
  marks: 'SELECT beach_id, date FROM marks WHERE date BETWEEN ? AND ? ORDER BY beach_id, date',
  dataVersion: 'PRAGMA data_version',
};

export function toReport(row: Record<string, unknown>): Report {
  return {
    id: row.id as string,
    beachId: row.beach_id as string,
    type: row.type as ReportType,
    createdAt: new Date(row.created_ms as number).toISOString(),
  };
}
