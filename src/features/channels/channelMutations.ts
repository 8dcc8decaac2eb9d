import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';

import { useAccount } from '@/account/Account';
import type {
  Channel,
  ChannelOverride,
  CreateChannelRequest,
  RenameCategoryRequest,
  UpdateChannelRequest,
} from '@/api/generated';
import {
  type CommunityMutation,
  useCommunityMutation,
  useOptimisticCommunityMutation,
} from '@/features/communities/communityMutations';
import { refreshCommunity } from '@/features/communities/communityQueries';
import { navigateBack } from '@/lib/navigation';

export function useCreateChannelMutation(
  communityId: string,
): CommunityMutation<CreateChannelRequest> {
  const { api } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: (body) => api.createChannel({ path: { communityId }, body }),
    onError: noop,
  });
}

export function useUpdateChannelMutation({
  communityId,
  id: channelId,
}: Channel): CommunityMutation<UpdateChannelRequest> {
  const { api } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: (body) => api.updateChannel({ path: { communityId, channelId }, body }),
    onError: noop,
  });
}

export function useDeleteChannelMutation({
  communityId,
  id: channelId,
}: Channel): CommunityMutation {
  const account = useAccount();
  return useMutation({
    mutationFn: () => account.api.deleteChannel({ path: { communityId, channelId } }),
    onSuccess: () => {
      navigateBack();
      return refreshCommunity(account, communityId);
    },
  });
}

export function useReorderChannelsMutation(communityId: string): CommunityMutation<Channel[]> {
  const { api } = useAccount();
  return useOptimisticCommunityMutation(
    communityId,
    (channels) =>
      api.reorderChannels({
        path: { communityId },
        body: { channels: channels.map(({ id, category }) => ({ id, category })) },
      }),
    (community, channels) => ({ ...community, channels }),
  );
}

export function useRenameCategoryMutation(
  communityId: string,
): CommunityMutation<RenameCategoryRequest> {
  const { api } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: (body) => api.renameCategory({ path: { communityId }, body }),
    onError: noop,
  });
}

export function useSetOverrideMutation({
  communityId,
  id: channelId,
}: Channel): CommunityMutation<ChannelOverride> {
  const { api } = useAccount();
  return useCommunityMutation(communityId, {
    mutationFn: ({ roleId, ...body }) =>
      api.setChannelOverride({ path: { communityId, channelId, roleId }, body }),
    // Each request replaces the whole override, so they must be sent in order.
    scope: { id: channelId },
  });
}
