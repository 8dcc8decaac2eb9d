import type { Message, ScopeState, SyncState } from '@/api/generated';

/** A sync response with its scopes indexed by id, kept current by events. */
export type SyncSnapshot = Omit<SyncState, 'scopes'> & { scopes: Record<string, ScopeState> };

/** Takes `response`, except for scopes that events advanced while it was in flight. */
export function mergeSyncStates(
  cached: SyncSnapshot | undefined,
  response: SyncState,
): SyncSnapshot {
  const cachedScopes = cached?.cacheVersion === response.cacheVersion ? cached.scopes : {};
  const scopes: Record<string, ScopeState> = {};
  for (const state of response.scopes) {
    const cachedState = cachedScopes[state.scopeId];
    const isOutdated =
      cachedState && includesState(cachedState, state) && !includesState(state, cachedState);
    scopes[state.scopeId] = isOutdated ? cachedState : state;
  }
  return { ...response, scopes };
}

/** Whether `state` reflects every message change and read mark that `other` does. */
export function includesState(state: ScopeState, other: ScopeState): boolean {
  return (
    state.revision >= other.revision && state.lastReadSequenceNumber >= other.lastReadSequenceNumber
  );
}

export function mentionsUser(message: Message, snapshot: SyncSnapshot): boolean {
  return message.mentionedIds.some((id) => snapshot.ownMentionIds.includes(id));
}
