import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radius, sizes, spacing } from '@/theme/metrics';

const LINE_WIDTHS_BY_ROW = [
  ['24%', '80%', '52%'],
  ['32%', '66%'],
  ['20%', '86%', '76%', '36%'],
  ['28%', '50%'],
  ['34%', '82%', '62%'],
  ['30%', '70%'],
] as const;
const BUBBLES = [
  { alignItems: 'flex-start', width: '52%', height: 38 },
  { alignItems: 'flex-end', width: '66%', height: 60 },
  { alignItems: 'flex-start', width: '72%', height: 60 },
  { alignItems: 'flex-start', width: '38%', height: 38 },
  { alignItems: 'flex-end', width: '46%', height: 38 },
  { alignItems: 'flex-start', width: '60%', height: 38 },
] as const;

export function ChatSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {LINE_WIDTHS_BY_ROW.map((lineWidths, index) => (
        <View key={index} style={[styles.row, { opacity: getRowOpacity(index) }]}>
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

/** The skeleton of a DM or group. */
export function BubbleSkeleton(): ReactNode {
  return (
    <Skeleton style={[styles.list, styles.bubbles]}>
      {BUBBLES.map(({ alignItems, width, height }, index) => (
        <View key={width} style={{ alignItems, opacity: getRowOpacity(index) }}>
          <SkeletonBlock width={width} height={height} borderRadius={radius.xl} />
        </View>
      ))}
    </Skeleton>
  );
}

function getRowOpacity(index: number): number {
  return 0.3 + index * 0.14;
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.xl,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  bubbles: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm, paddingTop: spacing.xxs },
});
