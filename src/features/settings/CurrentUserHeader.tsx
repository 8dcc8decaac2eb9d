import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { QueryContent } from '@/features/connection/QueryContent';
import { EditProfileButton } from '@/features/profile/EditProfileButton';
import { UserAvatar } from '@/features/users/UserAvatar';
import { useCurrentUserQuery } from '@/features/users/userQueries';
import { radius, spacing } from '@/theme/metrics';

const AVATAR_SIZE = 88;

export function CurrentUserHeader(): ReactNode {
  const query = useCurrentUserQuery();
  return (
    <QueryContent
      query={query}
      skeleton={
        <Skeleton style={styles.header}>
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
          <SkeletonBlock width={140} height={28} />
          <SkeletonBlock width={90} height={14} />
          <SkeletonBlock width={116} height={36} borderRadius={radius.md} />
        </Skeleton>
      }
    >
      {(user) => (
        <View style={styles.header}>
          <UserAvatar user={user} size={AVATAR_SIZE} />
          <View style={styles.names}>
            <Text role="heading" variant="title" isCentered>
              {user.displayName}
            </Text>
            <Text variant="footnote" color="textMuted" isCentered>
              @{user.username}
            </Text>
          </View>
          <EditProfileButton />
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm },
  names: { alignSelf: 'stretch' },
});
