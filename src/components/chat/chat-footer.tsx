import { useTranslation } from 'react-i18next';
import type { Conversation } from '@/api/schema';
import { Text } from '@/components/ui/text';
import { MessageInput } from './message-input';

export function ChatFooter({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const { id, neighbor } = conversation;
  if (neighbor.status !== 'resident') {
    return (
      <Text color="foreground-secondary" className="py-3 text-center">
        {t('errors.cannot_message')}
      </Text>
    );
  }
  return <MessageInput conversationId={id} />;
}
