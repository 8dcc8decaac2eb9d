/** Restarts the app at each screen with no connection, and with only what it cached earlier. */

import type { Page } from '@playwright/test';

import { goOffline, readStorage } from '../support/actions';
import { createCommunity, createRole, openCommunitySettings } from '../support/communities';
import { SAM } from '../support/users';
import { captureScreen, expect, test } from './support';

const ACCOUNT_SECTIONS = ['account', 'data-export', 'delete-account', 'devices', 'notifications'];
const COMMUNITY_SECTIONS = [
  'audit-log',
  'bans',
  'channels',
  'invites',
  'members',
  'reports',
  'roles',
  'transfer',
];

async function captureRoute(page: Page, path: string, name: string): Promise<void> {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, `${name}-offline`);
}

test('account screens offline', async ({ signInAs }) => {
  const page = await signInAs();
  await expect.poll(() => readStorage(page)).toContain(SAM.email);
  await goOffline(page);
  await captureRoute(page, '/activity', 'activity');
  await captureRoute(page, '/you', 'you');
  await captureRoute(page, '/conversations/new', 'new-message');
  await captureRoute(page, '/groups/new', 'new-group');
  for (const section of ACCOUNT_SECTIONS) {
    await captureRoute(page, `/settings/${section}`, section);
  }
});

test('community screens offline', async ({ signInAs }) => {
  const community = await createCommunity();
  const { alice, bob, communityId, generalId } = community;
  const roleId = await createRole(community, bob, []);
  const settingsPath = `/communities/${communityId}/settings`;
  const page = await signInAs(alice);
  await openCommunitySettings(page);
  await expect.poll(() => readStorage(page)).toContain('Lounge');
  await goOffline(page);
  await captureScreen(page, 'community-settings-offline');
  for (const section of COMMUNITY_SECTIONS) {
    await captureRoute(page, `${settingsPath}/${section}`, section);
  }
  await captureRoute(page, `${settingsPath}/roles/${roleId}/members`, 'roles-members');
  const overridePath = `${settingsPath}/channels/${generalId}/overrides/${roleId}`;
  await captureRoute(page, overridePath, 'channels-override');
  await captureRoute(page, `/communities/${communityId}/channels/${generalId}`, 'channel');
  await captureRoute(page, `/scopes/${generalId}/pins`, 'pins');
  await captureRoute(page, `/scopes/${generalId}/media`, 'shared-media');
});
