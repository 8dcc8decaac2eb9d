import { compact, uniq } from 'es-toolkit/array';

import type { Account } from '@/account/Account';
import { subscribeToSyncResponses } from '@/features/sync/syncQueries';
import type { SyncSnapshot } from '@/features/sync/syncSnapshot';
import { updateQuery } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { subscribeWithJitter } from '@/realtime/subscribeWithJitter';

import { discardCommunity, getCommunityQuery, refreshCommunity } from './communityQueries';
import { refreshMember } from './memberQueries';

export function subscribeToCommunityEvents(account: Account): Unsubscribe {
  const { connection, queryClient } = account;
  return combineSubscriptions(
    subscribeWithJitter(connection, 'community.update', ({ communityId }) => {
      void refreshCommunity(account, communityId);
    }),
    connection.subscribe('community.remove', ({ communityId }) =>
      discardCommunity(account, communityId),
    ),
    connection.subscribe('member.update', ({ communityId, userId }) => {
      void refreshMember(account, communityId, userId);
    }),
    connection.subscribe('member.count', ({ communityId, memberCount }) => {
      const { queryKey } = getCommunityQuery(account, communityId);
      updateQuery(queryClient, queryKey, (community) => ({ ...community, memberCount }));
    }),
    subscribeToSyncResponses(account, (snapshot, previous) => {
      if (previous) discardLostCommunities(account, snapshot, previous);
    }),
  );
}

/** Handles a removal whose event this device missed. */
function discardLostCommunities(
  account: Account,
  snapshot: SyncSnapshot,
  previous: SyncSnapshot,
): void {
  const previousIds = compact(Object.values(previous.scopes).map((state) => state.communityId));
  for (const communityId of uniq(previousIds)) {
    // Every member holds @everyone, whose id is the community's.
    if (!snapshot.ownMentionIds.includes(communityId)) discardCommunity(account, communityId);
  }
}
