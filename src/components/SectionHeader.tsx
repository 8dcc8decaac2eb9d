import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Text } from './Text';

type SectionHeaderProps = { title: string; style?: StyleProp<TextStyle> };

export function SectionHeader({ title, style }: SectionHeaderProps): ReactNode {
  return (
    <Text
      role="heading"
      variant="caption"
      font="bold"
      color="textMuted"
      style={[styles.title, style]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.lg,
    paddingTop: 20,
    paddingBottom: spacing.sm,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
