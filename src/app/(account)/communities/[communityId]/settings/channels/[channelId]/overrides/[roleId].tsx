import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ManagedChannelRoute } from '@/features/channels/settings/ManagedChannelRoute';
import { OverrideEditorScreen } from '@/features/channels/settings/OverrideEditorScreen';
import { NoAccessScreen } from '@/features/communities/NoAccessScreen';

export default function OverrideEditorRoute(): ReactNode {
  const { roleId } = useLocalSearchParams<{ roleId: string }>();
  return (
    <ManagedChannelRoute>
      {(community, channel) => {
        const role = community.roles.find(({ id }) => id === roleId);
        return role?.isBelowViewer ? (
          <OverrideEditorScreen channel={channel} role={role} />
        ) : (
          <NoAccessScreen />
        );
      }}
    </ManagedChannelRoute>
  );
}
