import { getTimestamp, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import type { SystemTransaction } from '../../db/transaction.js';
import { sendNotificationMail } from './mail.js';
import { readNotificationPrefs } from './preferences.js';

const REMINDER_DELAY_MS = 10 * MINUTE_MS;

export async function scheduleUnreadReminder(
  { db, clock }: Context,
  userId: string,
): Promise<void> {
  await db.runAsSystem((system) =>
    system
      .table('unread_reminders')
      .insert({ user_id: userId, created_at: getTimestamp(clock) })
      .onConflict('user_id')
      .ignore(),
  );
}

/** Records that the user is back, which allows one more mail. */
export async function resetUnreadReminder(
  system: SystemTransaction,
  userId: string,
): Promise<void> {
  await system
    .table('unread_reminders')
    .where({ user_id: userId })
    .whereNotNull('sent_at')
    .delete();
}

export async function sendUnreadReminders(context: Context): Promise<void> {
  const cutoff = getTimestamp(context.clock, -REMINDER_DELAY_MS);
  const userIds = await context.db.runAsSystem((system) =>
    system
      .table('unread_reminders')
      .where({ sent_at: null })
      .where('created_at', '<=', cutoff)
      .pluck('user_id'),
  );
  for (const userId of userIds) {
    // A failed mail leaves its row, so the next run retries it.
    await sendUnreadReminder(context, userId, cutoff).catch((error: unknown) =>
      context.logger.error({ error }, 'Unread reminder failed'),
    );
  }
}

async function sendUnreadReminder(context: Context, userId: string, cutoff: string): Promise<void> {
  const { db, clock } = context;
  const unreadTimes = await db.runAsUser(userId, async (trx) => {
    const prefs = await readNotificationPrefs(trx);
    return prefs.messages && prefs.mail ? trx.from('unread_messages').pluck('created_at') : [];
  });
  if (unreadTimes.length === 0) {
    await db.runAsSystem((system) => system.delete('unread_reminders', { user_id: userId }));
    return;
  }
  if (unreadTimes.every((createdAt) => createdAt > cutoff)) return;

  await sendNotificationMail(context, userId, (t) => ({
    title: t('notifications.unread.title', { count: unreadTimes.length }),
    paragraphs: [t('notifications.unread.body')],
  }));
  await db.runAsSystem((system) =>
    system.update('unread_reminders', { user_id: userId }, { sent_at: getTimestamp(clock) }),
  );
}
