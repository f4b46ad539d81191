import { compact, difference } from 'es-toolkit';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import type { ResidentActor } from '../auth/access.js';
import { listResidentIds } from '../directory/residents.js';
import { sendNotificationMail } from '../notifications/mail.js';
import { requirePostRow } from './assemble.js';
import { changePost } from './change-post.js';
import type { Post } from './schemas.js';

const MAX_PINNED_POSTS = 3;

/** Pinning a pinned post changes nothing, so a retry sends no second mail. */
export async function pinPost(
  context: Context,
  admin: ResidentActor,
  postId: string,
  shouldMail: boolean,
): Promise<Post> {
  if (shouldMail) await context.rateLimiter.consume('noticeMailPerBuilding', admin.buildingId);
  let pinnedRowCount = 0;
  const post = await changePost(context, admin.userId, postId, async (trx) => {
    pinnedRowCount = await trx.update(
      'posts',
      { id: postId, pinned_at: null },
      { pinned_at: getTimestamp(context.clock) },
    );
    const pinnedIds = await trx.from('posts').whereNotNull('pinned_at').pluck('id');
    if (pinnedIds.length > MAX_PINNED_POSTS) {
      throw new ApiError(
        'too_many_pins',
        `The building already has ${MAX_PINNED_POSTS} pinned posts`,
      );
    }
  });
  if (shouldMail && pinnedRowCount > 0)
    context.tasks.start('mailNotice', () => mailNotice(context, admin.userId, post));
  return post;
}

export function unpinPost(context: Context, adminId: string, postId: string): Promise<Post> {
  return changePost(context, adminId, postId, (trx) =>
    trx.update('posts', { id: postId }, { pinned_at: null }),
  );
}

async function mailNotice(context: Context, adminId: string, post: Post): Promise<void> {
  const { recipientIds, building } = await context.db.runAsUser(adminId, async (trx) => {
    const senderIds = [adminId, (await requirePostRow(trx, post.id)).author_id];
    const blockerIds = await trx.runAsSystem((system) =>
      system.table('blocks').whereIn('blocked_id', senderIds).pluck('blocker_id'),
    );
    return {
      recipientIds: difference(await listResidentIds(trx), [...senderIds, ...blockerIds]),
      building: await trx.from('buildings').first(),
    };
  });

  for (const userId of recipientIds) {
    await sendNotificationMail(context, userId, (t) => ({
      title: t('notifications.notice.title', { subject: building?.name }),
      paragraphs: compact([post.event?.title, post.text, t('notifications.notice.body')]),
    })).catch((error: unknown) => context.logger.error({ error }, 'Notice mail failed'));
  }
}
