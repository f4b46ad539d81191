import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { sendUnreadReminders } from '../../src/modules/notifications/unread-reminders.js';
import {
  clearNotifications,
  connectApp,
  listMails,
  startNotificationServer,
  updatePrefs,
} from '../support/notifications.js';
import { connectSocket } from '../support/sockets.js';
import { type TestServer } from '../support/test-server.js';

const REMINDER_DELAY_MS = 10 * MINUTE_MS;

async function runReminderJob(server: TestServer, elapsedMs = REMINDER_DELAY_MS) {
  await server.context.tasks.waitUntilIdle();
  server.clock.advance(elapsedMs);
  await sendUnreadReminders(server.context);
}

describe('unread reminder', () => {
  it('mails the unread count after 10 minutes', async () => {
    const { server, resident, sendMessage } = await startNotificationServer();
    await sendMessage();
    await sendMessage();

    await runReminderJob(server);

    expect(await listMails(server)).toMatchObject([
      { to: resident.email, subject: 'You have 2 unread messages on Palier' },
    ]);
  });

  it('is not sent before 10 minutes', async () => {
    const { server, sendMessage } = await startNotificationServer();
    await sendMessage();

    await runReminderJob(server, REMINDER_DELAY_MS - 1);

    expect(await listMails(server)).toEqual([]);
  });

  it('holds no message text', async () => {
    const { server, sendMessage } = await startNotificationServer();
    await sendMessage({ text: 'ConfidentialText' });

    await runReminderJob(server);

    const mails = await listMails(server);
    expect(mails).toHaveLength(1);
    expect(JSON.stringify(mails)).not.toContain('ConfidentialText');
  });

  it('is not sent for an acknowledged push', async () => {
    const { server, resident, sendMessage } = await startNotificationServer();
    await connectApp(resident);
    await sendMessage();

    await runReminderJob(server);

    expect(await listMails(server)).toEqual([]);
  });

  it('is not sent for a read message', async () => {
    const { server, resident, conversationId, sendMessage } = await startNotificationServer();
    await sendMessage();
    const socket = await connectSocket(resident);
    await socket.emitWithAck('message:read', { conversationId, sequence: 1 });

    await runReminderJob(server);

    expect(await listMails(server)).toEqual([]);
  });

  it('counts the delay from the oldest message that is still unread', async () => {
    const { server, resident, conversationId, sendMessage } = await startNotificationServer();
    await sendMessage();
    const socket = await connectSocket(resident);
    await socket.emitWithAck('message:read', { conversationId, sequence: 1 });
    server.clock.advance(9 * MINUTE_MS);
    await sendMessage();

    await runReminderJob(server, MINUTE_MS);
    expect(await listMails(server)).toEqual([]);

    await runReminderJob(server, 9 * MINUTE_MS);
    expect(await listMails(server)).toHaveLength(1);
  });

  it('is not sent for a deleted message', async () => {
    const { server, admin, sendMessage } = await startNotificationServer();
    const { message } = await sendMessage();
    await admin.api.delete(`/messages/${message.id}`).expect(204);

    await runReminderJob(server);

    expect(await listMails(server)).toEqual([]);
  });

  it.each(['mail', 'messages'])('is not sent once the %s toggle is off', async (toggle) => {
    const { server, resident, sendMessage } = await startNotificationServer();
    await sendMessage();
    await updatePrefs(resident, { [toggle]: false });

    await runReminderJob(server);

    expect(await listMails(server)).toEqual([]);
  });

  it.each(['/me/membership', '/me'])(
    "is not sent after the recipient's DELETE %s",
    async (path) => {
      const { server, resident, sendMessage } = await startNotificationServer();
      await sendMessage();
      await resident.api.delete(path).expect(204);

      await runReminderJob(server);

      expect(await listMails(server)).toEqual([]);
    },
  );

  it('is not repeated while the user stays offline', async () => {
    const { server, sendMessage } = await startNotificationServer();
    await sendMessage();
    await runReminderJob(server);
    await sendMessage();

    await runReminderJob(server);

    expect(await listMails(server)).toHaveLength(1);
  });

  it('is not repeated for the same message after a reconnect', async () => {
    const { server, resident, sendMessage } = await startNotificationServer();
    await sendMessage();
    await runReminderJob(server);
    await connectSocket(resident);

    await runReminderJob(server);

    expect(await listMails(server)).toHaveLength(1);
  });

  it('is sent for a new message after a reconnect', async () => {
    const { server, resident, sendMessage } = await startNotificationServer();
    await sendMessage();
    await runReminderJob(server);
    await connectSocket(resident);
    await clearNotifications(server);
    await sendMessage();

    await runReminderJob(server);

    expect(await listMails(server)).toHaveLength(1);
  });

  it('is sent for a new message after a read on an open socket', async () => {
    const { server, resident, conversationId, sendMessage } = await startNotificationServer();
    const socket = await connectSocket(resident);
    await sendMessage();
    await runReminderJob(server);
    await socket.emitWithAck('message:read', { conversationId, sequence: 1 });
    await sendMessage();

    await runReminderJob(server);

    expect(await listMails(server)).toHaveLength(2);
  });

  it('is retried after an SMTP failure', async () => {
    const { server, sendMessage } = await startNotificationServer();
    await sendMessage();
    server.mailer.isFailing = true;
    await runReminderJob(server);
    server.mailer.isFailing = false;

    await runReminderJob(server, MINUTE_MS);

    expect(await listMails(server)).toMatchObject([
      { subject: 'You have 1 unread message on Palier' },
    ]);
  });
});
