import { useInfiniteQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  flattenPages,
  keepFirstPage,
  pagingOptions,
  prependItem,
  type Pages,
} from '@/api/pagination';
import { BUILDING_KEY, queryClient, updateCachedData } from '@/api/query-client';
import type { Post } from '@/api/schema';
import { postService } from '@/services/post-service';
import { usePostDraftStore } from '@/state/draft-stores';

const FEED_KEY = [BUILDING_KEY, 'feed'];

export function useFeedQuery() {
  return useInfiniteQuery({
    queryKey: FEED_KEY,
    queryFn: ({ pageParam }) => postService.listFeed(pageParam),
    ...pagingOptions,
    select: flattenPages<Post>,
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

export async function publishPostDraft(): Promise<void> {
  const draft = usePostDraftStore.getState();
  const id = draft.id ?? randomUUID();
  usePostDraftStore.setState({ id });
  cacheNewPost(await postService.publishPost({ id, text: draft.text }));
  usePostDraftStore.setState(usePostDraftStore.getInitialState());
}
