import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { openServerConnection } from './connection.js';
import { createGroupCommit } from './group-commit.js';
import { migrateDatabase } from './migrate.js';
import { rewriteTables } from './rewrite-tables.js';
import { installRowPolicies, type Identity } from './row-policies.js';
import type { Tables } from './rows.js';
import { cachePreparedStatements } from './statement-cache.js';
import { createTransactionRunner } from './transaction-runner.js';
import { createTransaction, type SystemTransaction, type Transaction } from './transaction.js';

type Callback<T> = (trx: Transaction) => Promise<T>;

/**
 * A callback must await nothing but queries, because it holds the only connection. Send mail,
 * process photos and emit events after the returned promise resolves, which is after the commit.
 */
export interface Database {
  runAsUser<T>(userId: string | null, callback: Callback<T>): Promise<T>;
  /** Like runAsUser, but shares its commit with the other calls made at the same moment. */
  runAsUserInBatch<T>(userId: string, callback: Callback<T>): Promise<T>;
  /** Opens a transaction that has no current user and bypasses the row policies. */
  runAsSystem<T>(callback: (system: SystemTransaction) => Promise<T>): Promise<T>;
  /** Erases the stale copies of changed and deleted rows. Other queries wait meanwhile. */
  rewriteTables(tables: (keyof Tables)[]): Promise<void>;
  /** Empties the write-ahead log, where erased bytes remain until then. */
  truncateWal(): Promise<void>;
  close(): Promise<void>;
}

export function getDatabasePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'palier.sqlite');
}

/** Creates or migrates the database in dataDirectory, and opens it under the row policies. */
export async function openDatabase(dataDirectory: string): Promise<Database> {
  await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
  await migrateDatabase(getDatabasePath(dataDirectory));
  return connectDatabase(dataDirectory);
}

/** Opens the existing database in dataDirectory under the row policies, without migrating it. */
export function connectDatabase(dataDirectory: string): Database {
  const filename = getDatabasePath(dataDirectory);
  const identity: Identity = { userId: null, isSystem: false };
  const { connection, knex } = openServerConnection(filename);
  installRowPolicies(connection, identity);
  cachePreparedStatements(connection);

  const trx = createTransaction(knex, connection, identity);
  const runner = createTransactionRunner(connection);
  const runInBatch = createGroupCommit(runner);
  async function callAsUser<T>(userId: string | null, callback: Callback<T>): Promise<T> {
    identity.userId = userId;
    try {
      return await callback(trx);
    } finally {
      identity.userId = null;
    }
  }

  const runAsUser: Database['runAsUser'] = (userId, callback) =>
    runner.runTransaction(() => callAsUser(userId, callback));

  return {
    runAsUser,
    runAsUserInBatch: (userId, callback) => runInBatch(() => callAsUser(userId, callback)),
    runAsSystem: (callback) => runAsUser(null, () => trx.runAsSystem(callback)),
    rewriteTables: (tables) => runner.runExclusively(() => rewriteTables(filename, tables)),
    truncateWal: () =>
      runner.runExclusively(() => void connection.pragma('wal_checkpoint(TRUNCATE)')),
    close: () => runner.runExclusively(() => void connection.close()),
  };
}
