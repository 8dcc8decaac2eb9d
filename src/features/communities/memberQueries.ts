import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { create, windowedFiniteBatchScheduler } from '@yornaath/batshit';
import { uniqBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import type {
  ListMembersData,
  Member,
  MemberGroup,
  MemberPage,
  UserSummary,
} from '@/api/generated';
import { getCursorPagingOptions } from '@/api/getCursorPagingOptions';
import { defineQuery, type QueryDefinition } from '@/lib/defineQuery';
import { refreshQueries } from '@/lib/queryUpdates';

import { getCommunityKey, PRESENCE_REFRESH_INTERVAL_MS } from './communityQueries';
import { getMemberName } from './members/memberDetails';

export type MemberFilters = { search?: string; roleId?: string; channelId?: string };
export type MemberListData = { members: Member[]; groups: MemberGroup[] };

/** Combines the lookups that one render makes in one community into one request. */
const getMemberBatchers = defineAccountResource(({ api }) =>
  memoize((communityId: string) =>
    create({
      fetcher: async (userIds: string[]) => {
        const query = { ids: userIds.join(',') };
        return (await api.listMembersByIds({ path: { communityId }, query })).data.items;
      },
      resolver: (members, userId) => members.find(({ user }) => user.id === userId) ?? null,
      scheduler: windowedFiniteBatchScheduler({ windowMs: 10, maxBatchSize: 100 }),
    }),
  ),
);

function getMemberQuery(
  account: Account,
  communityId: string,
  userId: string,
): QueryDefinition<Member | null> {
  return defineQuery({
    queryKey: [...getCommunityKey(communityId), 'members', userId],
    queryFn: () => getMemberBatchers(account)(communityId).fetch(userId),
    staleTime: Infinity,
  });
}

/** The data is null if the user is not a member. */
export function useMemberQuery(communityId: string, userId: string): UseQueryResult<Member | null> {
  return useQuery(getMemberQuery(useAccount(), communityId, userId));
}

export function useMemberListQuery(
  communityId: string,
  filters: MemberFilters,
): UseInfiniteQueryResult<MemberListData> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [...getMemberListKey(communityId), filters],
    ...getCursorPagingOptions((cursor) =>
      api.listMembers({ path: { communityId }, query: { ...filters, cursor } }),
    ),
    select: ({ pages }) => ({
      // A member who goes offline between two requests is on both pages.
      members: uniqBy(
        pages.flatMap((page) => page.items),
        (member) => member.user.id,
      ),
      groups: pages.at(-1)?.groups ?? [],
    }),
    placeholderData: keepPreviousData,
    refetchInterval: PRESENCE_REFRESH_INTERVAL_MS,
    ...(filters.search ? TRANSIENT_QUERY_OPTIONS : { meta: { selectStoredData: selectFirstPage } }),
  });
}

/** Returns the first page of matching members, as users under their nicknames. */
export async function searchMembers(
  { api }: Account,
  communityId: string,
  query: ListMembersData['query'],
): Promise<UserSummary[]> {
  const { data } = await api.listMembers({ path: { communityId }, query });
  return data.items.map((member) => ({ ...member.user, displayName: getMemberName(member) }));
}

export async function refreshMember(
  account: Account,
  communityId: string,
  userId: string,
): Promise<void> {
  await Promise.all([
    refreshQueries(account.queryClient, getMemberQuery(account, communityId, userId).queryKey),
    refreshQueries(account.queryClient, getMemberListKey(communityId)),
  ]);
}

function selectFirstPage({
  pages,
  pageParams,
}: InfiniteData<MemberPage>): InfiniteData<MemberPage> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function getMemberListKey(communityId: string): QueryKey {
  return [...getCommunityKey(communityId), 'memberLists'];
}
