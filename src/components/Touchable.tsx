import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Rows highlight when pressed; buttons fade. */
  feedback?: 'fade' | 'highlight';
};

/** A pressable with a role, a pressed state and a disabled state. */
export function Touchable({ style, feedback = 'fade', ...props }: TouchableProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        props.disabled && styles.disabled,
        style,
        pressed && styles[feedback],
      ]}
      {...props}
    />
  );
}

const themedStyles = createThemedStyles((colors) => ({
  fade: { opacity: opacity.pressed },
  highlight: { backgroundColor: colors.surfacePressed },
  disabled: { opacity: opacity.disabled },
}));
