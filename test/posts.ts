import type { Post } from '@/api/schema';
import { createPage, POST_ID } from './factories';
import { fakeApi } from './fake-api';

export const POST_URL = `/posts/${POST_ID}`;

const FEED_PREDICATES: Partial<Record<string, (post: Post) => boolean>> = {
  all: () => true,
  events: (post) => post.kind === 'event',
  help: (post) => post.kind === 'helpRequest' || post.kind === 'helpOffer',
  polls: (post) => post.kind === 'poll',
  pinned: (post) => post.pinnedAt !== null,
};

/** Answers GET /feed with the posts that match the request's filter. */
export function serveFeed(posts: Post[]): void {
  fakeApi.setHandler('GET /feed', ({ query: { filter = 'all' } }) =>
    createPage(posts.filter((post) => FEED_PREDICATES[filter]?.(post))),
  );
}

export function servePost(post: Post): void {
  serveFeed([post]);
  fakeApi.setResponse('GET /posts/{id}', post);
}
