import Sqlite, { type Database as SqliteConnection } from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import { migrations } from '../../migrations/index.js';
import { getDatabasePath } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createTemporaryDirectory } from './directories.js';

/** Applies migrationList to a new file, and opens it without row policies. */
export async function openMigratedConnection(migrationList = migrations) {
  const filename = getDatabasePath(await createTemporaryDirectory());
  await migrateDatabase(filename, migrationList);
  const connection = new Sqlite(filename);
  onTestFinished(() => void connection.close());
  return connection;
}

/** Lists the ordinary tables, without those of SQLite and Knex. */
export function listTables(connection: SqliteConnection) {
  return connection
    .prepare<[], string>(
      `SELECT name FROM pragma_table_list
       WHERE schema = 'main' AND type = 'table'
         AND name NOT GLOB 'sqlite_*' AND name NOT GLOB 'knex_*'`,
    )
    .pluck()
    .all();
}
