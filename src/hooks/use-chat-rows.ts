import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Conversation, Message } from '@/api/schema';
import { useMessageQueueStore } from '@/state/message-queue-store';
import { useUserId } from '@/state/session-store';
import { buildChatRows, type ChatRow } from '@/utils/chat-rows';

export function useChatRows(conversation: Conversation, messages: Message[]): ChatRow[] {
  const { id, readSequence, lastMessage, neighborReadSequence } = conversation;
  const userId = useUserId();
  // Fixed when the chat opens, so that the divider stays after the messages are marked as read.
  const [unreadRange] = useState({ from: readSequence, to: lastMessage?.sequence ?? 0 });
  const queuedMessages = useMessageQueueStore(
    useShallow((state) => state.messages.filter((message) => message.conversationId === id)),
  );
  return useMemo(
    () => buildChatRows({ messages, queuedMessages, userId, neighborReadSequence, unreadRange }),
    [messages, queuedMessages, userId, neighborReadSequence, unreadRange],
  );
}
