import { isSameDay } from 'date-fns/isSameDay';

import type { QueuedWrite } from '@/account/WriteQueue';
import type { ApiErrorCode } from '@/api/ApiError';
import type { Message } from '@/api/generated';
import { applyMessageChanges, type MessageChange } from '@/features/messages/messageChanges';
import { createUnsentMessage, type OutboxEntry } from '@/features/messages/outbox';
import { findReplyPreview } from '@/features/messages/replyTargets';

const GROUP_INTERVAL_MS = 5 * 60_000;

export type WriteFailure = { writeId: string; code: ApiErrorCode; isEdit: boolean };

type RowContent = {
  /** The same before and after the server has stored the message. */
  key: string;
  message: Message;
  sendState: 'pending' | 'sent' | 'failed';
  failure: WriteFailure | null;
};

export type ChatRow = RowContent & {
  startsDay: boolean;
  startsUnread: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
};

type ChatRowSources = {
  userId: string;
  messages: Message[];
  outboxEntries: OutboxEntry[];
  /** Supplies the reply previews of `outboxEntries`. */
  quotableMessages: Message[];
  changes: QueuedWrite<MessageChange>[];
  /** The read cursor when the chat was opened, or null if nothing was unread. */
  unreadAfter: number | null;
};

/** Combines stored messages with the user's unconfirmed writes, oldest first. */
export function buildChatRows(sources: ChatRowSources): ChatRow[] {
  const { userId, messages, outboxEntries, changes, unreadAfter } = sources;
  const stored = messages.map((message) => getStoredContent(message, changes, userId));
  const unsent = outboxEntries
    .map((entry) => getUnsentContent(entry, sources))
    // The event for a message can arrive before its ack.
    .filter(({ key }) => !stored.some((content) => content.key === key));
  const contents = [...stored, ...unsent];
  const firstUnread = stored.find(
    ({ message }) =>
      message.authorId !== userId && message.sequenceNumber > (unreadAfter ?? Infinity),
  );

  const groupStarts = contents.map(
    (content, index) => content === firstUnread || !continuesGroup(contents[index - 1], content),
  );
  return contents.map((content, index) => {
    const previous = contents[index - 1];
    return {
      ...content,
      startsDay: !previous || !isSameDay(previous.message.createdAt, content.message.createdAt),
      startsUnread: content === firstUnread,
      startsGroup: groupStarts[index] ?? true,
      endsGroup: groupStarts[index + 1] ?? true,
    };
  });
}

function continuesGroup(previous: RowContent | undefined, { message }: RowContent): boolean {
  return (
    previous?.message.authorId === message.authorId &&
    !previous.message.systemEvent &&
    !message.systemEvent &&
    message.replyToId === null &&
    Date.parse(message.createdAt) - Date.parse(previous.message.createdAt) < GROUP_INTERVAL_MS &&
    isSameDay(previous.message.createdAt, message.createdAt)
  );
}

function getStoredContent(
  storedMessage: Message,
  changes: QueuedWrite<MessageChange>[],
  userId: string,
): RowContent {
  const writes = changes.filter(({ payload }) => payload.messageId === storedMessage.id);
  const message = applyMessageChanges(
    storedMessage,
    writes.map(({ payload }) => payload),
    userId,
  );
  const failedWrite = writes.find(({ failureCode }) => failureCode !== null);
  const failure = failedWrite?.failureCode
    ? { writeId: failedWrite.id, code: failedWrite.failureCode, isEdit: true }
    : null;
  return { key: getRowKey(message), message, sendState: 'sent', failure };
}

function getUnsentContent(
  entry: OutboxEntry,
  { userId, quotableMessages }: ChatRowSources,
): RowContent {
  const message = createUnsentMessage(entry, userId);
  const code = entry.failureCode;
  return {
    key: getRowKey(message),
    message: { ...message, replyTo: findReplyPreview(quotableMessages, message.replyToId) },
    sendState: code ? 'failed' : 'pending',
    failure: code && { writeId: entry.id, code, isEdit: false },
  };
}

function getRowKey({ authorId, clientMessageId }: Message): string {
  return `${authorId}:${clientMessageId}`;
}
