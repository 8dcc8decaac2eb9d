import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Account, useAccount } from '@/account/Account';
import type { Profile } from '@/api/generated';
import { defineQuery, type QueryDefinition } from '@/lib/defineQuery';

export const PROFILES_KEY = ['profiles'];

export function getProfileQuery({ api }: Account, userId: string): QueryDefinition<Profile> {
  return defineQuery({
    queryKey: [...PROFILES_KEY, userId],
    queryFn: async () => (await api.getProfile({ path: { userId } })).data,
  });
}

export function useProfileQuery(userId: string): UseQueryResult<Profile> {
  return useQuery(getProfileQuery(useAccount(), userId));
}
