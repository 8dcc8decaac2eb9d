import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { Api } from '@/api/generated';
import { createRequiredContext } from '@/lib/createRequiredContext';
import type { RealtimeConnection } from '@/realtime/RealtimeConnection';
import type { Services } from '@/services/Services';

import type { AccountStorage } from './AccountStorage';
import type { Server } from './Server';
import type { TokenManager } from './TokenManager';

/** Everything that belongs to one user on one server. Accounts share none of it. */
export type Account = {
  id: string;
  server: Server;
  userId: string;
  services: Services;
  api: Api;
  http: AxiosInstance;
  tokens: TokenManager;
  connection: RealtimeConnection;
  queryClient: QueryClient;
  storage: AccountStorage;
};

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

/** Returns a getter that creates one instance of a feature's state for each account. */
export function defineAccountResource<Resource>(
  createResource: (account: Account) => Resource,
): (account: Account) => Resource {
  const resources = new WeakMap<Account, Resource>();
  return (account) => {
    const resource = resources.get(account) ?? createResource(account);
    resources.set(account, resource);
    return resource;
  };
}
