import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { durationsMs, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type RailItemProps = {
  label: string;
  /** Read out after the label. */
  statusLabel?: string;
  isSelected?: boolean;
  isUnread?: boolean;
  badgeCount?: number;
  onPress: () => void;
  children: ReactNode;
};

export function RailItem({
  label,
  statusLabel,
  isSelected = false,
  isUnread = false,
  badgeCount = 0,
  onPress,
  children,
}: RailItemProps): ReactNode {
  const styles = useStyles(themedStyles);
  const unselectedHeight = isUnread ? spacing.sm : 0;
  const indicatorHeight = isSelected ? spacing.xxl : unselectedHeight;
  const indicatorStyle = useAnimatedStyle(() => ({
    height: withTiming(indicatorHeight, { duration: durationsMs.medium }),
  }));
  return (
    <Touchable
      aria-label={compact([label, statusLabel]).join(', ')}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.item}
    >
      <Animated.View style={[styles.indicator, isSelected && styles.selected, indicatorStyle]} />
      {children}
      <Badge count={badgeCount} ringColor="surfaceSunken" style={styles.badge} />
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  item: { alignItems: 'center', justifyContent: 'center', paddingVertical: 5 },
  indicator: {
    position: 'absolute',
    left: -spacing.xs,
    width: spacing.sm,
    borderRadius: spacing.xs,
    backgroundColor: colors.textPrimary,
  },
  selected: { backgroundColor: colors.primaryText },
  badge: { position: 'absolute', top: 1, right: 5 },
}));
