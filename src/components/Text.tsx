import { noop } from 'es-toolkit/function';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeContext';
import { fonts, textStyles } from '@/theme/typography';

type SpanProps = NativeTextProps & { color?: ColorName; font?: keyof typeof fonts };
type TextProps = SpanProps & { variant?: keyof typeof textStyles; isCentered?: boolean };

// Beyond these scales, a heading's words are wider than the screen.
const MAX_FONT_SCALES: Partial<Record<keyof typeof textStyles, number>> = {
  display: 1.4,
  title: 1.7,
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <Span
      color={color}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyles[variant], isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

/** A run inside `Text`. It inherits whatever it does not set. */
export function Span({ color, font, style, ...props }: SpanProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      // Without a handler, the long press that opens a menu would also count as a press.
      onLongPress={props.onPress && noop}
      style={[color && { color: colors[color] }, style, font && { fontFamily: fonts[font] }]}
      {...props}
    />
  );
}
