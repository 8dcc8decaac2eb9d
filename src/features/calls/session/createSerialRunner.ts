/** Returns a trigger that never overlaps runs of `task`. Triggers during a run cause one more. */
export function createSerialRunner(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): () => void {
  let lastRun = Promise.resolve();
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    lastRun = lastRun
      .then(() => {
        isQueued = false;
        return task();
      })
      .catch(onError);
  };
}
