import { router } from 'expo-router';
import { openConversation } from '@/hooks/conversations';

export async function openChat(userId: string): Promise<void> {
  router.navigate(`/chats/${await openConversation(userId)}`);
}
