import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useQuotedMessage } from '@/hooks/messages';
import { useUserId } from '@/state/session-store';
import { getStoredMessagePreview } from '@/utils/message-preview';

interface MessageQuoteProps {
  conversationId: string;
  messageId: string;
  neighborName: string;
  isOnPrimary?: boolean;
}

/** Shows the current state of the quoted message, so a deleted one leaves no text behind. */
export function MessageQuote({
  conversationId,
  messageId,
  neighborName,
  isOnPrimary,
}: MessageQuoteProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const message = useQuotedMessage(conversationId, messageId);
  const senderName = message?.senderId === userId ? t('people.you') : neighborName;
  return (
    <View
      className={clsx(
        'my-1 flex-row overflow-hidden rounded-xl',
        isOnPrimary ? 'bg-shade' : 'bg-background',
      )}
    >
      <View className={clsx('w-1', isOnPrimary ? 'bg-on-primary' : 'bg-link')} />
      <View className="shrink px-2.5 py-1.5">
        <Text variant="label" color={isOnPrimary ? 'on-primary' : 'link'} numberOfLines={1}>
          {message ? senderName : t('chat.reply')}
        </Text>
        <Text
          variant="caption"
          color={isOnPrimary ? 'on-primary' : 'foreground-secondary'}
          numberOfLines={1}
        >
          {message ? getStoredMessagePreview(message) : t('chat.earlierMessage')}
        </Text>
      </View>
    </View>
  );
}
