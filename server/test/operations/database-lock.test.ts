import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getDatabasePath, openDatabase } from '../../src/db/database.js';
import type { SystemTransaction } from '../../src/db/transaction.js';
import { createUserRow } from '../support/rows.js';
import { createTemporaryDirectory } from '../support/directories.js';

async function openTwoConnections() {
  const dataDirectory = await createTemporaryDirectory();
  const db = await openDatabase(dataDirectory);
  onTestFinished(() => db.close());
  await db.runAsSystem((system) => system.insert('users', createUserRow('user')));
  const otherConnection = new Sqlite(getDatabasePath(dataDirectory));
  onTestFinished(() => void otherConnection.close());
  return { db, otherConnection };
}

function updateUser(system: SystemTransaction) {
  return system.update('users', { id: 'user' }, { display_name: 'Updated' });
}

describe('a transaction', () => {
  it('is retried until another connection releases the write lock', async () => {
    const { db, otherConnection } = await openTwoConnections();
    const callback = vi.fn(updateUser);
    otherConnection.exec('BEGIN IMMEDIATE');

    const updatedRowCount = db.runAsSystem(callback);
    await expect.poll(() => callback.mock.calls.length).toBeGreaterThan(1);
    otherConnection.exec('COMMIT');

    expect(await updatedRowCount).toBe(1);
  });

  it('is retried if another connection commits between its read and its write', async () => {
    const { db, otherConnection } = await openTwoConnections();
    const commitOnce = vi
      .fn()
      .mockImplementationOnce(() => otherConnection.exec("UPDATE users SET bio = 'Bio'"));

    const updatedRowCount = await db.runAsSystem(async (system) => {
      await system.table('users').first();
      commitOnce();
      return updateUser(system);
    });

    expect(updatedRowCount).toBe(1);
  });
});
