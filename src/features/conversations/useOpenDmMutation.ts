import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { type Account, useAccount } from '@/account/Account';
import { requestSync } from '@/features/sync/syncQueries';

import { cacheConversation, getCachedConversations } from './conversationQueries';
import { getConversationHref } from './conversationRoutes';

/** Goes to the DM with a user, by user id. A DM that is in the list also opens offline. */
export function useOpenDmMutation(
  navigationMethod: 'navigate' | 'replace' = 'navigate',
): UseMutationResult<string, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: (userId) => getOrCreateDmId(account, userId),
    onSuccess: (conversationId) => router[navigationMethod](getConversationHref(conversationId)),
  });
}

export async function getOrCreateDmId(account: Account, userId: string): Promise<string> {
  const cachedDm = getCachedConversations(account).find(
    ({ kind, members }) => kind === 'dm' && members.some(({ id }) => id === userId),
  );
  if (cachedDm) return cachedDm.id;
  const { data: conversation } = await account.api.openDm({ body: { userId } });
  cacheConversation(account, conversation);
  // An empty DM causes no event, and a scope that the sync snapshot lacks counts as lost.
  requestSync(account);
  return conversation.id;
}
