import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver read `text` on mount and whenever it changes. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
