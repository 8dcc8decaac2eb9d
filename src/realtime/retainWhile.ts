import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

import type { RealtimeConnection } from './RealtimeConnection';

/** Retains `connection` while `isRequired` holds. `subscribe` reports when it may have changed. */
export function retainWhile(
  connection: RealtimeConnection,
  subscribe: (listener: () => void) => Unsubscribe,
  isRequired: () => boolean,
): Unsubscribe {
  let releaseConnection: Unsubscribe | null = null;

  function updateRetention(shouldRetain: boolean): void {
    if (shouldRetain) {
      releaseConnection ??= connection.retain();
    } else {
      releaseConnection?.();
      releaseConnection = null;
    }
  }

  updateRetention(isRequired());
  return combineSubscriptions(
    subscribe(() => updateRetention(isRequired())),
    () => updateRetention(false),
  );
}
