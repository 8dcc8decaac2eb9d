import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/account/Account';
import { resolveServerUrl } from '@/account/Server';
import type { UserSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { SkeletonBlock } from '@/components/Skeleton';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type UserAvatarProps = {
  /** A blank circle stands in until the user has loaded. */
  user: UserSummary | null | undefined;
  size: number;
  isOnline?: boolean;
};

export function UserAvatar({ user, size, isOnline = false }: UserAvatarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { server } = useAccount();
  if (!user) return <SkeletonBlock width={size} height={size} />;
  const imageUrl = user.avatarUrl && resolveServerUrl(server, user.avatarUrl);
  return (
    <View>
      <Avatar id={user.id} name={user.displayName} imageUrl={imageUrl} size={size} />
      {isOnline && (
        <View
          role="img"
          aria-label={t('common.online')}
          style={[styles.presenceDot, { width: Math.round(size * 0.23) }]}
        />
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  presenceDot: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    aspectRatio: 1,
    borderRadius: radius.full,
    backgroundColor: colors.onlineDot,
    boxShadow: `0 0 0 3px ${colors.surfaceBase}`,
  },
}));
