import { createTestAccount, mockApiMethod } from '@test/createTestAccount';
import { buildMessage, buildWindow, SCOPE_ID } from '@test/factories';
import { cacheLatestWindow } from '@test/messageCache';
import { range } from 'es-toolkit/math';

import { ensureWindowRevision, extendWindow } from './messagePaging';
import { getCachedWindow, MAX_WINDOW_SIZE } from './messageQueries';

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

test('an older page does not grow a full window', async () => {
  const account = await createTestAccount();
  const messages = range(MAX_WINDOW_SIZE).map((index) => buildMessage(index + 2));
  cacheLatestWindow(account, buildWindow(messages, { hasOlder: true }));
  mockApiMethod(account, 'listMessages', () => ({
    ...buildWindow([buildMessage(1)]),
    authors: [],
  }));

  const windowName = await extendWindow(account, SCOPE_ID, 'latest', 'older');

  expect(getCachedWindow(account, SCOPE_ID, windowName)?.messages).toHaveLength(MAX_WINDOW_SIZE);
});
