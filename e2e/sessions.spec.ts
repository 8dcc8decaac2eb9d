import type { Page } from '@playwright/test';

import {
  getButton,
  getHomeTitle,
  signIn,
  signUp,
  tapButton,
  tapDialogButton,
  tapTab,
} from './support/actions';
import { getComposer, openConversation } from './support/chat';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { buildUserDetails, createDm, createUser, sendMessages } from './support/users';

function listStorageKeys(page: Page, userId: string) {
  return page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), userId);
}

/** Ends the phone's auth session on the server, without the app taking part. */
async function revokeSession(page: Page) {
  const storage = await page.evaluate(() => Object.entries(localStorage));
  const tokens = JSON.parse(storage.find(([key]) => key.startsWith('tokens.'))?.[1]);
  await page.request.post(`${SERVER_URL}/api/v1/auth/sign-out`, {
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });
}

test('a wrong password shows an error and keeps the email', async ({ installApp }) => {
  const { email } = await createUser('Alice');
  const page = await installApp();
  await tapButton(page, 'Connect');

  await signIn(page, { email, password: 'wrong password' });

  await expect(page.getByText("That email and password don't match.")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('sign-up says that a username is taken', async ({ installApp }) => {
  const { username } = await createUser('Alice');
  const page = await installApp();
  await tapButton(page, 'Connect');

  await signUp(page, { ...buildUserDetails('Other'), username: `@${username.toUpperCase()}` });

  await expect(page.getByText('That username is taken.')).toBeVisible();
});

test('the user stays signed in across a restart', async ({ openApp }) => {
  const page = await openApp(await createUser('Alice'));

  await page.reload();

  await expect(getHomeTitle(page)).toBeVisible();
});

test("signing out erases the user's data from the phone", async ({ openApp }) => {
  const alice = await createUser('Alice');
  const page = await openApp(alice);

  await tapTab(page, 'You');
  await tapButton(page, 'Sign out');
  await tapDialogButton(page, 'Sign out');

  await expect(getButton(page, 'Connect')).toBeVisible();
  expect(await listStorageKeys(page, alice.id)).toEqual([]);
});

test('a revoked session signs the user out and keeps their draft', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, ['Hello']);
  const page = await openApp(alice);
  await openConversation(page, 'Bob');
  await getComposer(page).fill('Unfinished');

  await revokeSession(page);
  await expect(page.getByText('You were signed out')).toBeVisible();
  await tapButton(page, 'Connect');
  await signIn(page, alice);

  await expect(page.getByText('Draft: Unfinished')).toBeVisible();
});

test('the chosen theme overrides the system theme after a restart', async ({ openApp }) => {
  const page = await openApp(await createUser('Alice'), { colorScheme: 'dark' });
  await tapTab(page, 'You');
  await tapButton(page, /Appearance/);

  await page.getByRole('radio', { name: 'Light' }).tap();
  await page.goto('/');

  await expect(getHomeTitle(page)).toHaveCSS('color', 'rgb(18, 23, 30)');
});
