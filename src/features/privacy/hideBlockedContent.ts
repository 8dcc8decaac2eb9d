import type { Message } from '@/api/generated';

/**
 * Applies blocks to cached messages as the server will, so that a pending block takes effect at
 * once. An unaffected message keeps its identity, which saves its row a render.
 */
export function hideBlockedContent(messages: Message[], blockedIds: Set<string>): Message[] {
  return messages
    .filter(({ authorId }) => !blockedIds.has(authorId))
    .map((message) => hideReactions(hideReplyPreview(message, blockedIds), blockedIds));
}

function hideReplyPreview(message: Message, blockedIds: Set<string>): Message {
  const isHidden = message.replyTo && blockedIds.has(message.replyTo.authorId);
  return isHidden ? { ...message, replyTo: null } : message;
}

function hideReactions(message: Message, blockedIds: Set<string>): Message {
  const isVisible = (userId: string): boolean => !blockedIds.has(userId);
  if (message.reactions.every(({ userIds }) => userIds.every(isVisible))) return message;
  const reactions = message.reactions
    .map(({ emoji, userIds }) => ({ emoji, userIds: userIds.filter(isVisible) }))
    .filter(({ userIds }) => userIds.length > 0);
  return { ...message, reactions };
}
