import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import {
  fetchAllPages,
  flattenPages,
  keepFirstPage,
  mapPages,
  pagingOptions,
  prependItem,
  removeItem,
  updateItem,
  type Pages,
} from '@/api/pagination';
import { BUILDING_KEY, queryClient, updateCachedData } from '@/api/query-client';
import type { FeedFilter, Post } from '@/api/schema';
import { postService } from '@/services/post-service';
import { sortByName } from '@/utils/people';

const FEED_KEY = [BUILDING_KEY, 'feed'];
const getFeedKey = (filter: FeedFilter | 'search') => [...FEED_KEY, filter];
const getPostKey = (postId: string) => [BUILDING_KEY, 'post', postId];
const getAttendeesKey = (postId: string) => [BUILDING_KEY, 'attendees', postId];

const FILTER_BY_KIND = {
  event: 'events',
  helpRequest: 'help',
  helpOffer: 'help',
  poll: 'polls',
} as const;

/** An event that ends between two page loads can be in both pages. */
const selectPosts = (pages: Pages<Post>) => uniqBy(flattenPages(pages), (post) => post.id);

function getFeedOptions(filter: FeedFilter, searchText?: string) {
  return infiniteQueryOptions({
    queryKey: searchText === undefined ? getFeedKey(filter) : [...getFeedKey('search'), searchText],
    queryFn: ({ pageParam }) => postService.listFeed(filter, searchText, pageParam),
    ...pagingOptions,
    select: selectPosts,
  });
}

export const useFeedQuery = (filter: FeedFilter) => useInfiniteQuery(getFeedOptions(filter));
export const prefetchFeed = (filter: FeedFilter) =>
  queryClient.prefetchInfiniteQuery(getFeedOptions(filter));

export function usePostSearchQuery(searchText: string) {
  return useInfiniteQuery({
    ...getFeedOptions('all', searchText),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function usePostQuery(postId: string) {
  return useQuery({
    queryKey: getPostKey(postId),
    queryFn: () => postService.getPost(postId),
    initialData: () => findCachedPost(postId),
    initialDataUpdatedAt: 0,
  });
}

export function useAttendeesQuery(postId: string) {
  return useQuery({
    queryKey: getAttendeesKey(postId),
    queryFn: () => fetchAllPages((cursor) => postService.listAttendees(postId, cursor)),
    select: sortByName,
  });
}

export function findCachedPost(postId: string): Post | undefined {
  const feeds = queryClient.getQueriesData<Pages<Post>>({ queryKey: FEED_KEY });
  const feedPosts = feeds.flatMap(([, data]) => (data ? flattenPages(data) : []));
  return (
    queryClient.getQueryData<Post>(getPostKey(postId)) ??
    feedPosts.find((post) => post.id === postId)
  );
}

export function refetchFeed(filter: FeedFilter): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getFeedKey(filter) });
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
  updateCachedData<Pages<Post>>(getFeedKey('all'), (pages) => prependItem(pages, post));
  if (post.kind !== 'post') void refetchFeed(FILTER_BY_KIND[post.kind]);
}

/** Replaces the post in every query that holds it. */
export function cachePost(post: Post): void {
  const previous = findCachedPost(post.id);
  updateCachedData(getPostKey(post.id), () => post);
  updateCachedData<Pages<Post>>(FEED_KEY, (pages) =>
    mapPages(pages, (posts) => updateItem(posts, post.id, () => post)),
  );
  if (previous?.pinnedAt !== post.pinnedAt) void refetchFeed('pinned');
  if (previous?.event?.startsAt !== post.event?.startsAt) void refetchFeed('events');
}

export function refetchAttendees(postId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getAttendeesKey(postId) });
}

export function evictPost(postId: string): void {
  updateCachedData<Pages<Post>>(FEED_KEY, (pages) => removeItem(pages, postId));
  // Covers the post itself, its comments and its attendees.
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey.includes(postId),
    type: 'inactive',
  });
  // An open detail screen refetches the post, and so learns that it is gone.
  void queryClient.invalidateQueries({ queryKey: getPostKey(postId) });
}
