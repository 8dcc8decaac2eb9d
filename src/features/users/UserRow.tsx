import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { UserSummary } from '@/api/generated';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/features/sync/syncQueries';
import { sizes, spacing } from '@/theme/metrics';

import { useOpenProfile } from './profileTarget';
import { UserAvatar } from './UserAvatar';
import { cacheUsers } from './userQueries';

/** Aligns a `Button` in `actions` with the circles of `IconButton`s, which are inset. */
export const ROW_BUTTON_STYLE = { marginRight: spacing.xs };

type UserRowProps = Pick<PressableProps, 'onPress' | 'role' | 'aria-checked' | 'disabled'> & {
  user: UserSummary;
  /** Follows the username. */
  detail?: string;
  /** Part of the row, such as a selection mark. */
  trailing?: ReactNode;
  /** Buttons beside the row. A screen reader could not reach them inside it. */
  actions?: ReactNode;
};

/** Without `onPress`, the row opens the user's profile. */
export function UserRow({ user, detail, trailing, actions, ...props }: UserRowProps): ReactNode {
  const isOnline = useIsOnline(user.id);
  const openProfile = useOpenProfile();
  const account = useAccount();

  function showProfile(): void {
    // The sheet needs the cached summary to open offline.
    cacheUsers(account, [user]);
    openProfile(user.id);
  }

  return (
    <View style={styles.row}>
      <Touchable feedback="highlight" onPress={showProfile} style={styles.content} {...props}>
        <UserAvatar user={user} size={sizes.listAvatar} isOnline={isOnline} />
        <View style={styles.text}>
          <Text font="semibold" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            @{user.username}
            {detail !== undefined && ` · ${detail}`}
          </Text>
        </View>
        {trailing}
      </Touchable>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: spacing.md },
});
