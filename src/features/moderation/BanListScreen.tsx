import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ban } from '@/api/generated';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { Span } from '@/components/Text';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { PagedCardList } from '@/features/connection/PagedCardList';
import { formatDay } from '@/i18n/formatters';

import { LogEntry } from './LogEntry';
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
    <LogEntry
      user={ban.user}
      summary={<Span color="textMuted">@{ban.user.username}</Span>}
      reason={ban.reason}
      footnote={t('moderation.bans.bannedBy', {
        name: ban.moderator.displayName,
        date: formatDay(ban.createdAt),
      })}
      trailing={
        <Button
          label={t('moderation.bans.unban')}
          accessibilityLabel={t('moderation.bans.unbanLabel', { name })}
          variant="neutral"
          isCompact
          isLoading={unbanMutation.isPending}
          onPress={confirmUnban}
        />
      }
    />
  );
}
