import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestConversation, startServerWithBuilding } from '../support/factories.js';
import { connectSocket, getReceivedPayloads, sendTestMessage } from '../support/sockets.js';

describe('message:send', () => {
  it('delivers the acknowledged message to the recipient', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const conversationId = await createTestConversation(admin, resident);
    const recipientSocket = await connectSocket(resident);

    const { message } = await sendTestMessage(await connectSocket(admin), conversationId);

    expect(await getReceivedPayloads(recipientSocket, 'message:new')).toEqual([message]);
  });

  it('counts a repeated id as one unread message', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const conversationId = await createTestConversation(admin, resident);
    const socket = await connectSocket(admin);
    const id = randomUUID();

    await Promise.all([1, 2, 3, 4].map(() => sendTestMessage(socket, conversationId, { id })));

    const { body } = await resident.api.get('/conversations');
    expect(body.items).toMatchObject([{ id: conversationId, unreadCount: 1 }]);
  });
});
