import { keyBy } from 'es-toolkit';
import type { PostRow } from '../../db/feed-rows.js';
import type { Transaction } from '../../db/transaction.js';
import { requireRow } from '../../errors.js';
import { loadPeople } from '../directory/residents.js';
import { loadEvents } from '../events/records.js';
import { toPhoto } from '../media/attachments.js';
import { loadPolls } from '../polls/records.js';
import type { Post } from './schemas.js';

export async function requirePostRow(trx: Transaction, postId: string): Promise<PostRow> {
  return requireRow(await trx.from('posts').where({ id: postId }).first(), `Post ${postId}`);
}

/** Builds the API representation of rows. The query count does not depend on rows. */
export async function assemblePosts(trx: Transaction, rows: PostRow[]): Promise<Post[]> {
  const postIds = rows.map((row) => row.id);
  const authorIds = rows.map((row) => row.author_id);
  const getPerson = await loadPeople(trx, authorIds);
  const photos = await trx.from('media').whereIn('post_id', postIds).orderBy('position');
  const counts = keyBy(
    await trx.from('post_counts').whereIn('post_id', postIds),
    (row) => row.post_id,
  );
  const events = await loadEvents(trx, postIds);
  const polls = await loadPolls(trx, postIds);

  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    author: getPerson(row.author_id),
    text: row.text,
    photos: photos.filter((photo) => photo.post_id === row.id).map(toPhoto),
    event: events.get(row.id) ?? null,
    poll: polls.get(row.id) ?? null,
    commentCount: counts[row.id]?.comment_count ?? 0,
    reactionCount: counts[row.id]?.reaction_count ?? 0,
    hasReacted: Boolean(counts[row.id]?.has_reacted),
    createdAt: row.created_at,
    editedAt: row.edited_at,
    pinnedAt: row.pinned_at,
    resolvedAt: row.resolved_at,
    commentsClosedAt: row.comments_closed_at,
  }));
}

export async function readPost(trx: Transaction, postId: string): Promise<Post> {
  const [post] = await assemblePosts(trx, await trx.from('posts').where({ id: postId }));
  return requireRow(post, `Post ${postId}`);
}
