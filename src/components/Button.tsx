import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';

import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonProps = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { background, content } = BUTTON_COLORS[variant];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      hitSlop={isCompact ? spacing.xs : 0}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {isLoading && <Spinner color={content} />}
      {icon && !isLoading && (
        <Icon icon={icon} color={content} size={isCompact ? 16 : 20} weight="bold" />
      )}
      <Text
        variant={isCompact ? 'footnote' : 'body'}
        font="semibold"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    borderCurve: 'continuous',
  },
  compact: { minHeight: 36, paddingHorizontal: spacing.md, borderRadius: radius.md },
  label: { flexShrink: 1 },
});
