import { router } from 'expo-router';
import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { ShieldStarIcon } from 'phosphor-react-native/src/icons/ShieldStar';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { Card } from '@/components/Card';
import { SettingsRow } from '@/components/SettingsRow';
import { canListInvites } from '@/features/invites/inviteQueries';
import { InvitesRow } from '@/features/invites/InvitesRow';
import { formatNumber } from '@/i18n/formatters';

export function SetUpCard({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const { id, permissions } = community;
  const canSetUp = permissions.includes('manage_channels') || permissions.includes('manage_roles');
  return (
    <Card title={t(canSetUp ? 'communities.settings.setUp' : 'communities.settings.people')}>
      {permissions.includes('manage_channels') && (
        <SettingsRow
          icon={HashIcon}
          title={t('channels.title')}
          value={formatNumber(community.channels.length)}
          onPress={() => router.push(`/communities/${id}/settings/channels`)}
        />
      )}
      {permissions.includes('manage_roles') && (
        <SettingsRow
          icon={ShieldStarIcon}
          title={t('roles.title')}
          value={formatNumber(community.roles.length)}
          onPress={() => router.push(`/communities/${id}/settings/roles`)}
        />
      )}
      <SettingsRow
        icon={UsersIcon}
        title={t('communities.members.title')}
        value={formatNumber(community.memberCount)}
        onPress={() => router.push(`/communities/${id}/settings/members`)}
      />
      {canListInvites(community) && <InvitesRow communityId={id} />}
    </Card>
  );
}
