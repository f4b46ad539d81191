import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ResidentSearch } from '@/components/directory/resident-search';
import { StackHeader } from '@/components/navigation/stack-header';
import { Screen } from '@/components/ui/screen';
import { openConversation } from '@/hooks/conversations';
import { useUserId } from '@/state/session-store';

async function replaceWithChat(userId: string): Promise<void> {
  router.replace(`/chats/${await openConversation(userId)}`);
}

export default function NewConversationScreen() {
  const { t } = useTranslation();
  const userId = useUserId();
  return (
    <Screen>
      <StackHeader title={t('conversations.new')} />
      <ResidentSearch excludedUserId={userId} onSelect={replaceWithChat} />
    </Screen>
  );
}
