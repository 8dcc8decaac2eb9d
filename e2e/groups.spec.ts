import type { Page } from '@playwright/test';

import { fillField, getButton, getHomeTitle, tapButton, tapDialogButton } from './support/actions';
import { getComposer, getMessageRow, openConversation } from './support/chat';
import { expect, test } from './support/fixtures';
import { createDm, createFriendship, createUser, type TestUser } from './support/users';

async function createThreeFriends() {
  const [{ alice, bob }, carol] = await Promise.all([createDm(), createUser('Carol')]);
  await createFriendship(alice, carol);
  return { alice, bob, carol };
}

/** Alice's phone shows the details drawer of her group, and Bob's shows its chat. */
const groupTest = test.extend<{ group: { alice: TestUser; alicePage: Page; bobPage: Page } }>({
  group: async ({ openApp }, provide) => {
    const { alice, bob, carol } = await createThreeFriends();
    await alice.api.createGroup({ body: { userIds: [bob.id, carol.id] } });
    const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
    await openConversation(alicePage, 'Carol');
    await openConversation(bobPage, 'Carol');
    await tapButton(alicePage, 'Details');
    await provide({ alice, alicePage, bobPage });
  },
});

test('a new group needs two friends, and appears for them live', async ({ openApp }) => {
  const { alice, bob } = await createThreeFriends();
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await tapButton(alicePage, 'New message');
  await tapButton(alicePage, 'New group');

  await alicePage.getByRole('checkbox', { name: 'Bob' }).tap();
  await expect(getButton(alicePage, 'Create')).toBeDisabled();
  await alicePage.getByRole('checkbox', { name: 'Carol' }).tap();
  await tapButton(alicePage, 'Create');

  await expect(bobPage.getByText('Alice created the group')).toBeVisible();
});

groupTest('a new name reaches the members', async ({ group: { alicePage, bobPage } }) => {
  await tapButton(alicePage, 'Rename group');
  await fillField(alicePage, 'Group name', 'Friday dinner');
  await tapButton(alicePage, 'Save');

  await expect(bobPage.getByRole('heading', { name: 'Friday dinner' })).toBeVisible();
});

groupTest('an added friend is announced', async ({ group: { alice, alicePage, bobPage } }) => {
  await createFriendship(alice, await createUser('Dave'));

  await tapButton(alicePage, 'Add friends');
  await alicePage.getByRole('checkbox', { name: 'Dave' }).tap();
  await tapButton(alicePage, 'Add');

  await expect(getMessageRow(bobPage, 'Alice added Dave')).toBeVisible();
});

groupTest('a removed member loses the group at once', async ({ group: { alicePage, bobPage } }) => {
  await tapButton(alicePage, 'Remove Bob');
  await tapDialogButton(alicePage, 'Remove');

  await expect(getHomeTitle(bobPage)).toBeVisible();
  await expect(getButton(bobPage, /Carol/)).toHaveCount(0);
});

groupTest(
  'a removed member finds their draft on Home',
  async ({ group: { alicePage, bobPage } }) => {
    await getComposer(bobPage).fill('See you at noon');

    await tapButton(alicePage, 'Remove Bob');
    await tapDialogButton(alicePage, 'Remove');
    await tapButton(bobPage, '1 unsent message');

    await expect(bobPage.getByRole('dialog')).toContainText('See you at noon');
  },
);

groupTest('an owner who leaves passes the group on', async ({ group: { alicePage, bobPage } }) => {
  await tapButton(alicePage, 'Leave group');
  await tapDialogButton(alicePage, 'Leave');

  await expect(getHomeTitle(alicePage)).toBeVisible();
  await expect(getMessageRow(bobPage, 'is now the owner')).toBeVisible();
});
