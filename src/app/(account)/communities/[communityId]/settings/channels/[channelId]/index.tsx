import type { ReactNode } from 'react';

import { EditChannelScreen } from '@/features/channels/settings/EditChannelScreen';
import { ManagedChannelRoute } from '@/features/channels/settings/ManagedChannelRoute';

export default function EditChannelRoute(): ReactNode {
  return (
    <ManagedChannelRoute>
      {(community, channel) => <EditChannelScreen community={community} channel={channel} />}
    </ManagedChannelRoute>
  );
}
