import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';

type RowDividerProps = { label: string; isEmphasized?: boolean };

export function RowDivider({ label, isEmphasized = false }: RowDividerProps): ReactNode {
  const backgroundColor = useColors()[isEmphasized ? 'primaryText' : 'divider'];
  return (
    <View style={styles.divider}>
      <View style={[styles.line, { backgroundColor }]} />
      <Text
        variant="caption"
        font="semibold"
        color={isEmphasized ? 'primaryText' : 'textMuted'}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
      <View style={[styles.line, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  label: { flexShrink: 1 },
  line: { flex: 1, height: StyleSheet.hairlineWidth },
});
