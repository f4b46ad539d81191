import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ChatFooter } from '@/components/chat/chat-footer';
import { ChatHeader } from '@/components/chat/chat-header';
import { ChatHistory } from '@/components/chat/chat-history';
import { ChatSkeleton } from '@/components/chat/chat-skeleton';
import { StackHeader } from '@/components/navigation/stack-header';
import { OfflineBanner } from '@/components/ui/banner';
import { QueryContent } from '@/components/ui/query-content';
import { BottomBar, KeyboardScreen } from '@/components/ui/screen';
import { useConversationQuery } from '@/hooks/conversations';

export default function ChatScreen() {
  const { t } = useTranslation();
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const query = useConversationQuery(conversationId);
  return (
    <KeyboardScreen key={conversationId}>
      {query.data ? <ChatHeader conversation={query.data} /> : <StackHeader />}
      <OfflineBanner message={t('offline.messages')} className="mx-4 my-3" />
      <QueryContent query={query} skeleton={<ChatSkeleton />} notFoundTitle={t('chat.notFound')}>
        {(conversation) => (
          <>
            <ChatHistory conversation={conversation} />
            <BottomBar>
              <ChatFooter conversation={conversation} />
            </BottomBar>
          </>
        )}
      </QueryContent>
    </KeyboardScreen>
  );
}
