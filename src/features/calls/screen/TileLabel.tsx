import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

/** The pill in a tile's lower left corner. `children` is its icon. */
export function TileLabel({ text, children }: { text: string; children: ReactNode }): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.label}>
      {children}
      <Text
        variant="footnote"
        font="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  label: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '82%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
  text: { flexShrink: 1 },
}));
