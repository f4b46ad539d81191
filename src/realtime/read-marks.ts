import { omit } from 'es-toolkit';
import { shouldResend } from '@/api/api-error';
import { cacheReadReceipt } from '@/hooks/conversations';
import { conversationService } from '@/services/conversation-service';
import { useReadMarkStore } from '@/state/read-mark-store';
import { getUserId } from '@/state/session-store';

/** Clears the unread badge at once, and reports the read now or after the next reconnect. */
export function markConversationRead(conversationId: string, sequence: number): void {
  const userId = getUserId();
  if (!userId) return;
  useReadMarkStore.setState({ [conversationId]: sequence });
  void sendReadMark(conversationId, sequence);
  cacheReadReceipt({ conversationId, userId, sequence });
}

export async function flushReadMarks(): Promise<void> {
  const readMarks = Object.entries(useReadMarkStore.getState());
  await Promise.all(
    readMarks.map(([conversationId, sequence]) => sendReadMark(conversationId, sequence)),
  );
}

async function sendReadMark(conversationId: string, sequence: number): Promise<void> {
  try {
    await conversationService.sendReadMark({ conversationId, sequence });
  } catch (error) {
    if (shouldResend(error)) return;
  }
  const readMarks = useReadMarkStore.getState();
  if (readMarks[conversationId] === sequence)
    useReadMarkStore.setState(omit(readMarks, [conversationId]), true);
}
