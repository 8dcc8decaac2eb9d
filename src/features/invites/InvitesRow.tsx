import { router } from 'expo-router';
import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/SettingsRow';
import { formatNumber } from '@/i18n/formatters';

import { useInviteListQuery } from './inviteQueries';

export function InvitesRow({ communityId }: { communityId: string }): ReactNode {
  const { t } = useTranslation();
  const inviteCount = useInviteListQuery(communityId).data?.totalCount;
  return (
    <SettingsRow
      icon={LinkIcon}
      title={t('invites.title')}
      value={inviteCount ? formatNumber(inviteCount) : undefined}
      onPress={() => router.push(`/communities/${communityId}/settings/invites`)}
    />
  );
}
