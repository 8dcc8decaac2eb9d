import { router } from 'expo-router';
import { useStore } from 'zustand';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import { createAccountStore } from '@/account/createAccountStore';
import type { CommunitySummary } from '@/api/generated';

import { useCommunityListQuery } from './communityQueries';

type SelectionState = {
  /** Null selects direct messages. */
  communityId: string | null;
};

const getSelectionStore = defineAccountResource((account) =>
  createAccountStore<SelectionState>(
    account,
    { communityId: null },
    { name: 'communitySelection', version: 1 },
  ),
);

/** Chooses what Home shows beside the rail. */
export function selectCommunity(account: Account, communityId: string | null): void {
  getSelectionStore(account).setState({ communityId });
}

/** Returns to Home from any screen or tab, with the community selected. */
export function openCommunity(account: Account, communityId: string): void {
  selectCommunity(account, communityId);
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Undefined when direct messages are selected, or the user has left the selected community. */
export function useSelectedCommunity(): CommunitySummary | undefined {
  const { communityId } = useStore(getSelectionStore(useAccount()));
  return useCommunityListQuery().data?.find(({ id }) => id === communityId);
}
