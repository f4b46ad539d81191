import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { ApiError, requireRow } from '../../errors.js';
import { fetchPage, type Page } from '../../pagination.js';
import { listResidentIds, toProfileSummary } from '../directory/residents.js';
import { notifyAboutBuilding } from '../notifications/building-pushes.js';
import { notifyUsers } from '../notifications/notify.js';
import { insertMembership, listAdminIds, toMembership } from './records.js';
import type { Decision, JoinRequest, Membership } from './schemas.js';

const PAGE_SIZE = 50;

export async function createJoinRequest(
  context: Context,
  userId: string,
  { inviteCode, clientIp }: { inviteCode: string; clientIp: string },
): Promise<Membership> {
  const { db, clock, realtime, rateLimiter } = context;
  await rateLimiter.consume('joinPerUser', userId);
  await rateLimiter.consume('joinPerIp', clientIp);

  const { membership, adminIds, applicant } = await db.runAsSystem(async (system) => {
    const building = await system.table('buildings').where({ invite_code: inviteCode }).first();
    if (!building) {
      throw new ApiError('invite_code_not_found', 'inviteCode matches no building', {
        field: 'inviteCode',
      });
    }
    return {
      membership: await insertMembership(system, {
        building_id: building.id,
        user_id: userId,
        role: 'resident',
        status: 'pending',
        requested_at: getTimestamp(clock),
        decided_at: null,
      }),
      applicant: await system.table('users').where({ id: userId }).first(),
      adminIds: await listAdminIds(system, building.id),
    };
  });
  realtime.emit([userId], 'me:changed', {});
  realtime.emit(adminIds, 'members:changed', {});
  notifyUsers(context, {
    senderId: userId,
    recipientIds: adminIds,
    payload: { type: 'joinRequest', subject: applicant?.display_name ?? '' },
  });
  return toMembership(membership);
}

export async function listJoinRequests(
  { db }: Context,
  adminId: string,
  cursor: string | undefined,
): Promise<Page<JoinRequest>> {
  const page = await db.runAsUser(adminId, (trx) =>
    fetchPage(trx.from('join_requests'), {
      keyColumns: ['requested_at', 'id'],
      direction: 'asc',
      pageSize: PAGE_SIZE,
      cursor,
    }),
  );
  const items = page.items.map((row) => ({
    ...toProfileSummary(row),
    id: row.id,
    email: row.email,
    requestedAt: row.requested_at,
    previousStatus: row.previous_status,
  }));
  return { ...page, items };
}

export async function decideJoinRequest(
  context: Context,
  adminId: string,
  membershipId: string,
  decision: Decision,
): Promise<Membership> {
  const { db, clock, realtime } = context;
  const status = decision === 'approve' ? 'approved' : 'rejected';
  const { membership, residentIds } = await db.runAsUser(adminId, async (trx) => {
    const request = requireRow(
      await trx.from('memberships').where({ id: membershipId }).first(),
      `Membership ${membershipId}`,
    );
    if (request.status !== 'pending') {
      throw new ApiError(
        'already_decided',
        `Membership ${membershipId} has status ${request.status}`,
      );
    }
    const changes = {
      status,
      decided_at: getTimestamp(clock),
      decided_by: adminId,
    } as const;
    await trx.update('memberships', { id: membershipId }, changes);
    return { membership: { ...request, ...changes }, residentIds: await listResidentIds(trx) };
  });
  realtime.emit([membership.user_id], 'me:changed', {});
  realtime.emit(residentIds, 'members:changed', {});
  notifyAboutBuilding(context, status, membership.building_id, {
    recipientIds: [membership.user_id],
  });
  return toMembership(membership);
}
