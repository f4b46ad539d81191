import type { Context } from '../../context.js';
import type { PostRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { listResidentIds } from '../directory/residents.js';
import { readPost, requirePostRow } from './assemble.js';
import { assertHasContent } from './rules.js';
import type { Post } from './schemas.js';

/** Runs applyChange on a visible post, tells the building, and returns the changed post. */
export async function changePost(
  { db, realtime }: Context,
  userId: string,
  postId: string,
  applyChange: (trx: Transaction, row: PostRow) => Promise<unknown>,
): Promise<Post> {
  const { post, residentIds } = await db.runAsUser(userId, async (trx) => {
    await applyChange(trx, await requirePostRow(trx, postId));
    const changedPost = await readPost(trx, postId);
    assertHasContent(changedPost);
    return { post: changedPost, residentIds: await listResidentIds(trx) };
  });
  realtime.emit(residentIds, 'post:updated', { postId });
  return post;
}
