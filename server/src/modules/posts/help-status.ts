import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { createFieldError } from '../../validation.js';
import type { ResidentActor } from '../auth/access.js';
import { changePost } from './change-post.js';
import { assertAuthor } from './rules.js';
import type { Post } from './schemas.js';

export function setHelpResolved(
  context: Context,
  actor: ResidentActor,
  postId: string,
  isResolved: boolean,
): Promise<Post> {
  return changePost(context, actor.userId, postId, async (trx, row) => {
    assertAuthor(row, actor);
    if (row.kind !== 'helpRequest' && row.kind !== 'helpOffer') {
      throw createFieldError('id', `is a post of kind ${row.kind}, not a help request or offer`);
    }
    await trx.update(
      'posts',
      { id: postId },
      { resolved_at: isResolved ? getTimestamp(context.clock) : null },
    );
  });
}
