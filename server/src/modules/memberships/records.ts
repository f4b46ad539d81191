import { randomUUID } from 'node:crypto';
import type { MembershipRow } from '../../db/rows.js';
import type { Query, SystemTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { foldText, foldWords } from '../../search-text.js';
import type { Membership } from './schemas.js';

type NewMembership = Pick<
  MembershipRow,
  'building_id' | 'user_id' | 'role' | 'status' | 'requested_at' | 'decided_at'
>;

export function isOpenMembership({ status }: MembershipRow): boolean {
  return status === 'pending' || status === 'approved';
}

/** memberships is a query on the table or on its policy view. */
export async function findOpenMembership(
  memberships: Query<MembershipRow>,
  userId: string,
): Promise<MembershipRow | undefined> {
  const rows = await memberships.where({ user_id: userId });
  return rows.find(isOpenMembership);
}

/** Returns the membership columns that derive from the user's profile. */
export function toProfileColumns(displayName: string, apartmentLabel: string) {
  return {
    apartment_label: apartmentLabel,
    search_name: foldWords(displayName).join(' '),
    search_apartment: foldText(apartmentLabel),
  };
}

/** Throws unless the user has a profile and no open membership. */
export async function insertMembership(
  system: SystemTransaction,
  membership: NewMembership,
): Promise<MembershipRow> {
  const userId = membership.user_id;
  const user = await system.table('users').where({ id: userId }).first();
  if (!user?.display_name || !user.apartment_label) {
    throw new ApiError('profile_required', 'displayName and apartmentLabel must be saved first');
  }
  if (await findOpenMembership(system.table('memberships'), userId)) {
    throw new ApiError('membership_exists', 'The user has a pending or approved membership');
  }

  const row: MembershipRow = {
    ...membership,
    ...toProfileColumns(user.display_name, user.apartment_label),
    id: randomUUID(),
    decided_by: null,
    is_latest: 1,
  };
  await system.update('memberships', { user_id: userId }, { is_latest: 0 });
  await system.insert('memberships', row);
  return row;
}

export function listAdminIds(system: SystemTransaction, buildingId: string): Promise<string[]> {
  return system
    .table('memberships')
    .where({ building_id: buildingId, status: 'approved', role: 'admin' })
    .pluck('user_id');
}

export function toMembership(row: MembershipRow): Membership {
  return {
    id: row.id,
    buildingId: row.building_id,
    userId: row.user_id,
    apartmentLabel: row.apartment_label,
    role: row.role,
    status: row.status,
    requestedAt: row.requested_at,
    decidedAt: row.decided_at,
  };
}
