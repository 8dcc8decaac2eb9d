import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type BubbleProps = {
  kind: 'incoming' | 'outgoing' | 'unsent';
  /** The last bubble of a group points at its sender. */
  hasTail: boolean;
  /** Draws only an outline, as for a deleted message. */
  isHollow?: boolean;
  children: ReactNode;
};

export function Bubble({ kind, hasTail, isHollow = false, children }: BubbleProps): ReactNode {
  const styles = useStyles(themedStyles);
  const tailStyle = kind === 'incoming' ? styles.leftTail : styles.rightTail;
  return (
    <View style={[styles.bubble, styles[kind], hasTail && tailStyle, isHollow && styles.hollow]}>
      {children}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
    borderRadius: radius.xl - 1,
    borderCurve: 'continuous',
  },
  incoming: { alignSelf: 'flex-start', backgroundColor: colors.surfaceRaised },
  outgoing: { alignSelf: 'flex-end', backgroundColor: colors.primaryFill },
  unsent: { alignSelf: 'flex-end', backgroundColor: colors.pendingFill },
  hollow: { borderWidth: 1, borderColor: colors.divider, backgroundColor: 'transparent' },
  leftTail: { borderBottomLeftRadius: radius.sm },
  rightTail: { borderBottomRightRadius: radius.sm },
}));
