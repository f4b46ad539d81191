import type { Context } from '../../context.js';
import type { MembershipRow, Role } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { ApiError, requireRow } from '../../errors.js';
import { createFieldError } from '../../validation.js';
import { listResidentIds } from '../directory/residents.js';
import { notifyAboutBuilding } from '../notifications/building-pushes.js';

async function requireApprovedMembership(trx: Transaction, id: string): Promise<MembershipRow> {
  const membership = await trx.from('memberships').where({ id, status: 'approved' }).first();
  return requireRow(membership, `Approved membership ${id}`);
}

export async function removeMember(
  { db, realtime }: Context,
  adminId: string,
  membershipId: string,
): Promise<void> {
  const { userId, residentIds } = await db.runAsUser(adminId, async (trx) => {
    const membership = await requireApprovedMembership(trx, membershipId);
    if (membership.user_id === adminId)
      throw createFieldError('id', "is the caller's membership; use DELETE /me/membership");
    await trx.update('memberships', { id: membershipId }, { status: 'removed' });
    return { userId: membership.user_id, residentIds: await listResidentIds(trx) };
  });
  realtime.emit([userId], 'me:changed', {});
  realtime.emit(residentIds, 'members:changed', {});
}

async function assertCanStepDown(
  trx: Transaction,
  adminId: string,
  membership: MembershipRow,
): Promise<void> {
  if (membership.user_id !== adminId)
    throw new ApiError('forbidden', 'An admin can demote only themselves');
  const otherAdmin = await trx
    .from('residents')
    .where({ role: 'admin' })
    .whereNot({ user_id: adminId })
    .first();
  if (!otherAdmin) throw new ApiError('last_admin', 'The building has no other admin');
}

export async function setMemberRole(
  context: Context,
  adminId: string,
  membershipId: string,
  role: Role,
): Promise<void> {
  const { db, realtime } = context;
  const { previous, residentIds } = await db.runAsUser(adminId, async (trx) => {
    const membership = await requireApprovedMembership(trx, membershipId);
    if (role === 'resident') await assertCanStepDown(trx, adminId, membership);
    await trx.update('memberships', { id: membershipId }, { role });
    return { previous: membership, residentIds: await listResidentIds(trx) };
  });
  if (previous.role === role) return;
  if (role === 'admin') {
    notifyAboutBuilding(context, 'promoted', previous.building_id, {
      recipientIds: [previous.user_id],
    });
  }
  realtime.emit([previous.user_id], 'me:changed', {});
  realtime.emit(residentIds, 'members:changed', {});
}
