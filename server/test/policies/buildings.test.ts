import { describe, expect, it } from 'vitest';
import {
  NON_RESIDENT_IDS,
  openPolicyDatabase,
  POLICY_VIOLATION,
} from '../support/policy-database.js';
import { createBuildingRow } from '../support/rows.js';

describe('buildings', () => {
  it('shows a resident their own building in full', async () => {
    const { queryAs } = await openPolicyDatabase();

    expect(await queryAs('resident').select('buildings')).toMatchObject([
      { id: 'building', address_line: 'Lyon', invite_code: 'building-code' },
    ]);
  });

  it.each(['applicant', 'rejected', 'removed', 'left'])(
    'masks the address and the invite code for %s',
    async (userId) => {
      const { queryAs } = await openPolicyDatabase();

      expect(await queryAs(userId).select('buildings')).toMatchObject([
        { name: 'Rue Test 12', address_line: null, invite_code: null },
      ]);
    },
  );

  it('shows no row without a current user', async () => {
    const { queryAs } = await openPolicyDatabase();

    expect(await queryAs(null).select('buildings')).toEqual([]);
  });

  it('denies an insert', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('admin').insert('buildings', createBuildingRow('new'));

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each(['resident', ...NON_RESIDENT_IDS])('denies an update by %s', async (userId) => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs(userId).update('buildings', { id: 'building' }, { name: 'New' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies a delete', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('admin').delete('buildings', { id: 'building' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });
});
