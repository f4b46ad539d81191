import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { writeSnapshot } from '../../src/db/snapshot.js';
import type { Photo } from '../../src/modules/media/schemas.js';
import { startServerWithConversation } from '../support/chat.js';
import { listFeedIds, publishPost } from '../support/content.js';
import { matchError } from '../support/errors.js';
import { startServerWithBuilding, type TestUser } from '../support/factories.js';
import { fetchAllPages } from '../support/pages.js';
import { uploadTestPhoto } from '../support/photos.js';
import { sendTestMessage } from '../support/sockets.js';
import { listMediaFiles } from '../support/storage.js';
import { createPhotoPost, createTestBackup, restoreBackup } from './support.js';

vi.mock('../../src/db/snapshot.js', { spy: true });

/** Returns the posts, messages and photos that the server serves to user. */
async function readContent(user: TestUser, conversationId: string) {
  const listValues = async (path: string, field: string) =>
    (await fetchAllPages(user, path, field)).flat(2);
  const photos = (await listValues('/feed', 'photos')) as Photo[];
  const responses = await Promise.all(
    photos.map(({ path }) => user.api.get(`/media/${path}`).expect(200)),
  );
  return {
    postIds: await listValues('/feed', 'id'),
    messageIds: await listValues(`/conversations/${conversationId}/messages`, 'id'),
    photoFiles: responses.map(({ body }, index) => ({ ...photos[index], body })),
  };
}

/** Repeats each of actions, in parallel, until operation has settled. */
async function runUnderLoad<T>(operation: () => Promise<T>, actions: (() => Promise<unknown>)[]) {
  let isRunning = true;
  const loops = actions.map(async (action) => {
    while (isRunning) await action();
  });
  try {
    return await operation();
  } finally {
    isRunning = false;
    await Promise.all(loops);
  }
}

describe('a restored backup', () => {
  it('serves the same posts, messages and photos when it was taken under load', async () => {
    const { server, admin, resident, adminSocket, conversationId } =
      await startServerWithConversation({ RATE_LIMIT_MULTIPLIER: '100' });
    const sendMessage = () => sendTestMessage(adminSocket, conversationId);
    await Promise.all(range(10).flatMap(() => [createPhotoPost(admin), sendMessage()]));
    const expected = await readContent(resident, conversationId);

    const backup = await runUnderLoad(
      () => createTestBackup(server),
      [
        sendMessage,
        () => createPhotoPost(admin),
        async () =>
          resident.api.delete(`/posts/${(await createPhotoPost(resident)).id}`).expect(204),
      ],
    );

    const restored = await restoreBackup(backup, resident);
    expect(await readContent(restored.user, conversationId)).toEqual({
      postIds: expect.arrayContaining(expected.postIds),
      messageIds: expect.arrayContaining(expected.messageIds),
      photoFiles: expect.arrayContaining(expected.photoFiles),
    });
  });

  it('omits a post that was deleted between the snapshot and the copy of its photo', async () => {
    const { server, resident } = await startServerWithBuilding();
    const post = await createPhotoPost(resident);
    vi.mocked(writeSnapshot).mockImplementationOnce(async (...args) => {
      await writeSnapshot(...args);
      await resident.api.delete(`/posts/${post.id}`).expect(204);
      await server.context.tasks.waitUntilIdle();
    });

    const restored = await restoreBackup(await createTestBackup(server), resident);

    expect(await listFeedIds(restored.user)).toEqual([]);
    expect(await listMediaFiles(restored.server)).toEqual([]);
  });

  it('returns media_not_found for an upload that was not attached yet', async () => {
    const { server, resident } = await startServerWithBuilding();
    const photoPaths = [await uploadTestPhoto(resident)];

    const restored = await restoreBackup(await createTestBackup(server), resident);

    expect(await publishPost(restored.user, { photoPaths })).toMatchObject(
      matchError(404, 'media_not_found'),
    );
  });
});
