import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Account, useAccount } from '@/account/Account';
import type { Community, CommunitySummary } from '@/api/generated';
import { defineQuery, type QueryDefinition } from '@/lib/defineQuery';
import { refreshQueries, updateQuery } from '@/lib/queryUpdates';

// The server sends no presence events to communities, so online counts are polled.
export const PRESENCE_REFRESH_INTERVAL_MS = 60_000;

/** Starts the key of every query about one community, so that they are dropped together. */
export function getCommunityKey(communityId: string): QueryKey {
  return ['communities', communityId];
}

function getCommunityListQuery({ api }: Account): QueryDefinition<CommunitySummary[]> {
  return defineQuery({
    queryKey: ['communityList'],
    queryFn: async () => (await api.listCommunities()).data.items,
    staleTime: Infinity,
  });
}

export function useCommunityListQuery(): UseQueryResult<CommunitySummary[]> {
  return useQuery(getCommunityListQuery(useAccount()));
}

export function getCommunityQuery(
  { api }: Account,
  communityId: string,
): QueryDefinition<Community> {
  return defineQuery({
    queryKey: [...getCommunityKey(communityId), 'details'],
    queryFn: async () => (await api.getCommunity({ path: { communityId } })).data,
    staleTime: PRESENCE_REFRESH_INTERVAL_MS,
    refetchInterval: PRESENCE_REFRESH_INTERVAL_MS,
  });
}

export function useCommunityQuery(communityId: string): UseQueryResult<Community> {
  return useQuery(getCommunityQuery(useAccount(), communityId));
}

export async function refreshCommunity(account: Account, communityId: string): Promise<void> {
  await Promise.all([
    refreshQueries(account.queryClient, getCommunityListQuery(account).queryKey),
    refreshQueries(account.queryClient, getCommunityKey(communityId)),
  ]);
}

/** Drops the cached copy of a community that the user is no longer in. */
export function discardCommunity(account: Account, communityId: string): void {
  updateQuery(account.queryClient, getCommunityListQuery(account).queryKey, (communities) =>
    communities.filter(({ id }) => id !== communityId),
  );
  void account.queryClient.resetQueries({ queryKey: getCommunityKey(communityId) });
}
