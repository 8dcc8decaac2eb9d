import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { type Account, useAccount } from '@/account/Account';
import type { ActivityItem, ActivityKind } from '@/api/generated';
import { getCursorPagingOptions } from '@/api/getCursorPagingOptions';
import {
  flattenResults,
  subscribeToResultChanges,
} from '@/features/message-results/messageResults';
import { subscribeToMessages } from '@/features/messages/messageEvents';
import { getSyncSnapshot } from '@/features/sync/syncQueries';
import { mentionsUser } from '@/features/sync/syncSnapshot';
import { refreshQueries } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

const ACTIVITY_KEY = ['activity'];

export type ActivityFilter = ActivityKind | 'all';

export function useActivityQuery(filter: ActivityFilter): UseInfiniteQueryResult<ActivityItem[]> {
  const { api } = useAccount();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: [...ACTIVITY_KEY, filter],
    ...getCursorPagingOptions((cursor) =>
      api.listActivity({ query: { kind: filter === 'all' ? null : filter, cursor } }),
    ),
    select: flattenResults<ActivityItem>,
    // The tab stays mounted. Without this, a mention of @everyone would make every member fetch.
    enabled: isFocused,
  });
}

export function subscribeToActivityEvents(account: Account): Unsubscribe {
  return combineSubscriptions(
    subscribeToResultChanges(account, ACTIVITY_KEY),
    subscribeToMessages(account, (message) => {
      const snapshot = getSyncSnapshot(account);
      if (snapshot && mentionsUser(message, snapshot)) {
        void refreshQueries(account.queryClient, ACTIVITY_KEY);
      }
    }),
  );
}
