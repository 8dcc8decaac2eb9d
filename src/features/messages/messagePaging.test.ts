import { createTestAccount, mockApiMethod } from '@test/createTestAccount';
import { buildMessage, buildWindow, SCOPE_ID } from '@test/factories';
import { cacheLatestWindow } from '@test/messageCache';

import { ensureWindowRevision } from './messagePaging';

const CACHED_WINDOW = buildWindow([buildMessage(1)]);

test('a window that is far behind is replaced before a jump relies on it', async () => {
  const account = await createTestAccount();
  cacheLatestWindow(account, CACHED_WINDOW);
  const newestPage = buildWindow([buildMessage(900)], { hasOlder: true });
  mockApiMethod(account, 'listMessageChanges', () => ({ messages: [], hasMore: true }));
  mockApiMethod(account, 'listMessages', () => ({ ...newestPage, authors: [] }));

  expect(await ensureWindowRevision(account, SCOPE_ID, 'latest', 2)).toEqual(newestPage);
});

test('without a connection a jump uses the cached window', async () => {
  const account = await createTestAccount();
  cacheLatestWindow(account, CACHED_WINDOW);

  expect(await ensureWindowRevision(account, SCOPE_ID, 'latest', 2)).toEqual(CACHED_WINDOW);
});
