import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { SkeletonBlock } from '@/components/Skeleton';
import { UserAvatar } from '@/features/users/UserAvatar';
import { getBannerGradient } from '@/theme/gradients';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

const BANNER_HEIGHT = 96;
const AVATAR_SIZE = 84;
const AVATAR_RING_WIDTH = 5;

type ProfileBannerProps = {
  user: UserSummary;
  /** Buttons beside the avatar. */
  children?: ReactNode;
};

/** A band in the user's colours, with their avatar over its lower edge. */
export function ProfileBanner({ user, children }: ProfileBannerProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View>
      <LinearGradient
        colors={getBannerGradient(user.id)}
        start={{ x: 0, y: 0.4 }}
        end={{ x: 1, y: 0.6 }}
        style={styles.gradient}
      />
      <View style={styles.row}>
        <View style={styles.avatar}>
          <UserAvatar user={user} size={AVATAR_SIZE} />
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

export function ProfileBannerSkeleton(): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View>
      <SkeletonBlock width="100%" height={BANNER_HEIGHT} borderRadius={0} />
      <View style={styles.row}>
        <View style={styles.avatar}>
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
        </View>
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  gradient: { height: BANNER_HEIGHT },
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: spacing.lg },
  avatar: {
    marginTop: -AVATAR_SIZE / 2 - AVATAR_RING_WIDTH,
    marginLeft: -AVATAR_RING_WIDTH,
    padding: AVATAR_RING_WIDTH,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceBase,
  },
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
  },
}));
