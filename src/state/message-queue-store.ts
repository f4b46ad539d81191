import type { ClientErrorCode } from '@/api/api-error';
import { createPersistedStore } from '@/storage/persisted-store';

export interface QueuedMessage {
  id: string;
  conversationId: string;
  text: string;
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
  if (!findQueuedMessage(id)) return;
  useMessageQueueStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.id !== id),
  }));
}
