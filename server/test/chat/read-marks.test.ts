import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { getTimestamp } from '../../src/clock.js';
import { startServerWithConversation } from '../support/chat.js';
import { leaveBuilding, type TestUser } from '../support/factories.js';
import { getReceivedPayloads, sendTestMessage } from '../support/sockets.js';

/** The admin has sent 3 messages to the resident. */
async function startServerWithUnreadMessages() {
  const fixture = await startServerWithConversation();
  const { adminSocket, residentSocket, conversationId } = fixture;
  await Promise.all(range(3).map(() => sendTestMessage(adminSocket, conversationId)));
  return {
    ...fixture,
    markRead: (sequence: number) =>
      residentSocket.emitWithAck('message:read', { conversationId, sequence }),
    getConversation: async (user: TestUser) =>
      (await user.api.get(`/conversations/${conversationId}`)).body,
  };
}

describe('unreadCount', () => {
  it("excludes the caller's own messages", async () => {
    const { admin, getConversation } = await startServerWithUnreadMessages();

    expect(await getConversation(admin)).toMatchObject({ unreadCount: 0 });
  });

  it('excludes deleted messages', async () => {
    const { server, resident, getConversation } = await startServerWithUnreadMessages();
    const changes = { text: null, deleted_at: getTimestamp(server.clock) };
    await server.db.runAsSystem((system) => system.update('messages', { sequence: 1 }, changes));

    expect(await getConversation(resident)).toMatchObject({ unreadCount: 2 });
  });
});

describe('message:read', () => {
  it('marks the messages up to sequence as read', async () => {
    const { resident, markRead, getConversation } = await startServerWithUnreadMessages();
    await markRead(1);

    await markRead(2);

    expect(await getConversation(resident)).toMatchObject({ unreadCount: 1, readSequence: 2 });
  });

  it('emits no receipt to a sender who has left the building', async () => {
    const { admin, adminSocket, markRead } = await startServerWithUnreadMessages();
    await leaveBuilding(admin);

    await markRead(2);

    expect(await getReceivedPayloads(adminSocket, 'message:read')).toEqual([]);
  });

  it('shows the read position to the sender', async () => {
    const { admin, markRead, getConversation } = await startServerWithUnreadMessages();

    await markRead(2);

    expect(await getConversation(admin)).toMatchObject({ neighborReadSequence: 2 });
  });

  it('emits one receipt to the sender for a repeated sequence', async () => {
    const { resident, adminSocket, conversationId, markRead } =
      await startServerWithUnreadMessages();

    await markRead(2);
    await markRead(2);

    expect(await getReceivedPayloads(adminSocket, 'message:read')).toMatchObject([
      { conversationId, userId: resident.id, sequence: 2 },
    ]);
  });

  it('never moves the read position backward', async () => {
    const { markRead } = await startServerWithUnreadMessages();
    await markRead(2);

    expect(await markRead(1)).toMatchObject({ receipt: { sequence: 2 } });
  });

  it('clamps sequence to the last message', async () => {
    const { markRead } = await startServerWithUnreadMessages();

    expect(await markRead(99)).toMatchObject({ receipt: { sequence: 3 } });
  });

  it('refuses a user who left after connecting', async () => {
    const { resident, markRead } = await startServerWithUnreadMessages();
    await leaveBuilding(resident);

    expect(await markRead(1)).toMatchObject({ error: { code: 'membership_required' } });
  });
});
