import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import { getMessageChangeQueue } from '@/features/messages/messageChanges';
import type { MessageWindow } from '@/features/messages/messageWindow';
import { useOutboxEntries } from '@/features/messages/outbox';
import { useQuotableMessages } from '@/features/messages/replyTargets';
import { useBlockedUserIds } from '@/features/privacy/blocks';
import { hideBlockedContent } from '@/features/privacy/hideBlockedContent';

import { buildChatRows, type ChatRow } from './chatRows';

/** The rows of `window`, with the user's queued messages, changes and blocks applied. */
export function useChatRows(
  scopeId: string,
  window: MessageWindow,
  unreadAfter: number | null,
): ChatRow[] {
  const account = useAccount();
  const outboxEntries = useOutboxEntries(scopeId);
  const quotableMessages = useQuotableMessages(scopeId);
  const changes = useStore(getMessageChangeQueue(account).store).writes;
  const blockedIds = useBlockedUserIds();
  return buildChatRows({
    userId: account.userId,
    messages: hideBlockedContent(window.messages, blockedIds),
    outboxEntries: window.hasNewer ? [] : outboxEntries,
    quotableMessages,
    changes,
    unreadAfter,
  });
}
