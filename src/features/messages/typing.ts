import { noop } from 'es-toolkit/function';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import type { TypingEvent } from '@/api/generated';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

const TYPING_REPEAT_MS = 4000;
const TYPING_EXPIRY_MS = 6000;

type Typist = TypingEvent & { expiryTimer: ReturnType<typeof setTimeout> };

const getTypingStore = defineAccountResource(() =>
  createStore<{ typists: Typist[] }>(() => ({ typists: [] })),
);

export function subscribeToTypingEvents(account: Account): Unsubscribe {
  const store = getTypingStore(account);

  function removeTypist({ scopeId, userId }: TypingEvent): void {
    const { typists } = store.getState();
    const typist = typists.find((item) => item.scopeId === scopeId && item.userId === userId);
    if (!typist) return;
    clearTimeout(typist.expiryTimer);
    store.setState({ typists: typists.filter((item) => item !== typist) });
  }

  function addTypist(event: TypingEvent): void {
    removeTypist(event);
    const expiryTimer = setTimeout(() => removeTypist(event), TYPING_EXPIRY_MS);
    store.setState(({ typists }) => ({ typists: [...typists, { ...event, expiryTimer }] }));
  }

  return combineSubscriptions(
    account.connection.subscribe('typing', addTypist),
    account.connection.subscribe('message.new', ({ message }) =>
      removeTypist({ scopeId: message.scopeId, userId: message.authorId }),
    ),
    () => store.getState().typists.forEach(removeTypist),
  );
}

export function useTypingUserIds(scopeId: string): string[] {
  return useStore(
    getTypingStore(useAccount()),
    useShallow(({ typists }) =>
      typists.filter((typist) => typist.scopeId === scopeId).map((typist) => typist.userId),
    ),
  );
}

/** Returns a function to call on each keystroke. It emits at most one event per interval. */
export function createTypingReporter({ connection }: Account, scopeId: string): () => void {
  let lastReportTime = -Infinity;
  return () => {
    if (Date.now() - lastReportTime < TYPING_REPEAT_MS) return;
    lastReportTime = Date.now();
    connection.request('typing.start', { scopeId }).catch(noop);
  };
}
