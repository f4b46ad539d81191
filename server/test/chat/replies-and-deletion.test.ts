import { describe, expect, it } from 'vitest';
import { startServerWithConversation } from '../support/chat.js';
import { createTestConversation, createTestResident } from '../support/factories.js';
import { uploadTestPhoto } from '../support/photos.js';
import { TIMESTAMP } from '../support/rows.js';
import { getReceivedPayloads, sendTestMessage } from '../support/sockets.js';
import { listMediaFiles } from '../support/storage.js';

async function startServerWithMessage() {
  const fixture = await startServerWithConversation();
  const photoPath = await uploadTestPhoto(fixture.resident);
  const { message } = await sendTestMessage(fixture.residentSocket, fixture.conversationId, {
    text: 'Original',
    photoPath,
  });
  return { ...fixture, message, messageUrl: `/messages/${message.id}` };
}

describe('replies', () => {
  it('keeps replyToMessageId and no quote of a deleted message', async () => {
    const { resident, adminSocket, conversationId, message, messageUrl } =
      await startServerWithMessage();
    await sendTestMessage(adminSocket, conversationId, { replyToMessageId: message.id });
    await resident.api.delete(messageUrl);

    const response = await resident.api.get(`/conversations/${conversationId}/messages`);

    expect(response.body.items[0].replyToMessageId).toBe(message.id);
    expect(response.text).not.toContain('Original');
  });

  it('refuses a reply to a message of another conversation', async () => {
    const { server, building, resident, residentSocket, message } = await startServerWithMessage();
    const otherConversationId = await createTestConversation(
      resident,
      await createTestResident(server, building),
    );

    const { error } = await sendTestMessage(residentSocket, otherConversationId, {
      replyToMessageId: message.id,
    });

    expect(error).toMatchObject({ code: 'invalid_request', field: 'replyToMessageId' });
  });
});

describe('DELETE /messages/:id', () => {
  it.each(['adminSocket', 'residentSocket'] as const)(
    'emits the erased message to %s',
    async (socketName) => {
      const fixture = await startServerWithMessage();

      await fixture.resident.api.delete(fixture.messageUrl);

      expect(await getReceivedPayloads(fixture[socketName], 'message:deleted')).toEqual([
        { ...fixture.message, text: null, photo: null, deletedAt: TIMESTAMP },
      ]);
    },
  );

  it('deletes the photo files', async () => {
    const { server, resident, messageUrl } = await startServerWithMessage();

    await resident.api.delete(messageUrl);

    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('excludes the message from unreadCount', async () => {
    const { admin, resident, residentSocket, conversationId, messageUrl } =
      await startServerWithMessage();
    await sendTestMessage(residentSocket, conversationId);

    await resident.api.delete(messageUrl);

    expect((await admin.api.get(`/conversations/${conversationId}`)).body.unreadCount).toBe(1);
  });

  it('keeps the message deleted when its id is sent again', async () => {
    const { resident, residentSocket, conversationId, message, messageUrl } =
      await startServerWithMessage();
    await resident.api.delete(messageUrl);

    const result = await sendTestMessage(residentSocket, conversationId, { id: message.id });

    expect(result.message).toMatchObject({ text: null, deletedAt: TIMESTAMP });
  });

  it('returns 204 when repeated', async () => {
    const { resident, messageUrl } = await startServerWithMessage();
    await resident.api.delete(messageUrl);

    expect((await resident.api.delete(messageUrl)).status).toBe(204);
  });
});
