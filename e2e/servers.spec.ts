import type { Page } from '@playwright/test';

import { connectToCustomServer, signIn, tapButton } from './support/actions';
import { getMessageRow, openConversation, sendFromComposer } from './support/chat';
import { expect, test } from './support/fixtures';
import { startTlsProxy, TRUST_TEST_CERTIFICATE } from './support/tlsProxy';
import { createDm, listMessageBodies, sendMessages } from './support/users';

async function overrideServerInfo(page: Page, overrides: object) {
  await page.route('**/.well-known', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
}

test('a user signs in to a custom server and chats over TLS', async ({ installApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, ['Hello']);
  const page = await installApp(TRUST_TEST_CERTIFICATE);

  await connectToCustomServer(page, await startTlsProxy());
  await signIn(page, alice);
  await openConversation(page, 'Bob');
  await sendFromComposer(page, 'Encrypted');

  await expect(getMessageRow(page, 'Hello')).toBeVisible();
  await expect.poll(() => listMessageBodies(bob, dmId)).toEqual(['Hello', 'Encrypted']);
});

test('a server with an untrusted certificate is unreachable', async ({ installApp }) => {
  const page = await installApp();

  await connectToCustomServer(page, await startTlsProxy());

  await expect(page.getByText("Can't reach this server")).toBeVisible();
});

test('a recent server connects with one tap after a restart', async ({ installApp }) => {
  const page = await installApp(TRUST_TEST_CERTIFICATE);
  await connectToCustomServer(page, await startTlsProxy());
  await expect(page.getByText('Welcome back')).toBeVisible();

  await page.goto('/');
  await page.getByRole('radio', { name: 'Custom server URL' }).tap();
  await tapButton(page, /^Riverside/);

  await expect(page.getByText('Welcome back')).toBeVisible();
});

for (const [overrides, expectedError] of [
  [{ software: 'other' }, "That address isn't a Veranda server."],
  [{ version: '0.0.1' }, 'Server too old'],
  [{ minimumAppVersion: '99.0.0' }, 'This app is too old'],
] as const) {
  test(`an unusable server shows "${expectedError}"`, async ({ installApp }) => {
    const page = await installApp();
    await overrideServerInfo(page, overrides);

    await tapButton(page, 'Connect');

    await expect(page.getByText(expectedError)).toBeVisible();
  });
}
