import type { DataTag, QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Refetches the matching queries, or all of them. A fetch in flight may predate the change that
 * prompted this call, so another one follows it. Cancelling it instead would let a stream of
 * events postpone the result indefinitely.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.allSettled([
    // `invalidateQueries` does not wait for the fetch of a query that no screen shows.
    ...queries.map((query) => query.promise),
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
  ]);
  await queryClient.invalidateQueries(
    { predicate: (query) => queries.includes(query) },
    { cancelRefetch: false },
  );
}

/** Applies a server event to a cached query, without losing it to a fetch in flight. */
export function updateQuery<Data>(
  queryClient: QueryClient,
  queryKey: DataTag<QueryKey, Data, Error>,
  update: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data !== undefined) {
    queryClient.setQueryData<Data>(queryKey, update(state.data));
  }
  // `setQueryData` clears `isInvalidated`, although the rest of the data is still out of date.
  if (state?.isInvalidated || state?.fetchStatus === 'fetching') {
    void refreshQueries(queryClient, queryKey);
  }
}
