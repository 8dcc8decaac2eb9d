import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Community, Role } from '@/api/generated';
import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { NoAccessScreen } from '@/features/communities/NoAccessScreen';

type ManagedRoleRouteProps = { children: (community: Community, role: Role) => ReactNode };

/** Loads the role of the route's `roleId`, for a member who may manage it. */
export function ManagedRoleRoute({ children }: ManagedRoleRouteProps): ReactNode {
  const { roleId } = useLocalSearchParams<{ roleId: string }>();
  return (
    <CommunityRoute permission="manage_roles">
      {(community) => {
        const role = community.roles.find(({ id }) => id === roleId);
        return role?.isBelowViewer ? children(community, role) : <NoAccessScreen />;
      }}
    </CommunityRoute>
  );
}
