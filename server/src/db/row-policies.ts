import type { Database as SqliteConnection } from 'better-sqlite3';
import { readdirSync, readFileSync } from 'node:fs';

const POLICY_DIRECTORY = new URL('policies/', import.meta.url);

/** The values that the SQL functions current_user_id() and is_system() return. */
export interface Identity {
  userId: string | null;
  isSystem: boolean;
}

/** Creates the TEMP views and triggers of policies/*.sql on connection. */
export function installRowPolicies(connection: SqliteConnection, identity: Identity): void {
  connection.function('current_user_id', () => identity.userId);
  connection.function('is_system', () => Number(identity.isSystem));
  for (const fileName of readdirSync(POLICY_DIRECTORY)) {
    connection.exec(readFileSync(new URL(fileName, POLICY_DIRECTORY), 'utf8'));
  }
  denyUndeclaredWrites(connection);
}

/** A write that has no <table>_<operation>_policy trigger is reserved for the system. */
function denyUndeclaredWrites(connection: SqliteConnection): void {
  const tables = connection
    .prepare<[], string>(
      "SELECT name FROM main.sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    )
    .pluck()
    .all();
  for (const table of tables) {
    for (const operation of ['insert', 'update', 'delete']) {
      connection.exec(`
        CREATE TEMP TRIGGER IF NOT EXISTS ${table}_${operation}_policy
        BEFORE ${operation} ON main.${table} WHEN NOT is_system()
        BEGIN SELECT RAISE(ABORT, 'row_policy_violation'); END`);
    }
  }
}
