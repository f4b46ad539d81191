import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation, Message } from '@/api/schema';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { evictEarlierMessages, useMessagesQuery } from '@/hooks/messages';
import { useChatRows } from '@/hooks/use-chat-rows';
import { useMarkRead } from '@/hooks/use-mark-read';
import { getPersonName } from '@/utils/people';
import { ChatSkeleton } from './chat-skeleton';
import { MessageList } from './message-list';
import { useMessageAnnouncement } from './use-message-announcement';

const NO_MESSAGES: Message[] = [];

export function ChatHistory({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const query = useMessagesQuery(conversation.id);
  const messages = query.data ?? NO_MESSAGES;
  const rows = useChatRows(conversation, messages);
  const name = getPersonName(conversation.neighbor);
  useMarkRead(conversation, messages);
  useMessageAnnouncement(conversation);

  useEffect(() => {
    return () => evictEarlierMessages(conversation.id);
  }, [conversation.id]);

  // Queued messages are shown even while the history cannot be loaded.
  if (rows.length > 0) return <MessageList rows={rows} query={query} neighborName={name} />;
  return (
    <QueryContent
      query={query}
      skeleton={<ChatSkeleton />}
      emptyState={
        <EmptyState
          icon="chatbubbles"
          title={t('chat.empty', { name })}
          message={t('chat.emptyHint')}
        />
      }
    >
      {() => null}
    </QueryContent>
  );
}
