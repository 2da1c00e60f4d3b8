import { REPORT_RULES, SEEN_NEARBY_RULES } from '../../src/config/rules.ts';
import { isKind } from './kinds.ts';

/** Few enough rows that overwriting them does not hold up readers. */
export const SWEEP_BATCH = 500;

const { countsForMs, keptForMs, queuedForMs, undoWindowMs } = REPORT_RULES;

const batchWhere = (condition: string): string =>
  `rowid IN (SELECT rowid FROM reports WHERE ${condition} LIMIT ${SWEEP_BATCH})`;

/** Each takes `:nowMs`, and erases what has had its time. No reply changes, since reads go by the clock. */
export const ERASE_SQL = {
  reports: `DELETE FROM reports WHERE ${batchWhere(`created_ms < :nowMs - ${keptForMs}`)}`,
  hashes: `UPDATE reports SET delete_secret_hash = NULL WHERE ${batchWhere(
    `delete_secret_hash IS NOT NULL AND received_ms < :nowMs - ${undoWindowMs}`,
  )}`,
  withdrawn: `DELETE FROM withdrawn WHERE withdrawn_ms < :nowMs - ${queuedForMs}`,
  marks: `DELETE FROM marks WHERE date < date(island_date(:nowMs), '-${SEEN_NEARBY_RULES.withinDays} days')`,
};

/** Each takes `:nowMs`, and brings back to it what was stamped while the clock was ahead. */
export const REDATE_SQL = {
  // An all-clear that had lapsed by that clock must not lower a level again.
  lapsedAllClears: `UPDATE reports
    SET created_ms = :nowMs - ${countsForMs + 1}, received_ms = :nowMs - ${countsForMs + 1}
    WHERE created_ms > :nowMs AND ${isKind('allClear')}
      AND created_ms < (SELECT max(created_ms) FROM reports) - ${countsForMs}`,
  // Those past their undo window stay past it, or days of reports would fill one window's budget.
  reports: `UPDATE reports
    SET created_ms = min(created_ms, :nowMs),
      received_ms = min(received_ms, :nowMs - iif(delete_secret_hash IS NULL, ${undoWindowMs}, 0))
    WHERE rowid IN (
      SELECT rowid FROM reports WHERE created_ms > :nowMs UNION ALL
      SELECT rowid FROM reports WHERE delete_secret_hash IS NOT NULL AND received_ms > :nowMs)`,
  withdrawn: 'UPDATE withdrawn SET withdrawn_ms = :nowMs WHERE withdrawn_ms > :nowMs',
  marks: 'UPDATE OR REPLACE marks SET date = island_date(:nowMs) WHERE date > island_date(:nowMs)',
};
