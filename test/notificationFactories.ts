import type { NotificationDetails, NotifiedMessage } from '@/api/generated';

import { BOB_ID, SCOPE_ID } from './factories';

const BOB = { id: BOB_ID, username: 'bob', displayName: 'Bob', avatarUrl: null, isDeleted: false };
const RAISED_AT = '2027-01-01T12:00:00Z';
const COMMON = { subjectId: SCOPE_ID, raisedAt: RAISED_AT, communityId: null, communityName: null };

/** A DM with one message from Bob. */
export function buildDmNotification(overrides?: Partial<NotifiedMessage>): NotificationDetails {
  const message = {
    author: BOB,
    sequenceNumber: 1,
    body: 'Hello',
    attachmentKind: null,
    missedCallKind: null,
    createdAt: RAISED_AT,
    ...overrides,
  };
  return {
    ...COMMON,
    content: {
      kind: 'messages',
      scopeKind: 'dm',
      scopeName: null,
      messages: [message],
      mentionNames: { [BOB_ID]: 'Bob' },
    },
  };
}

export function buildCallNotification(): NotificationDetails {
  return {
    ...COMMON,
    content: {
      kind: 'call',
      callKind: 'video',
      caller: BOB,
      groupName: null,
      remainingRingSeconds: 40,
    },
  };
}
