import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useBackButton } from './useBackButton';

/**
 * While `isEnabled` and the calling screen is in front, Android's back button calls `onBack`. The
 * back swipe is disabled too: since iOS 26 it starts anywhere, and competes with other drags.
 */
export function useScreenBackHandler(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useBackButton(isEnabled && isFocused, onBack);

  useEffect(() => {
    if (!isEnabled) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isEnabled]);
}
