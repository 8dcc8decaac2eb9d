import { ALICE_ID, BOB_ID, buildMessage } from '@test/factories';

import { createReplyPreview } from '@/features/messages/messageWindow';

import { hideBlockedContent } from './hideBlockedContent';

const BLOCKED_IDS = new Set([BOB_ID]);

test("a blocked author's message is omitted", () => {
  expect(hideBlockedContent([buildMessage(1, { authorId: BOB_ID })], BLOCKED_IDS)).toEqual([]);
});

test('a reply loses its quote of a blocked author', () => {
  const replyTo = createReplyPreview(buildMessage(1, { authorId: BOB_ID }));
  const reply = buildMessage(2, { authorId: ALICE_ID, replyTo });

  expect(hideBlockedContent([reply], BLOCKED_IDS)).toEqual([{ ...reply, replyTo: null }]);
});

test("a blocked user's reactions are omitted", () => {
  const reactions = [
    { emoji: '👍', userIds: [ALICE_ID, BOB_ID] },
    { emoji: '🔥', userIds: [BOB_ID] },
  ];
  const message = buildMessage(1, { authorId: ALICE_ID, reactions });

  const [result] = hideBlockedContent([message], BLOCKED_IDS);

  expect(result?.reactions).toEqual([{ emoji: '👍', userIds: [ALICE_ID] }]);
});

test('an unaffected message keeps its identity', () => {
  const message = buildMessage(1, { authorId: ALICE_ID });

  expect(hideBlockedContent([message], BLOCKED_IDS)[0]).toBe(message);
});
