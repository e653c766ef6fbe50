import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Screen readers speak `message` on mount and after each change, unless it is null. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
