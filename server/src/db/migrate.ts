import type { Knex } from 'knex';
import { migrations, type NamedMigration } from '../../migrations/index.js';
import { openConnection } from './connection.js';

/** Applies the pending entries of migrationList, on a connection without row policies. */
export async function migrateDatabase(filename: string, migrationList = migrations): Promise<void> {
  const migrationSource: Knex.MigrationSource<NamedMigration> = {
    getMigrations: () => Promise.resolve(migrationList),
    getMigrationName: (migration) => migration.name,
    getMigration: (migration) => Promise.resolve(migration),
  };
  const connection = openConnection(filename);
  try {
    await connection.migrate.latest({ migrationSource });
  } finally {
    await connection.destroy();
  }
}
