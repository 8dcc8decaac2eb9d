import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { IconTile } from '@/components/Icon';
import { DRAWER_EDGE_WIDTH } from '@/components/SideDrawer';
import { playHaptic } from '@/lib/haptics';

import type { ChatRow } from '../list/chatRows';
import { useStartReply } from './useStartReply';

// No drag is this long, so a drag to the right is left to the system's back gesture.
const UNREACHABLE_OFFSET = 10_000;

/** A swipe to the left starts a reply. */
export function SwipeToReply({ row, children }: { row: ChatRow; children: ReactNode }): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const startReply = useStartReply(row);

  function handleSwipe(): void {
    swipeableRef.current?.close();
    playHaptic();
    startReply?.();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={startReply !== null}
      onSwipeableWillOpen={handleSwipe}
      renderRightActions={renderReplyIcon}
      friction={1.5}
      overshootFriction={6}
      rightThreshold={48}
      dragOffsetFromRightEdge={20}
      dragOffsetFromLeftEdge={UNREACHABLE_OFFSET}
      hitSlop={{ right: -DRAWER_EDGE_WIDTH }}
    >
      {children}
    </Swipeable>
  );
}

function renderReplyIcon(progress: SharedValue<number>): ReactNode {
  return (
    <Animated.View style={[styles.icon, { opacity: progress }]}>
      <IconTile icon={ArrowBendUpLeftIcon} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 56, alignItems: 'center', justifyContent: 'center' },
});
