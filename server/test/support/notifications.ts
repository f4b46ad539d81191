import type { NotificationPrefs } from '../../src/modules/notifications/schemas.js';
import { createTestConversation, startServerWithBuilding, type TestUser } from './factories.js';
import { connectSocket, sendTestMessage } from './sockets.js';
import type { TestServer } from './test-server.js';

/** Waits for background work, then discards the recorded pushes and mails. */
export async function clearNotifications({ context, pushSender, mailer }: TestServer) {
  await context.tasks.waitUntilIdle();
  pushSender.sentPushes.length = 0;
  mailer.sentMails.length = 0;
}

export async function listPushes({ context, pushSender }: TestServer) {
  await context.tasks.waitUntilIdle();
  return pushSender.sentPushes;
}

export async function listMails({ context, mailer }: TestServer) {
  await context.tasks.waitUntilIdle();
  return mailer.sentMails;
}

export function updatePrefs(user: TestUser, changes: Partial<NotificationPrefs>) {
  return user.api.put('/me/notification-prefs').send(changes).expect(200);
}

export function registerPushToken(user: TestUser, token: string) {
  return user.api.put('/me/push-token').send({ token, platform: 'ios' }).expect(204);
}

/** Registers token, and connects a socket that acknowledges every push. */
export async function connectApp(user: TestUser, token = 'installation') {
  await registerPushToken(user, token);
  const socket = await connectSocket(user);
  socket.on('push', (_payload, acknowledge) => acknowledge());
  return socket;
}

/** Starts a server with no recorded notification, whose admin can message its offline resident. */
export async function startNotificationServer() {
  const fixture = await startServerWithBuilding();
  const conversationId = await createTestConversation(fixture.admin, fixture.resident);
  const adminSocket = await connectSocket(fixture.admin);
  await clearNotifications(fixture.server);
  return {
    ...fixture,
    conversationId,
    adminSocket,
    sendMessage: (fields = {}) => sendTestMessage(adminSocket, conversationId, fields),
  };
}
