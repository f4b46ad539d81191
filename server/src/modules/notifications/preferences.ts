import { mapValues } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/transaction.js';
import type { NotificationPrefs } from './schemas.js';

export async function readNotificationPrefs(trx: Transaction): Promise<NotificationPrefs> {
  const row = await trx.from('notification_prefs').first();
  return { messages: row?.messages !== 0, posts: row?.posts !== 0, mail: row?.mail !== 0 };
}

export async function updateNotificationPrefs(
  { db, realtime }: Context,
  userId: string,
  changes: Partial<NotificationPrefs>,
): Promise<NotificationPrefs> {
  const prefs = await db.runAsUser(userId, async (trx) => {
    const newPrefs = { ...(await readNotificationPrefs(trx)), ...changes };
    await trx.upsert('notification_prefs', { user_id: userId }, mapValues(newPrefs, Number));
    return newPrefs;
  });
  realtime.emit([userId], 'me:changed', {});
  return prefs;
}
