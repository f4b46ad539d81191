import { showMenu } from '@/components/ui/sheets';
import { t } from '@/i18n/i18n';
import type { ChatMessage } from '@/utils/chat-rows';
import { copyText } from '@/utils/clipboard';

export function showMessageMenu({ text }: ChatMessage): void {
  showMenu(t('chat.message'), [
    !!text && { icon: 'copy', title: t('common.copy'), onPress: () => copyText(text) },
  ]);
}
