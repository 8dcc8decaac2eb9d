import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { Text } from './Text';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: 13, bottom: 13, left: spacing.xs, right: spacing.xs };

type TextButtonProps = {
  label: string;
  onPress: () => void;
  variant?: 'body' | 'footnote';
  color?: ColorName;
};

export function TextButton({
  label,
  onPress,
  variant = 'body',
  color = 'primaryText',
}: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} hitSlop={HIT_SLOP}>
      <Text variant={variant} font="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
