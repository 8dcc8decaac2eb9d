import { QueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/toast';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Without a connection a query fails at once, so its screen shows the cache or Retry.
        networkMode: 'always',
        retry: false,
        // Every query is refreshed when the socket connects, which covers the foreground too.
        refetchOnWindowFocus: false,
        gcTime: Infinity,
      },
      // A form that shows its error inline replaces `onError`.
      mutations: { networkMode: 'always', onError: showErrorToast },
    },
  });
}
