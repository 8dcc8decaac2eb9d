import { isEqual } from 'es-toolkit/predicate';

import type { Account } from '@/account/Account';
import type { Conversation, Message } from '@/api/generated';
import { subscribeToMessages } from '@/features/messages/messageEvents';
import { subscribeToMissedDeletions } from '@/features/messages/missedDeletions';
import {
  getSyncSnapshot,
  requestSync,
  subscribeToSyncResponses,
} from '@/features/sync/syncQueries';
import type { SyncSnapshot } from '@/features/sync/syncSnapshot';
import { refreshQueries, updateQuery } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

import {
  getCachedConversations,
  getConversationListQuery,
  getConversationQuery,
} from './conversationQueries';

export function subscribeToConversationEvents(account: Account): Unsubscribe {
  return combineSubscriptions(
    subscribeToMessages(account, (message) => updateLastMessage(account, message)),
    subscribeToMissedDeletions(account, (tombstone) => updateLastMessage(account, tombstone)),
    account.connection.subscribe('conversation.update', ({ conversationId }) => {
      refreshConversationList(account);
      const { queryKey } = getConversationQuery(account, conversationId);
      void refreshQueries(account.queryClient, queryKey);
      requestSync(account);
    }),
    subscribeToSyncResponses(account, (snapshot, previous) => {
      // Any of the changes since the previous response may have been a lost event.
      if (previous && !isEqual(listRevisions(snapshot), listRevisions(previous))) {
        refreshConversationList(account);
      }
    }),
  );
}

function listRevisions(snapshot: SyncSnapshot): [scopeId: string, revision: number][] {
  return Object.values(snapshot.scopes)
    .filter(({ communityId }) => communityId === null)
    .map(({ scopeId, revision }) => [scopeId, revision]);
}

function refreshConversationList(account: Account): void {
  void refreshQueries(account.queryClient, getConversationListQuery(account).queryKey);
}

function updateLastMessage(account: Account, message: Message): void {
  const isInChannel = Boolean(getSyncSnapshot(account)?.scopes[message.scopeId]?.communityId);
  if (isInChannel) return;
  if (!getCachedConversations(account).some(({ id }) => id === message.scopeId)) {
    return refreshConversationList(account);
  }
  updateQuery(account.queryClient, getConversationListQuery(account).queryKey, (conversations) =>
    conversations
      .map((conversation) =>
        conversation.id === message.scopeId && replacesLastMessage(conversation, message)
          ? { ...conversation, lastMessage: message, lastMessageAt: message.createdAt }
          : conversation,
      )
      .sort((a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt)),
  );
}

function replacesLastMessage({ lastMessage }: Conversation, message: Message): boolean {
  if (lastMessage?.id === message.id) return message.revision > lastMessage.revision;
  return message.sequenceNumber > (lastMessage?.sequenceNumber ?? 0);
}
