import { queryOptions, useQuery } from '@tanstack/react-query';
import { noop, orderBy, sumBy } from 'es-toolkit';
import { fetchAllPages, updateItem } from '@/api/pagination';
import { BUILDING_KEY, queryClient, updateCachedData } from '@/api/query-client';
import type { Conversation, Message, ReadReceipt } from '@/api/schema';
import { conversationService } from '@/services/conversation-service';
import { getUserId } from '@/state/session-store';
import { getProfile } from '@/utils/people';

const listOptions = queryOptions({
  queryKey: [BUILDING_KEY, 'conversations'],
  queryFn: () => fetchAllPages(conversationService.listConversations),
});

const DETAIL_KEY = [BUILDING_KEY, 'conversation'];
const getDetailKey = (id: string) => [...DETAIL_KEY, id];

const sortByLastMessage = (conversations: Conversation[]) =>
  orderBy(conversations, [(conversation) => conversation.lastMessage?.createdAt], ['desc']);

const sumUnreadCounts = (conversations: Conversation[]) =>
  sumBy(conversations, (conversation) => conversation.unreadCount);

export function useConversationsQuery() {
  return useQuery({ ...listOptions, select: sortByLastMessage });
}

export async function fetchRecentConversations(count: number): Promise<Conversation[]> {
  return sortByLastMessage(await queryClient.fetchQuery(listOptions)).slice(0, count);
}

export function useUnreadCount(): number {
  return useQuery({ ...listOptions, select: sumUnreadCounts }).data ?? 0;
}

/** Starts from the list's entry; a conversation with no message yet is not in the list. */
export function useConversationQuery(id: string) {
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: () => conversationService.getConversation(id),
    initialData: () => findListedConversation(id),
    initialDataUpdatedAt: 0,
  });
}

function findListedConversation(id: string): Conversation | undefined {
  return queryClient
    .getQueryData(listOptions.queryKey)
    ?.find((conversation) => conversation.id === id);
}

/** Resolves to the id of the conversation with userId. */
export async function openConversation(userId: string): Promise<string> {
  const cachedConversation = [
    ...(queryClient.getQueryData(listOptions.queryKey) ?? []),
    ...queryClient
      .getQueriesData<Conversation>({ queryKey: DETAIL_KEY })
      .flatMap(([, data]) => data ?? []),
  ].find(({ neighbor }) => getProfile(neighbor)?.userId === userId);
  if (cachedConversation) return cachedConversation.id;

  const conversation = await conversationService.openConversation(userId);
  queryClient.setQueryData(getDetailKey(conversation.id), conversation);
  return conversation.id;
}

function updateCachedConversation(
  id: string,
  update: (conversation: Conversation) => Conversation,
): void {
  updateCachedData(getDetailKey(id), update);
  updateCachedData<Conversation[]>(listOptions.queryKey, (list) => updateItem(list, id, update));
}

const getLastSequence = (conversation: Conversation) => conversation.lastMessage?.sequence ?? 0;

/** Refetches one conversation. If that fails, the next reconnect refetches the list. */
export async function refetchConversation(id: string): Promise<void> {
  const conversation = await conversationService.getConversation(id).catch(noop);
  if (!conversation?.lastMessage) return;
  updateCachedData<Conversation[]>(listOptions.queryKey, (list) =>
    list.some((entry) => entry.id === id) ? list : [conversation, ...list],
  );
  updateCachedConversation(id, (cached) =>
    getLastSequence(cached) > getLastSequence(conversation) ||
    cached.readSequence > conversation.readSequence
      ? cached
      : conversation,
  );
}

export function cacheLastMessage(message: Message): void {
  if (!findListedConversation(message.conversationId))
    void refetchConversation(message.conversationId);
  const unreadIncrement = message.senderId === getUserId() ? 0 : 1;
  updateCachedConversation(message.conversationId, (conversation) =>
    message.sequence > getLastSequence(conversation)
      ? {
          ...conversation,
          lastMessage: message,
          unreadCount: conversation.unreadCount + unreadIncrement,
        }
      : conversation,
  );
}

export function cacheReadReceipt({ conversationId, userId, sequence }: ReadReceipt): void {
  if (userId !== getUserId()) {
    updateCachedConversation(conversationId, (conversation) => ({
      ...conversation,
      neighborReadSequence: Math.max(conversation.neighborReadSequence, sequence),
    }));
    return;
  }
  updateCachedConversation(conversationId, (conversation) => ({
    ...conversation,
    readSequence: Math.max(conversation.readSequence, sequence),
    unreadCount: sequence >= getLastSequence(conversation) ? 0 : conversation.unreadCount,
  }));
  // Only the server can count what a partial read leaves unread.
  if (findListedConversation(conversationId)?.unreadCount !== 0)
    void refetchConversation(conversationId);
}
