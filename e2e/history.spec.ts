import { range } from 'es-toolkit/math';

import { getButton, tapButton } from './support/actions';
import { getMessageRow, getMessageRows, openConversation } from './support/chat';
import { expect, test } from './support/fixtures';
import { createDm, sendMessages } from './support/users';

/** Bob sends "Note 1." to "Note <messageCount>.", and Alice has read `readCount` of them. */
async function createHistory(messageCount: number, readCount = messageCount) {
  const { alice, bob, dmId } = await createDm();
  const bodies = range(1, messageCount + 1).map((number) => `Note ${number}.`);
  const messages = await sendMessages(bob, dmId, bodies);
  await alice.api.markRead({ path: { scopeId: dmId }, body: { sequenceNumber: readCount } });
  return { alice, bob, dmId, messages };
}

test('scrolling up loads older messages', async ({ openApp }) => {
  const page = await openApp((await createHistory(120)).alice);
  await openConversation(page, 'Bob');

  await expect(async () => {
    await getMessageRows(page).last().scrollIntoViewIfNeeded();
    expect(await getMessageRow(page, 'Note 1.').count()).toBe(1);
  }).toPass({ intervals: [100] });
});

for (const unreadCount of [30, 110]) {
  test(`a chat opens at the first of ${unreadCount} unread messages`, async ({ openApp }) => {
    const page = await openApp((await createHistory(unreadCount + 40, 40)).alice);

    await openConversation(page, 'Bob');

    await expect(page.getByText('New messages')).toBeInViewport();
    await expect(getMessageRow(page, 'Note 41.')).toBeInViewport();
  });
}

test('"Jump to latest" returns from old history', async ({ openApp }) => {
  const page = await openApp((await createHistory(150, 10)).alice);
  await openConversation(page, 'Bob');
  await expect(page.getByText('New messages')).toBeInViewport();

  await tapButton(page, 'Jump to latest');

  await expect(getMessageRow(page, 'Note 150.')).toBeInViewport();
});

test('tapping a reply jumps to an old original and highlights it', async ({ openApp }) => {
  const { alice, dmId, messages } = await createHistory(200);
  await sendMessages(alice, dmId, [{ body: 'About this', replyToId: messages[59]?.id }]);
  const page = await openApp(alice);
  await openConversation(page, 'Bob');

  await tapButton(getMessageRow(page, 'About this'), /Note 60\./);

  await expect(getMessageRow(page, 'Note 60.').getByTestId('message-highlight')).toBeInViewport();
});

test('a new message does not move a list that is scrolled up', async ({ openApp }) => {
  const { alice, bob, dmId } = await createHistory(45);
  const page = await openApp(alice);
  await openConversation(page, 'Bob');
  const row = getMessageRow(page, 'Note 15.');
  await row.scrollIntoViewIfNeeded();
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  const expectedBox = await row.boundingBox();

  await sendMessages(bob, dmId, ['Newest']);

  await expect(page.getByRole('log').getByLabel('1 unread')).toBeVisible();
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('reading on one device clears the unread count on another', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  const [phone, tablet] = await Promise.all([openApp(alice), openApp(alice)]);
  await sendMessages(bob, dmId, ['One', 'Two']);
  const conversationRow = getButton(tablet, /Bob/);
  await expect(conversationRow.getByLabel('2 unread')).toBeVisible();

  await openConversation(phone, 'Bob');

  await expect(conversationRow.getByLabel(/unread/)).toHaveCount(0);
});
