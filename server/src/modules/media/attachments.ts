import { getTimestamp, type Clock } from '../../clock.js';
import type { MediaRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { RETENTION_MS } from '../../retention.js';
import type { Photo } from './schemas.js';

/** A post or a message of a building, or the uploader's profile if building_id is null. */
type Owner = Pick<MediaRow, 'building_id'> & Partial<Pick<MediaRow, 'post_id' | 'message_id'>>;

/** Attaches the current user's uploads to owner, in the order of paths. */
export async function attachPhotos(
  trx: Transaction,
  clock: Clock,
  paths: string[],
  owner: Owner,
): Promise<void> {
  for (const [position, path] of paths.entries()) {
    const upload = await trx
      .from('media')
      .where({ path, attached_at: null, building_id: owner.building_id })
      .where('created_at', '>', getTimestamp(clock, -RETENTION_MS.unattachedUpload))
      .first();
    if (!upload)
      throw new ApiError('media_not_found', `${path} is not an unattached upload of the user`);
    await trx.update('media', { path }, { ...owner, position, attached_at: getTimestamp(clock) });
  }
}

/** Hides the matching photos at once. Call purgeDeletedPhotos after the commit. */
export async function markPhotosDeleted(
  trx: Transaction,
  clock: Clock,
  where: Partial<MediaRow>,
): Promise<void> {
  await trx.runAsSystem((system) =>
    system.update('media', where, { deleted_at: getTimestamp(clock) }),
  );
}

export function toPhoto({ path, width, height, color }: MediaRow): Photo {
  return { path, width, height, color };
}
