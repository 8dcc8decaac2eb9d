import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { type Account, useAccount } from '@/account/Account';
import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import type { AttachmentKind, SearchResult, SearchResultPage } from '@/api/generated';
import { getCursorPagingOptions } from '@/api/getCursorPagingOptions';
import {
  flattenResults,
  subscribeToResultChanges,
} from '@/features/message-results/messageResults';
import type { Unsubscribe } from '@/lib/subscriptions';

export const MAX_SEARCH_LENGTH = 100;

const SEARCH_KEY = ['messageSearch'];
const PAGE_SIZE = 25;

/** A channel has both ids. With neither, the target is all of the user's DMs and groups. */
export type SearchTarget = { communityId?: string; scopeId?: string };

export type SearchCriteria = { text: string; authorId?: string; attachmentKind?: AttachmentKind };

export function useMessageSearchQuery(
  target: SearchTarget,
  criteria: SearchCriteria,
): UseInfiniteQueryResult<SearchResult[]> {
  const account = useAccount();
  return useInfiniteQuery({
    queryKey: [...SEARCH_KEY, target, criteria],
    ...getCursorPagingOptions((cursor) => searchMessages(account, target, criteria, cursor)),
    select: flattenResults<SearchResult>,
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function subscribeToSearchEvents(account: Account): Unsubscribe {
  return subscribeToResultChanges(account, SEARCH_KEY);
}

function searchMessages(
  { api }: Account,
  { communityId, scopeId }: SearchTarget,
  criteria: SearchCriteria,
  cursor: string | null,
): Promise<{ data: SearchResultPage }> {
  const query = { ...criteria, cursor, limit: PAGE_SIZE };
  if (scopeId) return api.searchScope({ path: { scopeId }, query });
  if (communityId) return api.searchCommunity({ path: { communityId }, query });
  return api.searchConversations({ query });
}
