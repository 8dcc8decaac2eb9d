import { createQueryClient } from '@/account/createQueryClient';

import { refreshQueries } from './queryUpdates';

const QUERY_KEY = ['list'];

test('a response that predates a change leaves an inactive query invalidated', async () => {
  const queryClient = createQueryClient();
  const queryFn = () => new Promise((resolve) => setImmediate(resolve, 'outdated'));
  const prefetch = queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn });

  await Promise.all([refreshQueries(queryClient, QUERY_KEY), prefetch]);

  expect(queryClient.getQueryState(QUERY_KEY)?.isInvalidated).toBe(true);
});
