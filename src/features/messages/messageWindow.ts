import type { Message, MessagePage, ReplyPreview } from '@/api/generated';
import type { ScopeChange } from '@/features/sync/scopeStateUpdates';

/** Consecutive messages of a scope, oldest first, that include every change up to `revision`. */
export type MessageWindow = Omit<MessagePage, 'authors'>;

export function createReplyPreview(message: Message): ReplyPreview {
  const { id, authorId, sequenceNumber, body, deletedAt, attachments } = message;
  const attachmentKind = attachments[0]?.kind ?? null;
  return { id, authorId, sequenceNumber, body, deletedAt, attachmentKind };
}

/** Applies a live change. `revision` advances only when no change before it is missing. */
export function applyScopeChange(window: MessageWindow, change: ScopeChange): MessageWindow {
  const updated = change.message ? applyMessage(window, change.message) : window;
  const isNext = change.revision === window.revision + 1;
  return isNext ? { ...updated, revision: change.revision } : updated;
}

/** Inserts or replaces `message`, and updates the replies that quote it. */
export function applyMessage(window: MessageWindow, message: Message): MessageWindow {
  const cachedMessage = window.messages.find(({ id }) => id === message.id);
  if (message.revision <= window.revision || message.revision < (cachedMessage?.revision ?? 0)) {
    return window;
  }
  const messages = window.messages
    .filter((other) => other !== cachedMessage)
    .map((other) =>
      other.replyToId === message.id ? { ...other, replyTo: createReplyPreview(message) } : other,
    );
  if (coversSequenceNumber(window, message.sequenceNumber)) messages.push(message);
  return { ...window, messages: messages.sort(compareBySequenceNumber) };
}

export function coversSequenceNumber(window: MessageWindow, sequenceNumber: number): boolean {
  const { oldest, newest } = getSequenceRange(window);
  return (
    (!window.hasOlder || sequenceNumber >= oldest) && (!window.hasNewer || sequenceNumber <= newest)
  );
}

export function getSequenceRange({ messages }: MessageWindow): { oldest: number; newest: number } {
  return { oldest: messages[0]?.sequenceNumber ?? 0, newest: messages.at(-1)?.sequenceNumber ?? 0 };
}

/** Joins two adjacent windows. The result is complete only up to the lower of their revisions. */
export function joinWindows(older: MessageWindow, newer: MessageWindow): MessageWindow {
  return {
    messages: [...older.messages, ...newer.messages],
    revision: Math.min(older.revision, newer.revision),
    hasOlder: older.hasOlder,
    hasNewer: newer.hasNewer,
  };
}

export function keepNewest(window: MessageWindow, messageCount: number): MessageWindow {
  if (window.messages.length <= messageCount) return window;
  return { ...window, messages: window.messages.slice(-messageCount), hasOlder: true };
}

export function keepOldest(window: MessageWindow, messageCount: number): MessageWindow {
  if (window.messages.length <= messageCount) return window;
  return { ...window, messages: window.messages.slice(0, messageCount), hasNewer: true };
}

function compareBySequenceNumber(a: Message, b: Message): number {
  return a.sequenceNumber - b.sequenceNumber;
}
