import { difference, uniq } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { SystemTransaction } from '../../db/transaction.js';
import type { PushPayload } from '../../push/push-sender.js';
import { fanOut } from '../../realtime/fan-out.js';
import { sendNotificationMail } from './mail.js';
import type { NotificationPrefs } from './schemas.js';
import { scheduleUnreadReminder } from './unread-reminders.js';

const PUSH_TIMEOUT_MS = 8000;
const PREVIEW_LENGTH = 140;

export interface Notification {
  /** The user whose action causes the push, if any. */
  senderId?: string;
  recipientIds: string[];
  /** The preference that turns this push off, if any. */
  toggle?: keyof NotificationPrefs;
  payload: PushPayload;
}

export function createPreview(text: string | null): string {
  const characters = Array.from((text ?? '').replace(/\s+/g, ' '));
  return (
    characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '')
  );
}

export function listOptedOutIds(
  system: SystemTransaction,
  toggle: keyof NotificationPrefs,
  userIds: string[],
): Promise<string[]> {
  return system
    .table('notification_prefs')
    .whereIn('user_id', userIds)
    .where(toggle, 0)
    .pluck('user_id');
}

/** Pushes in the background, except to the sender, to those who blocked them, and against a toggle. */
export function notifyUsers(
  context: Context,
  { senderId, recipientIds, toggle, payload }: Notification,
): void {
  context.tasks.start('notifyUsers', async () => {
    const excludedIds = await context.db.runAsSystem(async (system) => {
      const optedOutIds = toggle ? await listOptedOutIds(system, toggle, recipientIds) : [];
      if (!senderId) return optedOutIds;
      const blockerIds = await system
        .table('blocks')
        .where({ blocked_id: senderId })
        .pluck('blocker_id');
      return [senderId, ...blockerIds, ...optedOutIds];
    });
    await fanOut(difference(uniq(recipientIds), excludedIds), (batch) => {
      for (const userId of batch) startPush(context, userId, payload);
    });
  });
}

/** Pushes to one user in the background, and falls back to mail if no app acknowledges it. */
export function startPush(context: Context, userId: string, payload: PushPayload): void {
  context.tasks.start('push', async () => {
    if (await trySendPush(context, userId, payload)) return;
    const { type, subject } = payload;
    if (type === 'message') await scheduleUnreadReminder(context, userId);
    else if (type !== 'post' && type !== 'comment' && type !== 'report' && type !== 'promoted') {
      await sendNotificationMail(context, userId, (t) => ({
        title: t(`notifications.${type}.title`, { subject }),
        paragraphs: [t(`notifications.${type}.body`, { subject })],
      }));
    }
  });
}

async function trySendPush(
  { pushSender, logger }: Context,
  userId: string,
  payload: PushPayload,
): Promise<boolean> {
  let timeout: NodeJS.Timeout | undefined;
  const deadline = new Promise<false>((resolve) => {
    timeout = setTimeout(resolve, PUSH_TIMEOUT_MS, false);
  });
  try {
    return await Promise.race([pushSender.send(userId, payload), deadline]);
  } catch (error) {
    logger.warn({ error }, 'PushSender.send failed');
    return false;
  } finally {
    clearTimeout(timeout);
  }
}
