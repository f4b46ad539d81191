import type { Database as SqliteConnection } from 'better-sqlite3';
import { retry } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { isDatabaseBusy } from './errors.js';

const BUSY_RETRY = { retries: 200, delay: 25, shouldRetry: isDatabaseBusy };

export interface TransactionRunner {
  /** Runs callback between two transactions. */
  runExclusively: <T>(callback: () => T | Promise<T>) => Promise<T>;
  /** Waits for earlier transactions, and repeats while another process holds the write lock. */
  runTransaction: <T>(callback: () => Promise<T>) => Promise<T>;
  /** Inside a transaction, undoes the changes of callback alone if it throws. */
  runSavepoint: <T>(callback: () => Promise<T>) => Promise<T>;
}

/** Replaces knex.transaction, which builds a new client and query interface on each call. */
export function createTransactionRunner(connection: SqliteConnection): TransactionRunner {
  const runExclusively = pLimit(1);

  async function runAtomically<T>(
    begin: string,
    commit: string,
    rollback: string,
    callback: () => Promise<T>,
  ): Promise<T> {
    connection.prepare(begin).run();
    try {
      const result = await callback();
      connection.prepare(commit).run();
      return result;
    } catch (error) {
      // SQLite rolls back by itself on some errors, such as a full disk.
      if (connection.inTransaction) connection.exec(rollback);
      throw error;
    }
  }

  /**
   * The driver is synchronous, so a transaction ends in the event loop turn in which it began. One
   * that is still open on the next turn is waiting for the caller.
   */
  async function assertNotNested(): Promise<void> {
    if (connection.inTransaction) await setImmediate();
    if (connection.inTransaction) {
      throw new Error('A nested transaction would deadlock the connection; reuse trx');
    }
  }

  return {
    runExclusively,
    async runTransaction(callback) {
      await assertNotNested();
      return retry(
        () => runExclusively(() => runAtomically('BEGIN', 'COMMIT', 'ROLLBACK', callback)),
        BUSY_RETRY,
      );
    },
    async runSavepoint(callback) {
      // Outside a transaction, RELEASE would commit.
      if (!connection.inTransaction) throw new Error('SQLite has rolled back the transaction');
      return runAtomically(
        'SAVEPOINT write',
        'RELEASE write',
        'ROLLBACK TO write; RELEASE write',
        callback,
      );
    },
  };
}
