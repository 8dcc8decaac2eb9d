import { createTestAccount, mockApiMethod } from '@test/createTestAccount';
import { buildMessage, buildSyncState } from '@test/factories';
import { synchronizeDeletion } from '@test/messageCache';

import type { Account } from '@/account/Account';
import { getSyncQuery } from '@/features/sync/syncQueries';

import { subscribeToResultChanges } from './messageResults';

const QUERY_KEY = ['results'];
const MESSAGE = buildMessage(1);

/** Caches one result that no screen shows, so nothing refetches it. */
async function cacheResult() {
  const account = await createTestAccount();
  account.queryClient.setQueryData(QUERY_KEY, { pages: [{ items: [{ message: MESSAGE }] }] });
  subscribeToResultChanges(account, QUERY_KEY);
  await receiveSyncResponse(account, '1');
  return account;
}

async function receiveSyncResponse(account: Account, cacheVersion: string) {
  mockApiMethod(account, 'getSyncState', () => ({ ...buildSyncState(), cacheVersion }));
  await account.queryClient.fetchQuery({ ...getSyncQuery(account), staleTime: 0 });
}

test('a sync without changes keeps the results', async () => {
  const account = await cacheResult();

  await receiveSyncResponse(account, '1');

  expect(account.queryClient.getQueryData(QUERY_KEY)).toEqual({
    pages: [{ items: [{ message: MESSAGE }] }],
  });
});

test('a block, which changes the cache version, discards the results', async () => {
  const account = await cacheResult();

  await receiveSyncResponse(account, '2');

  expect(account.queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});

test('a deletion that had no event removes its result', async () => {
  const account = await cacheResult();

  await synchronizeDeletion(account, MESSAGE);

  expect(account.queryClient.getQueryData(QUERY_KEY)).toEqual({ pages: [{ items: [] }] });
});
