import { getTimestamp, type Clock } from '../../clock.js';
import type { Context } from '../../context.js';
import type { PostRow } from '../../db/feed-rows.js';
import type { SystemTransaction } from '../../db/transaction.js';
import type { PushPayload } from '../../push/push-sender.js';
import { notifyUsers, type Notification } from '../notifications/notify.js';
import { isEventOpen, REMINDER_LEAD_MS } from './records.js';

/** Lists the current residents who are going, except those who blocked the event's author. */
function listRecipientIds(system: SystemTransaction, postId: string): Promise<string[]> {
  const queryPost = () => system.table('posts').where({ id: postId });
  const rsvps = system.table('rsvps').where({ post_id: postId, status: 'going' });
  const blocks = system.table('blocks').whereIn('blocked_id', queryPost().select('author_id'));
  return system
    .table('memberships')
    .where({ status: 'approved' })
    .whereIn('building_id', queryPost().select('building_id'))
    .whereIn('user_id', rsvps.select('user_id'))
    .whereNotIn('user_id', blocks.select('blocker_id'))
    .pluck('user_id');
}

/** Pushes to the attendees of the event payload.targetId. */
export function notifyAttendees(
  context: Context,
  payload: PushPayload & { targetId: string },
  senderId?: string,
): void {
  context.tasks.start('notifyAttendees', async () => {
    const recipientIds = await context.db.runAsSystem((system) =>
      listRecipientIds(system, payload.targetId),
    );
    notifyUsers(context, { senderId, recipientIds, toggle: 'posts', payload });
  });
}

/**
 * Returns one notification for each open event among the posts that match postFilter. Call it
 * before erasing the posts, and pass the results to notifyUsers after the commit.
 */
export async function prepareCancellations(
  system: SystemTransaction,
  clock: Clock,
  postFilter: Partial<PostRow>,
): Promise<Notification[]> {
  const posts = system.table('posts').where(postFilter);
  const events = await system.table('events').whereIn('post_id', posts.select('id'));
  const notifications: Notification[] = [];
  for (const event of events) {
    if (!isEventOpen(event, clock)) continue;
    notifications.push({
      recipientIds: await listRecipientIds(system, event.post_id),
      toggle: 'posts',
      payload: { type: 'eventCancelled', subject: event.title, targetId: event.post_id },
    });
  }
  return notifications;
}

export async function sendEventReminders(context: Context): Promise<void> {
  const { db, clock } = context;
  const now = getTimestamp(clock);
  const events = await db.runAsSystem((system) =>
    system
      .table('events')
      .where({ reminded_at: null, cancelled_at: null })
      .whereBetween('starts_at', [now, getTimestamp(clock, REMINDER_LEAD_MS)])
      .update({ reminded_at: now }, ['post_id', 'title']),
  );
  for (const event of events) {
    notifyAttendees(context, {
      type: 'eventReminder',
      subject: event.title,
      targetId: event.post_id,
    });
  }
}
