import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Touchable } from '@/components/Touchable';
import type { LocalNotification } from '@/services/Notifier';
import { useServices } from '@/services/Services';
import { spacing } from '@/theme/metrics';

import { handleNotificationAction } from './actions/handleNotificationAction';
import { bannerStore, hideBanner } from './delivery/bannerStore';
import { NotificationCard } from './NotificationCard';

const DISPLAY_DURATION_MS = 5000;

/** Rendered once at the root. A tap opens the banner's subject, and a swipe up dismisses it. */
export function NotificationBannerHost(): ReactNode {
  const { notification } = useStore(bannerStore);
  return notification && <NotificationBanner notification={notification} />;
}

function NotificationBanner({ notification }: { notification: LocalNotification }): ReactNode {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const { id, target, title, body } = notification;
  const swipeUp = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(-spacing.md)
    .onStart(() => hideBanner(id));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}, ${body}`);
    const timer = setTimeout(() => hideBanner(id), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, title, body]);

  return (
    <GestureDetector gesture={swipeUp}>
      <Animated.View
        entering={FadeInUp.duration(200)}
        exiting={FadeOutUp.duration(150)}
        style={[styles.banner, { top: insets.top + spacing.xs }]}
      >
        <Touchable
          role="link"
          onPress={() => void handleNotificationAction({ type: 'open', target }, services)}
        >
          <NotificationCard {...notification} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: spacing.sm, right: spacing.sm },
});
