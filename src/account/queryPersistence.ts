import { focusManager, type Query, type QueryKey } from '@tanstack/react-query';
import { throttle } from 'es-toolkit/function';

import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

import type { Account } from './Account';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query out of storage. */
      isTransient?: boolean;
      /** Reduces the data to the part that is stored. */
      selectStoredData?(data: unknown): unknown;
    };
  }
}

/** Options for a query that is neither stored nor kept long, such as search results. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 60_000, meta: { isTransient: true } };

// On Android, AsyncStorage holds 6 MB in total and cannot read a value above 2 MB. The cache
// takes half, so that it never crowds out the outbox.
export const MAX_CACHE_BYTES = 3_000_000;
export const MAX_ENTRY_BYTES = 1_000_000;
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'cache/';
const WRITE_INTERVAL_MS = 500;

type StoredQuery = { version: number; queryKey: QueryKey; updatedAt: number; data: unknown };

export function restoreQueries({ storage, queryClient }: Account): void {
  for (const [, json] of storage.getEntries(KEY_PREFIX)) {
    const { version, queryKey, updatedAt, data }: StoredQuery = JSON.parse(json);
    if (version === FORMAT_VERSION) queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  void queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Writes each changed query under its own key, and evicts the least recently updated. */
export function startQueryPersistence({ storage, queryClient }: Account): Unsubscribe {
  const queryCache = queryClient.getQueryCache();
  // Restored queries are invalidated. Any other was cached since, as the user is at sign-in.
  const unstoredQueries = queryCache.getAll().filter(({ state }) => !state.isInvalidated);
  const changedHashes = new Set(unstoredQueries.map(({ queryHash }) => queryHash));
  const byteCounts = new Map(
    storage
      .getEntries(KEY_PREFIX)
      .map(([key, json]) => [key.slice(KEY_PREFIX.length), countBytes(json)]),
  );

  function removeEntry(queryHash: string): void {
    if (byteCounts.delete(queryHash)) void storage.removeItem(KEY_PREFIX + queryHash);
  }

  function writeEntry(queryHash: string): void {
    const json = serializeQuery(queryCache.get(queryHash));
    const byteCount = countBytes(json ?? '');
    if (json === null || byteCount > MAX_ENTRY_BYTES) {
      removeEntry(queryHash);
      return;
    }
    byteCounts.set(queryHash, byteCount);
    void storage.setItem(KEY_PREFIX + queryHash, json);
  }

  function evictEntries(): void {
    const getUpdatedAt = (hash: string): number => queryCache.get(hash)?.state.dataUpdatedAt ?? 0;
    const newestFirst = [...byteCounts].sort(([a], [b]) => getUpdatedAt(b) - getUpdatedAt(a));
    let totalByteCount = 0;
    for (const [queryHash, byteCount] of newestFirst) {
      totalByteCount += byteCount;
      if (totalByteCount > MAX_CACHE_BYTES) removeEntry(queryHash);
    }
  }

  function writeChanges(): void {
    changedHashes.forEach(writeEntry);
    changedHashes.clear();
    evictEntries();
  }

  const scheduleWrite = throttle(writeChanges, WRITE_INTERVAL_MS, { edges: ['trailing'] });
  scheduleWrite();
  return combineSubscriptions(
    queryCache.subscribe((event) => {
      const hasNewData =
        event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
      if (hasNewData || event.type === 'removed') {
        changedHashes.add(event.query.queryHash);
        scheduleWrite();
      }
    }),
    // Timers stop in the background, where the system may also end the process.
    focusManager.subscribe(scheduleWrite.flush),
    scheduleWrite.flush,
  );
}

function serializeQuery(query: Query | undefined): string | null {
  if (query?.state.data === undefined || query.meta?.isTransient) return null;
  const storedQuery: StoredQuery = {
    version: FORMAT_VERSION,
    queryKey: query.queryKey,
    updatedAt: query.state.dataUpdatedAt,
    data: query.meta?.selectStoredData?.(query.state.data) ?? query.state.data,
  };
  return JSON.stringify(storedQuery);
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
