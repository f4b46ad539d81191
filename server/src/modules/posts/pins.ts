import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import type { ResidentActor } from '../auth/access.js';
import { changePost } from './change-post.js';
import { mailNotice } from './notice-mail.js';
import type { Post } from './schemas.js';

const MAX_PINNED_POSTS = 3;

/** Pinning a pinned post changes nothing, so a retry sends no second mail. */
export async function pinPost(
  context: Context,
  admin: ResidentActor,
  postId: string,
  shouldMail: boolean,
): Promise<Post> {
  let pinnedRowCount = 0;
  const post = await changePost(context, admin.userId, postId, async (trx, row) => {
    if (row.pinned_at) return;
    const pinnedIds = await trx.from('posts').whereNotNull('pinned_at').pluck('id');
    if (pinnedIds.length >= MAX_PINNED_POSTS) {
      throw new ApiError(
        'too_many_pins',
        `The building already has ${MAX_PINNED_POSTS} pinned posts`,
      );
    }
    pinnedRowCount = await trx.update(
      'posts',
      { id: postId },
      { pinned_at: getTimestamp(context.clock) },
    );
    // Runs last, so that only an accepted pin counts. The limiter is in memory and does no I/O.
    if (shouldMail) await context.rateLimiter.consume('noticeMailPerBuilding', admin.buildingId);
  });
  if (shouldMail && pinnedRowCount > 0) {
    context.tasks.start('mailNotice', () => mailNotice(context, admin.userId, post));
  }
  return post;
}

export function unpinPost(context: Context, adminId: string, postId: string): Promise<Post> {
  return changePost(context, adminId, postId, (trx) =>
    trx.update('posts', { id: postId }, { pinned_at: null }),
  );
}
