import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import type { PushPayload } from '../../push/push-sender.js';
import { notifyUsers } from '../notifications/notify.js';
import { REMINDER_LEAD_MS } from './records.js';

/** Pushes to the current residents who are going to the event payload.targetId. */
export function notifyAttendees(
  context: Context,
  payload: PushPayload & { targetId: string },
  senderId?: string,
): void {
  context.tasks.start('notifyAttendees', async () => {
    const recipientIds = await context.db.runAsSystem((system) =>
      system
        .table('memberships')
        .where({ status: 'approved' })
        .whereIn(
          'building_id',
          system.table('posts').where({ id: payload.targetId }).select('building_id'),
        )
        .whereIn(
          'user_id',
          system
            .table('rsvps')
            .where({ post_id: payload.targetId, status: 'going' })
            .select('user_id'),
        )
        .pluck('user_id'),
    );
    notifyUsers(context, { senderId, recipientIds, toggle: 'posts', payload });
  });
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
