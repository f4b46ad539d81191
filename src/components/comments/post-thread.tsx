import type { FlashListRef } from '@shopify/flash-list';
import { uniqBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import type { Comment, Post } from '@/api/schema';
import { PostDetailCard } from '@/components/feed/post-detail-card';
import { ErrorState } from '@/components/ui/error-state';
import { CardSeparator, List } from '@/components/ui/list';
import { PagingStatus } from '@/components/ui/paging-status';
import { BottomBar } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCommentsQuery } from '@/hooks/comments';
import { refetchPost } from '@/hooks/post-mutations';
import { usePendingCommentStore, type PendingComment } from '@/state/comment-stores';
import { CommentInput } from './comment-input';
import { CommentRow, PendingCommentRow } from './comment-rows';

function EmptyThread({ post, query }: { post: Post; query: ReturnType<typeof useCommentsQuery> }) {
  const { t } = useTranslation();
  if (query.data || post.commentCount === 0)
    return (
      <Text color="foreground-tertiary" className="px-1">
        {t('comments.empty')}
      </Text>
    );
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <View className="-mx-4 h-36">
      <RowsSkeleton rowCount={2} />
    </View>
  );
}

/** A post, its comments oldest first, and the comment input. */
export function PostThread({ post }: { post: Post }) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Comment | PendingComment>>(null);
  const inputRef = useRef<TextInput>(null);
  const query = useCommentsQuery(post.id);
  const pendingComments = Object.values(usePendingCommentStore()).filter(
    ({ postId }) => postId === post.id,
  );

  const lastPendingId = pendingComments.at(-1)?.id;
  useEffect(() => {
    if (lastPendingId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastPendingId]);

  return (
    <>
      <List
        ref={listRef}
        data={uniqBy([...(query.data ?? []), ...pendingComments], (comment) => comment.id)}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) =>
          'author' in item ? <CommentRow comment={item} /> : <PendingCommentRow comment={item} />
        }
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={<EmptyThread post={post} query={query} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <PostDetailCard post={post} onPressComments={() => inputRef.current?.focus()} />
            <SectionHeading title={t('comments.title')} />
            <PagingStatus query={query} />
          </View>
        }
        onRefresh={() => Promise.all([query.refetch(), refetchPost(post.id)])}
      />
      <BottomBar>
        <CommentInput ref={inputRef} post={post} />
      </BottomBar>
    </>
  );
}
