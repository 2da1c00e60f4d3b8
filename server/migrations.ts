/** Step N takes the stored format from version N to N + 1. Add steps; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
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

  `UPDATE reports SET beach_id = 'cala-millor' WHERE beach_id = 'cala-nau';

   CREATE TABLE marks (
     beach_id TEXT NOT NULL,
     date TEXT NOT NULL,
     PRIMARY KEY (beach_id, date)
   ) STRICT, WITHOUT ROWID;

   -- Island midnight is on the hour, so the slow date is worked out once for each hour.
   WITH seen AS MATERIALIZED (
     SELECT DISTINCT beach_id, created_ms - created_ms % 3600000 AS hour_ms FROM reports NOT INDEXED
     WHERE type IN ('JELLYFISH_SEEN', 'FLAG_JELLYFISH')
   ), hours AS MATERIALIZED (SELECT hour_ms, island_date(hour_ms) AS date FROM seen GROUP BY hour_ms)
   INSERT INTO marks SELECT DISTINCT beach_id, date FROM seen JOIN hours USING (hour_ms);`,
];
