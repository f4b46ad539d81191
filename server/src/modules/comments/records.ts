import type { CommentRow } from '../../db/feed-rows.js';
import type { Transaction } from '../../db/transaction.js';
import { requireRow } from '../../errors.js';
import { loadPeople } from '../directory/residents.js';
import type { Comment } from './schemas.js';

export async function requireCommentRow(trx: Transaction, id: string): Promise<CommentRow> {
  return requireRow(await trx.from('comments').where({ id }).first(), `Comment ${id}`);
}

export async function assembleComments(trx: Transaction, rows: CommentRow[]): Promise<Comment[]> {
  const authorIds = rows.map((row) => row.author_id);
  const getPerson = await loadPeople(trx, authorIds);
  return rows.map((row) => ({
    id: row.id,
    postId: row.post_id,
    author: getPerson(row.author_id),
    text: row.text,
    createdAt: row.created_at,
  }));
}

export async function readComment(trx: Transaction, id: string): Promise<Comment> {
  const [comment] = await assembleComments(trx, await trx.from('comments').where({ id }));
  return requireRow(comment, `Comment ${id}`);
}
