import type { ReactNode } from 'react';

import { ChannelManagementScreen } from '@/features/channels/settings/ChannelManagementScreen';
import { CommunityRoute } from '@/features/communities/CommunityRoute';

export default function ChannelManagementRoute(): ReactNode {
  return (
    <CommunityRoute permission="manage_channels">
      {(community) => <ChannelManagementScreen community={community} />}
    </CommunityRoute>
  );
}
