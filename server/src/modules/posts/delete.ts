import { getTimestamp, type Clock } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/transaction.js';
import type { ResidentActor } from '../auth/access.js';
import { listResidentIds } from '../directory/residents.js';
import { prepareCancellations } from '../events/notifications.js';
import { markPhotosDeleted } from '../media/attachments.js';
import { purgeDeletedPhotos } from '../media/service.js';
import { notifyUsers } from '../notifications/notify.js';
import { requirePostRow } from './assemble.js';
import { assertAuthorOrAdmin } from './rules.js';

const CHILD_TABLES = [
  'comments',
  'reactions',
  'rsvps',
  'events',
  'votes',
  'poll_options',
  'polls',
] as const;

export async function deletePost(
  context: Context,
  actor: ResidentActor,
  postId: string,
): Promise<void> {
  const { db, clock, realtime } = context;
  const { residentIds, cancellations } = await db.runAsUser(actor.userId, async (trx) => {
    assertAuthorOrAdmin(await requirePostRow(trx, postId), actor);
    const result = {
      residentIds: await listResidentIds(trx),
      cancellations: await trx.runAsSystem((system) =>
        prepareCancellations(system, clock, { id: postId }),
      ),
    };
    await erasePost(trx, clock, postId);
    return result;
  });

  realtime.emit(residentIds, 'post:deleted', { postId });
  for (const cancellation of cancellations) {
    notifyUsers(context, { ...cancellation, senderId: actor.userId });
  }
  await purgeDeletedPhotos(context);
}

/** Keeps an empty row, so that a late retry of the same id cannot publish the post again. */
export async function erasePost(trx: Transaction, clock: Clock, postId: string): Promise<void> {
  await trx.update(
    'posts',
    { id: postId },
    { text: '', search_text: '', deleted_at: getTimestamp(clock) },
  );
  await markPhotosDeleted(trx, clock, { post_id: postId });
  await trx.runAsSystem(async (system) => {
    for (const table of CHILD_TABLES) await system.delete(table, { post_id: postId });
  });
}
