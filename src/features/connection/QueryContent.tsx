import type { ReactNode } from 'react';

import { getErrorCode } from '@/api/ApiError';
import { ListSkeleton } from '@/components/Skeleton';

import { ErrorState } from './ErrorState';

const ACCESS_ERROR_CODES = ['not_found', 'forbidden', 'missing_permission'];

type QueryContentProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Shows a query's data, cached or fresh; without any, its error or a skeleton. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  const hasLostAccess = ACCESS_ERROR_CODES.includes(getErrorCode(query.error));
  if (query.data !== undefined && !hasLostAccess) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <ListSkeleton />;
}
