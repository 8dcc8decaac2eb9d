import type { Page } from '@playwright/test';

import {
  goOffline,
  goOnline,
  swipeHorizontally,
  tapButton,
  tapDialogButton,
} from './support/actions';
import {
  getComposer,
  getMessageRow,
  getMessageRows,
  openConversation,
  openMessageMenu,
  selectMessageAction,
  sendFromComposer,
} from './support/chat';
import { test as base, expect } from './support/fixtures';
import { createDm, sendMessages } from './support/users';

/** Both phones show a DM in which Alice has sent "Original". */
const test = base.extend<{ chat: { alicePage: Page; bobPage: Page } }>({
  chat: async ({ openApp }, provide) => {
    const { alice, bob, dmId } = await createDm();
    await sendMessages(alice, dmId, ['Original']);
    const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
    await openConversation(alicePage, 'Bob');
    await openConversation(bobPage, 'Alice');
    await provide({ alicePage, bobPage });
  },
});

async function editOriginal(page: Page, text: string) {
  await selectMessageAction(page, 'Original', 'Edit');
  await getComposer(page).fill(text);
  await tapButton(page, 'Save edit');
}

test('an edit reaches the partner and is marked', async ({ chat: { alicePage, bobPage } }) => {
  await editOriginal(alicePage, 'Corrected');

  await expect(getMessageRows(bobPage)).toHaveText([/Corrected \(edited\)/]);
});

test('an edit made offline is sent on reconnect', async ({ chat: { alicePage, bobPage } }) => {
  await goOffline(alicePage);

  await editOriginal(alicePage, 'Corrected');
  await expect(getMessageRow(alicePage, 'Corrected')).toBeVisible();
  await goOnline(alicePage);

  await expect(getMessageRow(bobPage, 'Corrected')).toBeVisible();
});

test('a phone that was offline learns of an edit', async ({ chat: { alicePage, bobPage } }) => {
  await goOffline(bobPage);
  const editResponse = alicePage.waitForResponse(/\/messages\//);
  await editOriginal(alicePage, 'Corrected');
  await editResponse;

  await goOnline(bobPage);

  await expect(getMessageRow(bobPage, 'Corrected')).toBeVisible();
});

test('a deleted message becomes a stub', async ({ chat: { alicePage, bobPage } }) => {
  await selectMessageAction(alicePage, 'Original', 'Delete');
  await tapDialogButton(alicePage, 'Delete');

  await expect(getMessageRows(bobPage)).toHaveText([/Message deleted/]);
  await expect(bobPage.getByText('Original')).toHaveCount(0);
});

test("the partner's message cannot be edited or deleted", async ({ chat: { bobPage } }) => {
  await openMessageMenu(bobPage, 'Original');

  await expect(bobPage.getByRole('menuitem', { name: /Edit|Delete/ })).toHaveCount(0);
});

test('Copy puts the text on the clipboard', async ({ chat: { bobPage } }) => {
  await selectMessageAction(bobPage, 'Original', 'Copy');

  await expect.poll(() => bobPage.evaluate(() => navigator.clipboard.readText())).toBe('Original');
});

test('a reply quotes the original', async ({ chat: { alicePage, bobPage } }) => {
  await selectMessageAction(bobPage, 'Original', 'Reply');
  await sendFromComposer(bobPage, 'Answer');

  await expect(getMessageRow(alicePage, 'Answer')).toContainText('AliceOriginal');
});

test('a swipe starts a reply', async ({ chat: { bobPage } }) => {
  await swipeHorizontally(getMessageRow(bobPage, 'Original'), -150);

  await expect(bobPage.getByText('Replying to Alice')).toBeVisible();
});

test('a reaction from the emoji search reaches the partner', async ({ chat }) => {
  await selectMessageAction(chat.bobPage, 'Original', 'React');
  await chat.bobPage.getByRole('searchbox', { name: 'Search emoji' }).fill('rocket');
  await tapDialogButton(chat.bobPage, 'rocket');

  await expect(chat.alicePage.getByRole('checkbox', { name: '🚀 1 reaction' })).toBeVisible();
});

test('tapping an own reaction removes it', async ({ chat: { alicePage, bobPage } }) => {
  await selectMessageAction(bobPage, 'Original', 'React');
  await tapDialogButton(bobPage, '👍');
  await expect(alicePage.getByRole('checkbox')).toBeVisible();

  await bobPage.getByRole('checkbox', { name: '👍 1 reaction' }).tap();

  await expect(alicePage.getByRole('checkbox')).toHaveCount(0);
});

test('"View reactions" shows who reacted', async ({ chat: { alicePage, bobPage } }) => {
  await selectMessageAction(bobPage, 'Original', 'React');
  await tapDialogButton(bobPage, '👍');
  await expect(alicePage.getByRole('checkbox')).toBeVisible();

  await selectMessageAction(alicePage, 'Original', 'View reactions');

  await expect(alicePage.getByRole('dialog', { name: 'Reactions' })).toContainText('Bob👍');
});
