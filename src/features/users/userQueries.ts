import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create, keyResolver, windowedFiniteBatchScheduler } from '@yornaath/batshit';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import type { CurrentUser, UserSummary } from '@/api/generated';
import { defineQuery, type QueryDefinition } from '@/lib/defineQuery';

/** Combines the lookups that one render makes into one request. */
const getUserBatcher = defineAccountResource(({ api }) =>
  create({
    fetcher: async (userIds: string[]) =>
      (await api.listUsers({ query: { ids: userIds.join(',') } })).data.items,
    resolver: keyResolver('id'),
    scheduler: windowedFiniteBatchScheduler({ windowMs: 10, maxBatchSize: 100 }),
  }),
);

export function getCurrentUserQuery({ api }: Account): QueryDefinition<CurrentUser> {
  return defineQuery({
    queryKey: ['currentUser'],
    queryFn: async () => (await api.getCurrentUser()).data,
    staleTime: Infinity,
  });
}

export function useCurrentUserQuery(): UseQueryResult<CurrentUser> {
  return useQuery(getCurrentUserQuery(useAccount()));
}

export function cacheCurrentUser(account: Account, user: CurrentUser): void {
  account.queryClient.setQueryData(getCurrentUserQuery(account).queryKey, user);
}

export function getUserQuery(
  account: Account,
  userId: string,
): QueryDefinition<UserSummary | null> {
  return defineQuery<UserSummary | null>({
    queryKey: ['users', userId],
    queryFn: () => getUserBatcher(account).fetch(userId),
    staleTime: Infinity,
  });
}

/** Returns undefined while loading, and null if no user has `userId`. */
export function useUser(userId: string): UserSummary | null | undefined {
  return useQuery(getUserQuery(useAccount(), userId)).data;
}

/** Caches users that came with another response, so that `useUser` needs no request. */
export function cacheUsers(account: Account, users: UserSummary[]): void {
  for (const user of users) {
    account.queryClient.setQueryData(getUserQuery(account, user.id).queryKey, user);
  }
}
