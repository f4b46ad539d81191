import type { Database as SqliteConnection } from 'better-sqlite3';
import knex, { type Knex } from 'knex';

const PRAGMAS = ['journal_mode=WAL', 'synchronous=FULL', 'foreign_keys=ON', 'secure_delete=ON'];

/** Opens a pool of exactly one connection, so that transactions never interleave. */
export function openConnection(
  filename: string,
  configure?: (connection: SqliteConnection) => void,
): Knex {
  return knex({
    client: 'better-sqlite3',
    connection: { filename },
    useNullAsDefault: true,
    // Keeps bound values, which are personal data, out of error messages.
    compileSqlOnError: false,
    pool: {
      min: 1,
      max: 1,
      afterCreate(connection: SqliteConnection, done: () => void) {
        for (const pragma of PRAGMAS) connection.pragma(pragma);
        configure?.(connection);
        done();
      },
    },
  });
}
