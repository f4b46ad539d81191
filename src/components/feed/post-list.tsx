import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { CardSeparator, List } from '@/components/ui/list';
import { loadNextPage, PagingStatus } from '@/components/ui/paging-status';
import { useUserId } from '@/state/session-store';
import { getProfile } from '@/utils/people';
import { PostCard } from './post-card';

/** The scroll offset up to which a new post appears in place instead of behind the pill. */
const TOP_THRESHOLD = 80;

interface PostListProps {
  posts: Post[];
  query: UseInfiniteQueryResult;
  onRefresh: () => Promise<unknown>;
  header?: ReactElement;
}

export function PostList({ posts, query, onRefresh, header }: PostListProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  const [firstPost] = posts;
  /** The id of the first post at the time the user left the top; null while at the top. */
  const [seenPostId, setSeenPostId] = useState<string | null>(null);
  const isAtTop = seenPostId === null;
  const scrollToTop = () => listRef.current?.scrollToTop({ animated: true });

  const ownFirstPostId =
    firstPost && getProfile(firstPost.author)?.userId === userId ? firstPost.id : null;
  useEffect(() => {
    if (ownFirstPostId) listRef.current?.scrollToTop();
  }, [ownFirstPostId]);

  return (
    <View className="flex-1">
      <List
        ref={listRef}
        data={posts}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => <PostCard post={item} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={header}
        ListFooterComponent={<PagingStatus query={query} />}
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        onRefresh={onRefresh}
        onEndReached={() => void loadNextPage(query)}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setSeenPostId(
            nativeEvent.contentOffset.y <= TOP_THRESHOLD
              ? null
              : (seenPostId ?? firstPost?.id ?? null),
          )
        }
      />
      {posts.findIndex((post) => post.id === seenPostId) > 0 && (
        <Button
          isCompact
          variant="primary"
          icon="arrow-up"
          label={t('feed.newPosts')}
          className="absolute top-2 self-center"
          onPress={scrollToTop}
        />
      )}
    </View>
  );
}
