import { describe, expect, it, vi } from 'vitest';
import type { Database } from '../../src/db/database.js';
import { DISK_FULL_ERROR } from '../operations/support.js';
import { getConnection } from '../support/connection.js';
import { openPolicyDatabase } from '../support/policy-database.js';

function writeBio(db: Database, userId: string, errorAfterWrite?: Error) {
  return db.runAsUserInBatch(userId, async (trx) => {
    await trx.update('users', { id: userId }, { bio: 'written' });
    if (errorAfterWrite) throw errorAfterWrite;
  });
}

function listWrittenIds(db: Database) {
  return db.runAsSystem((system) =>
    system.table('users').where({ bio: 'written' }).orderBy('id').pluck('id'),
  );
}

async function getStatuses(writes: Promise<unknown>[]) {
  return (await Promise.allSettled(writes)).map((result) => result.status);
}

/** Opens a database on which each write of a bio succeeds, and then makes COMMIT fail. */
async function openDatabaseWithFailingCommit() {
  const { db } = await openPolicyDatabase();
  (await getConnection({ db })).exec(`
    CREATE TEMP TABLE nodes (id PRIMARY KEY, parent_id REFERENCES nodes DEFERRABLE INITIALLY DEFERRED);
    CREATE TEMP TRIGGER add_orphan AFTER UPDATE ON main.users
    BEGIN INSERT INTO nodes VALUES (NEW.id, 'missing'); END`);
  return db;
}

describe('runAsUserInBatch', () => {
  it('commits simultaneous writes once', async () => {
    const { db } = await openPolicyDatabase();
    const prepare = vi.spyOn(await getConnection({ db }), 'prepare');

    await Promise.all([writeBio(db, 'admin'), writeBio(db, 'resident')]);

    expect(prepare.mock.calls.filter(([sql]) => sql === 'COMMIT')).toHaveLength(1);
  });

  it('runs each write as its own user', async () => {
    const { db } = await openPolicyDatabase();
    const userIds = ['admin', 'resident', 'applicant'];

    const visibleIds = await Promise.all(
      userIds.map((id) => db.runAsUserInBatch(id, (trx) => trx.from('users').pluck('id'))),
    );

    expect(visibleIds).toEqual([['admin'], ['resident'], ['applicant']]);
  });

  it('rejects only the write that fails', async () => {
    const { db } = await openPolicyDatabase();

    const writes = [
      writeBio(db, 'admin'),
      writeBio(db, 'neighbor', new Error('Refused')),
      writeBio(db, 'resident'),
    ];

    expect(await getStatuses(writes)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('rolls back only the write that fails', async () => {
    const { db } = await openPolicyDatabase();

    await Promise.allSettled([
      writeBio(db, 'admin'),
      writeBio(db, 'neighbor', new Error('Refused')),
      writeBio(db, 'resident'),
    ]);

    expect(await listWrittenIds(db)).toEqual(['admin', 'resident']);
  });

  it('acknowledges no write if the commit fails', async () => {
    const db = await openDatabaseWithFailingCommit();

    const writes = [writeBio(db, 'admin'), writeBio(db, 'resident')];

    expect(await getStatuses(writes)).toEqual(['rejected', 'rejected']);
  });

  it('stores no write if the commit fails', async () => {
    const db = await openDatabaseWithFailingCommit();

    await Promise.allSettled([writeBio(db, 'admin'), writeBio(db, 'resident')]);

    expect(await listWrittenIds(db)).toEqual([]);
  });

  it('acknowledges no write if one meets a storage failure', async () => {
    const { db } = await openPolicyDatabase();

    const writes = [writeBio(db, 'admin'), writeBio(db, 'resident', DISK_FULL_ERROR)];

    expect(await getStatuses(writes)).toEqual(['rejected', 'rejected']);
  });
});
