import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import type { ResidentActor } from '../auth/access.js';
import { notifyAttendees } from '../events/notifications.js';
import { updateEvent } from '../events/records.js';
import { changePost } from './change-post.js';
import { finalizeContent } from './content.js';
import { assertAuthor } from './rules.js';
import type { Post, PostUpdate } from './schemas.js';

export async function editPost(
  context: Context,
  actor: ResidentActor,
  postId: string,
  { text, event }: PostUpdate,
): Promise<Post> {
  const { clock } = context;
  const changedEventColumns: string[] = [];
  const post = await changePost(context, actor.userId, postId, async (trx, row) => {
    assertAuthor(row, actor);
    if (event) changedEventColumns.push(...(await updateEvent(trx, clock, postId, event)));
    if (text === row.text && changedEventColumns.length === 0) return;
    await trx.update('posts', { id: postId }, { text, edited_at: getTimestamp(clock) });
    await finalizeContent(trx, postId);
  });

  if (event && changedEventColumns.some((column) => column !== 'title')) {
    notifyAttendees(
      context,
      { type: 'eventMoved', subject: event.title, targetId: postId },
      actor.userId,
    );
  }
  return post;
}
