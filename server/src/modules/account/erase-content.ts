import type { Clock } from '../../clock.js';
import type { SystemTransaction } from '../../db/transaction.js';
import { getErasedMessageColumns } from '../chat/delete-message.js';
import { markPhotosDeleted } from '../media/attachments.js';
import { erasePost } from '../posts/delete.js';

/** Erases the user's photos, and the posts and messages that hold nothing else. */
export async function erasePhotos(
  system: SystemTransaction,
  clock: Clock,
  userId: string,
): Promise<void> {
  const photoPostIds = await system
    .table('posts')
    .where({ author_id: userId, kind: 'post', text: '', deleted_at: null })
    .pluck('id');
  for (const postId of photoPostIds) await erasePost(system, clock, postId);

  await system
    .table('messages')
    .whereIn('id', system.table('media').where({ uploader_id: userId }).select('message_id'))
    .where({ text: null })
    .update(getErasedMessageColumns(clock));
  await markPhotosDeleted(system, clock, { uploader_id: userId });
}
