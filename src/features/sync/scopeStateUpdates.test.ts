import { createTestAccount } from '@test/createTestAccount';
import { ALICE_ID, buildMessage, buildSyncState, SCOPE_ID } from '@test/factories';

import type { Message } from '@/api/generated';

import { countScopeChange } from './scopeStateUpdates';
import { getSyncQuery } from './syncQueries';
import { mergeSyncStates } from './syncSnapshot';

async function receiveMessages(...messages: Message[]) {
  const account = await createTestAccount();
  const { queryKey } = getSyncQuery(account);
  account.queryClient.setQueryData(queryKey, mergeSyncStates(undefined, buildSyncState()));
  for (const message of messages) {
    countScopeChange(account, { scopeId: SCOPE_ID, revision: message.revision, message });
  }
  const queryState = account.queryClient.getQueryState(queryKey);
  return { ...queryState?.data?.scopes[SCOPE_ID], isSyncRequested: queryState?.isInvalidated };
}

test('a message that arrives twice is counted once', async () => {
  expect(await receiveMessages(buildMessage(1), buildMessage(1))).toMatchObject({ unreadCount: 1 });
});

test("the user's own message is not unread", async () => {
  const state = await receiveMessages(buildMessage(1, { authorId: ALICE_ID }));

  expect(state.unreadCount).toBe(0);
});

test('a mention of the user is counted', async () => {
  const state = await receiveMessages(buildMessage(1, { mentionedIds: [ALICE_ID] }));

  expect(state.mentionCount).toBe(1);
});

test('a gap in the revisions requests a sync', async () => {
  expect(await receiveMessages(buildMessage(2))).toMatchObject({ isSyncRequested: true });
});
