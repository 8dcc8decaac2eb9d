import type { Account } from '@/account/Account';
import { startQueryPersistence } from '@/account/queryPersistence';
import { startConnection } from '@/account/startConnection';
import { startCalls } from '@/features/calls/activeCall';
import { subscribeToCommunityEvents } from '@/features/communities/communityEvents';
import { subscribeToConversationEvents } from '@/features/conversations/conversationEvents';
import { subscribeToFriendEvents } from '@/features/friends/friendQueries';
import { getMessageChangeQueue } from '@/features/messages/messageChanges';
import { subscribeToMessageEvents } from '@/features/messages/messageEvents';
import { getOutbox } from '@/features/messages/outbox';
import { subscribeToTypingEvents } from '@/features/messages/typing';
import { getReadMarkQueue } from '@/features/sync/readState';
import { startSync } from '@/features/sync/startSync';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

/** Starts everything that runs for the active account outside React. */
export function startAccount(account: Account): Unsubscribe {
  return combineSubscriptions(
    startQueryPersistence(account),
    startSync(account),
    startCalls(account),

    subscribeToCommunityEvents(account),
    subscribeToConversationEvents(account),
    subscribeToFriendEvents(account),
    subscribeToMessageEvents(account),
    subscribeToTypingEvents(account),

    getOutbox(account).start(),
    getMessageChangeQueue(account).start(),
    getReadMarkQueue(account).start(),

    startConnection(account),
  );
}
