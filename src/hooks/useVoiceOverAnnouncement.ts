import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads out each new `message` on iOS, where `aria-live` has no effect. */
export function useVoiceOverAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
