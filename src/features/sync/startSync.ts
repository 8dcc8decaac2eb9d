import { focusManager, QueryObserver } from '@tanstack/react-query';
import { union, without } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';

import type { Account } from '@/account/Account';
import type { PresenceEvent } from '@/api/generated';
import { refreshQueries, updateQuery } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { subscribeWithJitter } from '@/realtime/subscribeWithJitter';

import { receiveScopeState } from './scopeStateUpdates';
import { getSyncQuery, requestSync, subscribeToSyncResponses } from './syncQueries';
import type { SyncSnapshot } from './syncSnapshot';

// Repairs an event that the server committed but could not emit.
const SYNC_INTERVAL_MS = 30_000;

/** Keeps the sync snapshot current, and discards the cached data that it shows to be invalid. */
export function startSync(account: Account): Unsubscribe {
  const { connection, queryClient } = account;
  // `refetchInterval` restarts whenever the data changes, so events could postpone it forever.
  const timer = setInterval(() => {
    if (connection.isConnected && focusManager.isFocused()) requestSync(account);
  }, SYNC_INTERVAL_MS);
  return combineSubscriptions(
    () => clearInterval(timer),
    subscribeToSyncResponses(account, (snapshot, previous) =>
      discardInvalidQueries(account, snapshot, previous),
    ),
    new QueryObserver(queryClient, getSyncQuery(account)).subscribe(noop),
    subscribeWithJitter(connection, 'sync.required', () => requestSync(account)),
    connection.subscribe('scope.read', ({ state }) => receiveScopeState(account, state)),
    connection.subscribe('presence', (event) => applyPresence(account, event)),
  );
}

/** Every query about one scope has a key that starts with `['scopes', scopeId]`. */
function discardInvalidQueries(
  { queryClient }: Account,
  snapshot: SyncSnapshot,
  previous: SyncSnapshot | undefined,
): void {
  if (!previous) return;
  for (const scopeId of Object.keys(previous.scopes)) {
    if (!snapshot.scopes[scopeId]) void queryClient.resetQueries({ queryKey: ['scopes', scopeId] });
  }
  if (snapshot.cacheVersion !== previous.cacheVersion) {
    void queryClient.resetQueries({ queryKey: ['scopes'] });
    void refreshQueries(queryClient);
  }
}

function applyPresence(account: Account, { userId, isOnline }: PresenceEvent): void {
  updateQuery(account.queryClient, getSyncQuery(account).queryKey, (snapshot) => ({
    ...snapshot,
    onlineUserIds: isOnline
      ? union(snapshot.onlineUserIds, [userId])
      : without(snapshot.onlineUserIds, userId),
  }));
}
