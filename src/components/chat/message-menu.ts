import { showConfirmation, showMenu, type MenuItem } from '@/components/ui/sheets';
import { deleteMessage } from '@/hooks/messages';
import { t } from '@/i18n/i18n';
import { updateMessageDraft } from '@/state/draft-stores';
import type { ChatMessage } from '@/utils/chat-rows';
import { copyText } from '@/utils/clipboard';
import { openUrl, splitLinks } from '@/utils/links';

/** Tells whether the server holds message and it has not been deleted. */
export const isStoredMessage = ({ status, isDeleted }: ChatMessage) =>
  !isDeleted && (status === 'sent' || status === 'read');

export function startReply({ id, conversationId }: ChatMessage): void {
  updateMessageDraft(conversationId, { replyToMessageId: id });
}

function confirmDeletion(messageId: string): void {
  showConfirmation({
    title: t('chat.deleteTitle'),
    message: t('chat.deleteMessage'),
    confirmLabel: t('chat.delete'),
    onConfirm: () => deleteMessage(messageId),
  });
}

/** A screen reader treats a bubble as one element, so the menu repeats its links. */
function getLinkItems(text: string): MenuItem[] {
  return splitLinks(text).flatMap(({ text: title, url }) =>
    url ? { icon: 'link', title, onPress: () => openUrl(url) } : [],
  );
}

export function showMessageMenu(message: ChatMessage): void {
  const { id, isOwn } = message;
  const text = message.text ?? '';
  const isStored = isStoredMessage(message);
  showMenu(t('chat.message'), [
    isStored && { icon: 'arrow-undo', title: t('chat.reply'), onPress: () => startReply(message) },
    text !== '' && { icon: 'copy', title: t('common.copy'), onPress: () => copyText(text) },
    ...getLinkItems(text),
    isStored &&
      isOwn && {
        icon: 'trash',
        title: t('chat.delete'),
        isDestructive: true,
        onPress: () => confirmDeletion(id),
      },
  ]);
}
