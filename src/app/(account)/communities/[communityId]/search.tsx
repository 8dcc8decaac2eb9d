import type { ReactNode } from 'react';

import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { CommunitySearchScreen } from '@/features/search/CommunitySearchScreen';

export default function CommunitySearchRoute(): ReactNode {
  return (
    <CommunityRoute>
      {(community) => <CommunitySearchScreen community={community} />}
    </CommunityRoute>
  );
}
