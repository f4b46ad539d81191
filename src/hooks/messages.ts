import { infiniteQueryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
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
import type { Message } from '@/api/schema';
import { conversationService } from '@/services/conversation-service';
import { removeQueuedMessage } from '@/state/message-queue-store';
import { cacheLastMessage, refetchConversation } from './conversations';

const getMessagesKey = (conversationId: string) => [BUILDING_KEY, 'messages', conversationId];

const sortOldestFirst = (pages: Pages<Message>) =>
  flattenPages(pages).sort((first, second) => first.sequence - second.sequence);

function getHistoryOptions(conversationId: string) {
  return infiniteQueryOptions({
    queryKey: getMessagesKey(conversationId),
    queryFn: ({ pageParam }) => conversationService.listMessages(conversationId, pageParam),
    ...pagingOptions,
    select: sortOldestFirst,
  });
}

export const useMessagesQuery = (conversationId: string) =>
  useInfiniteQuery(getHistoryOptions(conversationId));
export const prefetchMessages = (conversationId: string) =>
  queryClient.prefetchInfiniteQuery(getHistoryOptions(conversationId));

/** Each cached page slows the next opening of the chat, and adds a request to each refetch. */
export function evictEarlierMessages(conversationId: string): void {
  updateCachedData<Pages<Message>>(getMessagesKey(conversationId), keepFirstPage);
}

export function cacheNewMessage(message: Message): void {
  updateCachedData<Pages<Message>>(getMessagesKey(message.conversationId), (pages) =>
    prependItem(pages, message),
  );
  cacheLastMessage(message);
  // A chat that has just received a message must be readable offline.
  if (!queryClient.getQueryData(getMessagesKey(message.conversationId)))
    void prefetchMessages(message.conversationId);
  // Removed last, so that the bubble is never absent from both the queue and the cache.
  removeQueuedMessage(message.id);
}

const getMessageKey = (messageId: string) => [BUILDING_KEY, 'message', messageId];

/** Returns the target of a reply, from the loaded history if that holds it. */
export function useQuotedMessage(conversationId: string, messageId: string): Message | undefined {
  return useQuery({
    queryKey: getMessageKey(messageId),
    queryFn: () => conversationService.getMessage(messageId),
    initialData() {
      const pages = queryClient.getQueryData<Pages<Message>>(getMessagesKey(conversationId));
      return pages && flattenPages(pages).find((message) => message.id === messageId);
    },
    // A copy from an invalidated history may be of a message that has since been deleted.
    initialDataUpdatedAt() {
      const history = queryClient.getQueryState(getMessagesKey(conversationId));
      return history?.isInvalidated ? 0 : history?.dataUpdatedAt;
    },
  }).data;
}

export function cacheDeletedMessage(message: Message): void {
  updateCachedData(getMessageKey(message.id), () => message);
  updateCachedData<Pages<Message>>(getMessagesKey(message.conversationId), (pages) =>
    mapPages(pages, (messages) => updateItem(messages, message.id, () => message)),
  );
  void refetchConversation(message.conversationId);
}

export async function deleteMessage(messageId: string): Promise<void> {
  await conversationService.deleteMessage(messageId);
  cacheDeletedMessage(await conversationService.getMessage(messageId));
}
