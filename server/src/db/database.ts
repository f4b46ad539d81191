import { AsyncLocalStorage } from 'node:async_hooks';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { openConnection } from './connection.js';
import { migrateDatabase } from './migrate.js';
import { rewriteTables } from './rewrite-tables.js';
import { installRowPolicies, type Identity } from './row-policies.js';
import type { Tables } from './rows.js';
import { runTransaction } from './run-transaction.js';
import { createTransaction, type SystemTransaction, type Transaction } from './transaction.js';

/**
 * A callback must await nothing but queries, because it holds the only connection. Send mail,
 * process photos and emit events after the returned promise resolves, which is after the commit.
 */
export interface Database {
  runAsUser<T>(userId: string | null, callback: (trx: Transaction) => Promise<T>): Promise<T>;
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
  const knex = openConnection(filename, (connection) => {
    installRowPolicies(connection, identity);
    // SQLite would block the event loop while it waits for a lock; runTransaction retries instead.
    connection.pragma('busy_timeout=0');
  });
  const transactionScope = new AsyncLocalStorage<true>();

  const runAsUser: Database['runAsUser'] = async (userId, callback) => {
    if (transactionScope.getStore()) {
      throw new Error('A nested transaction would deadlock the connection; reuse trx');
    }
    return runTransaction(knex, async (knexTransaction) => {
      identity.userId = userId;
      try {
        const trx = createTransaction(knexTransaction, identity);
        return await transactionScope.run(true, callback, trx);
      } finally {
        identity.userId = null;
      }
    });
  };

  return {
    runAsUser,
    runAsSystem: (callback) => runAsUser(null, (trx) => trx.runAsSystem(callback)),
    // The empty transaction reserves the connection, so that no write competes for the file lock.
    rewriteTables: (tables) => runAsUser(null, () => rewriteTables(filename, tables)),
    async truncateWal() {
      await knex.raw('PRAGMA wal_checkpoint(TRUNCATE)');
    },
    close: () => knex.destroy(),
  };
}
