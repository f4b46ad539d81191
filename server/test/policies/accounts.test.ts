import { describe, expect, it } from 'vitest';
import { openPolicyDatabase, POLICY_VIOLATION } from '../support/policy-database.js';
import { createSessionRow, createUserRow } from '../support/rows.js';

describe('users', () => {
  it.each(['admin', 'resident', 'applicant'])('shows %s only their own row', async (userId) => {
    const { queryAs } = await openPolicyDatabase();

    expect(await queryAs(userId).select('users')).toMatchObject([{ id: userId }]);
  });

  it('shows no row without a current user', async () => {
    const { queryAs } = await openPolicyDatabase();

    expect(await queryAs(null).select('users')).toEqual([]);
  });

  it('lets a user edit their profile', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').update('users', { id: 'resident' }, { bio: 'Baker' });

    await expect(write).resolves.toBe(1);
  });

  it("denies an edit of another user's profile", async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('admin').update('users', { id: 'resident' }, { bio: 'Baker' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each(['id', 'email', 'created_at', 'deletion_requested_at'])(
    'denies a change of %s',
    async (column) => {
      const { queryAs } = await openPolicyDatabase();

      const write = queryAs('resident').update('users', { id: 'resident' }, { [column]: 'new' });

      await expect(write).rejects.toThrow(POLICY_VIOLATION);
    },
  );

  it('denies an insert', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('admin').insert('users', createUserRow('new'));

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies a delete', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').delete('users', { id: 'resident' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });
});

describe.each(['sign_in_links', 'sign_in_failures'] as const)('%s', (table) => {
  it('shows no row, even to the owner of the address', async () => {
    const { queryAs } = await openPolicyDatabase();

    expect(await queryAs('resident').select(table)).toEqual([]);
  });

  it('denies an insert', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').insert(table, { email: 'resident@example.org' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies an update', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').update(table, {}, { email: 'admin@example.org' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies a delete', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').delete(table, {});

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });
});

describe('sessions', () => {
  it('shows a user only their own rows', async () => {
    const { queryAs } = await openPolicyDatabase();

    expect(await queryAs('admin').select('sessions')).toMatchObject([{ user_id: 'admin' }]);
  });

  it('omits token_hash', async () => {
    const { queryAs } = await openPolicyDatabase();

    const [row] = await queryAs('resident').select('sessions');

    expect(row).not.toHaveProperty('token_hash');
  });

  it('lets a user delete their own row', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').delete('sessions', { user_id: 'resident' });

    await expect(write).resolves.toBe(1);
  });

  it("denies a delete of another user's row", async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('admin').delete('sessions', { user_id: 'resident' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies an insert', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').insert('sessions', createSessionRow('resident'));

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies a change of user_id', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').update(
      'sessions',
      { user_id: 'resident' },
      { user_id: 'admin' },
    );

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });
});
