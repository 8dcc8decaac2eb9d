import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { orderBy, unionBy } from 'es-toolkit/array';

import { type Account, useAccount } from '@/account/Account';
import type { Message } from '@/api/generated';
import type { MessageResult } from '@/features/message-results/messageResults';
import { applyMessageChanges, usePendingMessageChanges } from '@/features/messages/messageChanges';
import { subscribeToMessages } from '@/features/messages/messageEvents';
import { getCachedWindow, WINDOW_NAMES } from '@/features/messages/messageQueries';
import { subscribeToMissedDeletions } from '@/features/messages/missedDeletions';
import { defineQuery, type QueryDefinition } from '@/lib/defineQuery';
import { refreshQueries, updateQuery } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { subscribeWithJitter } from '@/realtime/subscribeWithJitter';

export function getPinsQuery({ api }: Account, scopeId: string): QueryDefinition<Message[]> {
  return defineQuery({
    queryKey: ['scopes', scopeId, 'pins'],
    queryFn: async () => (await api.listPins({ path: { scopeId } })).data.items,
  });
}

/** Lists a scope's pins, with the user's unconfirmed message changes applied. */
export function usePinsQuery(scopeId: string): UseQueryResult<MessageResult[]> {
  const account = useAccount();
  const changes = usePendingMessageChanges();

  function selectResults(pins: Message[]): MessageResult[] {
    // A message whose pin is still queued is only in the chat's cache.
    const changedMessages = listCachedMessages(account, scopeId).filter(({ id }) =>
      changes.some(({ messageId }) => messageId === id),
    );
    const messages = unionBy(pins, changedMessages, ({ id }) => id).map((message) =>
      applyMessageChanges(message, changes, account.userId),
    );
    return sortPinned(messages).map((message) => ({ message }));
  }

  return useQuery({ ...getPinsQuery(account, scopeId), select: selectResults });
}

export function subscribeToPinEvents(account: Account): Unsubscribe {
  return combineSubscriptions(
    subscribeToMessages(account, (message) => updatePins(account, message)),
    subscribeToMissedDeletions(account, (tombstone) => updatePins(account, tombstone)),
    // A bulk deletion sends no event for each message.
    subscribeWithJitter(account.connection, 'sync.required', () => refreshAllPins(account)),
  );
}

function listCachedMessages(account: Account, scopeId: string): Message[] {
  return WINDOW_NAMES.flatMap((name) => getCachedWindow(account, scopeId, name)?.messages ?? []);
}

function updatePins(account: Account, message: Message): void {
  const { queryKey } = getPinsQuery(account, message.scopeId);
  const cached = account.queryClient.getQueryData(queryKey)?.find(({ id }) => id === message.id);
  const changesPins = cached ? message.revision > cached.revision : message.pinnedAt !== null;
  if (!changesPins) return;
  updateQuery(account.queryClient, queryKey, (pins) =>
    sortPinned([message, ...pins.filter(({ id }) => id !== message.id)]),
  );
}

function refreshAllPins({ queryClient }: Account): void {
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: ['scopes'] })) {
    if (queryKey[2] === 'pins') void refreshQueries(queryClient, queryKey);
  }
}

/** Returns those of `messages` that are pinned, most recently pinned first. */
function sortPinned(messages: Message[]): Message[] {
  const pins = messages.filter(({ pinnedAt }) => pinnedAt !== null);
  return orderBy(pins, ['pinnedAt'], ['desc']);
}
