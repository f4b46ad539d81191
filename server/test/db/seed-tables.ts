import type { Database as SqliteConnection } from 'better-sqlite3';
import { listTables } from '../support/schema.js';

/** Maps each enum column of table to its first allowed value. */
function getEnumValues(connection: SqliteConnection, table: string) {
  const sql =
    connection
      .prepare<[string], string>('SELECT sql FROM sqlite_schema WHERE name = ?')
      .pluck()
      .get(table) ?? '';
  const matches = [...sql.matchAll(/check \(`?(\w+)`? in ?\('([^']*)'/gi)];
  return new Map(matches.map(([, column, value]) => [column, value]));
}

/** Inserts a row unless it violates a constraint, and returns the number of inserted rows. */
function insertRow(connection: SqliteConnection, table: string, value: string) {
  const columns = connection
    .prepare<[string], string>('SELECT name FROM pragma_table_info(?)')
    .pluck()
    .all(table);
  // conversations requires member_a < member_b.
  const fixedValues = getEnumValues(connection, table).set('member_b', '2');
  return connection
    .prepare(`INSERT OR IGNORE INTO ${table} VALUES (${columns.map(() => '?').join()})`)
    .run(columns.map((column) => fixedValues.get(column) ?? value)).changes;
}

/**
 * Seeds every table from its schema. Each column of a row holds the same value, so that every
 * foreign key has a parent row.
 */
export function seedTables(connection: SqliteConnection) {
  connection.pragma('foreign_keys=OFF');
  const tables = listTables(connection);
  for (const table of tables) {
    if (insertRow(connection, table, '1') === 0) {
      // A CHECK constraint refused the generated values; the table still needs a row.
      connection.pragma('ignore_check_constraints=ON');
      insertRow(connection, table, '1');
      connection.pragma('ignore_check_constraints=OFF');
    }
  }
  // The parent row of member_b.
  if (tables.includes('users')) insertRow(connection, 'users', '2');
}
