import {
  fillField,
  getButton,
  getHomeTitle,
  goOffline,
  goOnline,
  readStorage,
  tapButton,
  tapDialogButton,
} from './support/actions';
import { getComposer, getMessageRow, sendFromComposer } from './support/chat';
import {
  COMMUNITY_NAME,
  createCommunity,
  createRole,
  getChannelRow,
  getRailItem,
  openChannel,
  openCommunitySettings,
} from './support/communities';
import { expect, test } from './support/fixtures';
import { createUser, sendMessages } from './support/users';

test('a community is created from the empty Home', async ({ openApp }) => {
  const page = await openApp(await createUser('Alice'));

  await tapButton(page, 'Create a community');
  await fillField(page, 'Community name', 'Choir');
  await tapButton(page, 'Create community');

  await expect(getRailItem(page, 'Choir')).toBeVisible();
  await expect(getChannelRow(page, 'general')).toBeVisible();
});

test('a role mention badges the rail until the channel is read', async ({ openApp }) => {
  const community = await createCommunity();
  await createRole(community, community.bob, [], 'Hosts');
  const [alicePage, bobPage] = await Promise.all([
    openApp(community.alice),
    openApp(community.bob),
  ]);
  await openChannel(alicePage);

  await getComposer(alicePage).fill('@ho');
  await alicePage.getByRole('menuitem', { name: '@Hosts' }).tap();
  await tapButton(alicePage, 'Send');
  await expect(getRailItem(bobPage)).toHaveAccessibleName(`${COMMUNITY_NAME}, 1 mention`);
  await openChannel(bobPage);
  await expect(getMessageRow(bobPage, '@Hosts')).toBeVisible();
  await tapButton(bobPage, 'Back');

  await expect(getRailItem(bobPage)).toHaveAccessibleName(COMMUNITY_NAME);
});

test('a channel mention opens that channel', async ({ openApp }) => {
  const { alice, bob, communityId } = await createCommunity();
  await alice.api.createChannel({ path: { communityId }, body: { name: 'poetry', kind: 'text' } });
  const page = await openApp(bob);
  await openChannel(page);
  await getComposer(page).fill('See #po');
  await page.getByRole('menuitem', { name: 'poetry' }).tap();
  await tapButton(page, 'Send');
  // The text moves down when this status below it disappears.
  await expect(getMessageRow(page, 'See')).not.toContainText('Sending');

  await getMessageRow(page, 'See').getByText('poetry').tap();

  await expect(page.getByText('Welcome to #poetry')).toBeVisible();
});

test('a collapsed category shows only its unread channels', async ({ openApp }) => {
  const { alice, bob, generalId } = await createCommunity();
  const page = await openApp(bob);
  await getRailItem(page).tap();

  await tapButton(page, 'Text channels');
  await expect(getChannelRow(page, 'general')).toBeHidden();
  await sendMessages(alice, generalId, ['Hello']);

  await expect(getChannelRow(page, 'general')).toHaveAccessibleName(/unread$/);
});

test('a nickname replaces the name on messages that are on screen', async ({ openApp }) => {
  const { alice, bob, generalId } = await createCommunity();
  await sendMessages(bob, generalId, ['Hello']);
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await openChannel(alicePage);

  await openCommunitySettings(bobPage);
  await tapButton(bobPage, /^Nickname/);
  await fillField(bobPage, 'Nickname', 'Bookworm');
  await tapDialogButton(bobPage, 'Save');

  await expect(getMessageRow(alicePage, 'Hello')).toContainText('Bookworm');
});

test('the composer comes back when a timeout ends', async ({ openApp }) => {
  const { alice, bob, communityId } = await createCommunity();
  const page = await openApp(bob);
  await openChannel(page);
  await alice.api.timeOutMember({
    path: { communityId, userId: bob.id },
    body: { timeoutMinutes: 1 },
  });
  await expect(page.getByText(/^You're timed out until/)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 60_000);

  await expect(getComposer(page)).toBeVisible();
});

test('slow mode counts down after a message', async ({ openApp }) => {
  const { alice, bob, communityId, generalId } = await createCommunity();
  await alice.api.updateChannel({
    path: { communityId, channelId: generalId },
    body: { slowModeSeconds: 30 },
  });
  const page = await openApp(bob);
  await openChannel(page);
  await expect(page.getByText('Slow mode · 30 s')).toBeVisible();

  await sendFromComposer(page, 'Hello');

  await expect(page.getByText(/next message in \d+ s/)).toBeVisible();
});

test('a channel that turns private closes and leaves no stored copy', async ({ openApp }) => {
  const { alice, bob, communityId, generalId } = await createCommunity();
  await sendMessages(alice, generalId, ['The butler did it']);
  const page = await openApp(bob);
  await openChannel(page);
  await expect.poll(() => readStorage(page)).toContain('The butler did it');

  await alice.api.updateChannel({
    path: { communityId, channelId: generalId },
    body: { isPrivate: true },
  });

  await expect(getChannelRow(page, 'Lounge')).toBeVisible();
  await expect(getChannelRow(page, 'general')).toBeHidden();
  await expect.poll(() => readStorage(page)).not.toContain('The butler did it');
});

test('a member removed while offline loses the stored community on reconnecting', async ({
  openApp,
}) => {
  const { alice, bob, communityId } = await createCommunity();
  const page = await openApp(bob);
  await openChannel(page);
  await expect.poll(() => readStorage(page)).toContain(COMMUNITY_NAME);
  await goOffline(page);

  await alice.api.kickMember({ path: { communityId, userId: bob.id }, body: {} });
  await goOnline(page);

  await expect(getHomeTitle(page)).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(COMMUNITY_NAME);
});

test('the member drawer groups members by role and presence', async ({ openApp }) => {
  const community = await createCommunity();
  await createRole(community, community.bob, [], 'Hosts');
  const page = await openApp(community.bob);
  await openChannel(page);

  await tapButton(page, 'Members');

  await expect(page.getByRole('complementary')).toContainText(/Hosts · 1.*Bob.*Offline · 1.*Alice/);
});

test('the owner can leave after a transfer', async ({ openApp }) => {
  const { alice, bob, communityId } = await createCommunity();
  const page = await openApp(alice);
  await openCommunitySettings(page);

  await tapButton(page, /^Transfer ownership/);
  await tapButton(page, /^Bob/);
  await tapDialogButton(page, 'Transfer');
  await tapButton(page, 'Leave community');
  await tapDialogButton(page, 'Leave');

  await expect(getHomeTitle(page)).toBeVisible();
  const { data } = await bob.api.getCommunity({ path: { communityId } });
  expect(data).toMatchObject({ ownerId: bob.id, memberCount: 1 });
});

test('deleting needs the typed name and sends members back to Home', async ({ openApp }) => {
  const { alice, bob } = await createCommunity();
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await openChannel(bobPage);
  await openCommunitySettings(alicePage);
  await tapButton(alicePage, 'Delete community');
  await expect(getButton(alicePage.getByRole('dialog'), 'Delete community')).toBeDisabled();

  await fillField(alicePage, 'Type the name to confirm', COMMUNITY_NAME);
  await tapDialogButton(alicePage, 'Delete community');

  for (const page of [alicePage, bobPage]) {
    await expect(getHomeTitle(page)).toBeVisible();
    await expect(getRailItem(page)).toBeHidden();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});
