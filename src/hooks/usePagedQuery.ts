import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import { getCursorPagingOptions } from '@/api/getCursorPagingOptions';

type Page<Item> = { items: Item[]; nextCursor: string | null; totalCount?: number };

export type PagedQuery<Item> = UseInfiniteQueryResult<{ items: Item[]; totalCount?: number }>;

/** An infinite query over a route with cursor pagination. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (query: { cursor: string | null }) => Promise<{ data: Page<Item> }>,
  options?: typeof TRANSIENT_QUERY_OPTIONS,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    ...getCursorPagingOptions((cursor) => fetchPage({ cursor })),
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page.items),
      totalCount: pages[0]?.totalCount,
    }),
    ...options,
  });
}
