import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader say text each time it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
