import { clsx } from 'clsx';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Conversation } from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useNow } from '@/hooks/use-now';
import { useMessageQueueStore } from '@/state/message-queue-store';
import { useUserId } from '@/state/session-store';
import { useTheme } from '@/theme/theme';
import { formatListTime } from '@/utils/dates';
import { getStoredMessagePreview } from '@/utils/message-preview';
import { getPersonName, getProfile } from '@/utils/people';
import { joinLabels } from '@/utils/text';

function useQueueStatus(conversationId: string) {
  return useMessageQueueStore(({ messages }) => {
    const queuedMessages = messages.filter((message) => message.conversationId === conversationId);
    if (queuedMessages.length === 0) return undefined;
    return queuedMessages.some((message) => message.errorCode) ? 'failed' : 'sending';
  });
}

export const ConversationListItem = memo(function ConversationListItem({
  conversation,
}: {
  conversation: Conversation;
}) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const now = useNow();
  const userId = useUserId();
  const { id, neighbor, lastMessage, unreadCount } = conversation;
  const queueStatus = useQueueStatus(id);
  if (!lastMessage) return null;

  const name = getPersonName(neighbor);
  const time = formatListTime(lastMessage.createdAt, now);
  const text = getStoredMessagePreview(lastMessage);
  const preview = lastMessage.senderId === userId ? t('conversations.ownPreview', { text }) : text;

  return (
    <Touchable
      accessibilityLabel={joinLabels(
        name,
        unreadCount > 0 && t('conversations.unread', { count: unreadCount }),
        preview,
        time,
        queueStatus && t(`chat.status.${queueStatus}`),
      )}
      onPress={() => router.navigate(`/chats/${id}`)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      {!isLargeText && <Avatar size={50} profile={getProfile(neighbor)} />}
      <View className="flex-1 gap-0.5">
        <View className={clsx(!isLargeText && 'flex-row items-center justify-between gap-2')}>
          <Text variant="name" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="caption" color="foreground-tertiary">
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            color={unreadCount > 0 ? 'foreground' : 'foreground-tertiary'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          {queueStatus === 'sending' && (
            <Icon name="time-outline" color="foreground-tertiary" size={18} />
          )}
          {queueStatus === 'failed' && <Icon name="alert-circle" color="error" size={20} />}
          <Badge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}, isEqual);
