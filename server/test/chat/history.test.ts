import { chunk, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { startServerWithConversation } from '../support/chat.js';
import { createTestConversation, createTestResident } from '../support/factories.js';
import { fetchAllPages } from '../support/pages.js';
import { sendTestMessage } from '../support/sockets.js';

describe('GET /conversations/:id/messages', () => {
  it('lists 120 messages newest first, 50 a page', async () => {
    const { resident, adminSocket, conversationId } = await startServerWithConversation();
    const messageIds = range(120).map(() => randomUUID());
    for (const id of messageIds) await sendTestMessage(adminSocket, conversationId, { id });

    const pages = await fetchAllPages(resident, `/conversations/${conversationId}/messages`, 'id');

    expect(pages).toEqual(chunk(messageIds.toReversed(), 50));
  });

  it('keeps the order when the clock moves backward', async () => {
    const { server, resident, adminSocket, conversationId } = await startServerWithConversation();
    await sendTestMessage(adminSocket, conversationId, { text: 'First' });
    server.clock.advance(-MINUTE_MS);
    await sendTestMessage(adminSocket, conversationId, { text: 'Second' });

    const { body } = await resident.api.get(`/conversations/${conversationId}/messages`);

    expect(body.items).toMatchObject([{ text: 'Second' }, { text: 'First' }]);
  });

  it("omits the messages of the caller's other conversations", async () => {
    const { server, building, admin, adminSocket, conversationId } =
      await startServerWithConversation();
    const neighbor = await createTestResident(server, building);
    await sendTestMessage(adminSocket, await createTestConversation(admin, neighbor));

    const { body } = await admin.api.get(`/conversations/${conversationId}/messages`);

    expect(body.items).toEqual([]);
  });
});
