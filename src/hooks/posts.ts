import { infiniteQueryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import {
  flattenPages,
  keepFirstPage,
  mapPages,
  pagingOptions,
  prependItem,
  updateItem,
  type Pages,
} from '@/api/pagination';
import { BUILDING_KEY, queryClient, updateCachedData } from '@/api/query-client';
import type { Post, PostUpdate } from '@/api/schema';
import { postService } from '@/services/post-service';

const FEED_KEY = [BUILDING_KEY, 'feed'];
const getPostKey = (postId: string) => [BUILDING_KEY, 'post', postId];

function getFeedOptions() {
  return infiniteQueryOptions({
    queryKey: FEED_KEY,
    queryFn: ({ pageParam }) => postService.listFeed(pageParam),
    ...pagingOptions,
    select: flattenPages<Post>,
  });
}

export const useFeedQuery = () => useInfiniteQuery(getFeedOptions());
export const prefetchFeed = () => queryClient.prefetchInfiniteQuery(getFeedOptions());

function findFeedPost(postId: string): Post | undefined {
  const feeds = queryClient.getQueriesData<Pages<Post>>({ queryKey: FEED_KEY });
  return feeds
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((post) => post.id === postId);
}

export function usePostQuery(postId: string) {
  return useQuery({
    queryKey: getPostKey(postId),
    queryFn: () => postService.getPost(postId),
    initialData: () => findFeedPost(postId),
    initialDataUpdatedAt: 0,
  });
}

/** Loads only the newest page again. */
export function refreshFeed(): Promise<void> {
  queryClient.setQueriesData<Pages<Post>>(
    { queryKey: FEED_KEY },
    (data) => data && keepFirstPage(data),
  );
  return queryClient.invalidateQueries({ queryKey: FEED_KEY });
}

export function cacheNewPost(post: Post): void {
  updateCachedData<Pages<Post>>(FEED_KEY, (pages) => prependItem(pages, post));
}

function updateCachedPost(postId: string, update: (post: Post) => Post): void {
  updateCachedData(getPostKey(postId), update);
  updateCachedData<Pages<Post>>(FEED_KEY, (pages) =>
    mapPages(pages, (posts) => updateItem(posts, postId, update)),
  );
}

function cachePost(post: Post): void {
  updateCachedPost(post.id, () => post);
}

export function evictPost(postId: string): void {
  updateCachedData<Pages<Post>>(FEED_KEY, (pages) =>
    mapPages(pages, (posts) => posts.filter((post) => post.id !== postId)),
  );
  queryClient.removeQueries({ queryKey: getPostKey(postId), type: 'inactive' });
  // An open detail screen refetches the post, and so learns that it is gone.
  void queryClient.invalidateQueries({ queryKey: getPostKey(postId) });
}

/** Refetches one post if it is cached. If that fails, the next reconnect refetches the feed. */
export async function refetchPost(postId: string): Promise<void> {
  if (!findFeedPost(postId) && !queryClient.getQueryState(getPostKey(postId))) return;
  await postService.getPost(postId).then(cachePost, noop);
}

export async function editPost(postId: string, update: PostUpdate): Promise<void> {
  cachePost(await postService.editPost(postId, update));
}

export async function deletePost(postId: string): Promise<void> {
  await postService.deletePost(postId);
  evictPost(postId);
}
