import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver has no live regions, so text that appears in one is also spoken there. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** The props of a view whose text screen readers speak as soon as it appears. */
export const spokenAtOnce = {
  role: 'alert',
  'aria-live': 'assertive',
} as const;
