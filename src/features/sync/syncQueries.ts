import { useQuery } from '@tanstack/react-query';

import { type Account, useAccount } from '@/account/Account';
import { defineQuery, type QueryDefinition } from '@/lib/defineQuery';
import { refreshQueries } from '@/lib/queryUpdates';
import type { Unsubscribe } from '@/lib/subscriptions';

import { mergeSyncStates, type SyncSnapshot } from './syncSnapshot';

const NO_IDS: string[] = [];

export function getSyncQuery({ api, queryClient }: Account): QueryDefinition<SyncSnapshot> {
  return defineQuery({
    queryKey: ['sync'],
    queryFn: async ({ queryKey }) => {
      const { data } = await api.getSyncState();
      return mergeSyncStates(queryClient.getQueryData<SyncSnapshot>(queryKey), data);
    },
    staleTime: Infinity,
  });
}

export function getSyncSnapshot(account: Account): SyncSnapshot | undefined {
  return account.queryClient.getQueryData(getSyncQuery(account).queryKey);
}

export function requestSync(account: Account): void {
  void refreshQueries(account.queryClient, getSyncQuery(account).queryKey);
}

/** Calls `listener` with each sync response, and with the snapshot from the response before. */
export function subscribeToSyncResponses(
  account: Account,
  listener: (snapshot: SyncSnapshot, previous: SyncSnapshot | undefined) => void,
): Unsubscribe {
  let previous = getSyncSnapshot(account);
  return account.queryClient.getQueryCache().subscribe((event) => {
    const isResponse =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (isResponse && event.query.queryKey[0] === 'sync') {
      listener(event.query.state.data, previous);
      previous = event.query.state.data;
    }
  });
}

/** Rerenders only when the selected value changes. Undefined before the first sync. */
export function useSyncSelector<Value>(
  select: (snapshot: SyncSnapshot) => Value,
): Value | undefined {
  // `startSync` does the fetching.
  return useQuery({ ...getSyncQuery(useAccount()), enabled: false, select }).data;
}

export function useOnlineUserIds(): string[] {
  return useSyncSelector((snapshot) => snapshot.onlineUserIds) ?? NO_IDS;
}

export function useIsOnline(userId: string): boolean {
  return useSyncSelector((snapshot) => snapshot.onlineUserIds.includes(userId)) ?? false;
}
