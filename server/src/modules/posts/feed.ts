import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import type { PostRow } from '../../db/feed-rows.js';
import type { Query, Transaction } from '../../db/transaction.js';
import { fetchPage, type Page } from '../../pagination.js';
import { foldWords } from '../../search-text.js';
import { assemblePosts, readPost } from './assemble.js';
import type { FeedQuery, Post } from './schemas.js';

const PAGE_SIZE = 20;

/** Ascending sort_key lists upcoming events soonest first, then past events latest first. */
const EVENT_POSTS_SQL = `
  SELECT posts.*,
         iif(coalesce(ends_at, starts_at) >= ?, unixepoch(starts_at), 1e12 - unixepoch(starts_at))
           AS sort_key
  FROM posts JOIN events ON events.post_id = posts.id WHERE posts.kind = 'event'`;

function applySearch<Row extends PostRow>(query: Query<Row>, searchText = ''): Query<Row> {
  for (const word of foldWords(searchText)) query.whereRaw('instr(search_text, ?)', [word]);
  return query;
}

function fetchPostRows(
  trx: Transaction,
  now: string,
  { filter, q, cursor }: FeedQuery,
): Promise<Page<PostRow>> {
  const paging = { pageSize: PAGE_SIZE, cursor };
  if (filter === 'events') {
    const eventPosts = trx.fromSubquery<PostRow & { sort_key: number }>(EVENT_POSTS_SQL, [now]);
    return fetchPage(applySearch(eventPosts, q), {
      ...paging,
      keyColumns: ['sort_key', 'sequence'],
      direction: 'asc',
    });
  }

  const posts = applySearch(trx.from('posts'), q);
  if (filter === 'pinned') {
    return fetchPage(posts.whereNotNull('pinned_at'), {
      ...paging,
      keyColumns: ['pinned_at', 'sequence'],
      direction: 'desc',
    });
  }
  if (filter === 'help') posts.whereIn('kind', ['helpRequest', 'helpOffer']);
  if (filter === 'polls') posts.where({ kind: 'poll' });
  return fetchPage(posts, { ...paging, keyColumns: ['sequence'], direction: 'desc' });
}

export function listFeed(
  { db, clock }: Context,
  userId: string,
  query: FeedQuery,
): Promise<Page<Post>> {
  return db.runAsUser(userId, async (trx) => {
    const page = await fetchPostRows(trx, getTimestamp(clock), query);
    return { ...page, items: await assemblePosts(trx, page.items) };
  });
}

export function getPost({ db }: Context, userId: string, postId: string): Promise<Post> {
  return db.runAsUser(userId, (trx) => readPost(trx, postId));
}
