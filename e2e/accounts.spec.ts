import { readFile } from 'node:fs/promises';

import { createAnonymousApi } from '@/api/httpClient';

import {
  DELETE_ACCOUNT_LABEL,
  openAccountSetting,
  submitDeletion,
} from './support/accountSettings';
import {
  fillField,
  getButton,
  getHomeTitle,
  readStorage,
  signUp,
  tapButton,
  tapDialogButton,
  tapTab,
} from './support/actions';
import { openConversation } from './support/chat';
import { createCommunity, getChannelRow } from './support/communities';
import {
  type ConfiguredServer,
  openProvider,
  provideConfiguredServer,
  signInAtProvider,
} from './support/configuredServer';
import { SERVER_URL } from './support/environment';
import { test as base, expect } from './support/fixtures';
import { createInvite, openInviteLink } from './support/invites';
import { buildUserDetails, createDm, createUser, sendMessages } from './support/users';

const test = base.extend<{ server: ConfiguredServer }>({ server: provideConfiguredServer });

const NEW_PASSWORD = 'a new passphrase';

test('a password change signs out the other devices', async ({ openApp }) => {
  const alice = await createUser('Alice');
  const [page, otherPage] = await Promise.all([openApp(alice), openApp(alice)]);

  await openAccountSetting(page, 'Password');
  await fillField(page, 'Current password', alice.password);
  await fillField(page, 'New password', NEW_PASSWORD);
  await tapButton(page, 'Change password');

  await expect(otherPage.getByText('You were signed out of Riverside.')).toBeVisible();
  await expect(getButton(page, 'Devices 1')).toBeVisible();
});

test('a wrong current password keeps the user signed in', async ({ openApp }) => {
  const page = await openApp(await createUser('Alice'));

  await openAccountSetting(page, 'Password');
  await fillField(page, 'Current password', 'wrong');
  await fillField(page, 'New password', NEW_PASSWORD);
  await tapButton(page, 'Change password');

  await expect(page.getByText("That isn't your current password.")).toBeVisible();
});

test('a mailed code confirms a new email', async ({ installApp, server }) => {
  const [alice, { email }] = [buildUserDetails('Alice'), buildUserDetails('New')];
  const page = await installApp();
  await server.connectAppWithOwnDatabase(page);
  await signUp(page, alice);

  await openAccountSetting(page, /^Email/);
  await fillField(page, 'New email', email);
  await fillField(page, 'Current password', alice.password);
  await tapButton(page, 'Change email');
  await fillField(page, 'Code', await server.readMailedCode(email));
  await tapButton(page, 'Confirm email');

  await expect(getButton(page, `Email ${email}`)).toBeVisible();
});

test('a mailed code resets a forgotten password', async ({ installApp, server }) => {
  const alice = buildUserDetails('Alice');
  const page = await installApp();
  await createAnonymousApi(await server.connectAppWithOwnDatabase(page)).signUp({ body: alice });

  await fillField(page, 'Email', alice.email);
  await tapButton(page, 'Forgot your password?');
  await tapButton(page, 'Send code');
  await fillField(page, 'Code', await server.readMailedCode(alice.email));
  await fillField(page, 'New password', NEW_PASSWORD);
  await tapButton(page, 'Set password and sign in');

  await expect(getHomeTitle(page)).toBeVisible();
});

test('another device is signed out from the device list', async ({ openApp }) => {
  const { email, password } = await createUser('Alice');
  const api = createAnonymousApi(SERVER_URL);
  const { data } = await api.signIn({ body: { email, password, deviceName: 'Pixel 9' } });
  const page = await openApp({ email, password });

  await tapTab(page, 'You');
  await tapButton(page, /^Devices/);
  await tapButton(page, 'Sign out Pixel 9');
  await tapDialogButton(page, 'Sign out');

  await expect(page.getByText('Pixel 9', { exact: true })).toBeHidden();
  await expect(api.refreshTokens({ body: data.tokens })).rejects.toThrow('revoked');
});

test('a user downloads their data', async ({ openApp }) => {
  const page = await openApp(await createUser('Alice'));
  await openAccountSetting(page, 'Download my data');
  await tapButton(page, 'Prepare my data');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, /^Download ZIP/),
  ]);

  expect(await readFile(await download.path(), 'latin1')).toContain('messages.json');
});

