import { randomUUID } from 'expo-crypto';
import { getErrorCode, getRetryAfterSeconds, shouldResend } from '@/api/api-error';
import { isSocketConnected } from '@/api/socket-client';
import {
  appendQueuedMessage,
  updateQueuedMessage,
  useMessageQueueStore,
  type QueuedMessage,
} from '@/state/message-queue-store';
import { deliverMessage } from './deliver-message';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The conversations that have a send in progress. One send at a time keeps their order. */
const sendingConversationIds = new Set<string>();
let retryTimeout: ReturnType<typeof setTimeout> | undefined;
let retryDelayMs = MIN_RETRY_DELAY_MS;

export function enqueueMessage(content: Omit<QueuedMessage, 'id' | 'createdAt'>): void {
  appendQueuedMessage({ ...content, id: randomUUID(), createdAt: new Date().toISOString() });
  void flushConversation(content.conversationId);
}

export function retryMessage({
  id,
  conversationId,
}: Pick<QueuedMessage, 'id' | 'conversationId'>): void {
  updateQueuedMessage(id, { errorCode: undefined });
  void flushConversation(conversationId);
}

/** Runs on each new connection, which does not inherit the backoff of the previous one. */
export function flushMessageQueue(): void {
  retryDelayMs = MIN_RETRY_DELAY_MS;
  flushAllConversations();
}

function flushAllConversations(): void {
  cancelQueueRetry();
  for (const { conversationId } of useMessageQueueStore.getState().messages) {
    void flushConversation(conversationId);
  }
}

export function cancelQueueRetry(): void {
  clearTimeout(retryTimeout);
  retryTimeout = undefined;
}

function findNextMessage(conversationId: string): QueuedMessage | undefined {
  const { messages } = useMessageQueueStore.getState();
  return messages.find(
    (message) => message.conversationId === conversationId && !message.errorCode,
  );
}

async function flushConversation(conversationId: string): Promise<void> {
  const message = findNextMessage(conversationId);
  if (!message || !isSocketConnected() || sendingConversationIds.has(conversationId)) return;

  sendingConversationIds.add(conversationId);
  try {
    await deliverMessage(message);
    retryDelayMs = MIN_RETRY_DELAY_MS;
  } catch (error) {
    if (shouldResend(error)) {
      scheduleRetry(error);
      return;
    }
    updateQueuedMessage(message.id, {
      errorCode: getErrorCode(error),
    });
  } finally {
    sendingConversationIds.delete(conversationId);
  }
  void flushConversation(conversationId);
}

function scheduleRetry(error: unknown): void {
  // While disconnected, the next connect event flushes the queue.
  if (retryTimeout || !isSocketConnected()) return;
  const retryAfterSeconds = getRetryAfterSeconds(error);
  retryTimeout = setTimeout(
    flushAllConversations,
    retryAfterSeconds ? retryAfterSeconds * 1000 : retryDelayMs,
  );
  retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
}
