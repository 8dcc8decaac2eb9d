import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { Span, Text } from '@/components/Text';
import { ProfileLink } from '@/features/users/ProfileLink';
import { UserAvatar } from '@/features/users/UserAvatar';
import { sizes, spacing } from '@/theme/metrics';

type EntryDetailsProps = { reason: string; footnote: string };

type LogEntryProps = EntryDetailsProps & {
  user: UserSummary | null;
  /** Follows the user's name. */
  summary: ReactNode;
  trailing: ReactNode;
};

/** An entry of the audit log. */
export function LogEntry({ user, summary, trailing, ...details }: LogEntryProps): ReactNode {
  const { t } = useTranslation();
  const avatar = <UserAvatar user={user} size={sizes.messageAvatar} />;
  return (
    <View style={styles.row}>
      {user ? <ProfileLink userId={user.id}>{avatar}</ProfileLink> : avatar}
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text style={styles.summary}>
            <Span font="semibold">{user?.displayName ?? t('common.unknownUser')}</Span> {summary}
          </Text>
          {trailing}
        </View>
        <EntryDetails {...details} />
      </View>
    </View>
  );
}

export function EntryDetails({ reason, footnote }: EntryDetailsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.details}>
      {reason !== '' && (
        <Text variant="footnote">{t('moderation.quotedText', { text: reason })}</Text>
      )}
      <Text variant="footnote" color="textMuted">
        {footnote}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  summary: { flex: 1, minWidth: 0, alignSelf: 'center' },
  text: { flex: 1, gap: spacing.xxs },
  details: { gap: spacing.xxs },
});
