import { connectToCustomServer, fillField, signIn, tapButton, tapTab } from '../support/actions';
import { SERVER_URL } from '../support/environment';
import { createUser, SAM } from '../support/users';
import { captureScreen, captureWithText, expect, test } from './support';

test('server picker', async ({ phone }) => {
  await expect(phone.getByText('Hosted service')).toBeVisible();
  await captureScreen(phone, 'server-picker');
  await connectToCustomServer(phone, 'http://chat.example.org');
  await captureScreen(phone, 'server-picker-error');
  await phone.goto('/missing');
  await expect(phone.getByText('Go to Home')).toBeVisible();
  await captureScreen(phone, 'not-found');
});

test('recent servers', async ({ phone }) => {
  await phone.route('https://chat.example.org/.well-known', async (route) =>
    route.fulfill({ response: await route.fetch({ url: `${SERVER_URL}/.well-known` }) }),
  );
  await connectToCustomServer(phone, 'chat.example.org');
  await expect(phone.getByText('Welcome back')).toBeVisible();
  await phone.goto('/');
  await phone.getByRole('radio', { name: 'Custom server URL' }).tap();
  await captureScreen(phone, 'server-picker-recent');
});

test('sign-in and sign-up', async ({ phone }) => {
  await tapButton(phone, 'Connect');
  await captureWithText(phone, 'Welcome back', 'sign-in');
  await signIn(phone, { ...SAM, password: 'wrong password' });
  await captureWithText(phone, "don't match", 'sign-in-error');
  await tapButton(phone, 'Create an account');
  await tapButton(phone, 'Sign up');
  await captureScreen(phone, 'sign-up-invalid');
  await fillField(phone, 'Display name', 'Sam');
  await fillField(phone, 'Email', 'sam@example.org');
  await fillField(phone, 'Password', SAM.password);
  await fillField(phone, 'Username', 'sam.hikes');
  await captureScreen(phone, 'sign-up');
});

test('a new account', async ({ signInAs }) => {
  const page = await signInAs(await createUser('Robin'));
  await captureScreen(page, 'home-empty');
  await tapButton(page, 'New message');
  await captureWithText(page, 'No friends yet', 'new-message-empty');
  await tapButton(page, 'Back');
  await tapTab(page, 'Friends');
  await captureScreen(page, 'friends-empty');
  await tapTab(page, 'Pending');
  await captureScreen(page, 'friends-pending-empty');
});
