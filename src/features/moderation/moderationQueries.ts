import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';

import { type Account, useAccount } from '@/account/Account';
import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import type { AuditEntry, Ban, Community, MemberMessage, Permission } from '@/api/generated';
import {
  type CommunityMutation,
  useCommunityMutation,
} from '@/features/communities/communityMutations';
import { getCommunityKey } from '@/features/communities/communityQueries';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { refreshQueries } from '@/lib/queryUpdates';
import type { Unsubscribe } from '@/lib/subscriptions';

export type Sanction = 'timeout' | 'kick' | 'ban';
export type SanctionOptions = { reason: string; timeoutMinutes: number; purgeHours: number };
export type MemberPath = { communityId: string; userId: string };

export const SANCTIONS: Sanction[] = ['timeout', 'kick', 'ban'];

const MODERATOR_PERMISSIONS: Permission[] = ['manage_messages', ...SANCTIONS];

export function isModerator({ permissions }: Community): boolean {
  return MODERATOR_PERMISSIONS.some((permission) => permissions.includes(permission));
}

function getModerationKey(communityId: string): QueryKey {
  return [...getCommunityKey(communityId), 'moderation'];
}

export function subscribeToModerationEvents({ connection, queryClient }: Account): Unsubscribe {
  return connection.subscribe('member.update', ({ communityId }) => {
    void refreshQueries(queryClient, getModerationKey(communityId));
  });
}

export function useBanListQuery(communityId: string): PagedQuery<Ban> {
  const { api } = useAccount();
  return usePagedQuery([...getModerationKey(communityId), 'bans'], (query) =>
    api.listBans({ path: { communityId }, query }),
  );
}

export function useAuditLogQuery(communityId: string): PagedQuery<AuditEntry> {
  const { api } = useAccount();
  return usePagedQuery([...getModerationKey(communityId), 'auditLog'], (query) =>
    api.listAuditEntries({ path: { communityId }, query }),
  );
}

export function useMemberMessagesQuery(path: MemberPath): UseQueryResult<MemberMessage[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...getCommunityKey(path.communityId), 'memberMessages', path.userId],
    queryFn: async () => (await api.listMemberMessages({ path })).data.items,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function useSanctionMutation(
  path: MemberPath,
  sanction: Sanction,
): CommunityMutation<SanctionOptions> {
  const { api } = useAccount();
  return useCommunityMutation(path.communityId, {
    mutationFn: ({ reason, timeoutMinutes, purgeHours }: SanctionOptions) => {
      switch (sanction) {
        case 'timeout':
          return api.timeOutMember({ path, body: { reason, timeoutMinutes } });
        case 'kick':
          return api.kickMember({ path, body: { reason } });
        case 'ban':
          return api.banUser({ path, body: { reason, purgeHours } });
      }
    },
    onError: noop,
  });
}

export function useRemoveTimeoutMutation(path: MemberPath): CommunityMutation {
  const { api } = useAccount();
  return useCommunityMutation(path.communityId, { mutationFn: () => api.removeTimeout({ path }) });
}

export function useUnbanMutation(path: MemberPath): CommunityMutation {
  const { api } = useAccount();
  return useCommunityMutation(path.communityId, { mutationFn: () => api.unbanUser({ path }) });
}

export function useDeleteMemberMessageMutation(communityId: string): CommunityMutation<string> {
  const { api } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: (messageId) => api.deleteMemberMessage({ path: { communityId, messageId } }),
  });
}
