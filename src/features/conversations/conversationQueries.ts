import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { omit } from 'es-toolkit/object';

import { type Account, useAccount } from '@/account/Account';
import { fetchAllPages } from '@/api/fetchAllPages';
import type { Conversation } from '@/api/generated';
import { defineQuery, type QueryDefinition } from '@/lib/defineQuery';

import type { ConversationDetails } from './conversationDetails';

export function getConversationListQuery({ api }: Account): QueryDefinition<Conversation[]> {
  return defineQuery({
    queryKey: ['conversations'],
    queryFn: () => fetchAllPages((query) => api.listConversations({ query })),
    staleTime: Infinity,
    // Structural sharing compares by index, so a reordering would copy every row.
    structuralSharing: false,
  });
}

export function getCachedConversations(account: Account): Conversation[] {
  return account.queryClient.getQueryData(getConversationListQuery(account).queryKey) ?? [];
}

export function useConversationListQuery(): UseQueryResult<Conversation[]> {
  return useQuery(getConversationListQuery(useAccount()));
}

export function getConversationQuery(
  { api }: Account,
  conversationId: string,
): QueryDefinition<ConversationDetails> {
  return defineQuery({
    queryKey: ['scopes', conversationId, 'conversation'],
    queryFn: async () =>
      omitLastMessage((await api.getConversation({ path: { conversationId } })).data),
  });
}

export function useConversationQuery(conversationId: string): UseQueryResult<ConversationDetails> {
  const account = useAccount();
  return useQuery({
    ...getConversationQuery(account, conversationId),
    initialData: () => {
      const conversation = getCachedConversations(account).find(({ id }) => id === conversationId);
      return conversation && omitLastMessage(conversation);
    },
  });
}

export function cacheConversation(account: Account, conversation: Conversation): void {
  const { queryKey } = getConversationQuery(account, conversation.id);
  account.queryClient.setQueryData(queryKey, omitLastMessage(conversation));
}

/** Only the list keeps the last message current. A copy here could outlive its deletion. */
function omitLastMessage(conversation: Conversation): ConversationDetails {
  return omit(conversation, ['lastMessage', 'lastMessageAt']);
}
