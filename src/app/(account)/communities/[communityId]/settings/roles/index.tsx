import type { ReactNode } from 'react';

import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { RoleListScreen } from '@/features/roles/RoleListScreen';

export default function RoleListRoute(): ReactNode {
  return (
    <CommunityRoute permission="manage_roles">
      {(community) => <RoleListScreen community={community} />}
    </CommunityRoute>
  );
}
