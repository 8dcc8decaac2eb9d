import { tapButton, tapDialogButton } from '../support/actions';
import { openConversation } from '../support/chat';
import { createCommunity, openChannel } from '../support/communities';
import {
  getBanner,
  openMuteSheet,
  openNotificationSettings,
  resetPermission,
  waitForPushRegistration,
} from '../support/notifications';
import { sendMessages } from '../support/users';
import { captureDialog, captureScreen, captureSheet, expect, test } from './support';

test('notification settings', async ({ signInAs }) => {
  const page = await signInAs();
  await openNotificationSettings(page);
  await captureScreen(page, 'notifications-android');
  await page.goto('/settings/notifications?ios');
  await captureScreen(page, 'notifications-ios');
});

test('notification permission', async ({ signInAs }) => {
  const page = await signInAs();
  await resetPermission(page, 'refuse');
  await openConversation(page, /^(Online )?Priya/);
  await captureScreen(page, 'notifications-prompt');
  await tapButton(page, 'Back');
  await openNotificationSettings(page);
  await captureScreen(page, 'notifications-off');
  await tapButton(page, 'Turn on notifications');
  await captureScreen(page, 'notifications-blocked');
});

test('muted group that the user owns', async ({ signInAs }) => {
  const page = await signInAs();
  await openConversation(page, /^Family/);
  await openMuteSheet(page);
  await captureSheet(page, 'notifications-unmute-sheet');
  await tapButton(page, /^Remove Kenji/);
  await captureDialog(page, 'group-remove-dialog');
});

test('banner and channel mute', async ({ signInAs }) => {
  const { alice, bob, generalId } = await createCommunity();
  const page = await signInAs(bob);
  await waitForPushRegistration(page);
  await sendMessages(alice, generalId, [`<@${bob.id}> did you finish chapter two?`]);
  await expect(getBanner(page, 'chapter two')).toBeVisible();
  await captureScreen(page, 'notifications-banner');
  await openChannel(page);
  await openMuteSheet(page);
  await captureScreen(page, 'notifications-channel-sheet');
  await tapDialogButton(page, 'For 8 hours');
  await captureScreen(page, 'notifications-muted-drawer');
  await page.goto('/');
  await captureScreen(page, 'notifications-muted-channel');
  await tapButton(page, /^Community settings/);
  await tapButton(page, /^Notifications/);
  await captureScreen(page, 'notifications-community-sheet');
});
