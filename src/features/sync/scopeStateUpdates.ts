import type { Account } from '@/account/Account';
import type { Message, ScopeState } from '@/api/generated';

import { getSyncQuery, getSyncSnapshot, requestSync } from './syncQueries';
import { includesState, mentionsUser } from './syncSnapshot';

/** One revision of a scope. `message` is null when a block hides it. */
export type ScopeChange = { scopeId: string; revision: number; message: Message | null };

/** Updates the unread counts from a change, or requests a sync when the change cannot say. */
export function countScopeChange(account: Account, change: ScopeChange): void {
  const { scopeId, revision, message } = change;
  const snapshot = getSyncSnapshot(account);
  const state = snapshot?.scopes[scopeId];
  if (!state || revision > state.revision + 1) return requestSync(account);
  if (revision <= state.revision) return;

  const isUnread =
    message !== null &&
    message.authorId !== account.userId &&
    message.sequenceNumber > state.lastReadSequenceNumber;
  if (isUnread && message.sequenceNumber === revision) {
    setScopeState(account, {
      ...state,
      revision,
      unreadCount: state.unreadCount + 1,
      mentionCount: state.mentionCount + (mentionsUser(message, snapshot) ? 1 : 0),
    });
  } else if (isUnread && (message.deletedAt || message.editedAt)) {
    // Whether the message counted as a mention before this change is unknown.
    requestSync(account);
  } else {
    setScopeState(account, { ...state, revision });
  }
}

/** Takes the server's state of one scope, unless the cached state has since moved past it. */
export function receiveScopeState(account: Account, state: ScopeState): void {
  const cachedState = getSyncSnapshot(account)?.scopes[state.scopeId];
  if (cachedState && includesState(state, cachedState)) {
    setScopeState(account, state);
  } else if (!cachedState || !includesState(cachedState, state)) {
    requestSync(account);
  }
}

function setScopeState(account: Account, state: ScopeState): void {
  account.queryClient.setQueryData(
    getSyncQuery(account).queryKey,
    (snapshot) =>
      snapshot && { ...snapshot, scopes: { ...snapshot.scopes, [state.scopeId]: state } },
  );
}
