import { describe, expect, it } from 'vitest';
import { openPolicyDatabase, POLICY_VIOLATION } from '../support/policy-database.js';
import { createPostRow } from '../support/rows.js';

describe('runAsUser', () => {
  it('throws for a nested transaction', async () => {
    const { db, queryAs } = await openPolicyDatabase();

    const result = db.runAsUser('resident', () => queryAs('admin').select('users'));

    await expect(result).rejects.toThrow('nested transaction');
  });

  it('isolates the users of parallel transactions', async () => {
    const { queryAs } = await openPolicyDatabase();
    const userIds = ['admin', 'resident', 'applicant', 'neighbor'];

    const results = await Promise.all(userIds.map((id) => queryAs(id).select('users')));

    expect(results).toMatchObject(userIds.map((id) => [{ id }]));
  });

  it('rolls back when the callback throws', async () => {
    const { db, queryAs } = await openPolicyDatabase();

    const result = db.runAsUser('resident', async (trx) => {
      await trx.insert('posts', createPostRow());
      throw new Error('Test failure');
    });

    await expect(result).rejects.toThrow('Test failure');
    expect(await queryAs('resident').select('posts')).toMatchObject([{ id: 'post' }]);
  });

  it('throws for a write to a view', async () => {
    const { db } = await openPolicyDatabase();

    const write = db.runAsUser('resident', (trx) => trx.from('posts').update({ text: 'New' }));

    await expect(write).rejects.toThrow('it is a view');
  });
});

describe('runAsSystem', () => {
  it('throws for a nested transaction', async () => {
    const { db } = await openPolicyDatabase();

    const result = db.runAsUser('resident', () =>
      db.runAsSystem((system) => system.table('users')),
    );

    await expect(result).rejects.toThrow('nested transaction');
  });

  it("bypasses the policies inside the caller's transaction", async () => {
    const { db } = await openPolicyDatabase();

    const rowCount = await db.runAsUser('applicant', (trx) =>
      trx.runAsSystem((system) => system.delete('posts', { id: 'post' })),
    );

    expect(rowCount).toBe(1);
  });

  it.each([
    ['resolves', () => Promise.resolve()],
    ['rejects', () => Promise.reject(new Error('Test failure'))],
  ])('restores the policies after its callback %s', async (_outcome, callback) => {
    const { db } = await openPolicyDatabase();

    const write = db.runAsUser('applicant', async (trx) => {
      await Promise.allSettled([trx.runAsSystem(callback)]);
      await trx.delete('posts', { id: 'post' });
    });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });
});
