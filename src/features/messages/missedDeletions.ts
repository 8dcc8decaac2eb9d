import { type Account, defineAccountResource } from '@/account/Account';
import type { Message } from '@/api/generated';
import type { Unsubscribe } from '@/lib/subscriptions';

type DeletionListener = (tombstone: Message) => void;

const getListeners = defineAccountResource(() => new Set<DeletionListener>());

/** Calls `listener` with each deletion that had no event: made in bulk, or while offline. */
export function subscribeToMissedDeletions(
  account: Account,
  listener: DeletionListener,
): Unsubscribe {
  getListeners(account).add(listener);
  return () => getListeners(account).delete(listener);
}

export function publishMissedDeletions(account: Account, changedMessages: Message[]): void {
  for (const tombstone of changedMessages.filter(({ deletedAt }) => deletedAt !== null)) {
    getListeners(account).forEach((listener) => listener(tombstone));
  }
}
