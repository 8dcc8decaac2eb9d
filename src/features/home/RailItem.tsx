import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/metrics';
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
  return (
    <Touchable
      aria-label={compact([label, statusLabel]).join(', ')}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.item}
    >
      {(isSelected || isUnread) && (
        <View style={[styles.unreadDot, isSelected && styles.selectionBar]} />
      )}
      {children}
      <Badge count={badgeCount} ringColor="surfaceSunken" style={styles.badge} />
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  item: { alignItems: 'center', justifyContent: 'center', paddingVertical: 5 },
  unreadDot: {
    position: 'absolute',
    left: -spacing.xs,
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: spacing.xs,
    backgroundColor: colors.textPrimary,
  },
  selectionBar: { height: spacing.xxl, backgroundColor: colors.primaryText },
  badge: { position: 'absolute', top: 1, right: 5 },
}));
