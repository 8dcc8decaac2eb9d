import { router } from 'expo-router';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import type { Community } from '@/api/generated';
import { Card } from '@/components/Card';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsRow } from '@/components/SettingsRow';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { ModerationCard } from '@/features/moderation/ModerationCard';
import { CommunityNotificationsRow } from '@/features/notifications/mutes/CommunityNotificationsRow';

import { CommunityOverview } from './CommunityOverview';
import { DeleteCommunityRow } from './DeleteCommunityRow';
import { LeaveCommunityRow } from './LeaveCommunityRow';
import { NicknameRow } from './NicknameRow';
import { SetUpCard } from './SetUpCard';

export function CommunitySettingsScreen({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const isOwner = community.ownerId === useAccount().userId;
  return (
    <Screen>
      <ScreenHeader title={t('communities.settings.title')} />
      <ConnectionBanner />
      <ScreenScrollView>
        <CommunityOverview community={community} isOwner={isOwner} />
        <SetUpCard community={community} />
        <ModerationCard community={community} />
        <Card title={t('communities.settings.membership')}>
          <NicknameRow community={community} />
          <CommunityNotificationsRow community={community} />
          {!isOwner && <LeaveCommunityRow community={community} />}
          {isOwner && (
            <SettingsRow
              icon={CrownIcon}
              title={t('communities.transfer.action')}
              description={t('communities.transfer.ownerHint')}
              onPress={() => router.push(`/communities/${community.id}/settings/transfer`)}
            />
          )}
          {isOwner && <DeleteCommunityRow community={community} />}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
