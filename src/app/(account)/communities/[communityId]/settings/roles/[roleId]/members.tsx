import type { ReactNode } from 'react';

import { ManagedRoleRoute } from '@/features/roles/ManagedRoleRoute';
import { RoleMembersScreen } from '@/features/roles/RoleMembersScreen';

export default function RoleMembersRoute(): ReactNode {
  return (
    <ManagedRoleRoute>
      {(community, role) => <RoleMembersScreen community={community} role={role} />}
    </ManagedRoleRoute>
  );
}
