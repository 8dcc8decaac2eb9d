import { type ReactNode, useEffect } from 'react';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { useChat } from '../ChatContext';

const HIGHLIGHT_DURATION_MS = 2000;

/** Tints a row for a moment after a jump to its message. */
export function MessageHighlight({ sequenceNumber }: { sequenceNumber: number }): ReactNode {
  const styles = useStyles(themedStyles);
  const { store } = useChat();
  const isActive = useStore(store, (state) => state.highlightedSequenceNumber === sequenceNumber);

  useEffect(() => {
    if (!isActive) return;
    const clearHighlight = (): void => store.setState({ highlightedSequenceNumber: null });
    const timer = setTimeout(clearHighlight, HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isActive, store]);

  if (!isActive) return null;
  return <Animated.View testID="message-highlight" exiting={FadeOut} style={styles.highlight} />;
}

const themedStyles = createThemedStyles((colors) => ({
  highlight: { position: 'absolute', inset: 0, backgroundColor: colors.primaryTint },
}));
