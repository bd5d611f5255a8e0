import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message`. iOS has no live regions, and a native Text ignores aria-live. */
export const useAnnouncement = (message: string | undefined): void =>
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
