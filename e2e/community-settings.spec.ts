import type { Locator, Page } from '@playwright/test';
import { range } from 'es-toolkit/math';

import type { Community } from '@/api/generated';

import { fillField, getButton, tapButton, tapDialogButton } from './support/actions';
import {
  createCommunity,
  createRole,
  getChannelRow,
  getOverrideOption,
  getRailItem,
  openCommunitySettings,
  type TestCommunity,
} from './support/communities';
import { expect, test } from './support/fixtures';

async function fetchCommunity({ alice, communityId }: TestCommunity): Promise<Community> {
  return (await alice.api.getCommunity({ path: { communityId } })).data;
}

async function openSettingsSection(page: Page, section: 'Channels' | 'Roles'): Promise<void> {
  await openCommunitySettings(page);
  await tapButton(page, new RegExp(`^${section}`));
}

function getHandle(page: Page, name: string): Locator {
  return page.getByRole('img', { name: `Reorder ${name}` });
}

function getHandleBounds(page: Page, name: string): Promise<DOMRect> {
  return getHandle(page, name).evaluate((element) => element.getBoundingClientRect().toJSON());
}

/** react-native-sortables ignores touches until it has positioned its items absolutely. */
async function waitUntilDraggable(page: Page, name: string): Promise<void> {
  const positionedViews = page.locator('[style*="position: absolute"]');
  await expect(positionedViews.filter({ has: getHandle(page, name) })).toBeInViewport();
  await getHandle(page, name).hover({ trial: true });
}

