import type { Context } from '../../context.js';
import { fetchPage, type Page } from '../../pagination.js';
import { assemblePosts, readPost } from './assemble.js';
import type { Post } from './schemas.js';

const PAGE_SIZE = 20;

export function listFeed(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  return db.runAsUser(userId, async (trx) => {
    const page = await fetchPage(trx.from('posts'), {
      keyColumns: ['sequence'],
      direction: 'desc',
      pageSize: PAGE_SIZE,
      cursor,
    });
    return { ...page, items: await assemblePosts(trx, page.items) };
  });
}

export function getPost({ db }: Context, userId: string, postId: string): Promise<Post> {
  return db.runAsUser(userId, (trx) => readPost(trx, postId));
}
