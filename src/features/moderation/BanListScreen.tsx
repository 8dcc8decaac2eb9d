import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Ban } from '@/api/generated';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { Text } from '@/components/Text';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { PagedCardList } from '@/features/connection/PagedCardList';
import { ProfileLink } from '@/features/users/ProfileLink';
import { UserAvatar } from '@/features/users/UserAvatar';
import { formatDay } from '@/i18n/formatters';
import { sizes, spacing } from '@/theme/metrics';

import { EntryDetails } from './LogEntry';
import { useBanListQuery, useUnbanMutation } from './moderationQueries';

export function BanListScreen({ communityId }: { communityId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useBanListQuery(communityId);
  return (
    <Screen>
      <ScreenHeader title={t('moderation.bans.title')} />
      <ConnectionBanner />
      <PagedCardList
        query={query}
        getItemKey={(ban) => ban.user.id}
        renderItem={(ban) => <BanItem ban={ban} />}
        emptyState={
          <StateView
            icon={GavelIcon}
            title={t('moderation.bans.emptyTitle')}
            description={t('moderation.bans.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}

function BanItem({ ban }: { ban: Ban }): ReactNode {
  const { t } = useTranslation();
  const unbanMutation = useUnbanMutation({ communityId: ban.communityId, userId: ban.user.id });
  const name = ban.user.displayName;

  async function confirmUnban(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('moderation.bans.unbanTitle', { name }),
      message: t('moderation.bans.unbanMessage'),
      confirmLabel: t('moderation.bans.unban'),
      variant: 'primary',
    });
    if (isConfirmed) unbanMutation.mutate();
  }

  return (
    <>
      <View style={styles.row}>
        <ProfileLink userId={ban.user.id}>
          <UserAvatar user={ban.user} size={sizes.messageAvatar} />
        </ProfileLink>
        <View style={styles.names}>
          <Text font="semibold" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            @{ban.user.username}
          </Text>
        </View>
        <Button
          label={t('moderation.bans.unban')}
          accessibilityLabel={t('moderation.bans.unbanLabel', { name })}
          variant="neutral"
          isCompact
          isLoading={unbanMutation.isPending}
          onPress={confirmUnban}
        />
      </View>
      <EntryDetails
        reason={ban.reason}
        footnote={t('moderation.bans.bannedBy', {
          name: ban.moderator.displayName,
          date: formatDay(ban.createdAt),
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
