import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Conversation } from '@/api/schema';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { getUserId } from '@/state/session-store';
import { getStoredMessagePreview } from '@/utils/message-preview';
import { getPersonName } from '@/utils/people';
import { joinLabels } from '@/utils/text';

/** Makes the screen reader say each message of the neighbor that arrives while the chat is visible. */
export function useMessageAnnouncement({ lastMessage, neighbor }: Conversation): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const knownSequenceRef = useRef(lastMessage?.sequence ?? 0);

  useEffect(() => {
    if (!lastMessage || lastMessage.sequence <= knownSequenceRef.current) return;
    knownSequenceRef.current = lastMessage.sequence;
    if (!isFocused || !isForeground || lastMessage.senderId === getUserId()) return;

    const preview = getStoredMessagePreview(lastMessage);
    AccessibilityInfo.announceForAccessibility(joinLabels(getPersonName(neighbor), preview));
  }, [lastMessage, neighbor, isFocused, isForeground]);
}
