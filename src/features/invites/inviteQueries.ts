import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';

import { useAccount } from '@/account/Account';
import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import type { Community, Invite, InviteLimits, InvitePreview } from '@/api/generated';
import { getCommunityKey, refreshCommunity } from '@/features/communities/communityQueries';
import { openCommunity } from '@/features/communities/communitySelection';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { refreshQueries } from '@/lib/queryUpdates';

type InviteChange = { inviteId?: string; limits: InviteLimits };

function getInviteListKey(communityId: string): QueryKey {
  return [...getCommunityKey(communityId), 'invites'];
}

export function canListInvites({ permissions }: Community): boolean {
  return permissions.some((permission) => ['create_invite', 'kick', 'ban'].includes(permission));
}

export function useInviteListQuery(communityId: string): PagedQuery<Invite> {
  const { api } = useAccount();
  return usePagedQuery(getInviteListKey(communityId), (query) =>
    api.listInvites({ path: { communityId }, query }),
  );
}

export function useInvitePreviewQuery(code: string): UseQueryResult<InvitePreview> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['invitePreviews', code],
    queryFn: async () => (await api.previewInvite({ path: { code } })).data,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

/** Creates an invite, or changes the limits of the one with `inviteId`. */
export function useSaveInviteMutation(
  communityId: string,
): UseMutationResult<Invite, Error, InviteChange> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: async ({ inviteId, limits: body }) => {
      const response = inviteId
        ? await api.updateInvite({ path: { communityId, inviteId }, body })
        : await api.createInvite({ path: { communityId }, body });
      return response.data;
    },
    // Requests that share a scope are sent in order.
    scope: { id: `invites-${communityId}` },
    onSuccess: () => void refreshQueries(queryClient, getInviteListKey(communityId)),
    onError: noop,
  });
}

export function useRevokeInviteMutation({
  communityId,
  id: inviteId,
}: Invite): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.revokeInvite({ path: { communityId, inviteId } }),
    onSettled: () => refreshQueries(queryClient, getInviteListKey(communityId)),
  });
}

/** Joins the invite's community, unless the user is a member, and selects it on Home. */
export function useRedeemInviteMutation(): UseMutationResult<InvitePreview, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (code) => (await account.api.redeemInvite({ path: { code } })).data,
    onSuccess: async ({ communityId }) => {
      await refreshCommunity(account, communityId);
      openCommunity(account, communityId);
    },
    onError: noop,
  });
}
