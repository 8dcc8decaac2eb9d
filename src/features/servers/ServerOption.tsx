import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type IconComponent, IconTile } from '@/components/Icon';
import { SelectionMark } from '@/components/SelectionMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type ServerOptionProps = {
  icon: IconComponent;
  title: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Shown while the option is selected. */
  children?: ReactNode;
};

export function ServerOption({
  icon,
  title,
  description,
  isSelected,
  onSelect,
  children,
}: ServerOptionProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.summary}>
        <IconTile icon={icon} size={40} />
        <View style={styles.text}>
          <Text font="semibold">{title}</Text>
          <Text variant="footnote" color="textMuted">
            {description}
          </Text>
        </View>
        <SelectionMark isSelected={isSelected} />
      </Touchable>
      {isSelected && children && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceCard,
  },
  selected: { borderColor: colors.primaryText },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  text: { flex: 1 },
  details: { gap: spacing.md, padding: 14, paddingTop: 0 },
}));
