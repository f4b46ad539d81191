import type { Database as SqliteConnection } from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { installRowPolicies } from '../../src/db/row-policies.js';
import { POLICY_VIOLATION } from '../support/policy-database.js';
import { listTables, openMigratedConnection } from '../support/schema.js';

function listMissingPolicies(connection: SqliteConnection) {
  const installedPolicies = connection
    .prepare("SELECT type || ' ' || name || ' on ' || tbl_name FROM temp.sqlite_schema")
    .pluck()
    .all();
  return listTables(connection)
    .flatMap((table) => [
      `view ${table} on ${table}`,
      `trigger ${table}_insert_policy on ${table}`,
      `trigger ${table}_update_policy on ${table}`,
      `trigger ${table}_delete_policy on ${table}`,
    ])
    .filter((policy) => !installedPolicies.includes(policy));
}

describe('row policy coverage', () => {
  it('has a view and three triggers for every table', async () => {
    const connection = await openMigratedConnection();

    installRowPolicies(connection, { userId: null, isSystem: false });

    expect(listMissingPolicies(connection)).toEqual([]);
  });

  it('reports the missing view of a new table, whose triggers are generated', async () => {
    const connection = await openMigratedConnection();
    connection.exec('CREATE TABLE samples (id TEXT)');

    installRowPolicies(connection, { userId: null, isSystem: false });

    expect(listMissingPolicies(connection)).toEqual(['view samples on samples']);
  });

  it('denies a write that has no declared policy', async () => {
    const connection = await openMigratedConnection();
    connection.exec('CREATE TABLE samples (id TEXT)');

    installRowPolicies(connection, { userId: 'resident', isSystem: false });

    expect(() => connection.exec("INSERT INTO samples VALUES ('a')")).toThrow(POLICY_VIOLATION);
  });
});
