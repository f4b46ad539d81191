import type { Database as SqliteConnection } from 'better-sqlite3';
import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { migrations } from '../../migrations/index.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { listTables, openMigratedConnection } from '../support/schema.js';
import { seedTables } from './seed-tables.js';

function countRowsByTable(connection: SqliteConnection) {
  return Object.fromEntries(
    listTables(connection).map((table) => [
      table,
      connection.prepare(`SELECT count(*) FROM ${table}`).pluck().get(),
    ]),
  );
}

describe('migrations', () => {
  it.each(migrations.map(({ name }, index) => ({ name, index })))(
    '$name loses no seeded row',
    async ({ index }) => {
      const connection = await openMigratedConnection(migrations.slice(0, index));
      seedTables(connection);
      const expectedRowCounts = countRowsByTable(connection);

      await migrateDatabase(connection.name, migrations.slice(0, index + 1));

      expect(countRowsByTable(connection)).toMatchObject(expectedRowCounts);
      expect(connection.pragma('foreign_key_check')).toEqual([]);
    },
  );

  it('keeps the rows of an up-to-date database', async () => {
    const connection = await openMigratedConnection();
    seedTables(connection);
    const expectedRowCounts = countRowsByTable(connection);

    await migrateDatabase(connection.name);

    expect(countRowsByTable(connection)).toEqual(expectedRowCounts);
  });

  it('registers every migration file, in order', async () => {
    const fileNames = await readdir(new URL('../../migrations', import.meta.url));

    expect(migrations.map(({ name }) => `${name}.ts`)).toEqual(
      fileNames.filter((fileName) => /^\d/.test(fileName)).sort(),
    );
  });
});

describe('seedTables', () => {
  it('gives every table a row with valid foreign keys', async () => {
    const connection = await openMigratedConnection();

    seedTables(connection);

    expect(Object.values(countRowsByTable(connection))).not.toContain(0);
    expect(connection.pragma('foreign_key_check')).toEqual([]);
  });
});
