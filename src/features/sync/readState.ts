import { sumBy } from 'es-toolkit/math';
import { useStore } from 'zustand';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import { type QueuedWrite, WriteQueue } from '@/account/WriteQueue';
import type { ScopeState } from '@/api/generated';
import { useMutedIds } from '@/features/notifications/mutes/notificationSettings';

import { receiveScopeState } from './scopeStateUpdates';
import { getSyncSnapshot, useSyncSelector } from './syncQueries';

/** The user has read up to `sequenceNumber`, which was the newest message at `revision`. */
type ReadMark = { scopeId: string; sequenceNumber: number; revision: number };

export const getReadMarkQueue = defineAccountResource(
  (account) =>
    new WriteQueue<ReadMark>(account, {
      name: 'readMarks',
      version: 1,
      getOrderingKey: ({ scopeId }) => scopeId,
      send: async ({ scopeId, sequenceNumber }) => {
        const response = await account.api.markRead({
          path: { scopeId },
          body: { sequenceNumber },
        });
        receiveScopeState(account, response.data);
      },
      onFailure: (write, _error, queue) => queue.remove(write.id),
    }),
);

export function markScopeRead(account: Account, mark: ReadMark): void {
  const queue = getReadMarkQueue(account);
  const { writes } = queue.store.getState();
  const state = getSyncSnapshot(account)?.scopes[mark.scopeId];
  if (state && applyReadMarks(state, writes).lastReadSequenceNumber >= mark.sequenceNumber) return;
  for (const write of writes) {
    if (write.payload.scopeId === mark.scopeId) queue.remove(write.id);
  }
  queue.enqueue(mark);
}

/** Activity has no read state of its own, so this marks each scope that has an unread item. */
export function markActivityRead(account: Account): void {
  const states = Object.values(getSyncSnapshot(account)?.scopes ?? {});
  for (const { scopeId, revision, mentionCount } of states) {
    if (mentionCount > 0) markScopeRead(account, { scopeId, sequenceNumber: revision, revision });
  }
}

/** Returns a scope's read state, including a read mark that the server has not yet confirmed. */
export function useScopeState(scopeId: string): ScopeState | undefined {
  const { writes } = useStore(getReadMarkQueue(useAccount()).store);
  const state = useSyncSelector((snapshot) => snapshot.scopes[scopeId]);
  return state && applyReadMarks(state, writes);
}

type UnreadTotals = Pick<ScopeState, 'unreadCount' | 'mentionCount'>;

/**
 * Sums the counts of a community's channels or, when `communityId` is null, of conversations.
 * Where a mute is in force, only mentions count.
 */
export function useUnreadTotals(communityId: string | null): UnreadTotals {
  const { writes } = useStore(getReadMarkQueue(useAccount()).store);
  const mutedIds = useMutedIds();
  const isMuted = ({ scopeId }: ScopeState): boolean =>
    mutedIds.some((id) => id === scopeId || id === communityId);
  const totals = useSyncSelector((snapshot) => {
    const states = Object.values(snapshot.scopes)
      .filter((state) => state.communityId === communityId)
      .map((state) => applyReadMarks(state, writes));
    return {
      unreadCount: sumBy(states, (state) => (isMuted(state) ? 0 : state.unreadCount)),
      mentionCount: sumBy(states, (state) => state.mentionCount),
    };
  });
  return totals ?? { unreadCount: 0, mentionCount: 0 };
}

/** Counts the unread mentions, replies and missed calls in all scopes. */
export function useUnreadActivityCount(): number {
  const { writes } = useStore(getReadMarkQueue(useAccount()).store);
  const count = useSyncSelector((snapshot) =>
    sumBy(Object.values(snapshot.scopes), (state) => applyReadMarks(state, writes).mentionCount),
  );
  return count ?? 0;
}

function applyReadMarks(state: ScopeState, writes: QueuedWrite<ReadMark>[]): ScopeState {
  const mark = writes.find(({ payload }) => payload.scopeId === state.scopeId)?.payload;
  if (!mark) return state;
  const lastReadSequenceNumber = Math.max(state.lastReadSequenceNumber, mark.sequenceNumber);
  return mark.revision >= state.revision
    ? { ...state, lastReadSequenceNumber, unreadCount: 0, mentionCount: 0 }
    : { ...state, lastReadSequenceNumber };
}
