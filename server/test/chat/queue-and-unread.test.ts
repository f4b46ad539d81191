import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestConversation, createTestResident, type TestUser } from '../support/factories.js';
import { listPushes, startNotificationServer } from '../support/notifications.js';
import { connectSocket, getReceivedPayloads, sendTestMessage } from '../support/sockets.js';
import { listRows } from '../support/storage.js';

async function getUnreadCount(user: TestUser) {
  const { body } = await user.api.get('/conversations').expect(200);
  return body.items[0].unreadCount;
}

describe('queued messages', () => {
  it('delivers a queue once and in order when it is resent after a reconnect', async () => {
    const { admin, resident, adminSocket, conversationId, sendMessage } =
      await startNotificationServer();
    const recipientSocket = await connectSocket(resident);
    const queue = ['1', '2', '3'].map((text) => ({ id: randomUUID(), text }));
    await sendMessage(queue[0]);
    adminSocket.close();

    const newSocket = await connectSocket(admin);
    for (const fields of queue) await sendTestMessage(newSocket, conversationId, fields);

    expect(await getReceivedPayloads(recipientSocket, 'message:new')).toMatchObject(queue);
  });

  it('refuses only the message to a blocker', async () => {
    const { server, building, admin, sendMessage } = await startNotificationServer();
    const blocker = await createTestResident(server, building);
    const blockedConversationId = await createTestConversation(admin, blocker);
    await blocker.api.put(`/blocks/${admin.id}`).expect(204);

    const acknowledgements = await Promise.all([
      sendMessage(),
      sendMessage({ conversationId: blockedConversationId }),
      sendMessage(),
    ]);

    expect(acknowledgements).toMatchObject([
      { message: { sequence: 1 } },
      { error: { code: 'cannot_message' } },
      { message: { sequence: 2 } },
    ]);
  });

  it('treats four sends of one id as one message', async () => {
    const { server, resident, sendMessage } = await startNotificationServer();
    const id = randomUUID();

    await Promise.all(range(4).map(() => sendMessage({ id })));

    expect(await listRows(server, 'messages')).toHaveLength(1);
    expect(await listPushes(server)).toHaveLength(1);
    expect(await getUnreadCount(resident)).toBe(1);
  });

  it('keeps a deleted message deleted when its id is resent', async () => {
    const { server, admin, sendMessage } = await startNotificationServer();
    const { message } = await sendMessage();
    await admin.api.delete(`/messages/${message.id}`).expect(204);

    await sendMessage({ id: message.id });

    expect(await listRows(server, 'messages')).toMatchObject([
      { text: null, deleted_at: expect.any(String) },
    ]);
  });

  it('refuses the reconnect of a sender who signed out', async () => {
    const { admin } = await startNotificationServer();

    await admin.api.delete('/auth/session').expect(204);

    await expect(connectSocket(admin)).rejects.toMatchObject({
      data: { error: { code: 'unauthenticated' } },
    });
  });
});

describe('unread badge', () => {
  it('counts 1 after the last of two messages is deleted', async () => {
    const { admin, resident, sendMessage } = await startNotificationServer();
    await sendMessage();
    const { message } = await sendMessage();

    await admin.api.delete(`/messages/${message.id}`).expect(204);

    expect(await getUnreadCount(resident)).toBe(1);
  });

  it('clears when the last message is a deleted one', async () => {
    const { admin, resident, conversationId, sendMessage } = await startNotificationServer();
    await sendMessage();
    const { message } = await sendMessage();
    await admin.api.delete(`/messages/${message.id}`).expect(204);
    const socket = await connectSocket(resident);

    await socket.emitWithAck('message:read', { conversationId, sequence: 2 });

    expect(await getUnreadCount(resident)).toBe(0);
  });

  it('counts the message of a deleted account', async () => {
    const { admin, resident, sendMessage } = await startNotificationServer();
    await sendMessage();

    await admin.api.delete('/me').expect(204);

    expect(await getUnreadCount(resident)).toBe(1);
  });

  it('clears after the sender deletes their account', async () => {
    const { admin, resident, conversationId, sendMessage } = await startNotificationServer();
    await sendMessage();
    await admin.api.delete('/me').expect(204);
    const socket = await connectSocket(resident);

    await socket.emitWithAck('message:read', { conversationId, sequence: 1 });

    expect(await getUnreadCount(resident)).toBe(0);
  });
});
