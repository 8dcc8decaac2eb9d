import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radius, sizes, spacing } from '@/theme/metrics';

import { ProfileBannerSkeleton } from './ProfileBanner';

const FIELD_HEIGHTS = [sizes.control, sizes.control * 2];

export function EditProfileSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <ProfileBannerSkeleton />
      {FIELD_HEIGHTS.map((height) => (
        <View key={height} style={styles.field}>
          <SkeletonBlock width="25%" height={12} />
          <SkeletonBlock width="100%" height={height} borderRadius={radius.lg} />
          <SkeletonBlock width="55%" height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl },
  field: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
