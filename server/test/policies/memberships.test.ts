import { describe, expect, it } from 'vitest';
import {
  NON_RESIDENT_IDS,
  openPolicyDatabase,
  POLICY_VIOLATION,
} from '../support/policy-database.js';
import { createMembershipRow } from '../support/rows.js';

describe('memberships', () => {
  it.each(['resident', 'applicant', 'removed', 'other-admin'])(
    'shows %s only their own row',
    async (userId) => {
      const { queryAs } = await openPolicyDatabase();

      expect(await queryAs(userId).select('memberships')).toMatchObject([{ user_id: userId }]);
    },
  );

  it('shows an admin every row of their building', async () => {
    const { queryAs } = await openPolicyDatabase();

    const rows = await queryAs('admin').select('memberships');

    expect(rows.map((row) => row.user_id).sort()).toEqual([
      'admin',
      'applicant',
      'left',
      'neighbor',
      'rejected',
      'removed',
      'resident',
    ]);
  });

  it('lets a user change their apartment label', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').update(
      'memberships',
      { user_id: 'resident' },
      { apartment_label: '3B' },
    );

    await expect(write).resolves.toBe(1);
  });

  it("denies a change of another user's apartment label", async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('admin').update(
      'memberships',
      { user_id: 'resident' },
      { apartment_label: '3B' },
    );

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each([
    ['applicant', { status: 'approved' }],
    ['applicant', { status: 'rejected' }],
    ['resident', { status: 'removed' }],
    ['resident', { role: 'admin' }],
  ] as const)('lets an admin update %s with %j', async (userId, changes) => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('admin').update('memberships', { user_id: userId }, changes);

    await expect(write).resolves.toBe(1);
  });

  it.each([
    ['rejected', 'approved'],
    ['removed', 'approved'],
    ['left', 'approved'],
    ['applicant', 'removed'],
    ['resident', 'pending'],
    ['resident', 'left'],
  ] as const)('denies an admin the transition of %s to %s', async (userId, status) => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('admin').update('memberships', { user_id: userId }, { status });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each(['resident', ...NON_RESIDENT_IDS])('denies an approval by %s', async (userId) => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs(userId).update(
      'memberships',
      { user_id: 'applicant' },
      { status: 'approved' },
    );

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies a self-promotion', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').update(
      'memberships',
      { user_id: 'resident' },
      { role: 'admin' },
    );

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each(['id', 'building_id', 'user_id', 'requested_at', 'is_latest'])(
    'denies a change of %s',
    async (column) => {
      const { queryAs } = await openPolicyDatabase();

      const write = queryAs('admin').update(
        'memberships',
        { user_id: 'admin' },
        { [column]: 'new' },
      );

      await expect(write).rejects.toThrow(POLICY_VIOLATION);
    },
  );

  it('denies an insert', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('left').insert('memberships', createMembershipRow({ user_id: 'left' }));

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies a delete', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('removed').delete('memberships', { user_id: 'removed' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('refuses a second open membership, even from the system', async () => {
    const { db } = await openPolicyDatabase();
    const row = createMembershipRow({ user_id: 'other-admin', status: 'pending' });

    const write = db.runAsSystem((system) => system.insert('memberships', row));

    await expect(write).rejects.toThrow('UNIQUE');
  });
});
