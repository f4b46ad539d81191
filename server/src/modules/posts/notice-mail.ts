import { compact, difference } from 'es-toolkit';
import type { Context } from '../../context.js';
import { listResidentIds } from '../directory/residents.js';
import { sendNotificationMail } from '../notifications/mail.js';
import { requirePostRow } from './assemble.js';
import type { Post } from './schemas.js';

/** Mails post to the residents, except the admin, the author and those who blocked either. */
export async function mailNotice(context: Context, adminId: string, post: Post): Promise<void> {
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
