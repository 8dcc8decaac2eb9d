import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/lib/subscriptions';

type PersistedStore = {
  persist: { hasHydrated(): boolean; onFinishHydration(listener: () => void): Unsubscribe };
};

/** Whether a persisted zustand store has been read from storage. */
export function useIsHydrated({ persist }: PersistedStore): boolean {
  return useSyncExternalStore(persist.onFinishHydration, persist.hasHydrated);
}
