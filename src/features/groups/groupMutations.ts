import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';

import { useAccount } from '@/account/Account';
import type { Conversation } from '@/api/generated';
import { cacheConversation } from '@/features/conversations/conversationQueries';

export const MAX_GROUP_SIZE = 10;

type GroupMutation<Variables> = UseMutationResult<Conversation, Error, Variables>;

export function useCreateGroupMutation(): GroupMutation<string[]> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (userIds) => (await account.api.createGroup({ body: { userIds } })).data,
    onSuccess: (group) => cacheConversation(account, group),
  });
}

export function useRenameGroupMutation(conversationId: string): GroupMutation<{ name: string }> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (body) =>
      (await account.api.renameGroup({ path: { conversationId }, body })).data,
    onSuccess: (group) => cacheConversation(account, group),
    onError: noop,
  });
}

export function useAddGroupMembersMutation(conversationId: string): GroupMutation<string[]> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (userIds) =>
      (await account.api.addGroupMembers({ path: { conversationId }, body: { userIds } })).data,
    onSuccess: (group) => cacheConversation(account, group),
  });
}

export function useRemoveGroupMemberMutation(conversationId: string): GroupMutation<string> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (memberId) =>
      (await account.api.removeGroupMember({ path: { conversationId, memberId } })).data,
    onSuccess: (group) => cacheConversation(account, group),
  });
}

export function useLeaveGroupMutation(): UseMutationResult<unknown, Error, string> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (conversationId) => api.leaveGroup({ path: { conversationId } }),
  });
}
