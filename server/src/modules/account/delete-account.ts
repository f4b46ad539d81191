import { getTimestamp, type Clock } from '../../clock.js';
import type { Context } from '../../context.js';
import type { SystemTransaction } from '../../db/transaction.js';
import { prepareCancellations } from '../events/notifications.js';
import { endMembership, notifyAboutDeparture } from '../memberships/departure.js';
import { notifyUsers } from '../notifications/notify.js';
import { erasePhotos, eraseWrittenContent } from './erase-content.js';
import type { DeletionOptions } from './schemas.js';

/** Erases the account in one transaction. The cleanup job then deletes its photo files. */
export async function deleteAccount(
  context: Context,
  userId: string,
  { content }: DeletionOptions,
): Promise<void> {
  const { db, clock, realtime } = context;
  const { formerNeighborIds, departure, sessionIds, cancellations } = await db.runAsSystem(
    async (system) => {
      const result = {
        formerNeighborIds: await listFormerNeighborIds(system, userId),
        departure: await endMembership(system, clock, userId),
        sessionIds: await system.table('sessions').where({ user_id: userId }).pluck('id'),
        cancellations:
          content === 'delete'
            ? await prepareCancellations(system, clock, { author_id: userId })
            : [],
      };
      if (content === 'delete') await eraseWrittenContent(system, clock, userId);
      await erasePhotos(system, clock, userId);
      await erasePersonalData(system, clock, userId);
      return result;
    },
  );
  realtime.disconnectSessions(userId, sessionIds);
  if (departure) notifyAboutDeparture(context, departure);
  realtime.emit(formerNeighborIds, 'members:changed', {});
  for (const cancellation of cancellations) notifyUsers(context, cancellation);
}

/** Lists the residents of the user's former buildings, whose apps still show the user's content. */
function listFormerNeighborIds(system: SystemTransaction, userId: string): Promise<string[]> {
  const endedMemberships = system
    .table('memberships')
    .where({ user_id: userId })
    .whereIn('status', ['left', 'removed']);
  return system
    .table('memberships')
    .where({ status: 'approved' })
    .whereIn('building_id', endedMemberships.select('building_id'))
    .pluck('user_id');
}

/** The users row stays as an anonymous id, because posts and messages reference it. */
async function erasePersonalData(
  system: SystemTransaction,
  clock: Clock,
  userId: string,
): Promise<void> {
  const user = await system.table('users').where({ id: userId }).first();
  if (!user?.email) return;

  await system.delete('sign_in_links', { email: user.email });
  await system.delete('sign_in_failures', { email: user.email });
  await system.delete('deletion_links', { user_id: userId });
  await system.delete('sessions', { user_id: userId });
  await system.delete('notification_prefs', { user_id: userId });
  await system.delete('unread_reminders', { user_id: userId });
  await system.delete('reactions', { user_id: userId });
  await system.delete('rsvps', { user_id: userId });
  // Deleting a vote would change one total, and so reveal it.
  await system.update('votes', { user_id: userId }, { user_id: null });
  await system.delete('blocks', { blocker_id: userId });
  await system.delete('blocks', { blocked_id: userId });
  await system.update('reports', { reported_user_id: userId }, { snapshot_text: null });
  await system.update(
    'memberships',
    { user_id: userId },
    { apartment_label: '', search_name: '', search_apartment: '' },
  );
  await system.update(
    'users',
    { id: userId },
    {
      email: null,
      display_name: null,
      apartment_label: null,
      bio: null,
      avatar_path: null,
      show_email: 0,
      deletion_requested_at: getTimestamp(clock),
    },
  );
}
