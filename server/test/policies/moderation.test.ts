import { describe, expect, it } from 'vitest';
import { openPolicyDatabase, POLICY_VIOLATION } from '../support/policy-database.js';
import { createMessageRow, TIMESTAMP } from '../support/rows.js';

const BLOCK = { blocker_id: 'neighbor', blocked_id: 'resident', created_at: TIMESTAMP };
const REPORT = {
  id: 'report',
  building_id: 'building',
  reporter_id: 'neighbor',
  reported_user_id: 'resident',
  target_type: 'post',
  target_id: 'post',
  reason: '',
  created_at: TIMESTAMP,
} as const;
const RESOLUTION = { resolved_at: TIMESTAMP };
const MESSAGE_DELETION = { text: null, deleted_at: TIMESTAMP };

async function openModeratedDatabase(reportColumns = {}) {
  const fixture = await openPolicyDatabase();
  await fixture.queryAs('neighbor').insert('blocks', BLOCK);
  await fixture.queryAs('neighbor').insert('reports', { ...REPORT, ...reportColumns });
  return fixture;
}

describe('moderation policies', () => {
  it.each([
    ['blocks', ['neighbor']],
    ['reports', ['admin']],
    ['own_open_reports', ['neighbor']],
  ] as const)('shows %s only to %j', async (view, expectedIds) => {
    const { listReaderIds } = await openModeratedDatabase();

    expect(await listReaderIds(view)).toEqual(expectedIds);
  });

  it.each([
    ['reports', { reported_user_id: 'admin' }],
    ['reports', RESOLUTION],
    ['own_open_reports', RESOLUTION],
  ] as const)('hides from %s a report with %j', async (view, columns) => {
    const { listReaderIds } = await openModeratedDatabase(columns);

    expect(await listReaderIds(view)).toEqual([]);
  });

  it.each([
    ['admin', 'blocks', BLOCK],
    ['neighbor', 'blocks', { ...BLOCK, blocked_id: 'other-admin' }],
    ['removed', 'blocks', { ...BLOCK, blocker_id: 'removed' }],
    ['admin', 'reports', REPORT],
    ['applicant', 'reports', { ...REPORT, reporter_id: 'applicant' }],
    ['other-admin', 'reports', { ...REPORT, reporter_id: 'other-admin' }],
  ] as const)('denies %s an insert into %s of %j', async (userId, table, row) => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs(userId).insert(table, row);

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each(['resident', 'neighbor'])('denies a message from %s during a block', async (userId) => {
    const { queryAs } = await openModeratedDatabase();

    const write = queryAs(userId).insert('messages', createMessageRow({ sender_id: userId }));

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each([
    ['admin', 'reports', RESOLUTION],
    ['admin', 'posts', { text: '', deleted_at: TIMESTAMP }],
    ['resident', 'posts', { text: 'New' }],
    ['resident', 'messages', MESSAGE_DELETION],
  ] as const)('lets %s update %s with %j', async (userId, table, changes) => {
    const { queryAs } = await openModeratedDatabase();

    expect(await queryAs(userId).update(table, {}, changes)).toBe(1);
  });

  it.each([
    ['neighbor', 'reports', RESOLUTION],
    ['other-admin', 'reports', RESOLUTION],
    ['removed', 'reports', RESOLUTION],
    ['admin', 'reports', { reason: 'New' }],
    ['admin', 'posts', { text: 'New' }],
    ['neighbor', 'posts', { deleted_at: TIMESTAMP }],
    ['resident', 'posts', { author_id: 'neighbor' }],
    ['resident', 'messages', { text: 'New' }],
    ['resident', 'messages', { deleted_at: TIMESTAMP }],
    ['neighbor', 'messages', MESSAGE_DELETION],
    ['admin', 'messages', MESSAGE_DELETION],
  ] as const)('denies %s an update of %s with %j', async (userId, table, changes) => {
    const { queryAs } = await openModeratedDatabase();

    const write = queryAs(userId).update(table, {}, changes);

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('lets the blocker delete a block', async () => {
    const { queryAs } = await openModeratedDatabase();

    expect(await queryAs('neighbor').delete('blocks', {})).toBe(1);
  });

  it.each([
    ['resident', 'blocks'],
    ['admin', 'blocks'],
    ['neighbor', 'reports'],
    ['admin', 'reports'],
  ] as const)('denies %s a delete from %s', async (userId, table) => {
    const { queryAs } = await openModeratedDatabase();

    const write = queryAs(userId).delete(table, {});

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });
});
