import { createTestAccount } from '@test/createTestAccount';
import { buildMessage, buildWindow, SCOPE_ID } from '@test/factories';
import { cacheLatestWindow } from '@test/messageCache';
import { range } from 'es-toolkit/math';

import { receiveMessage } from './messageEvents';
import { CACHED_MESSAGE_COUNT, getCachedWindow } from './messageQueries';

test('new messages do not grow the cache of a closed chat beyond its limit', async () => {
  const account = await createTestAccount();
  cacheLatestWindow(account, buildWindow([]));

  for (const sequenceNumber of range(1, 2 * CACHED_MESSAGE_COUNT)) {
    receiveMessage(account, buildMessage(sequenceNumber));
  }

  expect(getCachedWindow(account, SCOPE_ID, 'latest')?.messages).toHaveLength(CACHED_MESSAGE_COUNT);
});
