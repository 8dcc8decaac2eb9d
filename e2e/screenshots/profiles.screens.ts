import { noop } from 'es-toolkit/function';

import { fillField, goOffline, tapButton, tapTab } from '../support/actions';
import { PHOTO } from '../support/attachments';
import { openChannel } from '../support/communities';
import {
  blockFromProfile,
  closeProfileSheet,
  getDmPrivacyOption,
  getProfileSheet,
  openFriendProfile,
  openPrivacySettings,
} from '../support/profiles';
import { createUser } from '../support/users';
import {
  captureDialog,
  captureQueryStates,
  captureScreen,
  captureWithText,
  restartWithoutCache,
  test,
} from './support';

test('profile in a community', async ({ signInAs }) => {
  const page = await signInAs();
  await openChannel(page, 'general', 'Ridge Trail Club');
  await page.getByRole('button', { name: 'Profile of Maya' }).first().tap();
  await captureScreen(page, 'profile-community');
});

test('profiles from Friends', async ({ signInAs }) => {
  const page = await signInAs();
  await openFriendProfile(page, 'Theo');
  await captureScreen(page, 'profile');
  await closeProfileSheet(page);
  await tapTab(page, 'Pending');
  await openFriendProfile(page, 'Oscar');
  await captureScreen(page, 'profile-request');
  await tapButton(getProfileSheet(page), 'Block');
  await captureDialog(page, 'profile-block-dialog');
  await tapButton(getProfileSheet(page), 'Report');
  await captureWithText(page, 'Send report', 'reports-user-sheet');
});

test('private profile', async ({ signInAs }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  await alice.api.sendFriendRequest({ body: { username: bob.username } });
  const page = await signInAs(alice);
  await tapTab(page, 'Friends');
  await tapTab(page, 'Pending');
  await openFriendProfile(page, 'Bob');
  await captureScreen(page, 'profile-private');
});

test('profile without a connection', async ({ signInAs }) => {
  const page = await signInAs();
  await page.route('**/profile', noop);
  await openFriendProfile(page, 'Elena');
  await captureScreen(page, 'profile-loading');
  await closeProfileSheet(page);
  await page.route('**/profile', (route) => route.abort());
  await goOffline(page);
  await openFriendProfile(page, 'Kenji');
  await captureScreen(page, 'profile-error');
  await blockFromProfile(page);
  await captureScreen(page, 'profile-blocked');
  await closeProfileSheet(page);
  await tapTab(page, 'Blocked');
  await captureScreen(page, 'friends-blocked');
});

test('edit profile', async ({ signInAs }) => {
  const page = await signInAs();
  await tapTab(page, 'You');
  await tapButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile');
  await fillField(page, 'About', 'Weekend hiker, weekday cook. '.repeat(7));
  await captureScreen(page, 'edit-profile-invalid');
});

test('profile photo', async ({ signInAs }) => {
  const robin = await createUser('Robin');
  await robin.api.setAvatar({ body: { file: new Blob([PHOTO.buffer]) } });
  const page = await signInAs(robin);
  await tapTab(page, 'You');
  await tapButton(page, 'Edit profile');
  await tapButton(page, 'Remove photo');
  await captureDialog(page, 'edit-profile-remove-photo-dialog');
});

test('privacy', async ({ signInAs }) => {
  const page = await signInAs();
  await openPrivacySettings(page);
  await captureScreen(page, 'privacy');
  await tapButton(page, /^Blocked users/);
  await captureWithText(page, 'Unblock', 'blocked');
  await tapButton(page, 'Back');
  await goOffline(page);
  await getDmPrivacyOption(page, 'Friends').tap();
  await captureScreen(page, 'privacy-pending');
});

test('privacy without data', async ({ signInAs }) => {
  const page = await signInAs(await createUser('Alice'));
  await openPrivacySettings(page);
  await tapButton(page, 'Blocked users');
  await captureScreen(page, 'blocked-empty');
  await captureQueryStates(page, 'blocked', /v1\/blocks/, () => restartWithoutCache(page));
  await captureQueryStates(page, 'privacy', /me\/privacy/, () =>
    restartWithoutCache(page, '/settings/privacy'),
  );
});

test('server switcher', async ({ signInAs }) => {
  const page = await signInAs();
  await tapTab(page, 'You');
  await tapButton(page, 'Switch');
  await captureScreen(page, 'server-switcher');
  await tapButton(page, 'Add a server');
  await captureScreen(page, 'server-add');
});
