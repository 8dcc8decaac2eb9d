import { goOffline, goOnline, tapButton, tapDialogButton } from './support/actions';
import {
  getMessageRow,
  openConversation,
  openMessageMenu,
  selectMessageAction,
} from './support/chat';
import { createCommunity, openChannel } from './support/communities';
import { expect, test } from './support/fixtures';
import { getResultRows } from './support/search';
import { createDm, sendMessage, sendMessages, type TestUser } from './support/users';

async function sendPinnedMessage(author: TestUser, scopeId: string, body: string): Promise<void> {
  const message = await sendMessage(author, scopeId, body);
  await author.api.setPin({ path: { messageId: message.id }, body: { isPinned: true } });
}

test('a pin made offline reaches the other user after reconnecting', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessage(bob, dmId, 'The address');
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await bobPage.goto(`/scopes/${dmId}/pins`);
  await openConversation(alicePage, 'Bob');
  await goOffline(alicePage);

  await selectMessageAction(alicePage, 'The address', 'Pin');
  await expect(getMessageRow(alicePage, 'The address')).toContainText('Pinned');
  await goOnline(alicePage);

  await expect(getResultRows(bobPage, 'The address')).toBeVisible();
});

test('a pin made offline is listed at once', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessage(bob, dmId, 'The address');
  const page = await openApp(alice);
  await page.goto(`/scopes/${dmId}/pins`);
  await expect(page.getByText('No pins yet')).toBeVisible();
  await tapButton(page, 'Back');
  await openConversation(page, 'Bob');
  await goOffline(page);

  await selectMessageAction(page, 'The address', 'Pin');
  await tapButton(page, 'Details');
  await tapButton(page, 'Pins');

  await expect(getResultRows(page, 'The address')).toBeVisible();
});

test('a pin opens its message, far back in the history', async ({ openApp }) => {
  const { alice, bob, generalId } = await createCommunity();
  await sendPinnedMessage(alice, generalId, 'The rules');
  const laterBodies = Array.from({ length: 80 }, (_, index) => `Later ${index}`);
  await sendMessages(alice, generalId, laterBodies);
  const page = await openApp(bob);
  await openChannel(page);
  await tapButton(page, 'Members');
  await tapButton(page, 'Pins');

  await getResultRows(page, 'The rules').tap();

  await expect(getMessageRow(page, 'The rules')).toBeInViewport();
});

test('a message is unpinned from the list', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendPinnedMessage(alice, dmId, 'The address');
  const page = await openApp(bob);
  await page.goto(`/scopes/${dmId}/pins`);

  await tapButton(page, 'Unpin');
  await tapDialogButton(page, 'Unpin');

  await expect(page.getByText('No pins yet')).toBeVisible();
});

test('a member who cannot manage messages is not offered Pin', async ({ openApp }) => {
  const { bob, generalId } = await createCommunity();
  await sendMessage(bob, generalId, 'My own message');
  const page = await openApp(bob);
  await openChannel(page);

  await openMessageMenu(page, 'My own message');

  await expect(page.getByRole('menuitem', { name: 'Pin' })).toBeHidden();
});
