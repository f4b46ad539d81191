import { randomUUID } from 'node:crypto';
import { chunk, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  createTestComment,
  getPost,
  listComments,
  sendComment,
  setCommentsClosed,
  startServerWithPost,
} from '../support/content.js';
import { matchError, matchFieldError } from '../support/errors.js';
import { createTestPost, startServerWithBuilding } from '../support/factories.js';
import { fetchAllPages } from '../support/pages.js';
import { connectSocket, getReceivedPayloads } from '../support/sockets.js';
import { listRows } from '../support/storage.js';

describe('POST /posts/:id/comments', () => {
  it('shows the comment and its author to neighbors', async () => {
    const { admin, resident, postId } = await startServerWithPost();

    await createTestComment(admin, postId, { text: ' Noted ' });

    expect(await listComments(resident, postId)).toMatchObject([
      { text: 'Noted', author: { userId: admin.id } },
    ]);
  });

  it('accepts 1,000 code points', async () => {
    const { admin, postId } = await startServerWithPost();
    const text = '😂'.repeat(1000);

    expect(await createTestComment(admin, postId, { text })).toMatchObject({ text });
  });

  it.each([
    ['whitespace', ' \n'],
    ['1,001 code points', '😂'.repeat(1001)],
  ])('returns 400 for %s', async (_title, text) => {
    const { admin, postId } = await startServerWithPost();

    expect(await sendComment(admin, postId, { text })).toMatchObject(matchFieldError('text'));
  });

  it('emits comment:new once per id', async () => {
    const { admin, resident, postId } = await startServerWithPost();
    const socket = await connectSocket(resident);
    const comment = await createTestComment(admin, postId);

    await createTestComment(admin, postId, { id: comment.id });

    expect(await getReceivedPayloads(socket, 'comment:new')).toEqual([comment]);
  });

  it('stores one comment for parallel requests with the same id', async () => {
    const { admin, postId } = await startServerWithPost();
    const id = randomUUID();

    await Promise.all(range(4).map(() => createTestComment(admin, postId, { id })));

    expect(await getPost(admin, postId)).toMatchObject({ commentCount: 1 });
  });

  it("returns 409 for the id of another user's comment", async () => {
    const { admin, resident, postId } = await startServerWithPost();
    const { id } = await createTestComment(admin, postId);

    expect(await sendComment(resident, postId, { id })).toMatchObject(
      matchError(409, 'id_conflict'),
    );
  });

  it('keeps a comment deleted after a retry with its id', async () => {
    const { admin, postId } = await startServerWithPost();
    const { id } = await createTestComment(admin, postId);
    await admin.api.delete(`/comments/${id}`).expect(204);

    await sendComment(admin, postId, { id });

    expect(await listComments(admin, postId)).toEqual([]);
  });
});

describe('GET /posts/:id/comments', () => {
  it('lists 30 comments a page, newest first', async () => {
    const { admin, postId } = await startServerWithPost();
    const texts = range(31).map(String);
    for (const text of texts) await createTestComment(admin, postId, { text });

    const pages = await fetchAllPages(admin, `/posts/${postId}/comments`, 'text');

    expect(pages).toEqual(chunk(texts.toReversed(), 30));
  });
});

describe('DELETE /comments/:id', () => {
  it('erases the text', async () => {
    const { server, admin, resident, postId } = await startServerWithPost();
    const { id } = await createTestComment(resident, postId);

    await admin.api.delete(`/comments/${id}`).expect(204);

    expect(await listRows(server, 'comments')).toMatchObject([{ text: '' }]);
  });

  it('emits comment:deleted', async () => {
    const { admin, resident, postId } = await startServerWithPost();
    const { id: commentId } = await createTestComment(admin, postId);
    const socket = await connectSocket(resident);

    await admin.api.delete(`/comments/${commentId}`).expect(204);

    expect(await getReceivedPayloads(socket, 'comment:deleted')).toEqual([{ postId, commentId }]);
  });

  it('returns 403 to a resident who did not write the comment', async () => {
    const { admin, resident, postId } = await startServerWithPost();
    const { id } = await createTestComment(admin, postId);

    expect(await resident.api.delete(`/comments/${id}`)).toMatchObject(
      matchError(403, 'forbidden'),
    );
  });
});

describe('PUT /posts/:id/comment-status', () => {
  it.each(['resident', 'admin'] as const)(
    'refuses comments once the %s closes them',
    async (caller) => {
      const fixture = await startServerWithPost();

      await setCommentsClosed(fixture[caller], fixture.postId).expect(200);

      expect(await sendComment(fixture.admin, fixture.postId)).toMatchObject(
        matchError(409, 'comments_closed'),
      );
    },
  );

  it('accepts comments once reopened', async () => {
    const { admin, postId } = await startServerWithPost();
    await setCommentsClosed(admin, postId).expect(200);

    await setCommentsClosed(admin, postId, false).expect(200);

    expect(await sendComment(admin, postId)).toMatchObject({ status: 200 });
  });

  it('still answers the retry of an earlier comment', async () => {
    const { admin, postId } = await startServerWithPost();
    const comment = await createTestComment(admin, postId);

    await setCommentsClosed(admin, postId).expect(200);

    expect(await createTestComment(admin, postId, { id: comment.id })).toEqual(comment);
  });

  it('returns 403 to a resident who is not the author', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const { id } = await createTestPost(admin);

    expect(await setCommentsClosed(resident, id)).toMatchObject(matchError(403, 'forbidden'));
  });
});
