import { describe, expect, it } from 'vitest';
import { openPolicyDatabase, POLICY_VIOLATION } from '../support/policy-database.js';
import { createSessionRow, TIMESTAMP } from '../support/rows.js';

const TOKEN_ROW = {
  token: 'phone',
  user_id: 'resident',
  session_id: 'session',
  platform: 'ios',
  updated_at: TIMESTAMP,
};

/** Opens a database in which "resident" has one row in each notification table. */
async function openNotificationDatabase() {
  const fixture = await openPolicyDatabase();
  await fixture.db.runAsSystem(async (system) => {
    await system.insert('sessions', { ...createSessionRow('resident'), id: 'session' });
    await system.insert('push_tokens', TOKEN_ROW);
    await system.insert('notification_prefs', { user_id: 'resident' });
    await system.insert('unread_reminders', { user_id: 'resident', created_at: TIMESTAMP });
  });
  return fixture;
}

describe('notification row policies', () => {
  it.each([
    ['push_tokens', ['resident']],
    ['notification_prefs', ['resident']],
    ['unread_reminders', []],
  ] as const)('shows %s to %j only', async (view, expectedReaderIds) => {
    const { listReaderIds } = await openNotificationDatabase();

    expect(await listReaderIds(view)).toEqual(expectedReaderIds);
  });

  it.each([
    ['push_tokens', { ...TOKEN_ROW, token: 'tablet' }],
    ['notification_prefs', { user_id: 'neighbor' }],
    ['unread_reminders', { user_id: 'neighbor', created_at: TIMESTAMP }],
  ] as const)('refuses a resident the insert into %s of %j', async (table, row) => {
    const { queryAs } = await openNotificationDatabase();

    await expect(queryAs('resident').insert(table, row)).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each([
    ['admin', 'push_tokens', { user_id: 'admin' }],
    ['resident', 'push_tokens', { token: 'tablet' }],
    ['admin', 'notification_prefs', { posts: 0 }],
    ['resident', 'notification_prefs', { user_id: 'neighbor' }],
    ['resident', 'unread_reminders', { sent_at: TIMESTAMP }],
  ] as const)("refuses %s an update of the resident's %s to %j", async (userId, table, changes) => {
    const { queryAs } = await openNotificationDatabase();

    await expect(queryAs(userId).update(table, { user_id: 'resident' }, changes)).rejects.toThrow(
      POLICY_VIOLATION,
    );
  });

  it.each(['push_tokens', 'notification_prefs', 'unread_reminders'] as const)(
    "refuses to delete another user's row of %s",
    async (table) => {
      const { queryAs } = await openNotificationDatabase();

      await expect(queryAs('admin').delete(table, { user_id: 'resident' })).rejects.toThrow(
        POLICY_VIOLATION,
      );
    },
  );

  it('lets a user update their own preferences', async () => {
    const { queryAs } = await openNotificationDatabase();

    await queryAs('resident').update('notification_prefs', { user_id: 'resident' }, { posts: 0 });

    expect(await queryAs('resident').select('notification_prefs')).toMatchObject([{ posts: 0 }]);
  });
});
