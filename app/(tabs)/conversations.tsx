import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConversationListItem } from '@/components/chat/conversation-list-item';
import { TabScreen } from '@/components/navigation/tab-screen';
import { PermissionBanner } from '@/components/notifications/permission-banner';
import { OfflineBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { RowList } from '@/components/ui/list';
import { QueryContent } from '@/components/ui/query-content';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { useConversationsQuery } from '@/hooks/conversations';

export default function ConversationsScreen() {
  const { t } = useTranslation();
  const query = useConversationsQuery();
  const emptyState = (
    <>
      <PermissionBanner message={t('notifications.messagesReason')} />
      <View className="grow justify-center">
        <EmptyState title={t('conversations.empty')}>
          <Button
            label={t('conversations.openDirectory')}
            onPress={() => router.navigate('/directory')}
          />
        </EmptyState>
      </View>
    </>
  );
  return (
    <TabScreen
      title={t('conversations.title')}
      actions={
        <IconButton
          icon="create-outline"
          variant="primary"
          label={t('conversations.new')}
          onPress={() => router.navigate('/chats/new')}
        />
      }
    >
      <OfflineBanner message={t('offline.messages')} />
      <QueryContent query={query} skeleton={<RowsSkeleton />} emptyState={emptyState}>
        {(conversations) => (
          <RowList
            data={conversations}
            keyExtractor={(conversation) => conversation.id}
            renderRow={(conversation) => <ConversationListItem conversation={conversation} />}
            ListHeaderComponent={
              <PermissionBanner message={t('notifications.messagesReason')} className="mb-3" />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
