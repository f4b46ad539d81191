import { range } from 'es-toolkit';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { BATCH_SIZE } from '../../src/modules/export/datasets.js';
import { deletePhotoFiles } from '../../src/modules/media/files.js';
import { startServerWithConversation } from '../support/chat.js';
import { createTestActivity, createTestComment, EVENT } from '../support/content.js';
import { matchError } from '../support/errors.js';
import {
  createTestPost,
  leaveBuilding,
  signIn,
  startServerWithBuilding,
  type TestUser,
} from '../support/factories.js';
import { reportPost } from '../support/moderation.js';
import { createTestAvatar, uploadTestPhoto } from '../support/photos.js';
import { exhaustLimit } from '../support/rate-limits.js';
import { createMessageRow } from '../support/rows.js';
import { sendTestMessage } from '../support/sockets.js';

async function downloadExport(user: TestUser) {
  const { body } = await user.api
    .get('/me/export')
    .responseType('blob')
    .expect(200)
    .expect('Content-Type', 'application/zip');
  return unzipSync(body);
}

function readJson(files: Unzipped, name: string): Record<string, unknown>[] {
  return JSON.parse(strFromU8(files[`${name}.json`] ?? new Uint8Array()));
}

function listPhotoPaths(files: Unzipped) {
  return Object.keys(files).filter((path) => path.endsWith('.jpg'));
}

/** Starts a server whose admin has a row in every dataset. */
async function startServerWithAdminData() {
  const fixture = await startServerWithConversation();
  const { admin, resident, adminSocket, conversationId } = fixture;
  await createTestActivity(admin, admin);
  await createTestAvatar(admin);
  await sendTestMessage(adminSocket, conversationId);
  await reportPost(admin, (await createTestPost(resident)).id).expect(200);
  await admin.api.put('/me/notification-prefs').send({ posts: false }).expect(200);
  await admin.api.put(`/blocks/${resident.id}`).expect(204);
  return fixture;
}

async function startServerWithMessages(messageCount: number) {
  const { server, resident, conversationId } = await startServerWithConversation();
  await server.db.runAsSystem(async (system) => {
    for (const sequence of range(1, messageCount + 1)) {
      await system.insert(
        'messages',
        createMessageRow({ sequence, conversation_id: conversationId, sender_id: resident.id }),
      );
    }
  });
  return { server, resident, conversationId };
}

describe('GET /me/export', () => {
  it('holds all that the user provided, after they left the building', async () => {
    const { admin, resident, conversationId } = await startServerWithAdminData();
    await leaveBuilding(admin);
    const expectedRowsByName = {
      profile: [{ email: admin.email, displayName: 'Test User', language: 'en' }],
      'notification-settings': [{ posts: 0 }],
      memberships: [{ apartmentLabel: '1A', status: 'left' }],
      'created-buildings': [{ name: 'Rue Test 12', addressLine: 'Lyon' }],
      posts: [{ kind: 'event' }, { kind: 'poll', text: 'Test post' }],
      events: [EVENT],
      polls: [{ closesAt: null }],
      'poll-options': [{ label: 'Blue' }, { label: 'Green' }],
      comments: [{ text: 'Test comment' }],
      reactions: [{ postId: expect.any(String) }],
      rsvps: [{ status: 'going' }],
      votes: [{ optionIndex: 1 }],
      blocks: [{ blockedId: resident.id }],
      reports: [{ reason: 'Spam' }],
      [`messages/${conversationId}`]: [{ text: 'Hello' }],
    };

    const files = await downloadExport(admin);

    for (const [name, expectedRows] of Object.entries(expectedRowsByName)) {
      expect.soft(readJson(files, name), name).toMatchObject(expectedRows);
    }
  });

  it('holds only the profile and the sign-in of a new user', async () => {
    const { server } = await startServerWithAdminData();
    const user = await signIn(server);

    const files = await downloadExport(user);

    const rows = Object.values(files).flatMap((bytes) => JSON.parse(strFromU8(bytes)));
    expect(rows).toMatchObject([{ id: user.id }, { lastUsedAt: expect.any(String) }]);
  });

  it("omits a neighbor's profile and texts, even quoted or reported ones", async () => {
    const { admin, resident, adminSocket, residentSocket, conversationId } =
      await startServerWithConversation();
    const text = 'Written by the neighbor';
    const { message } = await sendTestMessage(adminSocket, conversationId, { text });
    await sendTestMessage(residentSocket, conversationId, { replyToMessageId: message.id });
    await createTestComment(admin, (await createTestPost(resident)).id, { text });
    await reportPost(resident, (await createTestPost(admin, { text })).id).expect(200);

    const content = Buffer.concat(Object.values(await downloadExport(resident))).toString();

    expect([text, admin.email, 'Test Admin'].filter((value) => content.includes(value))).toEqual(
      [],
    );
  });

  it('holds the sent photos, and no received one', async () => {
    const { admin, resident, adminSocket, residentSocket, conversationId } =
      await startServerWithConversation();
    const photoPath = await uploadTestPhoto(resident);
    await sendTestMessage(residentSocket, conversationId, { photoPath });
    await sendTestMessage(adminSocket, conversationId, { photoPath: await uploadTestPhoto(admin) });
    const { body: expectedBytes } = await resident.api.get(`/media/${photoPath}`).expect(200);

    const files = await downloadExport(resident);

    expect(listPhotoPaths(files)).toEqual([`photos/${photoPath}`]);
    expect(files[`photos/${photoPath}`]).toEqual(new Uint8Array(expectedBytes));
  });

  it('skips a photo whose file is missing', async () => {
    const { server, resident } = await startServerWithBuilding();
    await deletePhotoFiles(server.config.dataDirectory, await uploadTestPhoto(resident));

    expect(listPhotoPaths(await downloadExport(resident))).toEqual([]);
  });

  it('holds each message of several batches once, in order', async () => {
    const messageCount = 2 * BATCH_SIZE + 1;
    const { resident, conversationId } = await startServerWithMessages(messageCount);

    const messages = readJson(await downloadExport(resident), `messages/${conversationId}`);

    expect(messages.map((message) => message.sequence)).toEqual(range(1, messageCount + 1));
  });

  it('aborts the download if a query fails', async () => {
    const { server, resident } = await startServerWithBuilding();
    await server.context.tasks.waitUntilIdle();
    const { runAsSystem } = server.db;
    // The first transaction authenticates the request.
    vi.spyOn(server.db, 'runAsSystem')
      .mockImplementationOnce(runAsSystem)
      .mockRejectedValueOnce(new Error('Interrupted'));

    await expect(downloadExport(resident)).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  it('limits exports per user', async () => {
    const { server, resident } = await startServerWithBuilding();
    await exhaustLimit(server, 'exportPerUser', resident.id);

    expect(await resident.api.get('/me/export')).toMatchObject(matchError(429, 'rate_limited'));
  });
});
