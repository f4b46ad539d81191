import type { Clock } from '../../clock.js';
import type { Context } from '../../context.js';
import type { MembershipRow, UserRow, VisibleBuildingRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { requireRow } from '../../errors.js';
import type { Language } from '../../i18n/language.js';
import { toBuilding } from '../buildings/service.js';
import { listResidentIds } from '../directory/residents.js';
import { attachPhotos, markPhotosDeleted } from '../media/attachments.js';
import { purgeDeletedPhotos } from '../media/service.js';
import { isOpenMembership, toMembership, toProfileColumns } from '../memberships/records.js';
import { readNotificationPrefs } from '../notifications/preferences.js';
import type { Me, ProfileRequest } from './schemas.js';

export function getMe({ db }: Context, userId: string): Promise<Me> {
  return db.runAsUser(userId, readMe);
}

export async function updateProfile(
  context: Context,
  userId: string,
  profile: ProfileRequest,
): Promise<Me> {
  const { db, clock, realtime } = context;
  const { me, residentIds } = await db.runAsUser(userId, async (trx) => {
    await trx.update(
      'users',
      { id: userId },
      {
        display_name: profile.displayName,
        apartment_label: profile.apartmentLabel,
        bio: profile.bio === '' ? null : profile.bio,
        show_email: profile.showEmail === undefined ? undefined : Number(profile.showEmail),
      },
    );
    if (profile.avatarPath !== undefined) await replaceAvatar(trx, clock, profile.avatarPath);
    const memberships = await trx.from('memberships').where({ user_id: userId });
    const openMembership = memberships.find(isOpenMembership);
    if (openMembership) {
      await trx.update(
        'memberships',
        { id: openMembership.id },
        toProfileColumns(profile.displayName, profile.apartmentLabel),
      );
    }
    return { me: await readMe(trx), residentIds: await listResidentIds(trx) };
  });
  realtime.emit([userId], 'me:changed', {});
  realtime.emit(residentIds, 'members:changed', {});
  await purgeDeletedPhotos(context);
  return me;
}

export async function setLanguage(
  { db }: Context,
  userId: string,
  language: Language,
): Promise<void> {
  await db.runAsUser(userId, (trx) => trx.update('users', { id: userId }, { language }));
}

async function replaceAvatar(
  trx: Transaction,
  clock: Clock,
  avatarPath: string | null,
): Promise<void> {
  const user = requireRow(await trx.from('users').first(), 'The user');
  if (avatarPath === user.avatar_path) return;
  if (avatarPath) await attachPhotos(trx, clock, [avatarPath], { building_id: null });
  if (user.avatar_path) await markPhotosDeleted(trx, clock, { path: user.avatar_path });
  await trx.update('users', { id: user.id }, { avatar_path: avatarPath });
}

async function readMe(trx: Transaction): Promise<Me> {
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

export function toUser(row: UserRow): Me['user'] {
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
