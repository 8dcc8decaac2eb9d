import { io, type Socket } from 'socket.io-client';

import { createAnonymousApi } from '@/api/httpClient';

import { fillField, getButton, tapButton, tapDialogButton } from '../support/actions';
import { PHOTO } from '../support/attachments';
import { getComposer } from '../support/chat';
import {
  createCommunity,
  getRailItem,
  openChannel,
  openCommunitySettings,
} from '../support/communities';
import { SERVER_URL } from '../support/environment';
import { SAM, sendMessages } from '../support/users';
import { captureQueryStates, captureScreen, expect, test } from './support';

const CLUB_NAME = 'Ridge Trail Club';
const ONLINE_USERNAMES = ['maya', 'noor', 'priya', 'theo', 'kenji', 'amara'];

let sockets: Socket[] = [];

async function connectSeededUser(username: string): Promise<Socket> {
  const body = { email: `${username}@example.org`, password: SAM.password };
  const { data } = await createAnonymousApi(SERVER_URL).signIn({ body });
  return io(SERVER_URL, { auth: { token: data.tokens.accessToken }, transports: ['websocket'] });
}

test.beforeAll(async () => {
  sockets = await Promise.all(ONLINE_USERNAMES.map(connectSeededUser));
});

test.afterAll(() => sockets.forEach((socket) => socket.disconnect()));

test('community and channels', async ({ signInAs }) => {
  const page = await signInAs();
  await getRailItem(page, CLUB_NAME).tap();
  await captureScreen(page, 'community');
  await openChannel(page, 'general', CLUB_NAME);
  await captureScreen(page, 'channel');
  await getComposer(page).fill('@gui');
  await captureScreen(page, 'channel-mentions');
  await getComposer(page).clear();
  await tapButton(page, 'Members');
  await captureScreen(page, 'channel-drawer');
  await page.goto('/');
  await openChannel(page, 'notices', '7B Parents');
  await captureScreen(page, 'channel-read-only');
  await tapButton(page, 'Back');
  await openChannel(page, 'rules-questions', 'Board Games');
  await captureScreen(page, 'channel-empty-slow-mode');
  await tapButton(page, 'Back');
  await tapButton(page, 'Add a community');
  await captureScreen(page, 'community-add-sheet');
  await captureQueryStates(page, 'community', { path: '/', apiUrl: /v1\/communities\/\w+$/ });
});

test('channel during a timeout', async ({ signInAs }) => {
  const { alice, bob, communityId, generalId } = await createCommunity();
  await sendMessages(bob, generalId, ['مرحبا بالجميع، متى نلتقي لمناقشة الكتاب هذا الأسبوع؟']);
  await alice.api.timeOutMember({
    path: { communityId, userId: bob.id },
    body: { timeoutMinutes: 60 },
  });
  const page = await signInAs(bob);
  await openChannel(page);
  await captureScreen(page, 'channel-timed-out');
  await captureQueryStates(page, 'channel', {
    path: page.url(),
    apiUrl: /v1\/scopes\/\w+\/messages/,
  });
});

test('community settings', async ({ signInAs }) => {
  const page = await signInAs();
  await openCommunitySettings(page, 'Photo Society');
  await captureScreen(page, 'community-settings-member');
  await tapButton(page, /^Nickname/);
  await captureScreen(page, 'community-nickname-sheet');
  await page.goto(`${page.url()}/roles`);
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'community-no-permission');
  await page.goto('/');
  await openCommunitySettings(page, CLUB_NAME);
  await captureScreen(page, 'community-settings');
  await tapButton(page, /^Transfer ownership/);
  await captureScreen(page, 'community-transfer');
  await tapButton(page, 'Back');
  await tapButton(page, 'Delete community');
  await captureScreen(page, 'community-delete-sheet');
  await page.reload();
  await tapButton(page, 'Rename');
  await captureScreen(page, 'community-rename-sheet');
});

test('community icon', async ({ signInAs }) => {
  const { alice, communityId } = await createCommunity();
  await alice.api.setCommunityIcon({
    path: { communityId },
    body: { file: new Blob([PHOTO.buffer]) },
  });
  const page = await signInAs(alice);
  await openCommunitySettings(page);
  await tapButton(page, 'Change icon');
  await captureScreen(page, 'community-icon-sheet');
});

test('channel management', async ({ signInAs }) => {
  const page = await signInAs();
  await openCommunitySettings(page, CLUB_NAME);
  await tapButton(page, /^Channels/);
  await captureScreen(page, 'channels');
  await tapButton(page, 'Create channel');
  await captureScreen(page, 'channels-new');
  await tapButton(page, 'Back');
  await tapButton(page, 'Edit announcements');
  await captureScreen(page, 'channels-edit');
  await tapButton(page, /^@everyone/);
  await captureScreen(page, 'channels-override');
});

test('role management', async ({ signInAs }) => {
  const page = await signInAs();
  await openCommunitySettings(page, CLUB_NAME);
  await tapButton(page, /^Roles/);
  await captureScreen(page, 'roles');
  await tapButton(page, 'Create role');
  await fillField(page, 'Name', 'Photographers');
  await captureScreen(page, 'roles-new');
  await tapButton(page, 'Back');
  await captureScreen(page, 'roles-discard-dialog');
  await tapDialogButton(page, 'Discard');
  await tapButton(page, 'Edit Guides');
  await captureScreen(page, 'roles-edit');
  await tapButton(page, /^Members/);
  await captureScreen(page, 'roles-members');
  await tapButton(page, 'Back');
  await tapButton(page, /^Position/);
  await captureScreen(page, 'roles-position-sheet');
});
