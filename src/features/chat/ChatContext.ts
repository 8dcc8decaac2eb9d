import { createStore, type StoreApi } from 'zustand';

import type { Message } from '@/api/generated';
import { createRequiredContext } from '@/lib/createRequiredContext';

import type { ChatScope } from './ChatScope';
import type { MessageEdit } from './composer/messageEdit';

export type ScrollRequest =
  { target: 'latest' } | { target: 'message' | 'firstUnread'; sequenceNumber: number };

/** What the parts of one open chat share. Each part subscribes to the fields that it shows. */
type ChatState = {
  edit: MessageEdit | null;
  reactionSheet: { kind: 'picker' | 'list'; message: Message } | null;
  scrollRequest: ScrollRequest | null;
  highlightedSequenceNumber: number | null;
};

export function createChatStore(): StoreApi<ChatState> {
  return createStore<ChatState>(() => ({
    edit: null,
    reactionSheet: null,
    scrollRequest: null,
    highlightedSequenceNumber: null,
  }));
}

export const [ChatContext, useChat] = createRequiredContext<{
  scope: ChatScope;
  store: StoreApi<ChatState>;
}>('ChatContext');
