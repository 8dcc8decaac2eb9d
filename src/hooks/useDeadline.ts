import { noop } from 'es-toolkit/function';
import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/lib/subscriptions';

const TICK_INTERVAL_MS = 1000;

/** True until `deadline` passes. Rerenders only then. */
export function useIsBefore(deadline: string | null): boolean {
  return useSyncExternalStore(
    deadline === null ? skipSubscription : subscribeToClock,
    () => deadline !== null && Date.now() < Date.parse(deadline),
  );
}

/** Counts down to `deadlineMs`, and stays at 0 after it. */
export function useSecondsUntil(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}

// One long timeout would overflow after 24 days, and would not count time in the background.
export function subscribeToClock(onTick: () => void): Unsubscribe {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function skipSubscription(): Unsubscribe {
  return noop;
}
