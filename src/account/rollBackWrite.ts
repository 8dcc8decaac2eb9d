import { showErrorToast } from '@/components/toast';

import type { QueuedWrite, WriteQueue } from './WriteQueue';

/** The `onFailure` of a queue whose writes are drawn over the cache and hold no typed text. */
export function rollBackWrite<Payload>(
  write: QueuedWrite<Payload>,
  error: unknown,
  queue: WriteQueue<Payload>,
): void {
  showErrorToast(error);
  queue.remove(write.id);
}
