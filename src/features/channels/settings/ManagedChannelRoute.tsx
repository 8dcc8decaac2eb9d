import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Channel, Community } from '@/api/generated';
import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { NoAccessScreen } from '@/features/communities/NoAccessScreen';

type ManagedChannelRouteProps = { children: (community: Community, channel: Channel) => ReactNode };

/** Loads the channel of the route's `channelId`, for a member who may manage it. */
export function ManagedChannelRoute({ children }: ManagedChannelRouteProps): ReactNode {
  const { channelId } = useLocalSearchParams<{ channelId: string }>();
  return (
    <CommunityRoute>
      {(community) => {
        const channel = community.channels.find(({ id }) => id === channelId);
        return channel?.permissions.includes('manage_channels') ? (
          children(community, channel)
        ) : (
          <NoAccessScreen />
        );
      }}
    </CommunityRoute>
  );
}
