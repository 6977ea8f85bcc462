import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Returns the props that make a screen reader speak `text` whenever it changes. */
export function useAnnouncement(text: string) {
  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return { 'aria-live': 'polite' } as const;
}
