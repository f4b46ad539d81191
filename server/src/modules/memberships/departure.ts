import { getTimestamp, type Clock } from '../../clock.js';
import type { Context } from '../../context.js';
import type { SystemTransaction } from '../../db/transaction.js';
import { notifyAboutBuilding } from '../notifications/building-pushes.js';
import { findOpenMembership } from './records.js';

/** The users who must be told that a membership ended. */
export interface Departure {
  userId: string;
  buildingId: string;
  residentIds: string[];
  /** The resident who became admin, if the last admin left. */
  successorIds: string[];
  /** The applicants whose request was rejected, if the building was archived. */
  rejectedIds: string[];
}

/** Cancels the user's pending request, or leaves their building. Repeating it changes nothing. */
export async function leaveBuilding(context: Context, userId: string): Promise<void> {
  const departure = await context.db.runAsSystem((system) =>
    endMembership(system, context.clock, userId),
  );
  if (departure) notifyAboutDeparture(context, departure);
}

export async function endMembership(
  system: SystemTransaction,
  clock: Clock,
  userId: string,
): Promise<Departure | undefined> {
  const membership = await findOpenMembership(system.table('memberships'), userId);
  if (!membership) return undefined;

  const { id, building_id: buildingId } = membership;
  if (membership.status === 'pending') await system.delete('memberships', { id });
  else await system.update('memberships', { id }, { status: 'left' });

  const residents = await system
    .table('memberships')
    .where({ building_id: buildingId, status: 'approved' })
    .orderBy(['decided_at', 'rowid']);
  const residentIds = residents.map((resident) => resident.user_id);
  const departure: Departure = {
    userId,
    buildingId,
    residentIds,
    successorIds: [],
    rejectedIds: [],
  };

  const [successor] = residents;
  if (!successor)
    return { ...departure, rejectedIds: await archiveBuilding(system, clock, buildingId) };
  if (residents.some((resident) => resident.role === 'admin')) return departure;
  await system.update('memberships', { id: successor.id }, { role: 'admin' });
  return { ...departure, successorIds: [successor.user_id] };
}

/** Returns the ids of the applicants whose request it rejects. */
async function archiveBuilding(
  system: SystemTransaction,
  clock: Clock,
  buildingId: string,
): Promise<string[]> {
  const now = getTimestamp(clock);
  const pendingFilter = { building_id: buildingId, status: 'pending' } as const;
  const applicantIds = await system.table('memberships').where(pendingFilter).pluck('user_id');
  await system.update('memberships', pendingFilter, { status: 'rejected', decided_at: now });
  await system.update('buildings', { id: buildingId }, { archived_at: now, invite_code: null });
  return applicantIds;
}

export function notifyAboutDeparture(context: Context, departure: Departure): void {
  const { userId, buildingId, residentIds, successorIds, rejectedIds } = departure;
  context.realtime.emit([userId, ...successorIds, ...rejectedIds], 'me:changed', {});
  context.realtime.emit(residentIds, 'members:changed', {});
  notifyAboutBuilding(context, 'promoted', buildingId, { recipientIds: successorIds });
  notifyAboutBuilding(context, 'rejected', buildingId, { recipientIds: rejectedIds });
}