/** Touches an item's handle, moves once the item has lifted, and lets go once there is room. */
async function dragBelow(page: Page, name: string, targetName: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await waitUntilDraggable(page, name);
  const { x, y, width, height } = await getHandleBounds(page, name);
  const target = await getHandleBounds(page, targetName);
  const start = { x: x + width / 2, y: y + height / 2 };

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await expect.poll(async () => (await getHandleBounds(page, name)).width).toBeGreaterThan(width);
  for (const touchY of range(start.y, target.bottom + height, 20)) {
    const touchPoints = [{ ...start, y: touchY }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await expect.poll(async () => (await getHandleBounds(page, targetName)).y).toBeLessThan(target.y);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a new name reaches members', async ({ openApp }) => {
  const { alice, bob } = await createCommunity();
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await openCommunitySettings(alicePage);

  await tapButton(alicePage, 'Rename');
  await fillField(alicePage, 'Community name', 'Film Club');
  await tapDialogButton(alicePage, 'Save');

  await expect(getRailItem(bobPage, 'Film Club')).toBeVisible();
});

test('the owner sets an icon', async ({ openApp }) => {
  const page = await openApp((await createCommunity()).alice);
  await openCommunitySettings(page);
  const fileChooser = page.waitForEvent('filechooser');

  await tapButton(page, 'Change icon');
  await (await fileChooser).setFiles('assets/images/icon.png');

  await expect(getButton(page, 'Change icon').locator('img')).toHaveJSProperty('naturalWidth', 384);
});

test('a private channel appears for a role once it is allowed', async ({ openApp }) => {
  const community = await createCommunity();
  await createRole(community, community.bob, [], 'Hosts');
  const [alicePage, bobPage] = await Promise.all([
    openApp(community.alice),
    openApp(community.bob),
  ]);
  await getRailItem(bobPage).tap();
  await openSettingsSection(alicePage, 'Channels');
  await tapButton(alicePage, 'Create channel');
  await fillField(alicePage, 'Name', 'staff');
  await alicePage.getByRole('switch', { name: 'Private channel' }).tap();
  await tapButton(alicePage, 'Save');
  await tapButton(alicePage, 'Edit staff');
  await tapButton(alicePage, /^Hosts/);
  await expect(getChannelRow(bobPage, 'staff')).toBeHidden();

  await getOverrideOption(alicePage, 'View channels', 'Allow').tap();

  await expect(getChannelRow(bobPage, 'staff')).toBeVisible();
});

test('saving a channel keeps an override that was changed meanwhile', async ({ openApp }) => {
  const community = await createCommunity();
  const page = await openApp(community.alice);
  await openSettingsSection(page, 'Channels');
  await tapButton(page, 'Edit general');
  await fillField(page, 'Topic', 'Novels');
  await tapButton(page, /^@everyone/);
  await getOverrideOption(page, 'View channels', 'Deny').tap();
  await tapButton(page, 'Back');
  await expect(page.getByRole('switch', { name: 'Private channel' })).toBeChecked();

  await tapButton(page, 'Save');

  await expect(getButton(page, 'Edit general')).toBeVisible();
  const { channels } = await fetchCommunity(community);
  expect(channels[0]).toMatchObject({ topic: 'Novels', isPrivate: true });
});

test('an override that cannot be saved is rolled back', async ({ openApp }) => {
  const page = await openApp((await createCommunity()).alice);
  await openSettingsSection(page, 'Channels');
  await tapButton(page, 'Edit general');
  await tapButton(page, /^@everyone/);
  await page.route('**/api/v1/communities/**', (route) => route.abort());

  await getOverrideOption(page, 'Send messages', 'Deny').tap();

  await expect(page.getByText("The server can't be reached.")).toBeVisible();
  await expect(getOverrideOption(page, 'Send messages', 'Inherit')).toBeChecked();
});

test('a channel is dragged into another category', async ({ openApp }) => {
  const community = await createCommunity();
  const page = await openApp(community.alice);
  await openSettingsSection(page, 'Channels');

  await dragBelow(page, 'general', 'Lounge');

  await expect
    .poll(async () => (await fetchCommunity(community)).channels)
    .toMatchObject([{ name: 'Lounge' }, { name: 'general', category: 'Voice channels' }]);
});

test('a channel is deleted despite unsaved edits', async ({ openApp }) => {
  const page = await openApp((await createCommunity()).alice);
  await openSettingsSection(page, 'Channels');
  await tapButton(page, 'Edit general');
  await fillField(page, 'Topic', 'Novels');

  await tapButton(page, 'Delete channel');
  await tapDialogButton(page, 'Delete');

  await expect(getButton(page, /^Edit /)).toHaveText(['Lounge']);
});

test('a role is dragged below another', async ({ openApp }) => {
  const community = await createCommunity();
  await createRole(community, community.bob, [], 'Hosts');
  await createRole(community, community.bob, [], 'Guests');
  const page = await openApp(community.alice);
  await openSettingsSection(page, 'Roles');

  await dragBelow(page, 'Hosts', 'Guests');

  await expect
    .poll(async () => (await fetchCommunity(community)).roles.map(({ name }) => name))
    .toEqual(['Guests', 'Hosts', '@everyone']);
});

test('the role editor keeps its changes after a failed save', async ({ openApp }) => {
  const community = await createCommunity();
  await createRole(community, community.bob, [], 'Hosts');
  const page = await openApp(community.alice);
  await openSettingsSection(page, 'Roles');
  await tapButton(page, 'Edit Hosts');
  await page.getByRole('radio', { name: 'Pink' }).tap();
  await page.getByRole('switch', { name: 'Kick members' }).tap();
  await page.route('**/api/v1/communities/*/roles/*', (route) => route.abort(), { times: 1 });

  await tapButton(page, 'Save');
  await expect(page.getByText("The server can't be reached.")).toBeVisible();
  await tapButton(page, 'Save');

  await expect(getButton(page, 'Edit Hosts')).toBeVisible();
  const { roles } = await fetchCommunity(community);
  expect(roles[0]).toMatchObject({ color: 'pink', permissions: ['kick'] });
});

test('a role manager can edit only the roles below their own', async ({ openApp }) => {
  const community = await createCommunity();
  await createRole(community, community.bob, ['manage_roles'], 'Hosts');
  const page = await openApp(community.bob);

  await openSettingsSection(page, 'Roles');

  await expect(getButton(page, /^Edit /)).toHaveText([/^@everyone/]);
});
