import { useInfiniteQuery } from '@tanstack/react-query';
import { omit } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { getErrorCode, getRetryAfterSeconds } from '@/api/api-error';
import { flattenPages, pagingOptions, prependItem, removeItem, type Pages } from '@/api/pagination';
import { BUILDING_KEY, updateCachedData } from '@/api/query-client';
import type { Comment } from '@/api/schema';
import { commentService } from '@/services/comment-service';
import {
  useCommentDraftStore,
  usePendingCommentStore,
  useSendingCommentStore,
  type PendingComment,
} from '@/state/comment-stores';
import { refetchPost } from './post-mutations';

const getCommentsKey = (postId: string) => [BUILDING_KEY, 'comments', postId];

const selectOldestFirst = (pages: Pages<Comment>) => flattenPages(pages).reverse();

export function useCommentsQuery(postId: string) {
  return useInfiniteQuery({
    queryKey: getCommentsKey(postId),
    queryFn: ({ pageParam }) => commentService.listComments(postId, pageParam),
    ...pagingOptions,
    select: selectOldestFirst,
  });
}

export function discardPendingComment(commentId: string): void {
  usePendingCommentStore.setState((comments) => omit(comments, [commentId]), true);
}

export function cacheNewComment(comment: Comment): void {
  updateCachedData<Pages<Comment>>(getCommentsKey(comment.postId), (pages) =>
    prependItem(pages, comment),
  );
  discardPendingComment(comment.id);
  void refetchPost(comment.postId);
}

export function evictComment(postId: string, commentId: string): void {
  updateCachedData<Pages<Comment>>(getCommentsKey(postId), (pages) => removeItem(pages, commentId));
  void refetchPost(postId);
}

/** Reuses comment.id, so that the server deduplicates a retry. */
export async function sendPendingComment(comment: PendingComment): Promise<void> {
  const { id, postId, text } = comment;
  useSendingCommentStore.setState({ [id]: true });
  usePendingCommentStore.setState({ [id]: comment });
  try {
    cacheNewComment(await commentService.createComment(postId, { id, text }));
  } catch (error) {
    // The socket can have confirmed the comment meanwhile, or a sign-out cleared it.
    if (id in usePendingCommentStore.getState()) {
      usePendingCommentStore.setState({
        [id]: {
          ...comment,
          errorCode: getErrorCode(error),
          retryAfterSeconds: getRetryAfterSeconds(error),
        },
      });
    }
  }
  useSendingCommentStore.setState({ [id]: false });
}

export function sendCommentDraft(postId: string): void {
  const text = useCommentDraftStore.getState()[postId]?.trim();
  if (!text) return;
  void sendPendingComment({ id: randomUUID(), postId, text, errorCode: 'network_error' });
  useCommentDraftStore.setState({ [postId]: undefined });
}

export async function deleteComment({ id, postId }: Comment): Promise<void> {
  await commentService.deleteComment(id);
  evictComment(postId, id);
}
