import { difference, range, sortBy } from 'es-toolkit';
import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { type SystemTransaction } from '../../src/db/transaction.js';
import { runCleanup } from '../../src/jobs/cleanup.js';
import { signIn, startServerWithBuilding } from '../support/factories.js';
import { createUserRow, TIMESTAMP } from '../support/rows.js';
import { listRows, readDataDirectory } from '../support/storage.js';
import { startTestServer, type TestServer } from '../support/test-server.js';

// With this seed, page rebalancing leaves copies of deleted addresses despite secure_delete.
const SEED = 1;
const USER_COUNT = 3000;

function getDigest(value: string) {
  return hash('md5', `${SEED}:${value}`);
}

/** Inserts and updates every user, and deletes every other one, in a reproducible random order. */
async function simulateAccounts(system: SystemTransaction) {
  const steps = range(USER_COUNT).flatMap((userIndex) =>
    range(userIndex % 2 === 0 ? 4 : 3).map((stepIndex) => ({
      id: getDigest(`${userIndex}`),
      sortKey: getDigest(`${userIndex}:${stepIndex}`),
    })),
  );
  const stepCounts = new Map<string, number>();
  for (const { id, sortKey } of sortBy(steps, ['sortKey'])) {
    const stepCount = (stepCounts.get(id) ?? 0) + 1;
    stepCounts.set(id, stepCount);
    if (stepCount === 1) {
      await system.insert('users', createUserRow(id));
    } else if (stepCount < 4) {
      await system.update('users', { id }, { bio: 'x'.repeat(parseInt(sortKey.slice(-2), 16)) });
    } else {
      await system.update(
        'users',
        { id },
        { email: null, display_name: null, bio: null, deletion_requested_at: TIMESTAMP },
      );
    }
  }
}

async function findDeletedAddresses(server: TestServer) {
  const activeAddresses = (await listRows(server, 'users')).map((user) => user.email);
  const storedAddresses =
    (await readDataDirectory(server)).match(/[\da-f]{32}@example\.org/g) ?? [];
  return difference(storedAddresses, activeAddresses);
}

describe('runCleanup after account deletions', () => {
  it('erases the addresses that page rebalancing left in the database file', async () => {
    const server = await startTestServer();
    await server.context.tasks.waitUntilIdle();
    await server.db.runAsSystem(simulateAccounts);
    await server.db.truncateWal();
    expect(await findDeletedAddresses(server), 'SEED must produce a stale copy').not.toEqual([]);

    await runCleanup(server.context);

    expect(await findDeletedAddresses(server)).toEqual([]);
  });

  it.each(['users', 'sign_in_links', 'sessions', 'memberships'] as const)(
    'keeps the rows of other users in %s',
    async (table) => {
      const { server } = await startServerWithBuilding();
      const expectedRows = await listRows(server, table);
      await (await signIn(server)).api.delete('/me').expect(204);

      await runCleanup(server.context);

      expect(await listRows(server, table)).toEqual(expect.arrayContaining(expectedRows));
    },
  );
});
