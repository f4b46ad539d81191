import type { Message } from '@/api/schema';
import { t } from '@/i18n/i18n';
import type { ChatMessage } from './chat-rows';

/** Returns message as one line of text. */
export function getMessagePreview({
  text,
  isDeleted,
}: Pick<ChatMessage, 'text' | 'isDeleted'>): string {
  if (isDeleted) return t('chat.deleted');
  return text ? text.replace(/\s+/g, ' ') : t('photos.photo');
}

export function getStoredMessagePreview({ text, deletedAt }: Message): string {
  return getMessagePreview({ text, isDeleted: deletedAt !== null });
}
