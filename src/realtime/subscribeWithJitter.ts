import { randomInt } from 'es-toolkit/math';

import type { ServerEvents } from '@/api/generated';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

import type { RealtimeConnection } from './RealtimeConnection';

/**
 * For events that make many devices refetch. Calls `listener` at a random time within the event's
 * `maxDelayMs`, and only once for the events about one community that arrive until then.
 */
export function subscribeWithJitter<Name extends 'community.update' | 'sync.required'>(
  connection: RealtimeConnection,
  eventName: Name,
  listener: (event: ServerEvents[Name]) => void,
): Unsubscribe {
  const timersByCommunityId = new Map<string | undefined, ReturnType<typeof setTimeout>>();

  function handleEvent(event: ServerEvents[Name]): void {
    const { communityId, maxDelayMs }: Partial<ServerEvents['community.update']> = event;
    if (!maxDelayMs) {
      listener(event);
    } else if (!timersByCommunityId.has(communityId)) {
      const timer = setTimeout(() => {
        timersByCommunityId.delete(communityId);
        listener(event);
      }, randomInt(maxDelayMs));
      timersByCommunityId.set(communityId, timer);
    }
  }

  return combineSubscriptions(connection.subscribe(eventName, handleEvent), () => {
    for (const timer of timersByCommunityId.values()) clearTimeout(timer);
  });
}
