import type { Context } from '../../context.js';
import type { PostRow } from '../../db/feed-rows.js';
import type { Transaction } from '../../db/transaction.js';
import { listResidentIds } from '../directory/residents.js';
import { readPost, requirePostRow } from './assemble.js';
import type { Post } from './schemas.js';

/** Runs applyChange on a visible post, emits post:updated, and returns the changed post. */
export async function changePost(
  { db, realtime }: Context,
  userId: string,
  postId: string,
  applyChange: (trx: Transaction, row: PostRow) => Promise<unknown>,
): Promise<Post> {
  const { post, residentIds } = await db.runAsUser(userId, async (trx) => {
    await applyChange(trx, await requirePostRow(trx, postId));
    return { post: await readPost(trx, postId), residentIds: await listResidentIds(trx) };
  });
  realtime.emit(residentIds, 'post:updated', { postId, isPinned: post.pinnedAt !== null });
  return post;
}
