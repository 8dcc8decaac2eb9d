import { createTestAccount } from '@test/createTestAccount';

import type { Account } from './Account';
import {
  MAX_CACHE_BYTES,
  MAX_ENTRY_BYTES,
  startQueryPersistence,
  TRANSIENT_QUERY_OPTIONS,
} from './queryPersistence';

/** Runs `changeCache` on an account, and returns the query keys that a restart restores. */
async function listRestoredKeys(changeCache: (account: Account) => unknown, accountId?: string) {
  const account = await createTestAccount();
  const stopPersistence = startQueryPersistence(account);
  await changeCache(account);
  stopPersistence();
  account.queryClient.clear();
  const { queryClient } = await createTestAccount(accountId);
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey[0]);
}

test('a query is restored after a restart', async () => {
  const keys = await listRestoredKeys(({ queryClient }) => queryClient.setQueryData(['list'], []));

  expect(keys).toEqual(['list']);
});

test('a query that was cached before persistence started is restored', async () => {
  const account = await createTestAccount();
  account.queryClient.setQueryData(['currentUser'], 'alice');

  const stopPersistence = startQueryPersistence(account);
  stopPersistence();

  const { queryClient } = await createTestAccount();
  expect(queryClient.getQueryData(['currentUser'])).toBe('alice');
});

test('a query is not restored for another account', async () => {
  const keys = await listRestoredKeys(
    ({ queryClient }) => queryClient.setQueryData(['list'], []),
    'bob',
  );

  expect(keys).toEqual([]);
});

test('a transient query is not stored', async () => {
  const keys = await listRestoredKeys(({ queryClient }) =>
    queryClient.fetchQuery({ queryKey: ['search'], queryFn: () => [], ...TRANSIENT_QUERY_OPTIONS }),
  );

  expect(keys).toEqual([]);
});

test('a query that is reset is removed from storage', async () => {
  await listRestoredKeys(({ queryClient }) => queryClient.setQueryData(['list'], []));

  const keys = await listRestoredKeys(({ queryClient }) => queryClient.resetQueries());

  expect(keys).toEqual([]);
});

test('a query above the size limit of one value is not stored', async () => {
  const keys = await listRestoredKeys(({ queryClient }) =>
    queryClient.setQueryData(['large'], '語'.repeat(MAX_ENTRY_BYTES / 2)),
  );

  expect(keys).toEqual([]);
});

test('the least recently updated query is evicted from a full cache', async () => {
  const data = 'x'.repeat(MAX_CACHE_BYTES * 0.3);

  const keys = await listRestoredKeys(({ queryClient }) => {
    for (const updatedAt of [1, 2, 3, 4])
      queryClient.setQueryData([updatedAt], data, { updatedAt });
  });

  expect(keys).toEqual([2, 3, 4]);
});
