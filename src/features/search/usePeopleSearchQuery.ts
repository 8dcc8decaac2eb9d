import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';

import { type Account, useAccount } from '@/account/Account';
import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import type { UserSummary } from '@/api/generated';
import { searchMembers } from '@/features/communities/memberQueries';
import {
  getConversationListQuery,
  getConversationQuery,
} from '@/features/conversations/conversationQueries';
import { getFriendshipsQuery } from '@/features/friends/friendQueries';
import { useBlockedUserIds } from '@/features/privacy/blocks';
import { matchesUser } from '@/features/users/matchesUser';

import type { SearchTarget } from './searchQueries';

/** Finds the people in `target` by name. In a community, a nickname replaces the display name. */
export function usePeopleSearchQuery(
  target: SearchTarget,
  text: string,
): UseQueryResult<UserSummary[]> {
  const account = useAccount();
  const blockedUserIds = useBlockedUserIds();
  return useQuery({
    queryKey: ['peopleSearch', target, text],
    queryFn: () => searchPeople(account, target, text),
    select: (users) => users.filter(({ id, isDeleted }) => !isDeleted && !blockedUserIds.has(id)),
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

async function searchPeople(
  account: Account,
  { communityId, scopeId }: SearchTarget,
  text: string,
): Promise<UserSummary[]> {
  if (communityId) return searchMembers(account, communityId, { search: text, channelId: scopeId });
  const users = scopeId
    ? (await account.queryClient.ensureQueryData(getConversationQuery(account, scopeId))).members
    : await listContacts(account);
  return users.filter((user) => matchesUser(user, text));
}

/** Lists the members of the user's conversations, most recent first, and then other friends. */
async function listContacts(account: Account): Promise<UserSummary[]> {
  const [conversations, friendships] = await Promise.all([
    account.queryClient.ensureQueryData(getConversationListQuery(account)),
    account.queryClient.ensureQueryData(getFriendshipsQuery(account)),
  ]);
  const members = conversations.flatMap((conversation) => conversation.members);
  const friends = friendships
    .filter(({ status }) => status === 'accepted')
    .map(({ otherUser }) => otherUser);
  return uniqBy([...members, ...friends], ({ id }) => id);
}
