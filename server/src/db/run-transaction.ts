import { retry } from 'es-toolkit';
import type { Knex } from 'knex';
import { isDatabaseBusy } from './errors.js';

const BUSY_RETRY_COUNT = 200;
const BUSY_RETRY_DELAY_MS = 25;

type Callback<T> = (knexTransaction: Knex.Transaction) => Promise<T>;

async function attemptTransaction<T>(knex: Knex, callback: Callback<T>): Promise<T> {
  let callbackError: unknown;
  try {
    return await knex.transaction((knexTransaction) =>
      callback(knexTransaction).catch((error: unknown) => {
        callbackError = error;
        throw error;
      }),
    );
  } catch (error) {
    // SQLite rolls back by itself on a full disk. Knex then rejects with its failed ROLLBACK.
    throw callbackError ?? error;
  }
}

/** Runs callback in a transaction, and runs it again while another process holds the write lock. */
export function runTransaction<T>(knex: Knex, callback: Callback<T>): Promise<T> {
  return retry(() => attemptTransaction(knex, callback), {
    retries: BUSY_RETRY_COUNT,
    delay: BUSY_RETRY_DELAY_MS,
    shouldRetry: isDatabaseBusy,
  });
}
