import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { Conversation, Message } from '@/api/schema';
import { markConversationRead } from '@/realtime/read-marks';
import { useIsForeground } from './use-is-foreground';

/** Marks the loaded messages as read while the chat is focused and the app is in the foreground. */
export function useMarkRead(
  { id, unreadCount, readSequence }: Conversation,
  messages: Message[],
): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const lastSequence = messages.at(-1)?.sequence ?? 0;
  const shouldMarkRead =
    isFocused && isForeground && unreadCount > 0 && lastSequence > readSequence;

  useEffect(() => {
    if (shouldMarkRead) markConversationRead(id, lastSequence);
  }, [shouldMarkRead, id, lastSequence]);
}
