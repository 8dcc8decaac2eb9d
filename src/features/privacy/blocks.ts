import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useStore } from 'zustand';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import { rollBackWrite } from '@/account/rollBackWrite';
import { WriteQueue } from '@/account/WriteQueue';
import { fetchAllPages } from '@/api/fetchAllPages';
import type { UserSummary } from '@/api/generated';
import { confirmAction } from '@/components/confirmAction';
import { defineQuery, type QueryDefinition } from '@/lib/defineQuery';
import { updateQuery } from '@/lib/queryUpdates';

type BlockChange = { type: 'block' | 'unblock'; user: UserSummary };

function getBlockedUsersQuery({ api }: Account): QueryDefinition<UserSummary[]> {
  return defineQuery({
    queryKey: ['blockedUsers'],
    queryFn: () => fetchAllPages((query) => api.listBlockedUsers({ query })),
    staleTime: Infinity,
  });
}

/** Blocks and unblocks that the server has not confirmed. */
export const getBlockQueue = defineAccountResource(
  (account) =>
    new WriteQueue<BlockChange>(account, {
      name: 'blockChanges',
      version: 1,
      getOrderingKey: ({ user }) => user.id,
      send: (change) => sendBlockChange(account, change),
      onFailure: rollBackWrite,
    }),
);

export async function confirmBlockChange(account: Account, change: BlockChange): Promise<void> {
  const { type, user } = change;
  const isConfirmed = await confirmAction({
    title: t(`privacy.${type}Title`, { name: user.displayName }),
    message: t(`privacy.${type}Message`),
    confirmLabel: t(`privacy.${type}`),
    variant: type === 'block' ? 'danger' : 'primary',
  });
  if (isConfirmed) getBlockQueue(account).enqueue(change);
}

export function useConfirmedBlocksQuery(): UseQueryResult<UserSummary[]> {
  return useQuery(getBlockedUsersQuery(useAccount()));
}

/** The blocked users as they will be once the server has applied the pending changes. */
export function useBlockedUsers(): UserSummary[] {
  const confirmedUsers = useConfirmedBlocksQuery().data;
  const { writes } = useStore(getBlockQueue(useAccount()).store);
  return writes.map(({ payload }) => payload).reduce(applyBlockChange, confirmedUsers ?? []);
}

export function useBlockedUserIds(): Set<string> {
  return new Set(useBlockedUsers().map(({ id }) => id));
}

async function sendBlockChange(account: Account, change: BlockChange): Promise<void> {
  const { api, queryClient } = account;
  const path = { userId: change.user.id };
  await (change.type === 'block' ? api.blockUser({ path }) : api.unblockUser({ path }));
  updateQuery(queryClient, getBlockedUsersQuery(account).queryKey, (users) =>
    applyBlockChange(users, change),
  );
}

function applyBlockChange(users: UserSummary[], { type, user }: BlockChange): UserSummary[] {
  const otherUsers = users.filter(({ id }) => id !== user.id);
  return type === 'block' ? [user, ...otherUsers] : otherUsers;
}
