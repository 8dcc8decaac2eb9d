import { useQueries } from '@tanstack/react-query';

import { useAccount } from '@/account/Account';
import type { Message, ReplyPreview } from '@/api/generated';
import { useBlockedUserIds } from '@/features/privacy/blocks';

import { getMessageWindowQuery, WINDOW_NAMES } from './messageQueries';
import { createReplyPreview } from './messageWindow';

/**
 * The original of a reply that is not sent yet. Its text is read from the cache, because a copy
 * would outlive an edit, a deletion or a block.
 */
export type ReplyTarget = Pick<Message, 'id' | 'authorId'>;

/** Lists the messages in both of the scope's windows, except those of blocked users. */
export function useQuotableMessages(scopeId: string): Message[] {
  const account = useAccount();
  const blockedIds = useBlockedUserIds();
  const queries = WINDOW_NAMES.map((windowName) => ({
    ...getMessageWindowQuery(account, scopeId, windowName),
    enabled: false,
  }));
  return useQueries({ queries })
    .flatMap(({ data }) => data?.messages ?? [])
    .filter(({ authorId }) => !blockedIds.has(authorId));
}

export function findReplyPreview(
  messages: Message[],
  messageId: string | null,
): ReplyPreview | null {
  const original = messages.find(({ id }) => id === messageId);
  return original ? createReplyPreview(original) : null;
}
