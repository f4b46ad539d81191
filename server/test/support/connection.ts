import Sqlite, { type Database as SqliteConnection } from 'better-sqlite3';
import { vi } from 'vitest';
import type { Database } from '../../src/db/database.js';

/** Returns the SQLite connection under db, which Database does not expose. */
export async function getConnection({ db }: { db: Database }) {
  const pragma = vi.spyOn(Sqlite.prototype, 'pragma');
  await db.truncateWal();
  const connection = pragma.mock.contexts.at(-1) as SqliteConnection;
  pragma.mockRestore();
  return connection;
}
