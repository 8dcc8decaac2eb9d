import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

export function DisabledComposer({ reason }: { reason: string }): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.notice}>
      <Icon icon={LockSimpleIcon} color="textMuted" size={16} />
      <Text variant="footnote" color="textMuted" style={styles.reason}>
        {reason}
      </Text>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    margin: spacing.sm,
    marginTop: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceCard,
  },
  reason: { flexShrink: 1 },
}));
