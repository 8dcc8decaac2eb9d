import type { ReactNode } from 'react';

import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { TransferOwnershipScreen } from '@/features/communities/settings/TransferOwnershipScreen';

export default function TransferOwnershipRoute(): ReactNode {
  return (
    <CommunityRoute>
      {(community) => <TransferOwnershipScreen community={community} />}
    </CommunityRoute>
  );
}
