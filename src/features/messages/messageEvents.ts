import { hashKey } from '@tanstack/react-query';

import type { Account } from '@/account/Account';
import type { Message } from '@/api/generated';
import { countScopeChange, type ScopeChange } from '@/features/sync/scopeStateUpdates';
import { subscribeToSyncResponses } from '@/features/sync/syncQueries';
import type { SyncSnapshot } from '@/features/sync/syncSnapshot';
import { refreshQueries, updateQuery } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

import {
  CACHED_MESSAGE_COUNT,
  getCachedWindow,
  getMessageWindowQuery,
  MAX_WINDOW_SIZE,
  WINDOW_NAMES,
} from './messageQueries';
import { applyScopeChange, keepNewest } from './messageWindow';

/** Calls `listener` with each new, changed or deleted message. */
export function subscribeToMessages(
  { connection }: Account,
  listener: (message: Message) => void,
): Unsubscribe {
  return combineSubscriptions(
    connection.subscribe('message.new', ({ message }) => listener(message)),
    connection.subscribe('message.update', ({ message }) => listener(message)),
    connection.subscribe('message.delete', ({ message }) => listener(message)),
  );
}

export function subscribeToMessageEvents(account: Account): Unsubscribe {
  return combineSubscriptions(
    subscribeToMessages(account, (message) => receiveMessage(account, message)),
    account.connection.subscribe('scope.revision', (event) =>
      receiveScopeChange(account, { ...event, message: null }),
    ),
    subscribeToSyncResponses(account, (snapshot) => refreshCachedScopes(account, snapshot)),
  );
}

/** Caches a message from an event, an ack or a response. Receiving it again has no effect. */
export function receiveMessage(account: Account, message: Message): void {
  receiveScopeChange(account, { scopeId: message.scopeId, revision: message.revision, message });
}

function receiveScopeChange(account: Account, change: ScopeChange): void {
  for (const windowName of WINDOW_NAMES) {
    const { queryKey } = getMessageWindowQuery(account, change.scopeId, windowName);
    const isShown = account.queryClient.getQueryCache().get(hashKey(queryKey))?.isActive();
    // Twice the paging limit, so that new messages do not drop what the user is reading.
    const maxMessageCount = isShown ? 2 * MAX_WINDOW_SIZE : CACHED_MESSAGE_COUNT;
    updateQuery(account.queryClient, queryKey, (window) =>
      keepNewest(applyScopeChange(window, change), maxMessageCount),
    );
  }
  refreshOutdatedWindows(account, change.scopeId, change.revision);
  countScopeChange(account, change);
}

function refreshCachedScopes(account: Account, snapshot: SyncSnapshot): void {
  const queries = account.queryClient.getQueryCache().findAll({ queryKey: ['scopes'] });
  for (const scopeId of new Set(queries.map(({ queryKey }) => String(queryKey[1])))) {
    refreshOutdatedWindows(account, scopeId, snapshot.scopes[scopeId]?.revision ?? 0);
  }
}

function refreshOutdatedWindows(account: Account, scopeId: string, revision: number): void {
  for (const windowName of WINDOW_NAMES) {
    const window = getCachedWindow(account, scopeId, windowName);
    if (window && window.revision < revision) {
      const { queryKey } = getMessageWindowQuery(account, scopeId, windowName);
      void refreshQueries(account.queryClient, queryKey);
    }
  }
}
