import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { router } from 'expo-router';
import { t } from 'i18next';

import { type Account, useAccount } from '@/account/Account';
import type { Community } from '@/api/generated';
import { showErrorToast, showToast } from '@/components/toast';
import { pickSquarePicture } from '@/features/attachments/pickSquarePicture';

import { discardCommunity, getCommunityQuery, refreshCommunity } from './communityQueries';
import { selectCommunity } from './communitySelection';

export type CommunityMutation<Variables = void, Data = unknown> = UseMutationResult<
  Data,
  Error,
  Variables
>;

/** A mutation that stays pending until the community has been refetched. */
export function useCommunityMutation<Variables = void, Data = unknown>(
  communityId: string,
  options: Omit<UseMutationOptions<Data, Error, Variables>, 'onSuccess'>,
): CommunityMutation<Variables, Data> {
  const account = useAccount();
  return useMutation({ ...options, onSuccess: () => refreshCommunity(account, communityId) });
}

/** A mutation whose expected result is shown at once, and rolled back if the request fails. */
export function useOptimisticCommunityMutation<Variables>(
  communityId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
  applyChange: (community: Community, variables: Variables) => Community,
): CommunityMutation<Variables> {
  const account = useAccount();
  const { queryClient } = account;
  const { queryKey } = getCommunityQuery(account, communityId);
  return useMutation({
    mutationFn,
    // Requests that share a scope are sent in order.
    scope: { id: communityId },
    onMutate: async (variables) => {
      await queryClient.cancelQueries({ queryKey });
      const previous = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, previous && applyChange(previous, variables));
      return previous;
    },
    onError: (error, _variables, previous) => {
      queryClient.setQueryData(queryKey, (current) => current && previous);
      showErrorToast(error);
    },
    onSettled: () => void refreshCommunity(account, communityId),
  });
}

export function useCreateCommunityMutation(): CommunityMutation<{ name: string }, Community> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (body) => (await account.api.createCommunity({ body })).data,
    onSuccess: async (community) => {
      account.queryClient.setQueryData(
        getCommunityQuery(account, community.id).queryKey,
        community,
      );
      await refreshCommunity(account, community.id);
      selectCommunity(account, community.id);
    },
    onError: noop,
  });
}

export function useRenameCommunityMutation(
  communityId: string,
): CommunityMutation<{ name: string }> {
  const { api } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: (body) => api.renameCommunity({ path: { communityId }, body }),
    onError: noop,
  });
}

export function usePickCommunityIconMutation(communityId: string): CommunityMutation {
  const { api, services } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: async () => {
      const upload = await pickSquarePicture(services.deviceFiles);
      if (upload) await api.setCommunityIcon({ path: { communityId }, ...upload });
    },
  });
}

export function useRemoveCommunityIconMutation(communityId: string): CommunityMutation {
  const { api } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: () => api.removeCommunityIcon({ path: { communityId } }),
  });
}

export function useSetNicknameMutation(communityId: string): CommunityMutation<string | null> {
  const { api } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: (nickname) => api.setNickname({ path: { communityId }, body: { nickname } }),
    onError: noop,
  });
}

export function useTransferOwnershipMutation(communityId: string): CommunityMutation<string> {
  const { api } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: (userId) => api.transferOwnership({ path: { communityId }, body: { userId } }),
  });
}

export function useLeaveCommunityMutation(communityId: string): CommunityMutation {
  const account = useAccount();
  return useMutation({
    mutationFn: () => account.api.leaveCommunity({ path: { communityId } }),
    onSuccess: () => closeCommunity(account, communityId),
  });
}

export function useDeleteCommunityMutation(
  communityId: string,
): CommunityMutation<{ name: string }> {
  const account = useAccount();
  return useMutation({
    mutationFn: (body) => account.api.deleteCommunity({ path: { communityId }, body }),
    onSuccess: (_response, { name }) => {
      closeCommunity(account, communityId);
      showToast('success', t('communities.deletion.done', { name }));
    },
    onError: noop,
  });
}

function closeCommunity(account: Account, communityId: string): void {
  router.dismissTo('/');
  discardCommunity(account, communityId);
}
