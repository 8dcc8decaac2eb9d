import type { Attachment, Conversation, Message, ScopeState, SyncState } from '@/api/generated';
import type { MessageWindow } from '@/features/messages/messageWindow';

export const ALICE_ID = 'A'.repeat(26);
export const BOB_ID = 'B'.repeat(26);
export const SCOPE_ID = 'S'.repeat(26);

/** A message from Bob that has not changed since it was sent. */
export function buildMessage(sequenceNumber: number, overrides?: Partial<Message>): Message {
  return {
    id: `message-${sequenceNumber}`,
    scopeId: SCOPE_ID,
    authorId: BOB_ID,
    clientMessageId: `client-${sequenceNumber}`,
    sequenceNumber,
    revision: sequenceNumber,
    body: `Message ${sequenceNumber}`,
    systemEvent: null,
    replyToId: null,
    replyTo: null,
    attachments: [],
    mentionedIds: [],
    reactions: [],
    createdAt: '2027-01-09T12:00:00Z',
    editedAt: null,
    pinnedAt: null,
    deletedAt: null,
    ...overrides,
  };
}

export function buildAttachment(overrides?: Partial<Attachment>): Attachment {
  return {
    id: 'attachment',
    kind: 'file',
    name: 'map.pdf',
    mime: 'application/pdf',
    size: 1000,
    url: '/attachments/attachment',
    width: null,
    height: null,
    thumbnailUrl: null,
    placeholder: null,
    durationMs: null,
    waveform: null,
    ...overrides,
  };
}

/** `message` after its deletion, which is the next change in its scope. */
export function buildTombstone(message: Message): Message {
  const revision = message.revision + 1;
  return { ...message, revision, body: '', pinnedAt: null, deletedAt: '2027-01-09T13:00:00Z' };
}

export function buildWindow(
  messages: Message[],
  overrides?: Partial<MessageWindow>,
): MessageWindow {
  const revision = Math.max(0, ...messages.map((message) => message.revision));
  return { messages, revision, hasOlder: false, hasNewer: false, ...overrides };
}

export function buildDm(lastMessage: Message | null = null): Conversation {
  const lastMessageAt = '2027-01-09T12:00:00Z';
  return {
    id: SCOPE_ID,
    kind: 'dm',
    name: 'Bob',
    ownerId: null,
    members: [],
    lastMessage,
    lastMessageAt,
  };
}

export function buildSyncState(overrides?: Partial<ScopeState>): SyncState {
  const scope = {
    scopeId: SCOPE_ID,
    communityId: null,
    revision: 0,
    lastReadSequenceNumber: 0,
    unreadCount: 0,
    mentionCount: 0,
    ...overrides,
  };
  return { cacheVersion: '1', scopes: [scope], onlineUserIds: [], ownMentionIds: [ALICE_ID] };
}
