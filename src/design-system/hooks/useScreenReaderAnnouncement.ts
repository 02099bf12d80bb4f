import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` whenever it changes to a string. */
export function useScreenReaderAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
