import type { Page } from '@playwright/test';

import { getButton, tapButton, tapDialogButton } from './support/actions';
import {
  getComposer,
  getMessageRow,
  getMessageRows,
  openConversation,
  sendFromComposer,
} from './support/chat';
import { expect, test } from './support/fixtures';
import {
  createDm,
  createFriendship,
  createUser,
  listMessageBodies,
  sendMessages,
  type TestUser,
} from './support/users';

test('two friends chat live, and find their messages after a restart', async ({ openApp }) => {
  const { alice, bob } = await createDm();
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);

  await tapButton(alicePage, 'New message');
  await openConversation(alicePage, 'Bob');
  await sendFromComposer(alicePage, 'Hi Bob');
  await openConversation(bobPage, 'Alice');
  await sendFromComposer(bobPage, 'Hi Alice');
  await expect(getMessageRow(alicePage, 'Hi Alice')).toBeVisible();

  for (const page of [alicePage, bobPage]) {
    await page.reload();
    await expect(getMessageRows(page)).toHaveText([/Hi Alice/, /Hi Bob/]);
  }
});

test('a message above 4,000 characters is kept but cannot be sent', async ({ openApp }) => {
  const { alice, dmId } = await createDm();
  const page = await openApp(alice);
  await page.goto(`/conversations/${dmId}`);

  await getComposer(page).fill('a'.repeat(4001));

  await expect(page.getByText('Messages can be up to 4,000 characters')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getComposer(page)).toHaveValue('a'.repeat(4001));
});

test('a draft survives a restart', async ({ openApp }) => {
  const { alice, dmId } = await createDm();
  const page = await openApp(alice);
  await page.goto(`/conversations/${dmId}`);

  await getComposer(page).fill('Are you around on');
  await page.reload();

  await expect(getComposer(page)).toHaveValue('Are you around on');
});

test('the partner sees who is typing', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, ['Hello']);
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await openConversation(alicePage, 'Bob');
  await openConversation(bobPage, 'Alice');

  await getComposer(alicePage).fill('H');

  await expect(bobPage.getByText('Alice is typing…')).toBeVisible();
});

test('a picked mention is sent as a user id and shown as a name', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  const page = await openApp(alice);
  await page.goto(`/conversations/${dmId}`);

  await getComposer(page).pressSequentially('Hi @b');
  await page.getByRole('menuitem', { name: 'Bob' }).tap();
  await tapButton(page, 'Send');

  await expect(getMessageRow(page, 'Hi @Bob')).toBeVisible();
  await expect.poll(() => listMessageBodies(bob, dmId)).toEqual([`Hi <@${bob.id}>`]);
});

test('a chat that failed to load appears after Retry', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, ['Hello']);
  const page = await openApp(alice);
  await page.route('**/messages', (route) => route.abort());
  await tapButton(page, /^Bob/);
  await expect(page.getByText("Can't reach Riverside")).toBeVisible();

  await page.unrouteAll();
  await tapButton(page, 'Retry');

  await expect(getMessageRow(page, 'Hello')).toBeVisible();
});

test.describe('a refused message', () => {
  async function sendToStranger(openApp: (user: TestUser) => Promise<Page>) {
    const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
    const { data: dm } = await alice.api.openDm({ body: { userId: bob.id } });
    const page = await openApp(alice);
    await page.goto(`/conversations/${dm.id}`);
    await sendFromComposer(page, 'Hello');
    await expect(getMessageRow(page, 'Hello')).toContainText('Not sent');
    return { alice, bob, dmId: dm.id, page };
  }

  test('is sent by Retry once it is allowed', async ({ openApp }) => {
    const { alice, bob, dmId, page } = await sendToStranger(openApp);
    await createFriendship(alice, bob);

    await tapButton(page, 'Retry');

    await expect.poll(() => listMessageBodies(bob, dmId)).toEqual(['Hello']);
  });

  test('is removed by Delete', async ({ openApp }) => {
    const { page } = await sendToStranger(openApp);

    await tapButton(page, 'Delete');
    await tapDialogButton(page, 'Delete');

    await expect(getMessageRows(page)).toHaveCount(0);
  });
});
