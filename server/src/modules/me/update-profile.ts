import type { Clock } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/transaction.js';
import { requireRow } from '../../errors.js';
import { listResidentIds } from '../directory/residents.js';
import { attachPhotos, markPhotosDeleted } from '../media/attachments.js';
import { purgeDeletedPhotos } from '../media/service.js';
import { findOpenMembership, toProfileColumns } from '../memberships/records.js';
import type { Me, ProfileRequest } from './schemas.js';
import { readMe } from './service.js';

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
    const openMembership = await findOpenMembership(trx.from('memberships'), userId);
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
