import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useTranslation } from 'react-i18next';

import { type Account, useAccount } from '@/account/Account';
import { getErrorCode } from '@/api/ApiError';
import type { Friendship } from '@/api/generated';
import { confirmAction } from '@/components/confirmAction';
import { showErrorToast } from '@/components/toast';
import { refreshQueries } from '@/lib/queryUpdates';

import { cacheFriendship, evictFriendship, getFriendshipsQuery } from './friendQueries';

export function useSendFriendRequestMutation(): UseMutationResult<Friendship, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (username) =>
      (await account.api.sendFriendRequest({ body: { username } })).data,
    onSuccess: (friendship) => {
      cacheFriendship(account, friendship);
      // The event of the addressee's answer can arrive before this response.
      void refreshQueries(account.queryClient, getFriendshipsQuery(account).queryKey);
    },
    onError: noop,
  });
}

export function useAcceptFriendRequestMutation(): UseMutationResult<unknown, Error, Friendship> {
  const account = useAccount();
  return useMutation({
    mutationFn: ({ id }) => account.api.acceptFriendRequest({ path: { friendshipId: id } }),
    onMutate: (friendship) => cacheFriendship(account, { ...friendship, status: 'accepted' }),
    onError: (error, friendship) => rollBackFriendship(account, friendship, error),
  });
}

/** Declines or cancels a request, or removes a friend. */
export function useDeleteFriendshipMutation(): UseMutationResult<unknown, Error, Friendship> {
  const account = useAccount();
  return useMutation({
    mutationFn: ({ id }) => account.api.deleteFriendship({ path: { friendshipId: id } }),
    onMutate: ({ id }) => evictFriendship(account, id),
    onError: (error, friendship) => rollBackFriendship(account, friendship, error),
  });
}

/** Returns a function that removes a friend once the user has confirmed it. */
export function useRemoveFriend(): (friendship: Friendship) => Promise<void> {
  const { t } = useTranslation();
  const deleteMutation = useDeleteFriendshipMutation();
  return async (friendship) => {
    const isConfirmed = await confirmAction({
      title: t('friends.removeTitle', { name: friendship.otherUser.displayName }),
      message: t('friends.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) deleteMutation.mutate(friendship);
  };
}

function rollBackFriendship(account: Account, friendship: Friendship, error: unknown): void {
  if (getErrorCode(error) === 'not_found') {
    evictFriendship(account, friendship.id);
  } else {
    cacheFriendship(account, friendship);
  }
  showErrorToast(error);
}
