import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Channel, Community } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SideDrawer } from '@/components/SideDrawer';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ChannelCallButtons } from '@/features/calls/ChannelCallButtons';
import { ChatFallbackScreen } from '@/features/chat/ChatFallbackScreen';
import { ChatView } from '@/features/chat/ChatView';
import { ChatSkeleton } from '@/features/chat/list/ChatSkeleton';
import { useCommunityQuery } from '@/features/communities/communityQueries';
import {
  useLeaveWhenAccessLost,
  useLeaveWhenNotFound,
} from '@/features/connection/useLeaveWhenNotFound';
import { useDisclosure } from '@/hooks/useDisclosure';
import { sizes } from '@/theme/metrics';

import { ChannelDrawer } from './ChannelDrawer';
import { ChannelTitle } from './ChannelTitle';
import { CommunityProvider } from './CommunityProvider';
import { useChannelChatScope } from './useChannelChatScope';

type ChannelScreenProps = {
  communityId: string;
  channelId: string;
  targetSequenceNumber: number | null;
};

export function ChannelScreen({
  communityId,
  channelId,
  targetSequenceNumber,
}: ChannelScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useCommunityQuery(communityId);
  const community = query.data;
  const channel = community?.channels.find(({ id, kind }) => id === channelId && kind === 'text');
  useLeaveWhenNotFound(query.error, t('communities.noLongerMember'));
  // A cached community may predate the channel, so only a finished fetch shows that it is gone.
  useLeaveWhenAccessLost(
    !channel && query.isSuccess && !query.isFetching,
    t('channels.noLongerAvailable'),
  );

  if (!community || !channel) {
    return <ChatFallbackScreen query={query} skeleton={<ChatSkeleton />} />;
  }
  return (
    <CommunityProvider community={community}>
      <ChannelChat
        community={community}
        channel={channel}
        targetSequenceNumber={targetSequenceNumber}
      />
    </CommunityProvider>
  );
}

type ChannelChatProps = {
  community: Community;
  channel: Channel;
  targetSequenceNumber: number | null;
};

function ChannelChat({ community, channel, targetSequenceNumber }: ChannelChatProps): ReactNode {
  const { t } = useTranslation();
  const drawer = useDisclosure();
  const scope = useChannelChatScope(community, channel);
  return (
    <SideDrawer
      disclosure={drawer}
      content={<ChannelDrawer community={community} channel={channel} />}
    >
      <Screen>
        <ScreenHeader
          title={
            <Touchable onPress={drawer.open} style={styles.heading}>
              <ChannelTitle channel={channel} />
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {channel.isPrivate
                  ? t('channels.private')
                  : t('communities.onlineCount', { count: community.onlineCount })}
              </Text>
            </Touchable>
          }
          actions={
            <>
              <ChannelCallButtons community={community} />
              <IconButton
                icon={UsersIcon}
                label={t('communities.members.title')}
                onPress={drawer.open}
              />
            </>
          }
        />
        <ChatView scope={scope} targetSequenceNumber={targetSequenceNumber} />
      </Screen>
    </SideDrawer>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
