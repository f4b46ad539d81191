import { getReportItem } from '@/components/reports/report-sheet';
import { showConfirmation, showMenu } from '@/components/ui/sheets';
import { getTextMenuItems } from '@/components/ui/text-menu-items';
import { deleteMessage } from '@/hooks/messages';
import { t } from '@/i18n/i18n';
import { updateMessageDraft } from '@/state/draft-stores';
import type { ChatMessage } from '@/utils/chat-rows';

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

export function showMessageMenu(message: ChatMessage): void {
  const { id, isOwn, text } = message;
  const isStored = isStoredMessage(message);
  showMenu(t('chat.message'), [
    isStored && { icon: 'arrow-undo', title: t('chat.reply'), onPress: () => startReply(message) },
    ...getTextMenuItems(text),
    isStored && !isOwn && getReportItem('message', id),
    isStored &&
      isOwn && {
        icon: 'trash',
        title: t('chat.delete'),
        isDestructive: true,
        onPress: () => confirmDeletion(id),
      },
  ]);
}
