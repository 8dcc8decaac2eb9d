import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { router } from 'expo-router';

import { useAccount } from '@/account/Account';
import type { CreateRoleRequest, Role, UpdateRoleRequest } from '@/api/generated';
import {
  type CommunityMutation,
  useCommunityMutation,
  useOptimisticCommunityMutation,
} from '@/features/communities/communityMutations';
import { refreshCommunity } from '@/features/communities/communityQueries';
import { refreshMember } from '@/features/communities/memberQueries';

import { moveRole } from './roleDetails';

type RoleMove = { role: Role; position: number };
type RoleAssignment = { userId: string; roleId: string; isAssigned: boolean };

export function useCreateRoleMutation(communityId: string): CommunityMutation<CreateRoleRequest> {
  const { api } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: (body) => api.createRole({ path: { communityId }, body }),
    onError: noop,
  });
}

export function useUpdateRoleMutation({
  communityId,
  id: roleId,
}: Role): CommunityMutation<UpdateRoleRequest> {
  const { api } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: (body) => api.updateRole({ path: { communityId, roleId }, body }),
    onError: noop,
  });
}

export function useMoveRoleMutation(communityId: string): CommunityMutation<RoleMove> {
  const { api } = useAccount();
  return useOptimisticCommunityMutation(
    communityId,
    ({ role, position }) =>
      api.moveRole({ path: { communityId, roleId: role.id }, body: { position } }),
    (community, { role, position }) => ({
      ...community,
      roles: moveRole(community.roles, role, position),
    }),
  );
}

export function useDeleteRoleMutation({ communityId, id: roleId }: Role): CommunityMutation {
  const account = useAccount();
  return useMutation({
    mutationFn: () => account.api.deleteRole({ path: { communityId, roleId } }),
    onSuccess: () => {
      router.dismissTo(`/communities/${communityId}/settings/roles`);
      return refreshCommunity(account, communityId);
    },
  });
}

export function useRoleAssignmentMutation(communityId: string): CommunityMutation<RoleAssignment> {
  const account = useAccount();
  return useMutation({
    mutationFn: ({ userId, roleId, isAssigned }) => {
      const path = { communityId, userId, roleId };
      return isAssigned ? account.api.assignRole({ path }) : account.api.unassignRole({ path });
    },
    onSuccess: (_response, { userId }) => refreshMember(account, communityId, userId),
  });
}
