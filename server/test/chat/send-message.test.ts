import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startServerWithConversation } from '../support/chat.js';
import {
  createTestConversation,
  createTestResident,
  leaveBuilding,
  startServerWithBuilding,
  updateMembershipRow,
} from '../support/factories.js';
import {
  connectSocket,
  getReceivedEvents,
  getReceivedPayloads,
  sendTestMessage,
} from '../support/sockets.js';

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

  it("delivers the message to the sender's other sockets", async () => {
    const { admin, adminSocket, conversationId } = await startServerWithConversation();
    const secondSocket = await connectSocket(admin);

    const { message } = await sendTestMessage(adminSocket, conversationId);

    expect(await getReceivedPayloads(secondSocket, 'message:new')).toEqual([message]);
  });

  it('delivers nothing to a third resident', async () => {
    const { server, building, adminSocket, conversationId } = await startServerWithConversation();
    const thirdSocket = await connectSocket(await createTestResident(server, building));

    await sendTestMessage(adminSocket, conversationId);

    expect(await getReceivedEvents(thirdSocket)).toEqual([]);
  });

  it('acknowledges a repeated id without a second delivery', async () => {
    const { adminSocket, residentSocket, conversationId } = await startServerWithConversation();
    const { message } = await sendTestMessage(adminSocket, conversationId);

    const acknowledgement = await sendTestMessage(adminSocket, conversationId, { id: message.id });

    expect(acknowledgement).toMatchObject({ message });
    expect(await getReceivedPayloads(residentSocket, 'message:new')).toHaveLength(1);
  });

  it('assigns consecutive sequence numbers to parallel messages', async () => {
    const { adminSocket, residentSocket, conversationId } = await startServerWithConversation();

    const acknowledgements = await Promise.all(
      [adminSocket, residentSocket, adminSocket].map((socket) =>
        sendTestMessage(socket, conversationId),
      ),
    );

    expect(acknowledgements.map(({ message }) => message.sequence).sort()).toEqual([1, 2, 3]);
  });

  it('accepts 4,000 emoji', async () => {
    const { adminSocket, conversationId } = await startServerWithConversation();
    const text = '😂'.repeat(4000);

    const { message } = await sendTestMessage(adminSocket, conversationId, { text });

    expect(message).toMatchObject({ text });
  });

  it("refuses the id of another sender's message", async () => {
    const { adminSocket, residentSocket, conversationId } = await startServerWithConversation();
    const { message } = await sendTestMessage(adminSocket, conversationId);

    const { error } = await sendTestMessage(residentSocket, conversationId, { id: message.id });

    expect(error).toMatchObject({ code: 'id_conflict', field: 'id' });
  });

  it.each(['left', 'removed'] as const)(
    'refuses a recipient with the status %s',
    async (status) => {
      const { server, resident, adminSocket, conversationId } = await startServerWithConversation();
      await updateMembershipRow(server, resident.membershipId, { status });

      const { error } = await sendTestMessage(adminSocket, conversationId);

      expect(error).toEqual({ code: 'cannot_message', message: "Can't message this neighbor." });
    },
  );

  it('refuses a sender who left after connecting', async () => {
    const { resident, residentSocket, conversationId } = await startServerWithConversation();
    await leaveBuilding(resident);

    const { error } = await sendTestMessage(residentSocket, conversationId);

    expect(error).toMatchObject({ code: 'membership_required' });
  });

  it('returns not_found to a third resident', async () => {
    const { server, building, conversationId } = await startServerWithConversation();
    const thirdSocket = await connectSocket(await createTestResident(server, building));

    const { error } = await sendTestMessage(thirdSocket, conversationId);

    expect(error).toMatchObject({ code: 'not_found' });
  });
});
