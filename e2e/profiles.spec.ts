import { fillField, getButton, tapButton, tapDialogButton, tapTab } from './support/actions';
import { requireRelay } from './support/calls';
import { getComposer, getMessageRow, openConversation } from './support/chat';
import { COMMUNITY_NAME, createCommunity, getChannelRow, openChannel } from './support/communities';
import { expect, test } from './support/fixtures';
import { getProfileSheet, openFriendProfile, tapProfileButton } from './support/profiles';
import { createDm, createFriendship, createUser, sendMessages } from './support/users';

test("a new display name appears in a friend's open chat and list", async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(alice, dmId, ['Hello']);
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await openConversation(bobPage, 'Alice');
  await tapTab(alicePage, 'You');
  await tapButton(alicePage, 'Edit profile');

  await fillField(alicePage, 'Display name', 'Alicia');
  await tapButton(alicePage, 'Save');

  await expect(getComposer(bobPage)).toHaveAccessibleName('Message Alicia');
  await tapButton(bobPage, 'Back');
  await expect(getButton(bobPage, /Alicia/)).toBeVisible();
});

test('an open profile follows a change of its privacy setting', async ({ openApp }) => {
  const { alice, bob } = await createDm();
  await bob.api.updateProfile({ body: { displayName: 'Bob', about: 'Bakes bread' } });
  const page = await openApp(alice);
  await openFriendProfile(page, 'Bob');
  await expect(getProfileSheet(page)).toContainText('Bakes bread');

  await bob.api.updatePrivacySettings({ body: { profileVisibleTo: 'nobody' } });

  await expect(getProfileSheet(page)).toContainText('This profile is private');
});

test('a user adds and removes a photo', async ({ openApp }) => {
  const alice = await createUser('Alice');
  const page = await openApp(alice);
  const getAvatarUrl = async () => (await alice.api.getCurrentUser()).data.avatarUrl;
  await page.goto('/settings/profile');

  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Add photo');
  await (await fileChooser).setFiles('assets/images/icon.png');
  await expect.poll(getAvatarUrl).not.toBeNull();
  await tapButton(page, 'Remove photo');
  await tapDialogButton(page, 'Remove');

  await expect.poll(getAvatarUrl).toBeNull();
});

test('a mention opens the profile, from which a friend request is sent', async ({ openApp }) => {
  const { alice, bob, communityId, generalId } = await createCommunity();
  await bob.api.setNickname({ path: { communityId }, body: { nickname: 'Bobby' } });
  await sendMessages(alice, generalId, [`Welcome <@${bob.id}>`]);
  const page = await openApp(alice);
  await openChannel(page);

  await page.getByRole('link', { name: '@Bobby' }).tap();
  await expect(getProfileSheet(page)).toHaveAccessibleName("Bobby's profile");
  await tapProfileButton(page, 'Add friend');

  await expect(getButton(page, 'Cancel request')).toBeVisible();
  expect((await bob.api.listFriendships()).data.items).toHaveLength(1);
});

test('Message closes the profile and opens the DM', async ({ openApp }) => {
  const { alice } = await createDm();
  const page = await openApp(alice);
  await openFriendProfile(page, 'Bob');

  await tapProfileButton(page, 'Message');

  await expect(getProfileSheet(page)).toBeHidden();
  await expect(getComposer(page)).toHaveAccessibleName('Message Bob');
});

test('a mutual community opens from the profile', async ({ openApp }) => {
  const { alice, bob } = await createCommunity();
  await createFriendship(alice, bob);
  const page = await openApp(alice);
  await openFriendProfile(page, 'Bob');

  await tapProfileButton(page, COMMUNITY_NAME);

  await expect(getChannelRow(page, 'general')).toBeVisible();
});

test('a received friend request names the mutual community', async ({ openApp }) => {
  const { alice, bob } = await createCommunity();
  await bob.api.sendFriendRequest({ body: { username: alice.username } });
  const page = await openApp(alice);

  await tapTab(page, 'Friends');
  await tapTab(page, 'Pending');

  await expect(page.getByText(`@${bob.username} · ${COMMUNITY_NAME}`)).toBeVisible();
});

test('an owner kicks a member from their profile', async ({ openApp }) => {
  const { alice, bob, generalId } = await createCommunity();
  await sendMessages(bob, generalId, ['Spam']);
  const page = await openApp(alice);
  await openChannel(page);
  await getMessageRow(page, 'Spam').getByText('Bob', { exact: true }).tap();

  await tapProfileButton(page, /^Kick/);
  await tapButton(page.getByRole('dialog', { name: /^Kick Bob/ }), /^Kick/);

  await expect.poll(async () => (await bob.api.listCommunities()).data.items).toEqual([]);
});

test('Report opens the report form for that person', async ({ openApp }) => {
  const { alice } = await createDm();
  const page = await openApp(alice);
  await openFriendProfile(page, 'Bob');

  await tapProfileButton(page, 'Report');

  await expect(page.getByRole('dialog', { name: /^Report/ })).toContainText('Bob');
});

test('a call from the profile closes it and rings that person', async ({ openApp }) => {
  requireRelay();
  const { alice, bob } = await createDm();
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await openFriendProfile(alicePage, 'Bob');

  await tapProfileButton(alicePage, 'Start voice call');

  await expect(bobPage.getByText('Incoming voice call')).toBeVisible();
  await expect(getProfileSheet(alicePage)).toBeHidden();
});

test("a group message's avatar opens its author's profile", async ({ openApp }) => {
  const [{ alice, bob }, carol] = await Promise.all([createDm(), createUser('Carol')]);
  await createFriendship(alice, carol);
  const { data: group } = await alice.api.createGroup({ body: { userIds: [bob.id, carol.id] } });
  await sendMessages(bob, group.id, ['Hello']);
  const page = await openApp(alice);
  await openConversation(page, 'Carol');

  await getButton(page, 'Profile of Bob').first().tap();

  await expect(getProfileSheet(page)).toContainText(`@${bob.username}`);
});
