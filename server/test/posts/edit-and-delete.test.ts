import { describe, expect, it } from 'vitest';
import { matchError, matchFieldError } from '../support/errors.js';
import { createTestPost, startServerWithBuilding } from '../support/factories.js';
import { uploadTestPhoto } from '../support/photos.js';
import { TIMESTAMP } from '../support/rows.js';
import { connectSocket, getReceivedPayloads } from '../support/sockets.js';
import { listMediaFiles, listRows } from '../support/storage.js';

async function startServerWithPost() {
  const fixture = await startServerWithBuilding();
  const post = await createTestPost(fixture.resident);
  return { ...fixture, post, postUrl: `/posts/${post.id}` };
}

describe('PUT /posts/:id', () => {
  it('stores the text and sets editedAt', async () => {
    const { resident, postUrl } = await startServerWithPost();

    const { body } = await resident.api.put(postUrl).send({ text: 'New' });

    expect(body).toMatchObject({ text: 'New', editedAt: TIMESTAMP });
  });

  it('leaves editedAt null for an unchanged text', async () => {
    const { resident, post, postUrl } = await startServerWithPost();

    const { body } = await resident.api.put(postUrl).send({ text: post.text });

    expect(body.editedAt).toBeNull();
  });

  it('refuses a blank text in a post without photos', async () => {
    const { resident, postUrl } = await startServerWithPost();

    const response = await resident.api.put(postUrl).send({ text: ' ' });

    expect(response).toMatchObject(matchFieldError('text'));
  });

  it('accepts a blank text in a post that has a photo', async () => {
    const { resident } = await startServerWithBuilding();
    const path = await uploadTestPhoto(resident);
    const post = await createTestPost(resident, { photoPaths: [path] });

    const { body } = await resident.api.put(`/posts/${post.id}`).send({ text: ' ' });

    expect(body).toMatchObject({ text: '', photos: [{ path }] });
  });

  it('emits post:updated to the building', async () => {
    const { resident, admin, post, postUrl } = await startServerWithPost();
    const socket = await connectSocket(admin);

    await resident.api.put(postUrl).send({ text: 'New' });

    expect(await getReceivedPayloads(socket, 'post:updated')).toEqual([
      { postId: post.id, isPinned: false },
    ]);
  });
});

describe('DELETE /posts/:id', () => {
  it.each(['resident', 'admin'] as const)(
    'erases the text and the photo files as the %s',
    async (role) => {
      const { server, ...users } = await startServerWithBuilding();
      const post = await createTestPost(users.resident, {
        photoPaths: [await uploadTestPhoto(users.resident)],
      });

      await users[role].api.delete(`/posts/${post.id}`).expect(204);

      expect(await listRows(server, 'posts')).toMatchObject([{ text: '', deleted_at: TIMESTAMP }]);
      expect(await listMediaFiles(server)).toEqual([]);
    },
  );

  it('returns 403 to a resident who is not the author', async () => {
    const { resident, admin } = await startServerWithBuilding();
    const post = await createTestPost(admin);

    const response = await resident.api.delete(`/posts/${post.id}`);

    expect(response).toMatchObject(matchError(403, 'forbidden'));
  });

  it('emits post:deleted to the building', async () => {
    const { resident, admin, post, postUrl } = await startServerWithPost();
    const socket = await connectSocket(admin);

    await resident.api.delete(postUrl);

    expect(await getReceivedPayloads(socket, 'post:deleted')).toEqual([{ postId: post.id }]);
  });

  it('keeps the post out of the feed when its id is published again', async () => {
    const { resident, post, postUrl } = await startServerWithPost();
    await resident.api.delete(postUrl);

    await resident.api.post('/posts').send({ id: post.id, text: post.text });

    expect((await resident.api.get('/feed')).body.items).toEqual([]);
  });
});
