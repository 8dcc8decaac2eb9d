import type { Account } from '@/account/Account';
import type { PresenceEvent, UserSummary } from '@/api/generated';
import type { ConversationDetails } from '@/features/conversations/conversationDetails';
import {
  getConversationListQuery,
  getConversationQuery,
} from '@/features/conversations/conversationQueries';
import { getFriendshipsQuery } from '@/features/friends/friendQueries';
import { getProfileQuery, PROFILES_KEY } from '@/features/users/profileQueries';
import { getCurrentUserQuery, getUserQuery } from '@/features/users/userQueries';
import { refreshQueries, updateQuery } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

export function subscribeToProfileEvents(account: Account): Unsubscribe {
  // A friendship decides whether a profile is visible.
  const refreshProfiles = (): void => void refreshQueries(account.queryClient, PROFILES_KEY);
  return combineSubscriptions(
    account.connection.subscribe('user.update', ({ user }) => applyUserUpdate(account, user)),
    account.connection.subscribe('presence', (event) => applyPresence(account, event)),
    account.connection.subscribe('friendship.update', refreshProfiles),
    account.connection.subscribe('friendship.delete', refreshProfiles),
  );
}

function applyUserUpdate(account: Account, user: UserSummary): void {
  const { queryClient } = account;
  updateQuery(queryClient, getUserQuery(account, user.id).queryKey, () => user);
  updateQuery(queryClient, getFriendshipsQuery(account).queryKey, (friendships) =>
    friendships.map((item) =>
      item.otherUser.id === user.id ? { ...item, otherUser: user } : item,
    ),
  );
  updateQuery(queryClient, getConversationListQuery(account).queryKey, (conversations) =>
    conversations.map((conversation) => replaceMember(conversation, user)),
  );
  for (const conversationId of listCachedConversationIds(account)) {
    const { queryKey } = getConversationQuery(account, conversationId);
    updateQuery(queryClient, queryKey, (conversation) => replaceMember(conversation, user));
  }
  // The event omits what a privacy setting can hide.
  void refreshQueries(queryClient, getProfileQuery(account, user.id).queryKey);
  if (user.id === account.userId) {
    void refreshQueries(queryClient, getCurrentUserQuery(account).queryKey);
  }
}

function listCachedConversationIds({ queryClient }: Account): string[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['scopes'], predicate: ({ queryKey }) => queryKey[2] === 'conversation' })
    .map(({ queryKey }) => String(queryKey[1]));
}

function replaceMember<Item extends ConversationDetails>(item: Item, user: UserSummary): Item {
  if (!item.members.some(({ id }) => id === user.id)) return item;
  return {
    ...item,
    members: item.members.map((member) => (member.id === user.id ? user : member)),
  };
}

function applyPresence(account: Account, { userId, isOnline }: PresenceEvent): void {
  updateQuery(account.queryClient, getProfileQuery(account, userId).queryKey, (profile) => ({
    ...profile,
    details: profile.details && { ...profile.details, isOnline },
  }));
}
