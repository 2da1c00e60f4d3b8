import { DatabaseSync } from 'node:sqlite';

/** Runs SQL on a connection of its own, as another program would. */
export function runSql(file, sql) {
  const database = new DatabaseSync(file, { timeout: 5000 });
  database.exec(sql);
  database.close();
}

export function rowsOf(file, query) {
  const database = new DatabaseSync(file, { timeout: 5000 });
  const rows = database.prepare(query).all();
  database.close();
  return rows.map((row) => ({ ...row }));
}
