import type { ReactNode } from 'react';

import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { CommunitySettingsScreen } from '@/features/communities/settings/CommunitySettingsScreen';

export default function CommunitySettingsRoute(): ReactNode {
  return (
    <CommunityRoute>
      {(community) => <CommunitySettingsScreen community={community} />}
    </CommunityRoute>
  );
}
