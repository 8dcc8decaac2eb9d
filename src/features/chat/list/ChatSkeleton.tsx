import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { sizes, spacing } from '@/theme/metrics';

const LINE_WIDTHS_BY_ROW = [
  ['24%', '80%', '52%'],
  ['32%', '66%'],
  ['20%', '86%', '76%', '36%'],
  ['28%', '50%'],
  ['34%', '82%', '62%'],
  ['30%', '70%'],
] as const;

export function ChatSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {LINE_WIDTHS_BY_ROW.map((lineWidths, index) => (
        <View key={index} style={[styles.row, { opacity: 0.3 + index * 0.14 }]}>
          <SkeletonBlock width={sizes.messageAvatar} height={sizes.messageAvatar} />
          <View style={styles.lines}>
            {lineWidths.map((width) => (
              <SkeletonBlock key={width} width={width} height={12} />
            ))}
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.xl,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm, paddingTop: spacing.xxs },
});
