import { focusManager, onlineManager } from '@tanstack/react-query';

import { refreshQueries } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { retainWhile } from '@/realtime/retainWhile';

import type { Account } from './Account';

/** Keeps the account connected while the app is in the foreground, and catches up on connect. */
export function startConnection({ connection, queryClient }: Account): Unsubscribe {
  return combineSubscriptions(
    connection.subscribeToConnect(() => void refreshQueries(queryClient)),
    retainWhile(connection, focusManager.subscribe, () => focusManager.isFocused()),
  );
}

/** Skips the reconnection backoff when the network or the app returns. */
export function subscribeToNetworkChanges({ connection }: Account): Unsubscribe {
  return combineSubscriptions(
    onlineManager.subscribe((isOnline) => connection.handleNetworkChange(isOnline)),
    focusManager.subscribe((isFocused) => {
      if (isFocused) connection.handleNetworkChange(true);
    }),
  );
}
