import { getTimestamp, type Clock } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/transaction.js';
import type { ResidentActor } from '../auth/access.js';
import { listResidentIds } from '../directory/residents.js';
import { markPhotosDeleted } from '../media/attachments.js';
import { purgeDeletedPhotos } from '../media/service.js';
import { requirePostRow } from './assemble.js';
import { assertAuthorOrAdmin } from './rules.js';

export async function deletePost(
  context: Context,
  actor: ResidentActor,
  postId: string,
): Promise<void> {
  const residentIds = await context.db.runAsUser(actor.userId, async (trx) => {
    assertAuthorOrAdmin(await requirePostRow(trx, postId), actor);
    await erasePost(trx, context.clock, postId);
    return listResidentIds(trx);
  });
  context.realtime.emit(residentIds, 'post:deleted', { postId });
  await purgeDeletedPhotos(context);
}

/** Keeps an empty row, so that a late retry of the same id cannot publish the post again. */
export async function erasePost(trx: Transaction, clock: Clock, postId: string): Promise<void> {
  await trx.update('posts', { id: postId }, { text: '', deleted_at: getTimestamp(clock) });
  await markPhotosDeleted(trx, clock, { post_id: postId });
}
