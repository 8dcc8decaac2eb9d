import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ErrorState } from '@/features/connection/ErrorState';
import { sizes } from '@/theme/metrics';

type ChatFallbackScreenProps = {
  query: { error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
};

/** Stands in for a chat whose conversation or channel has not loaded. */
export function ChatFallbackScreen({ query, skeleton }: ChatFallbackScreenProps): ReactNode {
  const composerHeight = sizes.control + useSafeAreaInsets().bottom;
  return (
    <Screen>
      <ScreenHeader />
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
      <View style={{ height: composerHeight }} />
    </Screen>
  );
}
