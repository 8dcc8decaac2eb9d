import { useEffect, useState } from 'react';

import { useScopeState } from '@/features/sync/readState';

import { useChat } from '../ChatContext';

/**
 * Returns the read cursor as it was when the chat opened, or null if nothing was unread, and
 * scrolls to the first unread message. It stays put while the user reads.
 */
export function useUnreadBoundary(): number | null {
  const { scope, store } = useChat();
  const state = useScopeState(scope.id);
  const [initialState, setInitialState] = useState(state);
  if (state && !initialState) setInitialState(state);
  const boundary = initialState?.unreadCount ? initialState.lastReadSequenceNumber : null;

  useEffect(() => {
    if (boundary === null || store.getState().scrollRequest) return;
    store.setState({ scrollRequest: { target: 'firstUnread', sequenceNumber: boundary + 1 } });
  }, [boundary, store]);

  return boundary;
}