test('deleting an account leaves nothing of it on the phone', async ({ openApp }) => {
  const alice = await createUser('Alice');
  const page = await openApp(alice);

  await openAccountSetting(page, DELETE_ACCOUNT_LABEL);
  await submitDeletion(page, alice.password);

  await expect(getButton(page, 'Connect')).toBeVisible();
  expect(await readStorage(page)).not.toContain(alice.id);
});

test('an owner transfers one community and deletes another', async ({ openApp }) => {
  const { alice, bob, communityId } = await createCommunity();
  await alice.api.createCommunity({ body: { name: 'Chess' } });
  const page = await openApp(alice);
  await openAccountSetting(page, DELETE_ACCOUNT_LABEL);

  await tapButton(page, /^Book Club Choose/);
  await page.getByRole('radio', { name: 'Bob' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(page, /^Chess Choose/);
  await tapDialogButton(page, 'Delete the community instead');
  await submitDeletion(page, alice.password);

  await expect
    .poll(async () => (await bob.api.getCommunity({ path: { communityId } })).data.ownerId)
    .toBe(bob.id);
});

test('a DM partner sees the name and messages of a deleted user vanish', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(alice, dmId, ['My address is 12 Mill Lane']);
  const page = await openApp(bob);
  await expect(getButton(page, /Alice/)).toContainText('12 Mill Lane');

  await alice.api.deleteAccount({ body: { password: alice.password } });

  await expect(page.getByText('Deleted user')).toBeVisible();
  await expect(page.getByText('12 Mill Lane')).toHaveCount(0);
});

test('a DM with a deleted user has no composer', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, ['Hello']);
  const page = await openApp(bob);
  await openConversation(page, 'Alice');

  await alice.api.deleteAccount({ body: { password: alice.password } });

  await expect(page.getByText('This account was deleted.')).toBeVisible();
});

test('a closed server refuses an unknown code beside its field', async ({ installApp, server }) => {
  const page = await installApp();
  await server.connectApp(page, { REGISTRATION_MODE: 'closed' });
  await signUp(page, buildUserDetails('Sam'));

  await fillField(page, 'Invite code or link', 'AAAA-AAAA-AAAA');
  await tapButton(page, 'Sign up');

  await expect(page.getByText('That invite is invalid or expired')).toBeVisible();
});

test('an invite link admits a newcomer to an invite-only server', async ({
  installApp,
  server,
}) => {
  const { code } = await createInvite(await createCommunity(), 1);
  const [sam, page] = [buildUserDetails('Sam'), await installApp()];
  const settings = { REGISTRATION_MODE: 'invite', AUTH_MODE: 'oidc' };
  await openInviteLink(page, code, await server.connectApp(page, settings));
  await tapButton(page, 'Continue');

  await signInAtProvider(page, sam);
  await tapButton(page, 'Sign up');
  await tapButton(page, /^Open/);

  await expect(getChannelRow(page, 'general')).toBeVisible();
});

test('a hosted login asks for a username only the first time', async ({ installApp, server }) => {
  const [sam, page] = [buildUserDetails('Sam'), await installApp()];
  await server.connectApp(page, { AUTH_MODE: 'oidc' });
  await signInAtProvider(page, sam);
  await expect(page.getByRole('textbox', { name: 'Username' })).toHaveValue(sam.username);
  await tapButton(page, 'Sign up');
  await openAccountSetting(page, 'Sign out');
  await tapDialogButton(page, 'Sign out');

  await tapButton(page, 'Connect');
  await signInAtProvider(page, sam);

  await expect(getHomeTitle(page)).toBeVisible();
});

test('a hosted login account is deleted without a password', async ({ installApp, server }) => {
  const page = await installApp();
  await server.connectApp(page, { AUTH_MODE: 'password_and_oidc' });
  await signInAtProvider(page, buildUserDetails('Sam'));
  await tapButton(page, 'Sign up');

  await openAccountSetting(page, DELETE_ACCOUNT_LABEL);
  await submitDeletion(page);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
});

test('a denied hosted login shows an error', async ({ installApp, server }) => {
  const page = await installApp();
  await server.connectApp(page, { AUTH_MODE: 'oidc' });

  await tapButton(await openProvider(page), 'Deny');

  await expect(page.getByText("Signing in with Riverside School didn't work.")).toBeVisible();
});
