import { ALICE_ID, buildMessage, SCOPE_ID } from '@test/factories';

import type { Message } from '@/api/generated';

import { buildChatRows } from './chatRows';

const CREATED_AT = buildMessage(1).createdAt;

function buildRows(messages: Message[], overrides?: Partial<Parameters<typeof buildChatRows>[0]>) {
  const sources = { userId: ALICE_ID, messages, outboxEntries: [], changes: [], unreadAfter: null };
  return buildChatRows({ ...sources, quotableMessages: messages, ...overrides });
}

function buildWrite<const Payload>(payload: Payload) {
  return { id: 'write', payload, attemptCount: 0, failureCode: null };
}

test('consecutive messages of one author form a group', () => {
  expect(buildRows([buildMessage(1), buildMessage(2)])).toMatchObject([
    { startsGroup: true, endsGroup: false },
    { startsGroup: false, endsGroup: true },
  ]);
});

test.each([
  ['another author', { authorId: ALICE_ID }],
  ['a pause', { createdAt: '2027-01-09T12:06:00Z' }],
  ['a reply', { replyToId: 'original' }],
])('%s starts a new group', (_cause, overrides) => {
  expect(buildRows([buildMessage(1), buildMessage(2, overrides)])[1]?.startsGroup).toBe(true);
});

test('the first message of each day starts a day', () => {
  const nextDayMessage = buildMessage(3, { createdAt: '2027-01-10T12:00:00Z' });

  const rows = buildRows([buildMessage(1), buildMessage(2), nextDayMessage]);

  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

test("the unread divider skips the user's own messages", () => {
  const messages = [buildMessage(1), buildMessage(2, { authorId: ALICE_ID }), buildMessage(3)];

  const rows = buildRows(messages, { unreadAfter: 1 });

  expect(rows.map((row) => row.startsUnread)).toEqual([false, false, true]);
});

test('a stored message replaces its outbox entry before the ack arrives', () => {
  const message = buildMessage(1, { authorId: ALICE_ID, clientMessageId: 'id' });
  const entry = buildWrite({
    scopeId: SCOPE_ID,
    clientMessageId: 'id',
    body: message.body,
    replyTo: null,
    createdAt: CREATED_AT,
  });

  expect(buildRows([message], { outboxEntries: [entry] })).toMatchObject([{ sendState: 'sent' }]);
});

test('a queued reply quotes an original outside the window', () => {
  const original = buildMessage(1);
  const entry = buildWrite({
    scopeId: SCOPE_ID,
    clientMessageId: 'id',
    body: 'Reply',
    replyTo: original,
    createdAt: CREATED_AT,
  });

  const [row] = buildRows([], { outboxEntries: [entry], quotableMessages: [original] });

  expect(row?.message.replyTo?.body).toBe(original.body);
});

test('an edit that failed keeps its text on the row', () => {
  const message = buildMessage(1);
  const edit = buildWrite({
    type: 'edit',
    messageId: message.id,
    body: 'New',
    createdAt: CREATED_AT,
  });

  const [row] = buildRows([message], { changes: [{ ...edit, failureCode: 'timeout' }] });

  expect(row).toMatchObject({ message: { body: 'New' }, failure: { code: 'timeout' } });
});
