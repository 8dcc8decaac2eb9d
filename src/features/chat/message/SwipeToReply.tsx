import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconTile } from '@/components/Icon';
import { playHaptic } from '@/lib/haptics';
import { sizes } from '@/theme/metrics';

import type { ChatRow } from '../list/chatRows';
import { useStartReply } from './useStartReply';

const REPLY_DISTANCE = 64;
// Below the distance at which the list claims a drag for scrolling.
const ACTIVATION_DISTANCE = 12;
const RETURN_DURATION_MS = 180;

/** A swipe to the left starts a reply. */
export function SwipeToReply({ row, children }: { row: ChatRow; children: ReactNode }): ReactNode {
  const startReply = useStartReply(row);
  const distance = useSharedValue(0);

  const swipeGesture = Gesture.Pan()
    .enabled(startReply !== null)
    // Vertical drags scroll, drags to the right go back, and the right edge opens the drawer.
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE / 2)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ right: -sizes.drawerSwipeEdge })
    .onUpdate(({ translationX }) => {
      const newDistance = Math.min(Math.max(-translationX, 0), REPLY_DISTANCE);
      if (newDistance === REPLY_DISTANCE && distance.get() < REPLY_DISTANCE) {
        scheduleOnRN(playHaptic);
      }
      distance.set(newDistance);
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && startReply && distance.get() === REPLY_DISTANCE) scheduleOnRN(startReply);
      distance.set(withTiming(0, { duration: RETURN_DURATION_MS }));
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y" enableContextMenu>
      <Animated.View style={rowStyle}>
        {children}
        <View style={styles.icon}>
          <IconTile icon={ArrowBendUpLeftIcon} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Beyond the screen's edge, until the swipe pulls it in.
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: REPLY_DISTANCE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
