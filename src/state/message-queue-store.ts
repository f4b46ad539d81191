import type { ClientErrorCode } from '@/api/api-error';
import { getAdapters } from '@/config/runtime';
import { createPersistedStore } from '@/storage/persisted-store';
import { countBytes, MAX_VALUE_BYTES } from '@/storage/value-size';
import type { MessageDraft } from './draft-stores';

export interface QueuedMessage extends MessageDraft {
  id: string;
  conversationId: string;
  createdAt: string;
  /** Set once the server has refused the message. */
  errorCode?: ClientErrorCode;
}

interface MessageQueueState {
  /** The unacknowledged messages, oldest first. */
  messages: QueuedMessage[];
}

export const useMessageQueueStore = createPersistedStore<MessageQueueState>('message-queue', {
  messages: [],
});

/** Tells whether one more message could make the queue too large to read back from storage. */
export function isQueueFull(): boolean {
  return countBytes(JSON.stringify(useMessageQueueStore.getState())) > MAX_VALUE_BYTES;
}

export function appendQueuedMessage(message: QueuedMessage): void {
  useMessageQueueStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function findQueuedMessage(id: string): QueuedMessage | undefined {
  return useMessageQueueStore.getState().messages.find((message) => message.id === id);
}

export function updateQueuedMessage(id: string, changes: Partial<QueuedMessage>): void {
  useMessageQueueStore.setState(({ messages }) => ({
    messages: messages.map((message) => (message.id === id ? { ...message, ...changes } : message)),
  }));
}

export function removeQueuedMessage(id: string): void {
  const removedMessage = findQueuedMessage(id);
  if (!removedMessage) return;
  if (removedMessage.localPhoto)
    getAdapters().photos.deletePhoto(removedMessage.localPhoto.fileName);
  useMessageQueueStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.id !== id),
  }));
}
