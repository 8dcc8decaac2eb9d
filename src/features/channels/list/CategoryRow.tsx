import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/theme/metrics';

type CategoryRowProps = { name: string; isCollapsed: boolean; onToggle: () => void };

export function CategoryRow({ name, isCollapsed, onToggle }: CategoryRowProps): ReactNode {
  return (
    <Touchable aria-expanded={!isCollapsed} onPress={onToggle} style={styles.row}>
      <Icon
        icon={isCollapsed ? CaretRightIcon : CaretDownIcon}
        color="textMuted"
        size={11}
        weight="bold"
      />
      <Text variant="caption" font="bold" color="textMuted" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
  },
  name: { flex: 1, letterSpacing: 0.6, textTransform: 'uppercase' },
});
