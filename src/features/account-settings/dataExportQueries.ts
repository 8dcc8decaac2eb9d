import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';

import { useAccount } from '@/account/Account';
import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import { resolveServerUrl } from '@/account/Server';
import type { DataExportStatus } from '@/api/generated';
import { showToast } from '@/components/toast';

const DATA_EXPORT_QUERY_KEY = ['dataExport'];
const POLL_INTERVAL_MS = 2000;

export function useDataExportQuery(): UseQueryResult<DataExportStatus> {
  const { api } = useAccount();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: DATA_EXPORT_QUERY_KEY,
    queryFn: async () => (await api.getDataExport()).data,
    refetchInterval: ({ state }) => state.data?.dataExport?.state === 'pending' && POLL_INTERVAL_MS,
  });
}

export function useRequestDataExportMutation(): UseMutationResult<DataExportStatus, Error, void> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: async () => (await api.requestDataExport()).data,
    onSuccess: (status) => queryClient.setQueryData(DATA_EXPORT_QUERY_KEY, status),
  });
}

export function useDownloadDataExportMutation(): UseMutationResult<void, Error, void> {
  const { api, server, services } = useAccount();
  return useMutation({
    mutationFn: async () => {
      const { data: link } = await api.createDataExportLink();
      const isSaved = await services.deviceFiles.save({
        uri: resolveServerUrl(server, link.url),
        name: 'veranda-data.zip',
        mime: 'application/zip',
      });
      if (isSaved) showToast('success', t('accountSettings.dataExport.saved'));
    },
  });
}
