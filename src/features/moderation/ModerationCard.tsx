import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { Card } from '@/components/Card';
import { SettingsRow } from '@/components/SettingsRow';
import { ReportsRow } from '@/features/reports/ReportsRow';
import { formatNumber } from '@/i18n/formatters';

import { isModerator, useBanListQuery } from './moderationQueries';

/** The moderation rows of Community settings. Renders nothing for other members. */
export function ModerationCard({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  if (!isModerator(community)) return null;
  return (
    <Card title={t('moderation.title')}>
      <ReportsRow communityId={community.id} />
      {community.permissions.includes('ban') && <BansRow communityId={community.id} />}
      <SettingsRow
        icon={ClockCounterClockwiseIcon}
        title={t('moderation.auditLog.title')}
        onPress={() => router.push(`/communities/${community.id}/settings/audit-log`)}
      />
    </Card>
  );
}

function BansRow({ communityId }: { communityId: string }): ReactNode {
  const { t } = useTranslation();
  const banCount = useBanListQuery(communityId).data?.totalCount;
  return (
    <SettingsRow
      icon={GavelIcon}
      title={t('moderation.bans.title')}
      value={banCount ? formatNumber(banCount) : undefined}
      onPress={() => router.push(`/communities/${communityId}/settings/bans`)}
    />
  );
}
