import type { ReactNode } from 'react';

import { QueryContent } from '@/features/connection/QueryContent';
import type { MessageWindow } from '@/features/messages/messageWindow';
import { useOutboxEntries } from '@/features/messages/outbox';

import { useChat } from '../ChatContext';
import { MessageList } from './MessageList';
import { type Paging, useMessageWindow } from './useMessageWindow';
import { useUnreadBoundary } from './useUnreadBoundary';

const UNLOADED_WINDOW: MessageWindow = {
  messages: [],
  revision: 0,
  hasOlder: true,
  hasNewer: false,
};

export function MessageHistory(): ReactNode {
  const { query, paging, listKey, scrollRequest } = useMessageWindow();
  const { data, error, refetch } = query;
  const { scope } = useChat();
  const unreadAfter = useUnreadBoundary();
  const hasUnsentMessages = useOutboxEntries(scope.id).length > 0;

  // Unsent messages stay visible without any history, which then loads like an older page.
  const fallbackWindow = hasUnsentMessages ? UNLOADED_WINDOW : undefined;
  const fallbackPaging: Paging = {
    loadPage: () => void refetch(),
    failedDirection: error ? 'older' : null,
  };

  return (
    <QueryContent
      query={{ data: data ?? fallbackWindow, error, refetch }}
      skeleton={scope.skeleton}
    >
      {(window) => (
        <MessageList
          key={listKey}
          window={window}
          paging={data ? paging : fallbackPaging}
          scrollRequest={scrollRequest}
          unreadAfter={unreadAfter}
        />
      )}
    </QueryContent>
  );
}
