import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { playHaptic } from '@/lib/haptics';
import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';

const VARIANT_COLORS = {
  neutral: { background: 'surfacePressed', content: 'textPrimary' },
  selected: { background: 'textPrimary', content: 'surfaceSunken' },
  danger: { background: 'dangerFill', content: 'textOnFill' },
  success: { background: 'successFill', content: 'textOnFill' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type CallControlButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant: keyof typeof VARIANT_COLORS;
  size: number;
  isDisabled?: boolean;
};

export function CallControlButton({
  icon,
  label,
  onPress,
  variant,
  size,
  isDisabled = false,
}: CallControlButtonProps): ReactNode {
  const { background, content } = VARIANT_COLORS[variant];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      hitSlop={3}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        icon={icon}
        color={content}
        size={size * 0.48}
        weight={variant === 'neutral' ? 'regular' : 'fill'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
