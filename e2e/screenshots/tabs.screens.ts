import { fillField, goOffline, tapButton, tapTab } from '../support/actions';
import {
  captureDialog,
  captureQueryStates,
  captureScreen,
  expect,
  restartWithoutCache,
  test,
} from './support';

test('home', async ({ signInAs }) => {
  const page = await signInAs();
  await captureScreen(page, 'home');
  await goOffline(page);
  await captureScreen(page, 'home-offline');
});

test('lists without data', async ({ signInAs }) => {
  const page = await signInAs();
  await captureQueryStates(page, 'home', /v1\/conversations/, () => restartWithoutCache(page, '/'));
  await captureQueryStates(page, 'friends', /v1\/friendships/, () =>
    restartWithoutCache(page, '/friends'),
  );
});

test('friends', async ({ signInAs }) => {
  const page = await signInAs();
  await tapTab(page, 'Friends');
  await captureScreen(page, 'friends');
  await tapButton(page, /^Remove Maya/);
  await captureDialog(page, 'friends-remove-dialog');
  await tapTab(page, 'Pending');
  await tapButton(page, 'Add friend');
  await expect(page.getByRole('textbox', { name: 'Username' })).toBeFocused();
  await fillField(page, 'Username', 'lucia');
  await captureScreen(page, 'friends-add-sheet');
  await tapButton(page, 'Send request');
  await captureScreen(page, 'friends-pending');
});

test('you', async ({ signInAs }) => {
  const page = await signInAs();
  await tapTab(page, 'You');
  await captureScreen(page, 'you');
  await tapButton(page, /^Appearance/);
  await captureScreen(page, 'you-appearance');
  await tapButton(page, 'Back');
  await tapButton(page, 'About');
  await captureScreen(page, 'you-about');
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await captureScreen(page, 'you-sign-out-dialog');
});
