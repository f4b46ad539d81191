import { intersection } from 'es-toolkit';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import { fetchPage, type Page } from '../../pagination.js';
import type { ResidentActor } from '../auth/access.js';
import { getDisplayName, listResidentIds } from '../directory/residents.js';
import { createPreview, notifyUsers } from '../notifications/notify.js';
import { requirePostRow } from '../posts/assemble.js';
import { changePost } from '../posts/change-post.js';
import { assertAuthorOrAdmin } from '../posts/rules.js';
import type { Post } from '../posts/schemas.js';
import { assembleComments, readComment, requireCommentRow } from './records.js';
import type { Comment, CommentRequest } from './schemas.js';

const PAGE_SIZE = 30;

export function listComments(
  { db }: Context,
  userId: string,
  postId: string,
  cursor: string | undefined,
): Promise<Page<Comment>> {
  return db.runAsUser(userId, async (trx) => {
    await requirePostRow(trx, postId);
    const page = await fetchPage(trx.from('comments').where({ post_id: postId }), {
      keyColumns: ['sequence'],
      direction: 'desc',
      pageSize: PAGE_SIZE,
      cursor,
    });
    return { ...page, items: await assembleComments(trx, page.items) };
  });
}

/** Adds a comment. A retry with the same id returns the stored comment. */
export async function createComment(
  context: Context,
  userId: string,
  postId: string,
  { id, text }: CommentRequest,
): Promise<Comment> {
  const { db, clock, realtime, rateLimiter } = context;
  await rateLimiter.consume('commentPerUser', userId);

  const { comment, residentIds, participantIds } = await db.runAsUser(userId, async (trx) => {
    const post = await requirePostRow(trx, postId);
    const key = { id, post_id: postId, author_id: userId };
    if (await trx.from('comments').where(key).first()) {
      return { comment: await readComment(trx, id), residentIds: [], participantIds: [] };
    }
    if (post.comments_closed_at)
      throw new ApiError('comments_closed', `Post ${postId} is closed to comments`);

    await trx.insert('comments', { ...key, text, created_at: getTimestamp(clock) });
    const commenterIds = await trx.from('comments').where({ post_id: postId }).pluck('author_id');
    return {
      comment: await readComment(trx, id),
      residentIds: await listResidentIds(trx),
      participantIds: [post.author_id, ...commenterIds],
    };
  });

  realtime.emit(residentIds, 'comment:new', comment);
  notifyUsers(context, {
    senderId: userId,
    recipientIds: intersection(participantIds, residentIds),
    toggle: 'posts',
    payload: {
      type: 'comment',
      subject: getDisplayName(comment.author),
      preview: createPreview(text),
      targetId: postId,
    },
  });
  return comment;
}

/** Keeps an empty row, so that a late retry of the same id cannot add the comment again. */
export async function deleteComment(
  { db, clock, realtime }: Context,
  actor: ResidentActor,
  commentId: string,
): Promise<void> {
  const { postId, residentIds } = await db.runAsUser(actor.userId, async (trx) => {
    const row = await requireCommentRow(trx, commentId);
    assertAuthorOrAdmin(row, actor);
    await trx.update('comments', { id: commentId }, { text: '', deleted_at: getTimestamp(clock) });
    return { postId: row.post_id, residentIds: await listResidentIds(trx) };
  });
  realtime.emit(residentIds, 'comment:deleted', { postId, commentId });
}

export function setCommentsClosed(
  context: Context,
  actor: ResidentActor,
  postId: string,
  isClosed: boolean,
): Promise<Post> {
  return changePost(context, actor.userId, postId, async (trx, row) => {
    assertAuthorOrAdmin(row, actor);
    await trx.update(
      'posts',
      { id: postId },
      { comments_closed_at: isClosed ? getTimestamp(context.clock) : null },
    );
  });
}
