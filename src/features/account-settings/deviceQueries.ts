import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type Account, useAccount } from '@/account/Account';
import { fetchAllPages } from '@/api/fetchAllPages';
import type { SignedInDevice } from '@/api/generated';
import { refreshQueries } from '@/lib/queryUpdates';

const DEVICES_QUERY_KEY = ['devices'];

export function useDevicesQuery(): UseQueryResult<SignedInDevice[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: () => fetchAllPages((query) => api.listDevices({ query })),
  });
}

export function refreshDevices({ queryClient }: Account): Promise<void> {
  return refreshQueries(queryClient, DEVICES_QUERY_KEY);
}

export function useSignOutDeviceMutation(): UseMutationResult<unknown, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: (deviceId) => account.api.signOutDevice({ path: { deviceId } }),
    onSuccess: () => refreshDevices(account),
  });
}

export function useSignOutOtherDevicesMutation(): UseMutationResult<unknown, Error, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: () => account.api.signOutOtherDevices(),
    onSuccess: () => refreshDevices(account),
  });
}
