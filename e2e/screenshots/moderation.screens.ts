import { fillField, getButton, tapButton, tapDialogButton, tapTab } from '../support/actions';
import { selectMessageAction } from '../support/chat';
import { createCommunity, openChannel, openCommunitySettings } from '../support/communities';
import { createInvite, enterInvite, openInviteLink } from '../support/invites';
import { sendMessages } from '../support/users';
import {
  captureDialog,
  captureQueryStates,
  captureScreen,
  captureSheet,
  captureWithText,
  expect,
  restartWithoutCache,
  test,
} from './support';

const SEEDED_COMMUNITY = 'Ridge Trail Club';

test('report queue', async ({ signInAs }) => {
  const page = await signInAs();
  await openCommunitySettings(page, SEEDED_COMMUNITY);
  await tapButton(page, /^Reports/);
  await captureWithText(page, 'Third time', 'reports-open');
  await getButton(page, 'Take action').first().tap();
  await captureWithText(page, 'Delete message', 'reports-actions');
  await tapDialogButton(page, /^Ban/);
  await expect(page.getByText('Also delete')).toBeVisible();
  await captureSheet(page, 'reports-ban');
  await tapTab(page, 'Actioned');
  await captureWithText(page, 'Banned', 'reports-actioned');
  await tapTab(page, 'Dismissed');
  await captureWithText(page, 'Too many puns', 'reports-dismissed');
  await captureQueryStates(page, 'reports', /v1\/reports/, () => restartWithoutCache(page));
  await page.goto('/settings/reports');
  await tapButton(page, 'Take action');
  await captureWithText(page, 'Suspend account', 'reports-server-admin');
  await tapDialogButton(page, 'Suspend account');
  await captureDialog(page, 'reports-suspend-dialog');
});

test('members, invites, bans and audit log', async ({ signInAs }) => {
  const page = await signInAs();
  await openCommunitySettings(page, SEEDED_COMMUNITY);
  await tapButton(page, /^Invites/);
  await captureWithText(page, 'Never expires', 'invites-list');
  await getButton(page, /^Revoke/)
    .first()
    .tap();
  await captureDialog(page, 'invites-revoke-dialog');
  await tapButton(page, 'Back');
  await tapButton(page, /^Bans/);
  await captureWithText(page, 'Advertising', 'moderation-bans');
  await tapButton(page, /^Unban/);
  await captureDialog(page, 'moderation-unban-dialog');
  await tapButton(page, 'Back');
  await captureQueryStates(page, 'moderation-audit-log', /v1\/.+\/audit-log/, () =>
    tapButton(page, 'Audit log'),
  );
  await tapButton(page, 'Retry');
  await captureWithText(page, 'dismissed a report', 'moderation-audit-log');
  await tapButton(page, 'Back');
  await captureQueryStates(page, 'moderation-members', /v1\/.+\/members(\?|$)/, () =>
    tapButton(page, /^Members/),
  );
  await tapButton(page, 'Retry');
  await captureWithText(page, '@sam.hikes', 'moderation-members');
  await page.getByRole('searchbox', { name: 'Search members' }).fill('jonas');
  await tapButton(page, /@jonas/);
  await captureWithText(page, 'stay home', 'moderation-member');
  await tapButton(page, 'Time out');
  await captureSheet(page, 'moderation-timeout');
  await tapButton(page, 'Kick');
  await captureSheet(page, 'moderation-kick');
  await tapButton(page, 'Ban');
  await captureSheet(page, 'moderation-ban');
  await captureQueryStates(page, 'moderation-member', /members\/by-ids/, () =>
    restartWithoutCache(page),
  );
});

test('invite sheet, report sheet and empty states', async ({ signInAs }) => {
  const { alice, bob, communityId, generalId } = await createCommunity();
  await sendMessages(bob, generalId, ['Huge book sale, today only! Message me for the link']);
  const page = await signInAs(alice);
  await openChannel(page);
  await selectMessageAction(page, 'Huge book sale', 'Report');
  await page.getByRole('radio', { name: 'Spam' }).tap();
  await captureScreen(page, 'reports-sheet');
  await page.route(/v1\/reports$/, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: 'message not found' } }),
  );
  await tapDialogButton(page, 'Send report');
  await captureDialog(page, 'reports-failed-dialog');

  const settingsPath = `/communities/${communityId}/settings`;
  await bob.api.leaveCommunity({ path: { communityId } });
  await restartWithoutCache(page, `${settingsPath}/members/${bob.id}`);
  await captureWithText(page, 'Not a member', 'moderation-member-gone');
  await page.goto(settingsPath);
  await tapButton(page, /^Reports/);
  await captureWithText(page, 'All clear', 'reports-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Audit log');
  await captureWithText(page, 'Nothing has happened yet', 'moderation-audit-log-empty');
  await captureQueryStates(page, 'moderation-bans', /v1\/.+\/bans/, () =>
    page.goto(`${settingsPath}/bans`),
  );
  await tapButton(page, 'Retry');
  await captureWithText(page, 'Nobody is banned', 'moderation-bans-empty');
  await captureQueryStates(page, 'invites', /v1\/.+\/invites/, () =>
    page.goto(`${settingsPath}/invites`),
  );
  await tapButton(page, 'Retry');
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
  await captureQueryStates(page, 'invites-link', /v1\/invites/, () =>
    openInviteLink(page, 'k7Qm2xTd'),
  );
  await tapButton(page, 'Retry');
  await captureWithText(page, 'invalid or expired', 'invites-link-expired');
  await openInviteLink(page, invite.code, 'https://chat.example.org');
  await captureWithText(page, 'Continue only if', 'invites-link-confirmation');
  await openInviteLink(page, invite.code, 'http://chat.example.org');
  await captureWithText(page, 'HTTPS', 'invites-link-broken');
  await page.goto(invite.url);
  await captureScreen(page, 'invites-web-page');
});
