import type { Page } from '@playwright/test';

import { fillField, tapButton, tapDialogButton } from './support/actions';
import { getComposer } from './support/chat';
import {
  createCommunity,
  createRole,
  openChannel,
  openCommunitySettings,
} from './support/communities';
import { expect, test } from './support/fixtures';
import { listMessageBodies, sendMessages } from './support/users';

async function openMemberPage(page: Page, name: string) {
  await openCommunitySettings(page);
  await tapButton(page, /^Members/);
  await tapButton(page, new RegExp(name));
}

test('a timeout disables the composer until a moderator ends it', async ({ openApp }) => {
  const { alice, bob } = await createCommunity();
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await openChannel(bobPage);
  await openMemberPage(alicePage, 'Bob');

  await tapButton(alicePage, 'Time out');
  await tapDialogButton(alicePage, 'Time out');
  await expect(bobPage.getByText(/timed out/)).toBeVisible();
  await tapButton(alicePage, /^End timeout/);

  await expect(getComposer(bobPage)).toBeEditable();
});

test('a ban removes recent messages and is listed with its reason', async ({ openApp }) => {
  const { alice, bob, communityId, generalId } = await createCommunity();
  await sendMessages(bob, generalId, ['Gear sale']);
  const page = await openApp(alice);
  await openMemberPage(page, 'Bob');

  await tapButton(page, 'Ban');
  await page.getByRole('radio', { name: '1 hour' }).tap();
  await fillField(page, 'Reason (optional)', 'Advertising');
  await tapDialogButton(page, 'Ban');
  await expect(page.getByRole('searchbox', { name: 'Search members' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto(`/communities/${communityId}/settings/bans`);

  await expect(page.getByText('“Advertising”')).toBeVisible();
  expect(await listMessageBodies(alice, generalId)).toEqual(['']);
});

test('an unban appears in the audit log', async ({ openApp }) => {
  const { alice, bob, communityId } = await createCommunity();
  await alice.api.banUser({ path: { communityId, userId: bob.id }, body: {} });
  const page = await openApp(alice);
  await openCommunitySettings(page);

  await tapButton(page, /^Bans/);
  await tapButton(page, 'Unban Bob');
  await tapDialogButton(page, 'Unban');
  await expect(page.getByText('Nobody is banned')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Audit log');

  await expect(page.getByText('Alice unbanned Bob')).toBeVisible();
});

test("a switch on the member's page removes a role", async ({ openApp }) => {
  const community = await createCommunity();
  const { alice, bob, communityId } = community;
  await createRole(community, bob, ['kick']);
  const page = await openApp(alice);
  await openMemberPage(page, 'Bob');

  await page.getByRole('switch', { name: 'Moderators', checked: true }).tap();

  await expect
    .poll(async () => (await bob.api.getCommunity({ path: { communityId } })).data.permissions)
    .not.toContain('kick');
});
