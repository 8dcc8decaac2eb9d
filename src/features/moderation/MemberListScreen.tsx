import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberRow } from '@/features/communities/members/MemberRow';
import { SearchableMemberList } from '@/features/communities/members/SearchableMemberList';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { InviteButton } from '@/features/invites/InviteButton';
import { useOpenProfile } from '@/features/users/profileTarget';

import { isModerator } from './moderationQueries';

export function MemberListScreen({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const canManageMembers = isModerator(community) || community.permissions.includes('manage_roles');

  function openMember(userId: string): void {
    if (canManageMembers) {
      router.push(`/communities/${community.id}/settings/members/${userId}`);
    } else {
      openProfile(userId, community.id);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('communities.members.title')}
        actions={<InviteButton community={community} isHeaderAction />}
      />
      <ConnectionBanner />
      <SearchableMemberList
        community={community}
        renderRow={(props) => (
          <MemberRow
            {...props}
            trailing={<Icon icon={CaretRightIcon} color="textMuted" size={16} />}
            onPress={() => openMember(props.member.user.id)}
          />
        )}
      />
    </Screen>
  );
}
