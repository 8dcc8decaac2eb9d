import { focusManager } from '@tanstack/react-query';

import { refreshQueries } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { retainWhile } from '@/realtime/retainWhile';

import type { Account } from './Account';

/** Keeps the account connected while the app is in the foreground, and catches up on connect. */
export function startConnection({ connection, queryClient }: Account): Unsubscribe {
  return combineSubscriptions(
    connection.subscribeToConnect(() => void refreshQueries(queryClient)),
    connection.subscribe('events.missed', () => void refreshQueries(queryClient)),
    retainWhile(connection, focusManager.subscribe, () => focusManager.isFocused()),
  );
}
