import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radius, spacing } from '@/theme/metrics';

const NAME_WIDTHS = ['46%', '62%', '38%', '54%', '42%'] as const;

export function ChannelListSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock width="34%" height={10} />
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={20} height={20} borderRadius={radius.sm} />
          <SkeletonBlock width={width} height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl, paddingHorizontal: 18, paddingVertical: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
