import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { Span } from '@/components/Text';
import { useMemberQuery } from '@/features/communities/memberQueries';
import { MentionNameContext } from '@/features/messages/MentionNameContext';
import type { Mention } from '@/features/messages/mentions';
import { getRoleMentionName } from '@/features/roles/roleDetails';
import { ProfileCommunityContext } from '@/features/users/profileTarget';
import { UserName } from '@/features/users/UserName';

import { getChannelHref } from '../channelRoutes';
import { CommunityContext, useChatCommunity } from './CommunityContext';

type CommunityProviderProps = { community: Community; children: ReactNode };

/** Makes the messages inside it show the community's nicknames, roles and channels. */
export function CommunityProvider({ community, children }: CommunityProviderProps): ReactNode {
  return (
    <CommunityContext value={community}>
      <ProfileCommunityContext value={community.id}>
        <MentionNameContext value={renderMentionName}>{children}</MentionNameContext>
      </ProfileCommunityContext>
    </CommunityContext>
  );
}

function renderMentionName({ kind, id }: Mention): ReactNode {
  switch (kind) {
    case 'user':
      return <MemberName userId={id} />;
    case 'role':
      return <RoleName roleId={id} />;
    case 'channel':
      return <ChannelLink channelId={id} />;
  }
}

function MemberName({ userId }: { userId: string }): ReactNode {
  const { data: member } = useMemberQuery(useChatCommunity().id, userId);
  return member?.nickname ?? <UserName userId={userId} />;
}

function RoleName({ roleId }: { roleId: string }): ReactNode {
  const { t } = useTranslation();
  const role = useChatCommunity().roles.find(({ id }) => id === roleId);
  return role ? getRoleMentionName(role) : t('chat.unknownMention.role');
}

function ChannelLink({ channelId }: { channelId: string }): ReactNode {
  const { t } = useTranslation();
  const channel = useChatCommunity().channels.find(({ id }) => id === channelId);
  if (!channel) return t('chat.unknownMention.channel');
  return (
    <Span onPress={() => router.navigate(getChannelHref(channel.communityId, channelId))}>
      {channel.name}
    </Span>
  );
}
