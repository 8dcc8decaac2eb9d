import type { Page } from '@playwright/test';

import { goOffline, goOnline, tapButton, tapDialogButton, tapTab } from './support/actions';
import { PHOTO, sendFile } from './support/attachments';
import { selectMessageAction } from './support/chat';
import { createCommunity, openChannel, type TestCommunity } from './support/communities';
import { expect, test } from './support/fixtures';
import { reportLastMessage } from './support/reports';
import { listMessageBodies, sendMessages } from './support/users';

async function openQueue(page: Page, { communityId }: TestCommunity) {
  await page.goto(`/communities/${communityId}/settings/reports`);
}

test('a report made offline reaches the open queue after reconnecting', async ({ openApp }) => {
  const community = await createCommunity();
  const { alice, bob, generalId } = community;
  await sendMessages(bob, generalId, ['Gear sale']);
  const [reporterPage, queuePage] = await Promise.all([openApp(alice), openApp(alice)]);
  await openQueue(queuePage, community);
  await expect(queuePage.getByText('All clear')).toBeVisible();
  await openChannel(reporterPage);

  await goOffline(reporterPage);
  await selectMessageAction(reporterPage, 'Gear sale', 'Report');
  await reporterPage.getByRole('radio', { name: 'Spam' }).tap();
  await tapButton(reporterPage, 'Send report');
  await expect(reporterPage.getByText(/back online/)).toBeVisible();
  await goOnline(reporterPage);

  await expect(queuePage.getByRole('article')).toHaveText(/Spam.*Gear sale.*Reported by Alice/);
});

test('a moderator bans the author and deletes the message in place', async ({ openApp }) => {
  const community = await createCommunity();
  await sendMessages(community.bob, community.generalId, ['Gear sale']);
  await reportLastMessage(community);
  const page = await openApp(community.alice);
  await openQueue(page, community);

  await tapButton(page, 'Take action');
  await tapDialogButton(page, /^Ban/);
  await tapDialogButton(page, 'Ban');
  await expect(page.getByText('All clear')).toBeVisible();
  await tapTab(page, 'Actioned');

  await expect(page.getByRole('article')).toHaveText(/Gear sale.*Message deleted · Banned/);
  expect(await listMessageBodies(community.alice, community.generalId)).toEqual(['']);
});

test('a dismissed report moves to Dismissed', async ({ openApp }) => {
  const community = await createCommunity();
  await sendMessages(community.bob, community.generalId, ['Gear sale']);
  await reportLastMessage(community);
  const page = await openApp(community.alice);
  await openQueue(page, community);

  await tapButton(page, 'Dismiss');
  await expect(page.getByText('All clear')).toBeVisible();
  await tapTab(page, 'Dismissed');

  await expect(page.getByRole('article')).toContainText('By Alice');
});

test('whoever reports the owner chooses the recipient', async ({ openApp }) => {
  const { alice, bob, generalId } = await createCommunity();
  await sendMessages(alice, generalId, ['My rules']);
  const page = await openApp(bob);
  await openChannel(page);

  await selectMessageAction(page, 'My rules', 'Report');
  await page.getByRole('radio', { name: 'Harassment' }).tap();
  await page.getByRole('radio', { name: 'Other moderators' }).tap();
  const request = page.waitForRequest('**/reports');
  await tapButton(page, 'Send report');

  expect((await request).postDataJSON()).toMatchObject({ isForServerAdmin: false });
});

test('a reported picture is shown on request', async ({ openApp }) => {
  const community = await createCommunity();
  await sendFile(community.bob, community.generalId, PHOTO);
  await reportLastMessage(community);
  const page = await openApp(community.alice);
  await openQueue(page, community);

  await tapButton(page, 'Show picture');

  await expect(page.getByRole('img', { name: 'Reported picture' })).toBeVisible();
});
