import type { Page } from '@playwright/test';

import { createAnonymousApi } from '@/api/httpClient';

import { DELETE_ACCOUNT_LABEL, openAccountSetting } from '../support/accountSettings';
import { fillField, getButton, tapButton, tapDialogButton, tapTab } from '../support/actions';
import {
  type ConfiguredServer,
  provideConfiguredServer,
  PROVIDER_NAME,
  signInAtProvider,
} from '../support/configuredServer';
import { SERVER_URL } from '../support/environment';
import { buildUserDetails, createUser, SAM } from '../support/users';
import {
  test as base,
  captureDialog,
  captureMovingScreen,
  captureQueryStates,
  captureScreen,
  captureWithText,
  expect,
  restartWithoutCache,
} from './support';

const test = base.extend<{ server: ConfiguredServer }>({ server: provideConfiguredServer });

async function connectWithServerInfo(page: Page, overrides: object): Promise<void> {
  const { data: info } = await createAnonymousApi(SERVER_URL).getServerInfo();
  await page.route('**/.well-known', (route) => route.fulfill({ json: { ...info, ...overrides } }));
  await page.goto('/');
  await tapButton(page, 'Connect');
}

test('password reset', async ({ phone }) => {
  await tapButton(phone, 'Connect');
  await fillField(phone, 'Email', SAM.email);
  await tapButton(phone, 'Forgot your password?');
  await captureScreen(phone, 'forgot-password');
  await tapButton(phone, 'Send code');
  await fillField(phone, 'Code', 'K7QM-2XPD');
  await fillField(phone, 'New password', SAM.password);
  await tapButton(phone, 'Set password and sign in');
  await captureScreen(phone, 'reset-password-error');
  await connectWithServerInfo(phone, { isMailEnabled: false });
  await tapButton(phone, 'Forgot your password?');
  await captureScreen(phone, 'forgot-password-no-mail');
});

test('registration modes', async ({ phone }) => {
  for (const registrationMode of ['invite', 'closed']) {
    await connectWithServerInfo(phone, { registrationMode });
    await tapButton(phone, 'Create an account');
    await captureScreen(phone, `sign-up-${registrationMode}`);
  }
  await connectWithServerInfo(phone, { authMode: 'oidc', hostedLoginName: PROVIDER_NAME });
  await captureScreen(phone, 'sign-in-hosted-only');
});

test('hosted login', async ({ phone, server }) => {
  await server.connectApp(phone, { AUTH_MODE: 'password_and_oidc' });
  await expect(phone.getByText('Welcome back')).toBeVisible();
  await captureScreen(phone, 'sign-in-hosted');
  await signInAtProvider(phone, buildUserDetails('Robin'));
  await expect(phone.getByText('Pick a username')).toBeVisible();
  await captureScreen(phone, 'choose-username');
  await tapButton(phone, 'Sign up');
  await tapTab(phone, 'You');
  await tapButton(phone, 'Account');
  await captureScreen(phone, 'account-hosted');
});

test('account settings', async ({ signInAs }) => {
  const page = await signInAs();
  await openAccountSetting(page, 'Password');
  await captureScreen(page, 'change-password');
  await tapButton(page, 'Back');
  await captureScreen(page, 'account');
  await tapButton(page, /^Email/);
  await fillField(page, 'New email', 'sam@riverside.example.org');
  await fillField(page, 'Current password', SAM.password);
  await captureScreen(page, 'change-email');
  await tapButton(page, 'Change email');
  await expect(getButton(page, 'Confirm email')).toBeVisible();
  await captureScreen(page, 'confirm-email');
});

test('devices and data export', async ({ signInAs }) => {
  const { email, password, api } = await createUser('Robin');
  await api.signOut();
  for (const deviceName of ['iPad Air', 'Pixel 9']) {
    await createAnonymousApi(SERVER_URL).signIn({ body: { email, password, deviceName } });
  }
  const page = await signInAs({ email, password });
  await openAccountSetting(page, /^Devices/);
  await captureScreen(page, 'devices');
  await tapButton(page, 'Sign out Pixel 9');
  await captureDialog(page, 'devices-sign-out-dialog');
  await tapButton(page, 'Sign out all other devices');
  await captureDialog(page, 'devices-sign-out-all-dialog');
  await tapButton(page, 'Back');
  await tapButton(page, 'Download my data');
  await captureScreen(page, 'data-export');
  // The export finishes at once, so its status requests fail until the capture is done.
  await page.route('**/account/export', (route) =>
    route.request().method() === 'GET' ? route.abort() : route.fallback(),
  );
  await tapButton(page, 'Prepare my data');
  await expect(page.getByText('Preparing your data')).toBeVisible();
  await captureMovingScreen(page, 'data-export-pending');
  await page.unroute('**/account/export');
  await expect(getButton(page, /^Download ZIP/)).toBeVisible();
  await captureScreen(page, 'data-export-ready');
  await captureQueryStates(page, 'devices', /account\/devices/, () =>
    restartWithoutCache(page, '/settings/devices'),
  );
});

test('account settings without data', async ({ signInAs }) => {
  const page = await signInAs(await createUser('Robin'));
  await captureQueryStates(page, 'data-export', /account\/export/, () =>
    openAccountSetting(page, 'Download my data'),
  );
  const pathsByName = {
    you: '/you',
    account: '/settings/account',
    'edit-profile': '/settings/profile',
    'delete-account': '/settings/delete-account',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await captureQueryStates(page, name, /users\/me$/, () => restartWithoutCache(page, path));
  }
});

test('crash and ended session', async ({ signInAs }) => {
  const robin = await createUser('Robin');
  const page = await signInAs(robin);
  // Rendering a null device throws.
  await page.route(/account\/devices/, (route) => route.fulfill({ json: { items: [null] } }));
  await openAccountSetting(page, /^Devices/);
  await captureWithText(page, 'Your messages and drafts are safe', 'crash');
  await page.unroute(/account\/devices/);
  await tapButton(page, 'Go to Home');
  await expect(page.getByText('Add a friend or create a community')).toBeVisible();
  await robin.api.signOutOtherDevices();
  await expect(page.getByText('You were signed out').first()).toBeVisible();
  await captureMovingScreen(page, 'session-ended');
});

test('account deletion', async ({ signInAs }) => {
  const page = await signInAs();
  await openAccountSetting(page, DELETE_ACCOUNT_LABEL);
  await tapButton(page, DELETE_ACCOUNT_LABEL);
  await captureScreen(page, 'delete-account-invalid');
  const undecidedRows = getButton(page, /Choose a new owner/);
  await captureQueryStates(page, 'delete-account-new-owner', /v1\/communities\/\w+\/members/, () =>
    undecidedRows.first().tap(),
  );
  await tapButton(page, 'Retry');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, 'delete-account-new-owner');
  await page.getByRole('radio').first().tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  while (await undecidedRows.count()) {
    await undecidedRows.first().tap();
    await tapDialogButton(page, 'Delete the community instead');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await fillField(page, 'Current password', 'not the real password');
  await captureScreen(page, 'delete-account');
  await tapButton(page, DELETE_ACCOUNT_LABEL);
  await captureScreen(page, 'delete-account-confirm');
});

test('account deletion by the only member of a community', async ({ signInAs }) => {
  const robin = await createUser('Robin');
  await robin.api.createCommunity({ body: { name: 'Book Club' } });
  const page = await signInAs(robin);
  await openAccountSetting(page, DELETE_ACCOUNT_LABEL);
  await tapButton(page, /Choose a new owner/);
  await captureWithText(page, "You're the only member", 'delete-account-new-owner-empty');
});
