import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import type { RsvpStatus } from '../../db/feed-rows.js';
import { fetchPage, type Page } from '../../pagination.js';
import type { ResidentActor } from '../auth/access.js';
import type { Resident } from '../directory/schemas.js';
import { toResident } from '../directory/service.js';
import { changePost } from '../posts/change-post.js';
import { assertAuthor } from '../posts/rules.js';
import type { Post } from '../posts/schemas.js';
import { notifyAttendees } from './notifications.js';
import { assertEventOpen, requireEventRow } from './records.js';

const PAGE_SIZE = 50;

export function setRsvp(
  context: Context,
  userId: string,
  postId: string,
  status: RsvpStatus,
): Promise<Post> {
  return changePost(context, userId, postId, async (trx) => {
    assertEventOpen(await requireEventRow(trx, postId), context.clock);
    await trx.upsert('rsvps', { post_id: postId, user_id: userId }, { status });
  });
}

export function listAttendees(
  { db }: Context,
  userId: string,
  postId: string,
  cursor: string | undefined,
): Promise<Page<Resident>> {
  return db.runAsUser(userId, async (trx) => {
    await requireEventRow(trx, postId);
    const page = await fetchPage(trx.from('attendees').where({ post_id: postId }), {
      keyColumns: ['attendee_id'],
      direction: 'asc',
      pageSize: PAGE_SIZE,
      cursor,
    });
    return { ...page, items: page.items.map(toResident) };
  });
}

export async function cancelEvent(
  context: Context,
  actor: ResidentActor,
  postId: string,
): Promise<Post> {
  const { clock } = context;
  const post = await changePost(context, actor.userId, postId, async (trx, row) => {
    assertAuthor(row, actor);
    const event = await requireEventRow(trx, postId);
    assertEventOpen(event, clock);
    await trx.update(
      'events',
      { post_id: postId },
      { cancelled_at: getTimestamp(clock), revision: event.revision + 1 },
    );
  });
  notifyAttendees(
    context,
    { type: 'eventCancelled', subject: post.event?.title ?? '', targetId: postId },
    actor.userId,
  );
  return post;
}
