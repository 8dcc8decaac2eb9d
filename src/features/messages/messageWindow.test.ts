import { buildMessage, buildWindow, SCOPE_ID } from '@test/factories';

import type { Message } from '@/api/generated';

import { applyScopeChange, createReplyPreview, joinWindows } from './messageWindow';

function buildChange(message: Message) {
  return { scopeId: SCOPE_ID, revision: message.revision, message };
}

test('a change after a gap is shown but does not advance the revision', () => {
  const window = applyScopeChange(buildWindow([buildMessage(1)]), buildChange(buildMessage(3)));

  expect(window).toEqual(buildWindow([buildMessage(1), buildMessage(3)], { revision: 1 }));
});

test('a change that a block hides advances the revision', () => {
  const change = { scopeId: SCOPE_ID, revision: 2, message: null };

  expect(applyScopeChange(buildWindow([buildMessage(1)]), change).revision).toBe(2);
});

test('a new message is not added to a window that ends earlier', () => {
  const window = buildWindow([buildMessage(1)], { hasNewer: true, revision: 8 });

  expect(applyScopeChange(window, buildChange(buildMessage(9))).messages).toEqual(window.messages);
});

test('deleting an original outside the window clears the previews that quote it', () => {
  const original = buildMessage(1);
  const reply = buildMessage(5, { replyToId: original.id, replyTo: createReplyPreview(original) });
  const tombstone = { ...original, revision: 6, body: '', deletedAt: original.createdAt };

  const window = applyScopeChange(buildWindow([reply], { hasOlder: true }), buildChange(tombstone));

  expect(window.messages).toEqual([{ ...reply, replyTo: createReplyPreview(tombstone) }]);
});

test('joining a page that was read earlier lowers the revision', () => {
  const olderPage = buildWindow([buildMessage(1)], { revision: 2 });

  expect(joinWindows(olderPage, buildWindow([buildMessage(2), buildMessage(3)])).revision).toBe(2);
});
