import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Role } from '@/api/generated';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/theme/metrics';
import { useRoleColors } from '@/theme/roleColors';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

export function RoleChips({ roles }: { roles: Role[] }): ReactNode {
  const styles = useStyles(themedStyles);
  const roleColors = useRoleColors();
  if (roles.length === 0) return null;
  return (
    <View style={styles.chips}>
      {roles.map(({ id, name, color }) => (
        <View key={id} style={styles.chip}>
          {color && <View style={[styles.dot, { backgroundColor: roleColors[color] }]} />}
          <Text variant="footnote" font="semibold" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.md,
    backgroundColor: colors.surfacePressed,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
  name: { flexShrink: 1 },
}));
