import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { startPush } from '../../src/modules/notifications/notify.js';
import { EVENT, startServerWithActivity } from '../support/content.js';
import {
  listMails,
  listPushes,
  registerPushToken,
  startNotificationServer,
  updatePrefs,
} from '../support/notifications.js';
import { listRows } from '../support/storage.js';
import type { TestServer } from '../support/test-server.js';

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

describe("deletion of an event author's account", () => {
  async function listCancellations(server: TestServer) {
    return (await listPushes(server)).filter(({ payload }) => payload.type === 'eventCancelled');
  }

  it('sends a cancellation to the attendees if the event is erased', async () => {
    const { server, admin, resident } = await startServerWithActivity();

    await admin.api.delete('/me?content=delete').expect(204);

    expect(await listCancellations(server)).toMatchObject([
      { userId: resident.id, payload: { subject: EVENT.title } },
    ]);
  });

  it('sends no cancellation if the event is kept', async () => {
    const { server, admin } = await startServerWithActivity();

    await admin.api.delete('/me').expect(204);

    expect(await listCancellations(server)).toEqual([]);
  });

  it('sends no cancellation for a past event', async () => {
    const { server, admin } = await startServerWithActivity();
    server.clock.advance(4 * DAY_MS);

    await admin.api.delete('/me?content=delete').expect(204);

    expect(await listCancellations(server)).toEqual([]);
  });

  it('sends no cancellation to an attendee who blocked the author', async () => {
    const { server, admin, resident } = await startServerWithActivity();
    await resident.api.put(`/blocks/${admin.id}`).expect(204);

    await admin.api.delete('/me?content=delete').expect(204);

    expect(await listCancellations(server)).toEqual([]);
  });
});
