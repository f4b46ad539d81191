import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import type { ResidentActor } from '../auth/access.js';
import { changePost } from './change-post.js';
import { assertAuthor } from './rules.js';
import type { Post, PostUpdate } from './schemas.js';

export function editPost(
  context: Context,
  actor: ResidentActor,
  postId: string,
  { text }: PostUpdate,
): Promise<Post> {
  return changePost(context, actor.userId, postId, async (trx, row) => {
    assertAuthor(row, actor);
    if (text === row.text) return;
    await trx.update('posts', { id: postId }, { text, edited_at: getTimestamp(context.clock) });
  });
}
