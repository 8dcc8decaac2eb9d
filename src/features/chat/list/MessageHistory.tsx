import type { ReactNode } from 'react';

import { QueryContent } from '@/features/connection/QueryContent';

import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './MessageList';
import { useMessageWindow } from './useMessageWindow';
import { useUnreadBoundary } from './useUnreadBoundary';

export function MessageHistory(): ReactNode {
  const { query, paging, listKey, scrollRequest } = useMessageWindow();
  const unreadAfter = useUnreadBoundary();
  return (
    <QueryContent query={query} skeleton={<ChatSkeleton />}>
      {(window) => (
        <MessageList
          key={listKey}
          window={window}
          paging={paging}
          scrollRequest={scrollRequest}
          unreadAfter={unreadAfter}
        />
      )}
    </QueryContent>
  );
}
