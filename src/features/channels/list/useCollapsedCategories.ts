import { xor } from 'es-toolkit/array';
import { useStore } from 'zustand';

import { defineAccountResource, useAccount } from '@/account/Account';
import { createAccountStore } from '@/account/createAccountStore';

/** The names of the collapsed categories, by community id. */
const getCollapsedStore = defineAccountResource((account) =>
  createAccountStore<Record<string, string[]>>(
    account,
    {},
    { name: 'collapsedCategories', version: 1 },
  ),
);

type CollapsedCategories = { collapsedNames: string[]; toggleCategory: (name: string) => void };

export function useCollapsedCategories(communityId: string): CollapsedCategories {
  const store = getCollapsedStore(useAccount());
  const collapsedNames = useStore(store, (state) => state[communityId]) ?? [];
  return {
    collapsedNames,
    toggleCategory: (name) => store.setState({ [communityId]: xor(collapsedNames, [name]) }),
  };
}
