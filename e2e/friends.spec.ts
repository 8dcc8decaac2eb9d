import type { Route } from '@playwright/test';

import { fillField, getButton, tapButton, tapDialogButton, tapTab } from './support/actions';
import { expect, test } from './support/fixtures';
import { createDm, createUser } from './support/users';

test('the sheet for adding a friend focuses its field', async ({ openApp }) => {
  const page = await openApp(await createUser('Alice'));

  await tapButton(page, 'Add a friend');

  await expect(page.getByRole('textbox', { name: 'Username' })).toBeFocused();
});

test('an unknown username is reported beside the field', async ({ openApp }) => {
  const page = await openApp(await createUser('Alice'));

  await tapButton(page, 'Add a friend');
  await fillField(page, 'Username', 'nobody.here');
  await tapButton(page, 'Send request');

  await expect(page.getByText('Nobody on this server has that username.')).toBeVisible();
});

test('a request that is accepted before its response arrives stays accepted', async ({
  openApp,
}) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  const page = await openApp(alice);
  await tapTab(page, 'Friends');
  await tapButton(page, 'Add friend');
  await fillField(page, 'Username', bob.username);
  async function acceptBeforeResponding(route: Route): Promise<void> {
    const response = await route.fetch();
    await bob.api.acceptFriendRequest({ path: { friendshipId: (await response.json()).id } });
    await expect(getButton(page, 'Message Bob')).toBeVisible();
    await route.fulfill({ response });
  }
  await page.route('**/friendships', acceptBeforeResponding, { times: 1 });

  await tapButton(page, 'Send request');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Message Bob')).toBeVisible();
});

for (const [actor, button] of [
  ['requester', 'Cancel request to Bob'],
  ['addressee', 'Decline Alice'],
] as const) {
  test(`a request that the ${actor} withdraws disappears for both`, async ({ openApp }) => {
    const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
    await alice.api.sendFriendRequest({ body: { username: bob.username } });
    const pages = { requester: await openApp(alice), addressee: await openApp(bob) };
    for (const page of Object.values(pages)) {
      await tapTab(page, 'Friends');
      await tapTab(page, 'Pending');
    }

    await tapButton(pages[actor], button);

    await expect(pages.requester.getByText('No pending requests')).toBeVisible();
    await expect(pages.addressee.getByText('No pending requests')).toBeVisible();
  });
}

test('a removed friend sees the removal live', async ({ openApp }) => {
  const { alice, bob } = await createDm();
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await tapTab(alicePage, 'Friends');
  await tapTab(bobPage, 'Friends');

  await tapButton(alicePage, 'Remove Bob');
  await tapDialogButton(alicePage, 'Remove');

  await expect(bobPage.getByText('No friends yet')).toBeVisible();
});

test('a removal that fails is rolled back', async ({ openApp }) => {
  const page = await openApp((await createDm()).alice);
  await tapTab(page, 'Friends');
  await page.route('**/friendships/*', (route) => route.abort());

  await tapButton(page, 'Remove Bob');
  await tapDialogButton(page, 'Remove');

  await expect(page.getByText("The server can't be reached")).toBeVisible();
  await expect(getButton(page, 'Message Bob')).toBeVisible();
});

test('a friend who opens the app appears online', async ({ openApp }) => {
  const { alice, bob } = await createDm();
  const page = await openApp(alice);
  await tapTab(page, 'Friends');
  await expect(page.getByText('Offline · 1')).toBeVisible();

  await openApp(bob);

  await expect(page.getByText('Online · 1')).toBeVisible();
});
