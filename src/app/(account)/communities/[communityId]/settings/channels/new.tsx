import type { ReactNode } from 'react';

import { NewChannelScreen } from '@/features/channels/settings/NewChannelScreen';
import { CommunityRoute } from '@/features/communities/CommunityRoute';

export default function NewChannelRoute(): ReactNode {
  return (
    <CommunityRoute permission="manage_channels">
      {(community) => <NewChannelScreen community={community} />}
    </CommunityRoute>
  );
}
