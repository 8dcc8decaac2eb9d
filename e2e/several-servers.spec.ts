import type { Page } from '@playwright/test';

import {
  connectToCustomServer,
  getButton,
  getHomeTitle,
  goOffline,
  goOnline,
  signUp,
  tapButton,
  tapDialogButton,
  tapTab,
} from './support/actions';
import { getMessageRow, openConversation, sendFromComposer } from './support/chat';
import { createCommunity, getChannelRow } from './support/communities';
import { ConfiguredServer } from './support/configuredServer';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createInvite, openInviteLink } from './support/invites';
import { getSystemNotifications, moveToBackground, tapToOpenApp } from './support/notifications';
import { startTlsProxy, TRUST_TEST_CERTIFICATE } from './support/tlsProxy';
import {
  buildUserDetails,
  createDm,
  createUser,
  listMessageBodies,
  sendMessages,
} from './support/users';

const FIRST_ADDRESS = new URL(SERVER_URL).host;
const TOKEN_PATTERN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/g;

const secondServer = new ConfiguredServer();
let secondAddress: string;

test.beforeAll(async () => {
  secondAddress = await startTlsProxy(await secondServer.startWithOwnDatabase('Hillside'));
});
test.afterAll(() => secondServer.stopProcesses());

async function openSwitcher(page: Page) {
  await tapTab(page, 'You');
  await tapButton(page, 'Switch');
}

async function addSecondServer(page: Page, user = buildUserDetails('Carol')) {
  await openSwitcher(page);
  await tapButton(page, 'Add a server');
  await connectToCustomServer(page, secondAddress);
  await signUp(page, user);
  await expect(page.getByText('Add a friend or create a community')).toBeVisible();
}

async function switchServer(page: Page, name: string) {
  await openSwitcher(page);
  await page.getByRole('radio', { name }).tap();
  await expect(getHomeTitle(page)).toBeVisible();
}

/** Returns a function that gives every URL, header, body and socket frame sent to a host. */
function recordTraffic(page: Page) {
  const textByHost = new Map<string, string>();
  const getTraffic = (host: string) => textByHost.get(host) ?? '';
  function recordText(url: string, text: string) {
    const { host } = new URL(url);
    textByHost.set(host, `${getTraffic(host)}\n${url} ${text}`);
  }
  page.on('request', (request) =>
    recordText(request.url(), JSON.stringify([request.headers(), request.postData()])),
  );
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => recordText(socket.url(), String(payload))),
  );
  return getTraffic;
}

test.describe('several servers', { tag: '@servers' }, () => {
  test('switching sends nothing of one server to the other', async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    const carol = buildUserDetails('Carol');
    await sendMessages(bob, dmId, ['Hello']);
    const page = await openApp(alice, TRUST_TEST_CERTIFICATE);
    const getTraffic = recordTraffic(page);

    await addSecondServer(page, carol);
    await page.reload();
    await switchServer(page, 'Riverside');
    await openConversation(page, 'Bob');
    await sendFromComposer(page, 'Confidential');
    await expect.poll(() => listMessageBodies(bob, dmId)).toContain('Confidential');
    await tapButton(page, 'Back');
    await switchServer(page, 'Hillside');

    await expect(page.getByText('Add a friend or create a community')).toBeVisible();
    const [firstTraffic, secondTraffic] = [getTraffic(FIRST_ADDRESS), getTraffic(secondAddress)];
    const firstTokens = firstTraffic.match(TOKEN_PATTERN) ?? [];
    const secondTokens = secondTraffic.match(TOKEN_PATTERN) ?? [];
    expect(firstTokens).not.toEqual([]);
    expect(secondTokens).not.toEqual([]);
    for (const value of [...firstTokens, alice.id, bob.id, dmId, 'Confidential', FIRST_ADDRESS]) {
      expect(secondTraffic).not.toContain(value);
    }
    for (const value of [...secondTokens, carol.username, carol.password, secondAddress]) {
      expect(firstTraffic).not.toContain(value);
    }
  });

  test('an unsent message goes out after a switch to another server', async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    await sendMessages(bob, dmId, ['Hello']);
    const page = await openApp(alice, TRUST_TEST_CERTIFICATE);
    await addSecondServer(page);
    await switchServer(page, 'Riverside');
    await openConversation(page, 'Bob');
    await goOffline(page);
    await sendFromComposer(page, 'Later');
    await tapButton(page, 'Back');

    await switchServer(page, 'Hillside');
    await goOnline(page);

    await expect.poll(() => listMessageBodies(bob, dmId)).toEqual(['Hello', 'Later']);
  });

  test('a notification switches to its own server', { tag: '@push' }, async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    const page = await openApp(alice, TRUST_TEST_CERTIFICATE);
    await addSecondServer(page);
    const getTraffic = recordTraffic(page);
    await moveToBackground(page);
    await sendMessages(bob, dmId, ['Over here']);

    await tapToOpenApp(getSystemNotifications(page).filter({ hasText: 'Riverside' }));

    await expect(getMessageRow(page, 'Over here')).toBeVisible();
    expect(getTraffic(secondAddress)).not.toContain(dmId);
  });

  test('signing out of one server leaves the other signed in', async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    const page = await openApp(alice, TRUST_TEST_CERTIFICATE);
    await addSecondServer(page);
    await sendMessages(bob, dmId, ['Welcome back']);

    await tapTab(page, 'You');
    await tapButton(page, 'Sign out');
    await tapDialogButton(page, 'Sign out');

    await expect(getButton(page, /Welcome back/)).toBeVisible();
    await openSwitcher(page);
    await expect(page.getByRole('radio')).toHaveText([/Riverside/]);
  });

  test('a session that ends does not open its chat on the other server', async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    await sendMessages(bob, dmId, ['Hello']);
    const page = await openApp(alice, TRUST_TEST_CERTIFICATE);
    await addSecondServer(page);
    await switchServer(page, 'Riverside');
    await page.goto(`/conversations/${dmId}`);
    await expect(getMessageRow(page, 'Hello')).toBeVisible();
    const getTraffic = recordTraffic(page);

    await alice.api.changePassword({
      body: { currentPassword: alice.password, newPassword: 'another password' },
    });

    await expect(page.getByText('Add a friend or create a community')).toBeVisible();
    expect(getTraffic(secondAddress)).not.toContain(dmId);
  });

  test('an invite link switches to its signed-in server', async ({ openApp }) => {
    const { code } = await createInvite(await createCommunity());
    const page = await openApp(await createUser('Dave'), TRUST_TEST_CERTIFICATE);
    await addSecondServer(page);
    const getTraffic = recordTraffic(page);

    await openInviteLink(page, code);
    await tapButton(page, 'Continue');
    await tapButton(page, 'Join community');

    await expect(getChannelRow(page, 'general')).toBeVisible();
    expect(getTraffic(secondAddress)).not.toContain(code);
  });

  test('cancelling "Add a server" returns to the account', async ({ openApp }) => {
    const page = await openApp(await createUser('Alice'));
    await openSwitcher(page);
    await tapButton(page, 'Add a server');

    await tapButton(page, 'Cancel');

    await expect(getHomeTitle(page)).toBeVisible();
  });

  test('adding a server that is already signed in needs no second sign-in', async ({ openApp }) => {
    const page = await openApp(await createUser('Alice'));
    await openSwitcher(page);
    await tapButton(page, 'Add a server');

    await tapButton(page, 'Connect');

    await expect(getHomeTitle(page)).toBeVisible();
  });
});
