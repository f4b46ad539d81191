import { useInfiniteQuery } from '@tanstack/react-query';
import { flattenPages, pagingOptions, prependItem, type Pages } from '@/api/pagination';
import { BUILDING_KEY, updateCachedData } from '@/api/query-client';
import type { Message } from '@/api/schema';
import { conversationService } from '@/services/conversation-service';
import { removeQueuedMessage } from '@/state/message-queue-store';
import { cacheLastMessage } from './conversations';

const getMessagesKey = (conversationId: string) => [BUILDING_KEY, 'messages', conversationId];

const sortOldestFirst = (pages: Pages<Message>) =>
  flattenPages(pages).sort((first, second) => first.sequence - second.sequence);

export function useMessagesQuery(conversationId: string) {
  return useInfiniteQuery({
    queryKey: getMessagesKey(conversationId),
    queryFn: ({ pageParam }) => conversationService.listMessages(conversationId, pageParam),
    ...pagingOptions,
    select: sortOldestFirst,
  });
}

export function cacheNewMessage(message: Message): void {
  updateCachedData<Pages<Message>>(getMessagesKey(message.conversationId), (pages) =>
    prependItem(pages, message),
  );
  cacheLastMessage(message);
  // Removed last, so that the bubble is never absent from both the queue and the cache.
  removeQueuedMessage(message.id);
}
