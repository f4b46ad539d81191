import { useTranslation } from 'react-i18next';
import type { Conversation } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { setBlocked, useIsBlocked } from '@/hooks/blocks';
import { getProfile } from '@/utils/people';
import { MessageInput } from './message-input';

export function ChatFooter({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const { id, neighbor } = conversation;
  const profile = getProfile(neighbor);
  const isBlocked = useIsBlocked(profile?.userId);
  if (!profile) {
    return (
      <Text color="foreground-secondary" className="py-3 text-center">
        {t('errors.cannot_message')}
      </Text>
    );
  }
  if (isBlocked) {
    return (
      <>
        <Text variant="caption" color="foreground-secondary" className="text-center">
          {t('blocks.notice', { name: profile.displayName })}
        </Text>
        <Button
          variant="secondary"
          label={t('blocks.unblock')}
          onPress={() => setBlocked(profile.userId, false)}
        />
      </>
    );
  }
  return <MessageInput conversationId={id} neighborName={profile.displayName} />;
}
