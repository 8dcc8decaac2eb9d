import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Account, useAccount } from '@/account/Account';
import { fetchAllPages } from '@/api/fetchAllPages';
import type { Friendship } from '@/api/generated';
import { useBlockedUserIds } from '@/features/privacy/blocks';
import { requestSync } from '@/features/sync/syncQueries';
import { compareUserNames } from '@/features/users/compareUserNames';
import { defineQuery, type QueryDefinition } from '@/lib/defineQuery';
import { updateQuery } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

export type FriendshipGroups = Record<'accepted' | 'received' | 'sent', Friendship[]>;

export function getFriendshipsQuery({ api }: Account): QueryDefinition<Friendship[]> {
  return defineQuery({
    queryKey: ['friendships'],
    queryFn: () => fetchAllPages((query) => api.listFriendships({ query })),
    staleTime: Infinity,
  });
}

/** Omits the friendships that a pending block is about to remove. */
export function useFriendshipsQuery(): UseQueryResult<FriendshipGroups> {
  const account = useAccount();
  const blockedIds = useBlockedUserIds();
  return useQuery({
    ...getFriendshipsQuery(account),
    select: (friendships) =>
      groupFriendships(
        friendships.filter(({ otherUser }) => !blockedIds.has(otherUser.id)),
        account.userId,
      ),
  });
}

export function useReceivedRequestCount(): number {
  return useFriendshipsQuery().data?.received.length ?? 0;
}

export function cacheFriendship(account: Account, friendship: Friendship): void {
  updateQuery(account.queryClient, getFriendshipsQuery(account).queryKey, (friendships) => [
    friendship,
    ...friendships.filter(({ id }) => id !== friendship.id),
  ]);
}

export function evictFriendship(account: Account, friendshipId: string): void {
  updateQuery(account.queryClient, getFriendshipsQuery(account).queryKey, (friendships) =>
    friendships.filter(({ id }) => id !== friendshipId),
  );
}

/** Each event also requests a sync, because a friendship decides whose presence is visible. */
export function subscribeToFriendEvents(account: Account): Unsubscribe {
  return combineSubscriptions(
    account.connection.subscribe('friendship.update', ({ friendship }) => {
      cacheFriendship(account, friendship);
      requestSync(account);
    }),
    account.connection.subscribe('friendship.delete', ({ friendshipId }) => {
      evictFriendship(account, friendshipId);
      requestSync(account);
    }),
  );
}

function groupFriendships(friendships: Friendship[], userId: string): FriendshipGroups {
  const pending = friendships.filter(({ status }) => status === 'pending');
  return {
    accepted: friendships
      .filter(({ status }) => status === 'accepted')
      .sort((a, b) => compareUserNames(a.otherUser, b.otherUser)),
    received: pending.filter(({ addresseeId }) => addresseeId === userId),
    sent: pending.filter(({ requesterId }) => requesterId === userId),
  };
}
