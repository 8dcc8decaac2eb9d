import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radius, sizes } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';

import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** Draws a circle behind the icon. */
  variant?: ButtonVariant;
  circleSize?: number;
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  circleSize = 36,
  color,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const variantColors = variant && BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {variantColors ? (
        <View
          style={[
            styles.circle,
            { width: circleSize, backgroundColor: colors[variantColors.background] },
          ]}
        >
          <Icon
            icon={icon}
            color={color ?? variantColors.content}
            size={circleSize * 0.52}
            weight={variant === 'primary' ? 'bold' : 'regular'}
          />
        </View>
      ) : (
        <Icon icon={icon} color={color} size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    aspectRatio: 1,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
