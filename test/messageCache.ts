import type { Account } from '@/account/Account';
import type { Message } from '@/api/generated';
import { getMessageWindowQuery } from '@/features/messages/messageQueries';
import type { MessageWindow } from '@/features/messages/messageWindow';

import { mockApiMethod } from './createTestAccount';
import { buildTombstone, buildWindow, SCOPE_ID } from './factories';

export function cacheLatestWindow(account: Account, window: MessageWindow): void {
  const { queryKey } = getMessageWindowQuery(account, SCOPE_ID, 'latest');
  account.queryClient.setQueryData(queryKey, window);
}

/** Lets the chat learn from a sync, without an event, that `message` was deleted. */
export async function synchronizeDeletion(account: Account, message: Message): Promise<void> {
  const tombstone = buildTombstone(message);
  cacheLatestWindow(account, buildWindow([message]));
  mockApiMethod(account, 'listMessageChanges', () => ({
    messages: [tombstone],
    revision: tombstone.revision,
    hasMore: false,
  }));
  const query = getMessageWindowQuery(account, SCOPE_ID, 'latest');
  await account.queryClient.fetchQuery({ ...query, staleTime: 0 });
}
