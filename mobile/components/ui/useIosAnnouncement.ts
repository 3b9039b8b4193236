import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Pairs with `aria-live`, which iOS ignores. A null `message` announces nothing. */
export function useIosAnnouncement(message: string | null): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message !== null)
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
