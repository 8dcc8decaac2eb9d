import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import type { CommunitySummary } from '@/api/generated';
import { Card } from '@/components/Card';
import { SettingsRow } from '@/components/SettingsRow';
import { CommunityAvatar } from '@/features/communities/CommunityAvatar';
import { openCommunity } from '@/features/communities/communitySelection';

export function MutualCommunities({ communities }: { communities: CommunitySummary[] }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const sheets = useBottomSheetModal();
  if (communities.length === 0) return null;

  function showCommunity(communityId: string): void {
    sheets.dismissAll();
    openCommunity(account, communityId);
  }

  return (
    <Card title={t('profile.mutualCommunities')}>
      {communities.map((community) => (
        <SettingsRow
          key={community.id}
          leading={<CommunityAvatar community={community} size={32} />}
          title={community.name}
          onPress={() => showCommunity(community.id)}
        />
      ))}
    </Card>
  );
}
