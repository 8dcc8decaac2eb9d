import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

import { Icon, type IconComponent, IconTile } from './Icon';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type RowLabelProps = {
  title: string;
  description?: string;
  icon?: IconComponent;
  /** Takes the place of `icon`, for example an avatar. */
  leading?: ReactNode;
  isDestructive?: boolean;
};

type SettingsRowProps = RowLabelProps & {
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A row of a `Card`. With `onPress` it has a chevron, unless it is destructive. */
export function SettingsRow({ value, trailing, onPress, ...label }: SettingsRowProps): ReactNode {
  const content = (
    <>
      <RowLabel {...label} />
      {value !== undefined && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable feedback="highlight" onPress={() => onPress()} style={styles.row}>
      {content}
      {!label.isDestructive && <Icon icon={CaretRightIcon} color="textMuted" size={16} />}
    </Touchable>
  );
}

type RadioRowProps = RowLabelProps & { isSelected: boolean; onSelect: () => void };

export function RadioRow({ isSelected, onSelect, ...label }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      feedback="highlight"
      onPress={() => onSelect()}
      style={styles.row}
    >
      <RowLabel {...label} />
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

function RowLabel({
  title,
  description,
  icon,
  leading,
  isDestructive = false,
}: RowLabelProps): ReactNode {
  return (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      <View style={styles.label}>
        <Text color={isDestructive ? 'dangerText' : 'textPrimary'}>{title}</Text>
        {description !== undefined && (
          <Text variant="footnote" color="textMuted">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.settingsRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  label: { flex: 1 },
  value: { maxWidth: '55%' },
});
