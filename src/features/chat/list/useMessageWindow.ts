import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import {
  ensureWindowRevision,
  extendWindow,
  loadDetachedWindow,
  type PageDirection,
  releaseWindows,
} from '@/features/messages/messagePaging';
import { getMessageWindowQuery, type WindowName } from '@/features/messages/messageQueries';
import { coversSequenceNumber, type MessageWindow } from '@/features/messages/messageWindow';

import { type ScrollRequest, useChat } from '../ChatContext';

export type Paging = {
  loadPage: (direction: PageDirection) => void;
  /** The direction whose last page could not be loaded. */
  failedDirection: PageDirection | null;
};

type Position = {
  windowName: WindowName;
  /** Changes when a jump replaces the messages, so that the list starts afresh. */
  listKey: number;
  /** The latest scroll request whose messages have been loaded. */
  scrollRequest: ScrollRequest | null;
};

type MessageWindowState = Position & { query: UseQueryResult<MessageWindow>; paging: Paging };

/** Chooses which of the scope's windows the chat shows, and loads what scrolling needs. */
export function useMessageWindow(): MessageWindowState {
  const account = useAccount();
  const { scope, store } = useChat();
  const [position, setPosition] = useState<Position>({
    windowName: 'latest',
    listKey: 0,
    scrollRequest: null,
  });
  const query = useQuery(getMessageWindowQuery(account, scope.id, position.windowName));

  const pageMutation = useMutation({
    mutationFn: (direction: PageDirection) =>
      extendWindow(account, scope.id, position.windowName, direction),
    onError: noop,
  });

  function loadPage(direction: PageDirection): void {
    if (pageMutation.isPending && pageMutation.variables === direction) return;
    pageMutation.mutate(direction, {
      onSuccess: (windowName) => setPosition((current) => ({ ...current, windowName })),
    });
  }

  async function resolvePosition(scrollRequest: ScrollRequest): Promise<Position> {
    const jumpedPosition = { listKey: position.listKey + 1, scrollRequest };
    if (scrollRequest.target === 'latest') {
      const isShown = position.windowName === 'latest';
      return isShown ? { ...position, scrollRequest } : { ...jumpedPosition, windowName: 'latest' };
    }
    const window = await ensureWindowRevision(
      account,
      scope.id,
      position.windowName,
      scrollRequest.sequenceNumber,
    );
    if (coversSequenceNumber(window, scrollRequest.sequenceNumber)) {
      return { ...position, scrollRequest };
    }
    await loadDetachedWindow(account, scope.id, scrollRequest.sequenceNumber);
    return { ...jumpedPosition, windowName: 'detached' };
  }

  const jumpMutation = useMutation({ mutationFn: resolvePosition });
  const startJump = useEffectEvent((scrollRequest: ScrollRequest) => {
    // Only the callbacks of a mutation's latest call run, so an earlier jump or page cannot
    // move the chat after this one.
    pageMutation.reset();
    jumpMutation.mutate(scrollRequest, { onSuccess: (resolved) => setPosition(resolved) });
  });

  const requestedScroll = useStore(store, (state) => state.scrollRequest);
  useEffect(() => {
    if (requestedScroll) startJump(requestedScroll);
  }, [requestedScroll]);

  useEffect(() => () => releaseWindows(account, scope.id), [account, scope.id]);

  const failedDirection = pageMutation.isError ? pageMutation.variables : null;
  return { ...position, query, paging: { loadPage, failedDirection } };
}
