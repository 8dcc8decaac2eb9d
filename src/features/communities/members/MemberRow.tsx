import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';

import type { Community, Member } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RoleColoredSpan } from '@/features/roles/RoleColoredSpan';
import { UserAvatar } from '@/features/users/UserAvatar';
import { useIsBefore } from '@/hooks/useDeadline';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { findHighestRole, getMemberName } from './memberDetails';

type MemberRowProps = Pick<PressableProps, 'onPress' | 'role' | 'aria-checked' | 'disabled'> & {
  community: Community;
  member: Member;
  showsUsername?: boolean;
  trailing?: ReactNode;
};

export function MemberRow({
  community,
  member,
  showsUsername = false,
  trailing,
  ...pressableProps
}: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const isTimedOut = useIsBefore(member.timeoutUntil);
  const content = (
    <>
      <UserAvatar
        user={member.user}
        size={showsUsername ? sizes.listAvatar : 36}
        isOnline={member.isOnline}
      />
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <Text
            font="medium"
            color={member.isOnline || showsUsername ? 'textPrimary' : 'textMuted'}
            numberOfLines={1}
            style={styles.name}
          >
            <RoleColoredSpan role={findHighestRole(community.roles, member)}>
              {getMemberName(member)}
            </RoleColoredSpan>
          </Text>
          {member.user.id === community.ownerId && (
            <View role="img" aria-label={t('communities.members.owner')}>
              <Icon icon={CrownIcon} color="warningText" size={16} weight="fill" />
            </View>
          )}
          {isTimedOut && (
            <View style={styles.timeout}>
              <Icon icon={TimerIcon} color="warningText" size={13} />
              <Text variant="caption" font="semibold" color="warningText">
                {t('communities.members.timedOut')}
              </Text>
            </View>
          )}
        </View>
        {showsUsername && (
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            @{member.user.username}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!pressableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable feedback="highlight" style={styles.row} {...pressableProps}>
      {content}
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
  },
  text: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  timeout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.warningTint,
  },
}));
