import type { Page } from '@playwright/test';

import { fillField, getButton, tapButton, tapDialogButton, tapTab } from '../support/actions';
import { selectMessageAction } from '../support/chat';
import { createCommunity, openChannel, openCommunitySettings } from '../support/communities';
import { createInvite, enterInvite, openInviteLink } from '../support/invites';
import { sendMessages } from '../support/users';
import { captureQueryStates, captureScreen, expect, test } from './support';

const SEEDED_COMMUNITY = 'Ridge Trail Club';

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('report queue', async ({ signInAs }) => {
  const page = await signInAs();
  await openCommunitySettings(page, SEEDED_COMMUNITY);
  await captureWithText(page, 'Audit log', 'moderation-settings');
  await tapButton(page, /^Reports/);
  await captureWithText(page, 'Third time', 'reports-open');
  await getButton(page, 'Take action').first().tap();
  await captureWithText(page, 'Delete message', 'reports-actions');
  await tapDialogButton(page, /^Ban/);
  await captureWithText(page, 'Also delete', 'reports-ban');
  await page.reload();
  await tapTab(page, 'Actioned');
  await captureWithText(page, 'Banned', 'reports-actioned');
  await tapTab(page, 'Dismissed');
  await captureWithText(page, 'Too many puns', 'reports-dismissed');
  await captureQueryStates(page, 'reports', { path: page.url(), apiUrl: /v1\/reports/ });
  await page.goto('/settings/reports');
  await tapButton(page, 'Take action');
  await captureWithText(page, 'Suspend account', 'reports-server-admin');
});

test('members, invites, bans and audit log', async ({ signInAs }) => {
  const page = await signInAs();
  await openCommunitySettings(page, SEEDED_COMMUNITY);
  await tapButton(page, /^Invites/);
  await captureWithText(page, 'Never expires', 'invites-list');
  await tapButton(page, 'Back');
  await tapButton(page, /^Bans/);
  await captureWithText(page, 'Advertising', 'moderation-bans');
  await tapButton(page, 'Back');
  await tapButton(page, 'Audit log');
  await captureWithText(page, 'dismissed a report', 'moderation-audit-log');
  await tapButton(page, 'Back');
  await tapButton(page, /^Members/);
  await captureWithText(page, '@sam.hikes', 'moderation-members');
  await page.getByRole('searchbox', { name: 'Search members' }).fill('jonas');
  await tapButton(page, /@jonas/);
  await captureWithText(page, 'stay home', 'moderation-member');
  await tapButton(page, 'Time out');
  await captureWithText(page, 'Duration', 'moderation-timeout');
});

test('invite sheet, report sheet and empty states', async ({ signInAs }) => {
  const { alice, bob, communityId, generalId } = await createCommunity();
  await sendMessages(bob, generalId, ['Huge book sale, today only! Message me for the link']);
  const page = await signInAs(alice);
  await openChannel(page);
  await selectMessageAction(page, 'Huge book sale', 'Report');
  await page.getByRole('radio', { name: 'Spam' }).tap();
  await captureScreen(page, 'reports-sheet');
  await page.goto(`/communities/${communityId}/settings/reports`);
  await captureWithText(page, 'All clear', 'reports-empty');
  await page.goto(`/communities/${communityId}/settings/bans`);
  await captureWithText(page, 'Nobody is banned', 'moderation-bans-empty');
  await page.goto(`/communities/${communityId}/settings/invites`);
  await captureWithText(page, 'No active invites', 'invites-empty');
  await getButton(page, 'Invite people').last().tap();
  await captureWithText(page, 'Copy', 'invites-sheet');
});

test('joining', async ({ signInAs }) => {
  const invite = await createInvite(await createCommunity());
  const page = await signInAs();
  await enterInvite(page, 'k7Qm2xTd');
  await captureWithText(page, 'invalid or expired', 'invites-join-invalid');
  await fillField(page, 'Invite code or link', invite.code);
  await tapButton(page, 'Continue');
  await captureWithText(page, 'Join community', 'invites-preview');
  await openInviteLink(page, invite.code, 'https://chat.example.org');
  await captureWithText(page, 'Continue only if', 'invites-link-confirmation');
  await openInviteLink(page, invite.code, 'http://chat.example.org');
  await captureWithText(page, 'HTTPS', 'invites-link-broken');
  await page.goto(invite.url);
  await captureScreen(page, 'invites-web-page');
});
