import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import type { Account } from './Account';

type AccountStoreOptions<State> = Pick<PersistOptions<State>, 'name' | 'migrate'> & {
  version: number;
};

/** Creates a store that is kept in the account's storage. It is hydrated when this returns. */
export function createAccountStore<State>(
  account: Account,
  initialState: State,
  options: AccountStoreOptions<State>,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, { ...options, storage: createJSONStorage(() => account.storage) }),
  );
}
