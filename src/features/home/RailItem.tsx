import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type RailItemProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
};

export function RailItem({ label, isSelected, onPress, children }: RailItemProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.item}
    >
      {isSelected && <View style={styles.selectionBar} />}
      {children}
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  item: { alignItems: 'center', justifyContent: 'center', paddingVertical: 5 },
  selectionBar: {
    position: 'absolute',
    left: -spacing.xs,
    width: spacing.sm,
    height: spacing.xxl,
    borderRadius: spacing.xs,
    backgroundColor: colors.primaryText,
  },
}));
