import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/account/Account';
import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import type { AttachmentCategory, SharedAttachmentPage } from '@/api/generated';
import { getCursorPagingOptions } from '@/api/getCursorPagingOptions';
import { combineSubscriptions } from '@/lib/subscriptions';

// A multiple of the grid's column count, so that each page fills its rows.
const PAGE_SIZE = 48;

export function useSharedAttachmentsQuery(
  scopeId: string,
  category: AttachmentCategory,
): UseInfiniteQueryResult<InfiniteData<SharedAttachmentPage>> {
  const { api, connection } = useAccount();
  const query = useInfiniteQuery({
    // A stored copy could outlive the deletion of its messages.
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['scopes', scopeId, 'sharedAttachments', category],
    ...getCursorPagingOptions((cursor) =>
      api.listSharedAttachments({
        path: { scopeId },
        query: { category, cursor, limit: PAGE_SIZE },
      }),
    ),
  });

  const { refetch } = query;
  useEffect(
    () =>
      combineSubscriptions(
        connection.subscribe('message.new', ({ message }) => {
          if (message.scopeId === scopeId && message.attachments.length > 0) void refetch();
        }),
        connection.subscribe('message.delete', ({ message }) => {
          if (message.scopeId === scopeId) void refetch();
        }),
      ),
    [connection, refetch, scopeId],
  );
  return query;
}
