import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { ApiError, requireRow } from '../../errors.js';
import { createFieldError } from '../../validation.js';
import { changePost } from '../posts/change-post.js';
import type { Post } from '../posts/schemas.js';

export function setVote(
  context: Context,
  userId: string,
  postId: string,
  optionIndex: number,
): Promise<Post> {
  return changePost(context, userId, postId, async (trx) => {
    const poll = requireRow(
      await trx.from('polls').where({ post_id: postId }).first(),
      `Poll ${postId}`,
    );
    if (poll.closes_at && poll.closes_at <= getTimestamp(context.clock)) {
      throw new ApiError('poll_closed', `Poll ${postId} closed at ${poll.closes_at}`);
    }
    const option = await trx
      .from('poll_options')
      .where({ post_id: postId, option_index: optionIndex })
      .first();
    if (!option)
      throw createFieldError('optionIndex', `${optionIndex} is not an option of the poll`);
    await trx.upsert('votes', { post_id: postId, user_id: userId }, { option_index: optionIndex });
  });
}
