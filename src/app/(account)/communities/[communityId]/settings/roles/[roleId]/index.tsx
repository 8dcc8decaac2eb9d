import type { ReactNode } from 'react';

import { EditRoleScreen } from '@/features/roles/EditRoleScreen';
import { ManagedRoleRoute } from '@/features/roles/ManagedRoleRoute';

export default function EditRoleRoute(): ReactNode {
  return (
    <ManagedRoleRoute>
      {(community, role) => <EditRoleScreen community={community} role={role} />}
    </ManagedRoleRoute>
  );
}
