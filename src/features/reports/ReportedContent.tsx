import { PaperclipIcon } from 'phosphor-react-native/src/icons/Paperclip';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { IconLabel } from '@/components/IconLabel';
import { Text } from '@/components/Text';
import { ProfileLink } from '@/features/users/ProfileLink';
import { UserAvatar } from '@/features/users/UserAvatar';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type ReportedContentProps = { user: UserSummary | null | undefined; children: ReactNode };

/** The reported user, above what they wrote. */
export function ReportedContent({ user, children }: ReportedContentProps): ReactNode {
  const styles = useStyles(themedStyles);
  const avatar = <UserAvatar user={user} size={32} />;
  return (
    <View style={styles.frame}>
      {user ? <ProfileLink userId={user.id}>{avatar}</ProfileLink> : avatar}
      <View style={styles.content}>
        <Text variant="footnote" font="semibold" numberOfLines={1}>
          {user?.displayName}
        </Text>
        {children}
      </View>
    </View>
  );
}

export function AttachmentNames({ names }: { names: string[] }): ReactNode {
  return names.map((name, index) => <IconLabel key={index} icon={PaperclipIcon} text={name} />);
}

const themedStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    borderRadius: radius.md,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceBase,
  },
  content: { flex: 1, gap: spacing.xxs },
}));
