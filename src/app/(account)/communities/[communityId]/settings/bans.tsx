import type { ReactNode } from 'react';

import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { BanListScreen } from '@/features/moderation/BanListScreen';

export default function BanListRoute(): ReactNode {
  return (
    <CommunityRoute permission="ban">
      {(community) => <BanListScreen communityId={community.id} />}
    </CommunityRoute>
  );
}
