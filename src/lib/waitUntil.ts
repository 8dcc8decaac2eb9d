import type { Unsubscribe } from './subscriptions';

/** Resolves with true once `predicate` holds, or with false after `timeoutMs`. */
export function waitUntil(
  subscribe: (listener: () => void) => Unsubscribe,
  predicate: () => boolean,
  timeoutMs: number,
): Promise<boolean> {
  if (predicate()) return Promise.resolve(true);
  return new Promise((resolve) => {
    const timer = setTimeout(() => settle(false), timeoutMs);
    const unsubscribe = subscribe(() => predicate() && settle(true));

    function settle(result: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }
  });
}
