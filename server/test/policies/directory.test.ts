import { sortBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { NON_RESIDENT_IDS, openPolicyDatabase } from '../support/policy-database.js';

describe('residents', () => {
  it('shows the approved members of the building', async () => {
    const { queryAs } = await openPolicyDatabase();

    const rows = await queryAs('resident').select('residents');

    expect(rows.map((row) => row.user_id).sort()).toEqual(['admin', 'neighbor', 'resident']);
  });

  it('shows only shared email addresses', async () => {
    const { queryAs } = await openPolicyDatabase();
    await queryAs('neighbor').update('users', { id: 'neighbor' }, { show_email: 1 });

    const rows = await queryAs('admin').select('residents');

    expect(rows.flatMap((row) => row.email ?? [])).toEqual(['neighbor@example.org']);
  });

  it.each(['applicant', 'rejected', 'removed', 'left', null])(
    'shows no row to %s',
    async (userId) => {
      const { queryAs } = await openPolicyDatabase();

      expect(await queryAs(userId).select('residents')).toEqual([]);
    },
  );
});

describe('former_residents', () => {
  it('shows former members without profile columns', async () => {
    const { queryAs } = await openPolicyDatabase();

    const rows = await queryAs('resident').select('former_residents');

    expect(sortBy(rows, ['user_id'])).toEqual([
      { user_id: 'left', is_deleted: 0 },
      { user_id: 'removed', is_deleted: 0 },
    ]);
  });

  it.each(NON_RESIDENT_IDS)('shows no row to %s', async (userId) => {
    const { queryAs } = await openPolicyDatabase();

    expect(await queryAs(userId).select('former_residents')).toEqual([]);
  });
});

describe('join_requests', () => {
  it('shows an admin the pending requests', async () => {
    const { queryAs } = await openPolicyDatabase();

    expect(await queryAs('admin').select('join_requests')).toMatchObject([
      { user_id: 'applicant', email: 'applicant@example.org' },
    ]);
  });

  it.each(['resident', ...NON_RESIDENT_IDS])('shows no row to %s', async (userId) => {
    const { queryAs } = await openPolicyDatabase();

    expect(await queryAs(userId).select('join_requests')).toEqual([]);
  });
});
