import type { ClientErrorCode } from '@/api/api-error';
import type { Message, Photo } from '@/api/schema';
import type { LocalPhoto } from '@/state/draft-stores';
import type { QueuedMessage } from '@/state/message-queue-store';

const GROUP_INTERVAL_MS = 5 * 60_000;

/** A stored or queued message, as the chat displays it. */
export interface ChatMessage {
  id: string;
  conversationId: string;
  text?: string | null;
  photo?: Photo | null;
  localPhoto?: LocalPhoto;
  replyToMessageId?: string | null;
  createdAt: string;
  isOwn: boolean;
  isDeleted: boolean;
  status: 'sending' | 'sent' | 'read' | 'failed';
  errorCode?: ClientErrorCode;
}

export interface ChatRow extends ChatMessage {
  startsDay: boolean;
  startsUnread: boolean;
  continuesPrevious: boolean;
  continuesInNext: boolean;
  isLast: boolean;
}

interface ChatContent {
  /** Oldest first. */
  messages: Message[];
  queuedMessages: QueuedMessage[];
  userId: string | undefined;
  neighborReadSequence: number;
  /** The sequences that were unread when the chat opened: after `from`, up to `to`. */
  unreadRange: { from: number; to: number };
}

function mergeMessages({
  messages,
  queuedMessages,
  userId,
  neighborReadSequence,
}: ChatContent): ChatMessage[] {
  const stored = messages.map(({ sequence, senderId, deletedAt, ...message }): ChatMessage => ({
    ...message,
    isOwn: senderId === userId,
    isDeleted: deletedAt !== null,
    status: senderId === userId && sequence <= neighborReadSequence ? 'read' : 'sent',
  }));
  const queued = queuedMessages
    .filter(({ id }) => !messages.some((message) => message.id === id))
    .map((message): ChatMessage => ({
      ...message,
      isOwn: true,
      isDeleted: false,
      status: message.errorCode ? 'failed' : 'sending',
    }));
  return [...stored, ...queued];
}

/** Runs for each loaded message whenever the chat changes, where dayjs's isSame is too slow. */
function isSameDay(earlier: ChatMessage, later: ChatMessage): boolean {
  return new Date(earlier.createdAt).toDateString() === new Date(later.createdAt).toDateString();
}

function isSameGroup(earlier: ChatMessage | undefined, later: ChatMessage | undefined): boolean {
  if (!earlier || !later || earlier.isOwn !== later.isOwn) return false;
  return Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < GROUP_INTERVAL_MS;
}

/** Returns the rows of a chat, oldest first, with the queued messages at the end. */
export function buildChatRows(content: ChatContent): ChatRow[] {
  const { messages, userId, unreadRange } = content;
  const firstUnreadId = messages.find(
    ({ senderId, sequence, deletedAt }) =>
      senderId !== userId &&
      !deletedAt &&
      sequence > unreadRange.from &&
      sequence <= unreadRange.to,
  )?.id;

  return mergeMessages(content).map((message, index, chatMessages) => {
    const previous = chatMessages[index - 1];
    const next = chatMessages[index + 1];
    return {
      ...message,
      startsDay: !previous || !isSameDay(previous, message),
      startsUnread: message.id === firstUnreadId,
      continuesPrevious: isSameGroup(previous, message),
      continuesInNext: isSameGroup(message, next),
      isLast: !next,
    };
  });
}
