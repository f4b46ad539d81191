import { describe, expect, it } from 'vitest';
import { runCleanup } from '../../src/jobs/cleanup.js';
import { startServerWithConversation } from '../support/chat.js';
import {
  createTestComment,
  createTestEvent,
  createTestPoll,
  listFeedIds,
} from '../support/content.js';
import { matchFieldError } from '../support/errors.js';
import { createTestBuilding, createTestPost, leaveBuilding } from '../support/factories.js';
import { connectSocket, getReceivedPayloads, sendTestMessage } from '../support/sockets.js';
import { readDataDirectory } from '../support/storage.js';
import type { TestServer } from '../support/test-server.js';

const TEXTS = {
  post: 'authoredpost',
  event: 'authoredevent',
  option: 'authoredoption',
  comment: 'authoredcomment',
  message: 'authoredmessage',
  reason: 'authoredreason',
};

/** Starts a server whose resident has written each of TEXTS. */
async function startServerWithTexts() {
  const fixture = await startServerWithConversation();
  const { admin, resident, residentSocket, conversationId } = fixture;
  const adminPostId: string = (await createTestPost(admin)).id;
  await createTestPost(resident, { text: TEXTS.post });
  await createTestEvent(resident, { title: TEXTS.event });
  await createTestPoll(resident, { options: [TEXTS.option, 'Green'] });
  await createTestComment(resident, adminPostId, { text: TEXTS.comment });
  await sendTestMessage(residentSocket, conversationId, { text: TEXTS.message });
  await resident.api
    .post('/reports')
    .send({ targetType: 'post', targetId: adminPostId, reason: TEXTS.reason })
    .expect(200);
  return { ...fixture, adminPostId };
}

async function listTextsAfterCleanup(server: TestServer) {
  await runCleanup(server.context);
  const content = await readDataDirectory(server);
  return Object.values(TEXTS).filter((text) => content.includes(text));
}

describe('DELETE /me?content', () => {
  it.each([undefined, 'keep'])('keeps every text for content=%s', async (content) => {
    const { server, resident } = await startServerWithTexts();

    await resident.api.delete('/me').query({ content }).expect(204);

    expect(await listTextsAfterCleanup(server)).toEqual(Object.values(TEXTS));
  });

  it('erases every text for content=delete', async () => {
    const { server, resident } = await startServerWithTexts();

    await resident.api.delete('/me?content=delete').expect(204);

    expect(await listTextsAfterCleanup(server)).toEqual([]);
  });

  it('erases the texts in a former building', async () => {
    const { server, resident } = await startServerWithTexts();
    await leaveBuilding(resident);

    await resident.api.delete('/me?content=delete').expect(204);

    expect(await listTextsAfterCleanup(server)).toEqual([]);
  });

  it("keeps a neighbor's posts and messages", async () => {
    const { admin, resident, adminSocket, conversationId, adminPostId } =
      await startServerWithTexts();
    const { message } = await sendTestMessage(adminSocket, conversationId);

    await resident.api.delete('/me?content=delete').expect(204);

    expect(await listFeedIds(admin)).toEqual([adminPostId]);
    expect((await admin.api.get(`/messages/${message.id}`)).body.text).toBe('Hello');
  });

  it('notifies the open apps of the current building', async () => {
    const { resident, adminSocket } = await startServerWithConversation();

    await resident.api.delete('/me?content=delete').expect(204);

    expect(await getReceivedPayloads(adminSocket, 'members:changed')).toHaveLength(1);
  });

  it('notifies the open apps of a former building, and of no unrelated one', async () => {
    const { server, admin, resident } = await startServerWithConversation();
    await leaveBuilding(resident);
    const formerSocket = await connectSocket(admin);
    const unrelatedSocket = await connectSocket((await createTestBuilding(server)).admin);

    await resident.api.delete('/me?content=delete').expect(204);

    expect(await getReceivedPayloads(formerSocket, 'members:changed')).toHaveLength(1);
    expect(await getReceivedPayloads(unrelatedSocket, 'members:changed')).toEqual([]);
  });

  it('returns 400 for an unknown value', async () => {
    const { resident } = await startServerWithConversation();

    expect(await resident.api.delete('/me?content=all')).toMatchObject(matchFieldError('content'));
  });
});
