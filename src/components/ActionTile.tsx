import type { ReactNode } from 'react';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ActionTileProps = { icon: IconComponent; label: string; onPress: () => void };

/** A button with its icon above its label. The tiles of a row share its width equally. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="textPrimary" size={20} />
      <Text variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
}));
