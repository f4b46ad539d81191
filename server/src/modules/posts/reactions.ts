import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { changePost } from './change-post.js';
import type { Post } from './schemas.js';

export function setReaction(
  context: Context,
  userId: string,
  postId: string,
  hasReacted: boolean,
): Promise<Post> {
  return changePost(context, userId, postId, async (trx) => {
    const key = { post_id: postId, user_id: userId };
    await trx.delete('reactions', key);
    if (hasReacted)
      await trx.insert('reactions', { ...key, created_at: getTimestamp(context.clock) });
  });
}
