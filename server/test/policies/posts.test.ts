import { describe, expect, it } from 'vitest';
import {
  NON_RESIDENT_IDS,
  openPolicyDatabase,
  POLICY_VIOLATION,
} from '../support/policy-database.js';
import { createPostRow, TIMESTAMP } from '../support/rows.js';

describe('posts', () => {
  it('shows a post to a resident of its building', async () => {
    const { queryAs } = await openPolicyDatabase();

    expect(await queryAs('neighbor').select('posts')).toMatchObject([{ id: 'post' }]);
  });

  it.each(NON_RESIDENT_IDS)('shows no row to %s', async (userId) => {
    const { queryAs } = await openPolicyDatabase();

    expect(await queryAs(userId).select('posts')).toEqual([]);
  });

  it('hides a deleted post', async () => {
    const { db, queryAs } = await openPolicyDatabase();
    await db.runAsSystem((system) => system.update('posts', {}, { deleted_at: TIMESTAMP }));

    expect(await queryAs('neighbor').select('posts')).toEqual([]);
  });

  it('lets a resident insert their own post', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').insert('posts', createPostRow());

    await expect(write).resolves.toBeUndefined();
  });

  it.each(NON_RESIDENT_IDS)('denies an insert by %s', async (userId) => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs(userId).insert(
      'posts',
      createPostRow({ author_id: userId ?? 'resident' }),
    );

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies an insert with another author_id', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('admin').insert('posts', createPostRow({ author_id: 'resident' }));

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each(['neighbor', ...NON_RESIDENT_IDS])('denies an update by %s', async (userId) => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs(userId).update('posts', { id: 'post' }, { text: 'New' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies a delete', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('neighbor').delete('posts', { id: 'post' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });
});
