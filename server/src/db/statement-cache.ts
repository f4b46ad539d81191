import type { Database as SqliteConnection, Statement } from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

/** Bounds the memory: a statement's size grows with its SQL, and each IN list length is distinct. */
const MAX_TOTAL_SQL_LENGTH = 100_000;

/**
 * Makes connection reuse its prepared statements. Knex prepares each query anew, and preparing
 * compiles every policy view and trigger involved, which costs more than running the query.
 */
export function cachePreparedStatements(connection: SqliteConnection): void {
  const prepareStatement = connection.prepare.bind(connection);
  const statements = new LRUCache<string, Statement>({
    maxSize: MAX_TOTAL_SQL_LENGTH,
    sizeCalculation: (_statement, sql) => sql.length,
    // SQLite prepares a statement again whenever a bare LIMIT parameter is bound.
    memoMethod: (sql) => prepareStatement(sql.replace(/limit \?$/, 'limit cast(? as integer)')),
  });
  connection.prepare = ((sql) => statements.memo(sql)) as SqliteConnection['prepare'];
}
