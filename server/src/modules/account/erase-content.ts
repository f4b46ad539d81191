import { getTimestamp, type Clock } from '../../clock.js';
import type { SystemTransaction } from '../../db/transaction.js';
import { getErasedMessageColumns } from '../chat/delete-message.js';
import { queryUserConversations } from '../chat/user-conversations.js';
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

/** Erases the user's posts, comments, messages and report reasons in every building. */
export async function eraseWrittenContent(
  system: SystemTransaction,
  clock: Clock,
  userId: string,
): Promise<void> {
  const authorFilter = { author_id: userId, deleted_at: null };
  const postIds = await system.table('posts').where(authorFilter).pluck('id');
  for (const postId of postIds) await erasePost(system, clock, postId);

  await system.update('comments', authorFilter, { text: '', deleted_at: getTimestamp(clock) });
  await system
    .table('messages')
    .whereIn('conversation_id', queryUserConversations(system, userId).select('id'))
    .where({ sender_id: userId, deleted_at: null })
    .update(getErasedMessageColumns(clock));
  await system.update('reports', { reporter_id: userId }, { reason: '' });
}
