import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import type { ResidentActor } from '../auth/access.js';
import { getDisplayName, listResidentIds } from '../directory/residents.js';
import { insertEvent } from '../events/records.js';
import { attachPhotos } from '../media/attachments.js';
import { createPreview, notifyUsers } from '../notifications/notify.js';
import { insertPoll } from '../polls/records.js';
import { readPost } from './assemble.js';
import { finalizeContent } from './content.js';
import type { Post, PostRequest } from './schemas.js';

/** Publishes a post. A retry with the same request.id returns the stored post. */
export async function publishPost(
  context: Context,
  { userId, buildingId }: ResidentActor,
  request: PostRequest,
): Promise<Post> {
  const { db, clock, realtime, rateLimiter } = context;
  await rateLimiter.consume('postPerUser', userId);

  const { post, recipientIds } = await db.runAsUser(userId, async (trx) => {
    const storedRow = await trx.from('posts').where({ id: request.id, author_id: userId }).first();
    if (storedRow) return { post: await readPost(trx, request.id), recipientIds: [] };

    await trx.insert('posts', {
      id: request.id,
      building_id: buildingId,
      author_id: userId,
      kind: request.kind,
      text: request.text,
      created_at: getTimestamp(clock),
    });
    await attachPhotos(trx, clock, request.photoPaths, {
      building_id: buildingId,
      post_id: request.id,
    });
    if (request.event) await insertEvent(trx, clock, request.id, request.event);
    if (request.poll) await insertPoll(trx, clock, request.id, request.poll);
    return {
      post: await finalizeContent(trx, request.id),
      recipientIds: await listResidentIds(trx),
    };
  });
  realtime.emit(recipientIds, 'post:new', post);
  notifyUsers(context, {
    senderId: userId,
    recipientIds,
    toggle: 'posts',
    payload: {
      type: 'post',
      subject: getDisplayName(post.author),
      preview: createPreview(post.event?.title ?? post.text),
      targetId: post.id,
    },
  });
  return post;
}
