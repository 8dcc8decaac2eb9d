import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';

import { type Account, useAccount } from '@/account/Account';
import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import type { Report, ReportActionRequest, ReportStatus } from '@/api/generated';
import { getCommunityKey } from '@/features/communities/communityQueries';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { refreshQueries } from '@/lib/queryUpdates';
import type { Unsubscribe } from '@/lib/subscriptions';

/** A `communityId` of null selects the server admin's queue. */
function getReportQueueKey(communityId: string | null): QueryKey {
  return communityId ? [...getCommunityKey(communityId), 'reports'] : ['serverReports'];
}

export function subscribeToReportEvents({ connection, queryClient }: Account): Unsubscribe {
  return connection.subscribe('report.update', ({ communityId }) => {
    void refreshQueries(queryClient, getReportQueueKey(communityId));
  });
}

export function useReportListQuery(
  communityId: string | null,
  status: ReportStatus,
): PagedQuery<Report> {
  const { api } = useAccount();
  return usePagedQuery(
    [...getReportQueueKey(communityId), status],
    (query) => api.listReports({ query: { ...query, communityId, status } }),
    // A snapshot that was stored on the phone would outlive its expiry on the server.
    TRANSIENT_QUERY_OPTIONS,
  );
}

export function useOpenReportCount(communityId: string | null): number {
  return useReportListQuery(communityId, 'open').data?.totalCount ?? 0;
}

export function useReportThumbnailsQuery(reportId: string): UseQueryResult<string[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['reportThumbnails', reportId],
    queryFn: async () => (await api.listReportThumbnails({ path: { reportId } })).data.items,
    // Only `refetch` loads the pictures.
    enabled: false,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function useDismissReportMutation(report: Report): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.dismissReport({ path: { reportId: report.id } }),
    onSettled: () => refreshQueries(queryClient, getReportQueueKey(report.communityId)),
  });
}

export function useReportActionMutation(
  report: Report,
): UseMutationResult<unknown, Error, ReportActionRequest> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (body) => api.applyReportActions({ path: { reportId: report.id }, body }),
    onError: noop,
    onSettled: () => refreshQueries(queryClient, getReportQueueKey(report.communityId)),
  });
}
