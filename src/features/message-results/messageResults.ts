import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import type { Account } from '@/account/Account';
import type { Message } from '@/api/generated';
import { subscribeToMissedDeletions } from '@/features/messages/missedDeletions';
import { useBlockedUserIds } from '@/features/privacy/blocks';
import { subscribeToSyncResponses } from '@/features/sync/syncQueries';
import { refreshQueries } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { subscribeWithJitter } from '@/realtime/subscribeWithJitter';

/** A search result, pin or activity item. */
export type MessageResult = { message: Message };

type ResultPages<Result = MessageResult> = InfiniteData<{ items: Result[] }>;

export function flattenResults<Result>({ pages }: ResultPages<Result>): Result[] {
  return pages.flatMap((page) => page.items);
}

/** Applies blocks that the server has not yet confirmed, or that are newer than `results`. */
export function useUnblockedResults<Result extends MessageResult>(
  results: Result[] = [],
): Result[] {
  const blockedUserIds = useBlockedUserIds();
  return results.filter(({ message }) => !blockedUserIds.has(message.authorId));
}

/** Applies edits, deletions, blocks and lost access to the paged results under `queryKey`. */
export function subscribeToResultChanges(account: Account, queryKey: QueryKey): Unsubscribe {
  const { connection, queryClient } = account;

  function hasResult(predicate: (message: Message) => boolean): boolean {
    return queryClient
      .getQueriesData<ResultPages>({ queryKey })
      .some(([, data]) => data && flattenResults(data).some(({ message }) => predicate(message)));
  }

  function refreshResults(): void {
    void refreshQueries(queryClient, queryKey);
  }

  function removeResults(predicate: (message: Message) => boolean): void {
    // A response in flight may still contain a matching message.
    if (!hasResult(predicate) && !queryClient.isFetching({ queryKey })) return;
    queryClient.setQueriesData<ResultPages>(
      { queryKey },
      (data) => data && omitResults(data, predicate),
    );
    refreshResults();
  }

  return combineSubscriptions(
    connection.subscribe('message.update', ({ message }) => {
      if (hasResult(({ id, body }) => id === message.id && body !== message.body)) refreshResults();
    }),
    connection.subscribe('message.delete', ({ message }) =>
      removeResults(({ id }) => id === message.id),
    ),
    subscribeToMissedDeletions(account, (tombstone) =>
      removeResults(({ id }) => id === tombstone.id),
    ),
    subscribeWithJitter(connection, 'sync.required', refreshResults),
    subscribeToSyncResponses(account, ({ scopes, cacheVersion }, previous) => {
      if (previous && cacheVersion !== previous.cacheVersion) {
        void queryClient.resetQueries({ queryKey });
      } else {
        removeResults(({ scopeId }) => !scopes[scopeId]);
      }
    }),
  );
}

function omitResults(data: ResultPages, predicate: (message: Message) => boolean): ResultPages {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ message }) => !predicate(message)),
  }));
  return { ...data, pages };
}
