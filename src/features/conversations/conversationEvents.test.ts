import { createTestAccount } from '@test/createTestAccount';
import { buildDm, buildMessage, buildTombstone } from '@test/factories';
import { synchronizeDeletion } from '@test/messageCache';

import { subscribeToConversationEvents } from './conversationEvents';
import { getCachedConversations, getConversationListQuery } from './conversationQueries';

test('a deletion that had no event clears the list preview', async () => {
  const account = await createTestAccount();
  const message = buildMessage(1);
  account.queryClient.setQueryData(getConversationListQuery(account).queryKey, [buildDm(message)]);
  subscribeToConversationEvents(account);

  await synchronizeDeletion(account, message);

  expect(getCachedConversations(account)).toEqual([buildDm(buildTombstone(message))]);
});
