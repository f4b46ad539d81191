import type { PostRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { requireRow } from '../../errors.js';
import { loadPeople } from '../directory/residents.js';
import { toPhoto } from '../media/attachments.js';
import type { Post } from './schemas.js';

export async function requirePostRow(trx: Transaction, postId: string): Promise<PostRow> {
  return requireRow(await trx.from('posts').where({ id: postId }).first(), `Post ${postId}`);
}

/** Builds the API representation of rows. The query count does not depend on rows. */
export async function assemblePosts(trx: Transaction, rows: PostRow[]): Promise<Post[]> {
  const getPerson = await loadPeople(
    trx,
    rows.map((row) => row.author_id),
  );
  const postIds = rows.map((row) => row.id);
  const photos = await trx.from('media').whereIn('post_id', postIds).orderBy('position');
  return rows.map((row) => ({
    id: row.id,
    author: getPerson(row.author_id),
    text: row.text,
    photos: photos.filter((photo) => photo.post_id === row.id).map(toPhoto),
    createdAt: row.created_at,
    editedAt: row.edited_at,
  }));
}

export async function readPost(trx: Transaction, postId: string): Promise<Post> {
  const [post] = await assemblePosts(trx, await trx.from('posts').where({ id: postId }));
  return requireRow(post, `Post ${postId}`);
}
