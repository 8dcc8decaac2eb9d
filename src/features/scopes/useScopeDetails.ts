import { useQueries } from '@tanstack/react-query';

import { useAccount } from '@/account/Account';
import type { Channel, Community, Conversation } from '@/api/generated';
import { getCommunityQuery } from '@/features/communities/communityQueries';
import { getConversationTitle } from '@/features/conversations/conversationDetails';
import { useConversationListQuery } from '@/features/conversations/conversationQueries';
import { useSyncSelector } from '@/features/sync/syncQueries';

/** A field is undefined while it loads, and if it belongs to the other kind of scope. */
export type ScopeDetails = {
  /** "#general", or the title of a conversation. */
  name?: string;
  communityId?: string;
  community?: Community;
  channel?: Channel;
  conversation?: Conversation;
};

/** Finds the channel or conversation that has `scopeId`. */
export function useScopeDetails(scopeId: string): ScopeDetails {
  const account = useAccount();
  const communityId = useSyncSelector((snapshot) => snapshot.scopes[scopeId]?.communityId);
  const communityQueries = communityId ? [getCommunityQuery(account, communityId)] : [];
  const community = useQueries({ queries: communityQueries })[0]?.data;
  const { data: conversations } = useConversationListQuery();

  if (communityId) {
    const channel = community?.channels.find(({ id }) => id === scopeId);
    return { name: channel && `#${channel.name}`, communityId, community, channel };
  }
  const conversation = conversations?.find(({ id }) => id === scopeId);
  return { name: conversation && getConversationTitle(conversation, account.userId), conversation };
}
