import { setImmediate } from 'node:timers/promises';
import { isStorageFailure } from './errors.js';
import type { TransactionRunner } from './transaction-runner.js';

type Write = () => Promise<unknown>;

interface Batch {
  writes: Write[];
  /** Resolves after the commit, with one result per write. */
  results: Promise<PromiseSettledResult<unknown>[]>;
}

/**
 * Returns a function that runs a write in one transaction with the other writes of the same turn
 * of the event loop, so that they share one fsync.
 */
export function createGroupCommit({ runTransaction, runSavepoint }: TransactionRunner) {
  let openBatch: Batch | undefined;

  async function settleWrite(write: Write): Promise<PromiseSettledResult<unknown>> {
    try {
      return { status: 'fulfilled', value: await runSavepoint(write) };
    } catch (error) {
      // After a storage failure, SQLite may have rolled back the earlier writes too.
      if (isStorageFailure(error)) throw error;
      return { status: 'rejected', reason: error };
    }
  }

  async function commitWrites(writes: Write[]): Batch['results'] {
    await setImmediate();
    openBatch = undefined;
    return runTransaction(async () => {
      const results = [];
      for (const write of writes) results.push(await settleWrite(write));
      return results;
    });
  }

  return async function runInBatch<T>(write: () => Promise<T>): Promise<T> {
    if (!openBatch) {
      const writes: Write[] = [];
      openBatch = { writes, results: commitWrites(writes) };
    }
    const index = openBatch.writes.push(write) - 1;
    const result = (await openBatch.results)[index] as PromiseSettledResult<T>;
    if (result.status === 'rejected') throw result.reason;
    return result.value;
  };
}
