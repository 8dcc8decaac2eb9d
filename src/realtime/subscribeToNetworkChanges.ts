import { focusManager, onlineManager } from '@tanstack/react-query';

import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

import type { RealtimeConnection } from './RealtimeConnection';

/** Skips the reconnection backoff when the network or the app returns. */
export function subscribeToNetworkChanges(connection: RealtimeConnection): Unsubscribe {
  return combineSubscriptions(
    onlineManager.subscribe((isOnline) => connection.handleNetworkChange(isOnline)),
    focusManager.subscribe((isFocused) => {
      if (isFocused) connection.handleNetworkChange(true);
    }),
  );
}
