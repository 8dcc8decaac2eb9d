import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ErrorState } from '@/features/connection/ErrorState';

import { ChatSkeleton } from './list/ChatSkeleton';

type ChatFallbackScreenProps = { query: { error: unknown; refetch: () => unknown } };

/** Stands in for a chat whose conversation or channel has not loaded. */
export function ChatFallbackScreen({ query }: ChatFallbackScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <ChatSkeleton />}
    </Screen>
  );
}
