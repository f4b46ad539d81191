import { describe, expect, it } from 'vitest';
import { startPush } from '../../src/modules/notifications/notify.js';
import {
  listMails,
  registerPushToken,
  startNotificationServer,
  updatePrefs,
} from '../support/notifications.js';
import { listRows } from '../support/storage.js';

describe('account deletion', () => {
  it.each(['push_tokens', 'notification_prefs', 'unread_reminders'] as const)(
    'erases the row of %s',
    async (table) => {
      const { server, resident, sendMessage } = await startNotificationServer();
      await registerPushToken(resident, 'phone');
      await updatePrefs(resident, { posts: false });
      await sendMessage();
      await server.context.tasks.waitUntilIdle();
      expect(await listRows(server, table)).toHaveLength(1);

      await resident.api.delete('/me').expect(204);

      expect(await listRows(server, table)).toEqual([]);
    },
  );

  it('prevents the mail for an unacknowledged push', async () => {
    const { server, resident } = await startNotificationServer();
    await resident.api.delete('/me').expect(204);

    startPush(server.context, resident.id, { type: 'approved', subject: 'Rue Test 12' });

    expect(await listMails(server)).toEqual([]);
  });
});
