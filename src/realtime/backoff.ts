const MAX_BACKOFF_DELAY_MS = 30_000;

/** Returns 1, 2, 4 … 30 seconds for a `failureCount` of 1, 2, 3 … */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** (failureCount - 1), MAX_BACKOFF_DELAY_MS);
}
