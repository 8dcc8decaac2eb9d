import type { ReactNode } from 'react';

import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { NewRoleScreen } from '@/features/roles/NewRoleScreen';

export default function NewRoleRoute(): ReactNode {
  return (
    <CommunityRoute permission="manage_roles">
      {(community) => <NewRoleScreen community={community} />}
    </CommunityRoute>
  );
}
