import type { Context } from '../../context.js';
import type { MembershipRow, UserRow, VisibleBuildingRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { requireRow } from '../../errors.js';
import type { Language } from '../../i18n/language.js';
import { toBuilding } from '../buildings/service.js';
import { isOpenMembership, toMembership } from '../memberships/records.js';
import { readNotificationPrefs } from '../notifications/preferences.js';
import type { Me } from './schemas.js';

export function getMe({ db }: Context, userId: string): Promise<Me> {
  return db.runAsUser(userId, readMe);
}

export async function setLanguage(
  { db }: Context,
  userId: string,
  language: Language,
): Promise<void> {
  await db.runAsUser(userId, (trx) => trx.update('users', { id: userId }, { language }));
}

export async function readMe(trx: Transaction): Promise<Me> {
  const user = requireRow(await trx.from('users').first(), 'The user');
  const membership = await trx
    .from('memberships')
    .where({ user_id: user.id, is_latest: 1 })
    .first();
  const building = await trx.from('buildings').first();

  const me: Me = {
    user: toUser(user),
    notificationPrefs: await readNotificationPrefs(trx),
    membership: null,
    building: null,
    endedMembership: null,
  };
  if (!membership || !building) return me;
  if (!isOpenMembership(membership)) {
    return { ...me, endedMembership: toEndedMembership(membership, building) };
  }
  return { ...me, membership: toMembership(membership), building: toBuilding(building) };
}

function toEndedMembership(
  membership: MembershipRow,
  building: VisibleBuildingRow,
): Me['endedMembership'] {
  const buildingName = building.name;
  if (membership.status === 'removed') return { reason: 'removed', buildingName };
  if (membership.status !== 'rejected') return null;
  // Archiving rejects the pending requests without a deciding admin.
  return { reason: membership.decided_by ? 'rejected' : 'buildingClosed', buildingName };
}

function toUser(row: UserRow): Me['user'] {
  return {
    id: row.id,
    email: row.email ?? '',
    displayName: row.display_name,
    apartmentLabel: row.apartment_label,
    bio: row.bio,
    avatarPath: row.avatar_path,
    showEmail: Boolean(row.show_email),
  };
}
