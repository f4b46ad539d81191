import Sqlite, { type Database as SqliteConnection } from 'better-sqlite3';
import knex, { type Knex } from 'knex';

const PRAGMAS = [
  'journal_mode=WAL',
  'synchronous=FULL',
  'foreign_keys=ON',
  'secure_delete=ON',
  'temp_store=MEMORY',
];

const KNEX_CONFIG: Knex.Config = {
  client: 'better-sqlite3',
  useNullAsDefault: true,
  // Keeps bound values, which are personal data, out of error messages.
  compileSqlOnError: false,
};

function applyPragmas(connection: SqliteConnection): void {
  for (const pragma of PRAGMAS) connection.pragma(pragma);
}

/** Opens the server's one connection. Its knex has no pool: each query names the connection. */
export function openServerConnection(filename: string): {
  connection: SqliteConnection;
  knex: Knex;
} {
  const connection = new Sqlite(filename);
  applyPragmas(connection);
  // SQLite would block the event loop while it waits for a lock; runTransaction retries instead.
  connection.pragma('busy_timeout=0');
  // Chat rewrites the same pages, which a longer log lets a checkpoint copy once.
  connection.pragma('wal_autocheckpoint=4000');
  return { connection, knex: knex(KNEX_CONFIG) };
}

/** Opens a connection without row policies, for migrations and maintenance. */
export function openConnection(
  filename: string,
  configure?: (connection: SqliteConnection) => void,
): Knex {
  return knex({
    ...KNEX_CONFIG,
    connection: { filename },
    pool: {
      min: 1,
      max: 1,
      afterCreate(connection: SqliteConnection, done: () => void) {
        applyPragmas(connection);
        configure?.(connection);
        done();
      },
    },
  });
}
