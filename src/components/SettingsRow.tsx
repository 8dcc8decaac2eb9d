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
  /** Shown beside `title`, or below it when both do not fit. */
  value?: string;
};

type SettingsRowProps = RowLabelProps & {
  trailing?: ReactNode;
  /** False for a row that acts at once instead of opening something. */
  hasChevron?: boolean;
  onPress?: () => void;
};

/** A row of a `Card`. With `onPress` it has a chevron, unless it is destructive. */
export function SettingsRow({
  trailing,
  hasChevron = true,
  onPress,
  ...label
}: SettingsRowProps): ReactNode {
  const content = (
    <>
      <RowLabel {...label} />
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable feedback="highlight" onPress={() => onPress()} style={styles.row}>
      {content}
      {hasChevron && !label.isDestructive && (
        <Icon icon={CaretRightIcon} color="textMuted" size={16} />
      )}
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
  value,
}: RowLabelProps): ReactNode {
  return (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      <View style={styles.label}>
        <View style={styles.titleLine}>
          <Text
            font="medium"
            color={isDestructive ? 'dangerText' : 'textPrimary'}
            style={styles.title}
          >
            {title}
          </Text>
          {value !== undefined && (
            <Text color="textMuted" numberOfLines={1}>
              {value}
            </Text>
          )}
        </View>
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
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexGrow: 1, maxWidth: '100%' },
});
