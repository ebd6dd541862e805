import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver has no live regions, so text that appears in one is also spoken there, unless its screen is behind another. */
export function useAnnouncement(text: string | null | undefined): void {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (text && Platform.OS === 'ios' && screen?.isFocused() !== false)
      AccessibilityInfo.announceForAccessibility(text);
  }, [text, screen]);
}

/** The props of a view whose text screen readers speak as soon as it appears. */
export const spokenAtOnce = {
  role: 'alert',
  'aria-live': 'assertive',
} as const;
