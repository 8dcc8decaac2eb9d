import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/account/Account';
import type { ServerInfo } from '@/api/generated';

/** The active account's server as it is now, which may differ from when the user signed in. */
export function useServerInfoQuery(): UseQueryResult<ServerInfo> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['serverInfo'],
    queryFn: async () => (await api.getServerInfo()).data,
    staleTime: Infinity,
  });
}
