import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

type BadgeProps = {
  count: number;
  tone?: 'primary' | 'danger';
  /** The surface behind the badge, drawn as a ring where the badge overlaps an icon. */
  ringColor?: ColorName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing when `count` is 0. */
export function Badge({
  count,
  tone = 'danger',
  ringColor,
  accessibilityLabel,
  style,
}: BadgeProps): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  const text = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
  return (
    <View
      role="img"
      aria-label={accessibilityLabel ?? text}
      style={[
        styles.badge,
        { backgroundColor: colors[`${tone}Fill`] },
        ringColor && { boxShadow: `0 0 0 3px ${colors[ringColor]}` },
        style,
      ]}
    >
      <Text variant="caption" font="bold" color="textOnFill" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
