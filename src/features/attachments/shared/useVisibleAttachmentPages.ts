import { type InfiniteData, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/account/Account';
import { isConnectionError } from '@/api/ApiError';
import type {
  AttachmentCategory,
  AttachmentKind,
  Message,
  SharedAttachment,
  SharedAttachmentPage,
} from '@/api/generated';
import { usePendingMessageChanges } from '@/features/messages/messageChanges';
import { getMessageWindowQuery } from '@/features/messages/messageQueries';
import { useBlockedUserIds } from '@/features/privacy/blocks';

const CATEGORIES_BY_KIND: Record<AttachmentKind, AttachmentCategory> = {
  image: 'media',
  video: 'media',
  file: 'files',
  voice: 'voice',
};

/**
 * Returns the items of each page of `query`, with queued blocks and deletions applied. Without a
 * connection, the one page holds the attachments of the scope's cached messages, if they have any.
 */
export function useVisibleAttachmentPages(
  scopeId: string,
  category: AttachmentCategory,
  query: { data: InfiniteData<SharedAttachmentPage> | undefined; error: unknown },
): SharedAttachment[][] | undefined {
  const account = useAccount();
  const blockedIds = useBlockedUserIds();
  const deletions = usePendingMessageChanges().filter(({ type }) => type === 'delete');
  const { data: window } = useQuery({
    ...getMessageWindowQuery(account, scopeId, 'latest'),
    enabled: false,
  });

  function isVisible({ authorId, messageId }: SharedAttachment): boolean {
    return !blockedIds.has(authorId) && !deletions.some((change) => change.messageId === messageId);
  }

  if (query.data) return query.data.pages.map(({ items }) => items.filter(isVisible));
  if (!window || !isConnectionError(query.error)) return undefined;
  const cachedItems = listAttachments(window.messages, category).filter(isVisible);
  return cachedItems.length > 0 ? [cachedItems] : undefined;
}

/** Lists the newest first, as the server does. */
function listAttachments(messages: Message[], category: AttachmentCategory): SharedAttachment[] {
  return messages
    .flatMap(({ id: messageId, attachments, authorId, createdAt, sequenceNumber }) =>
      attachments.map((attachment) => ({
        attachment,
        authorId,
        createdAt,
        messageId,
        sequenceNumber,
      })),
    )
    .filter(({ attachment }) => CATEGORIES_BY_KIND[attachment.kind] === category)
    .reverse();
}
