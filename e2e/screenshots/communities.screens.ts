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
  await captureQueryStates(page, 'community', /v1\/communities\/\w+$/, () =>
    restartWithoutCache(page, '/'),
  );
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
  await captureQueryStates(page, 'channel-drawer', /v1\/communities\/\w+\/members(\?|$)/, () =>
    tapButton(page, 'Members'),
  );
  await captureQueryStates(page, 'channel', /v1\/scopes\/\w+\/messages/, () =>
    restartWithoutCache(page),
  );
});

test('draft of a deleted channel', async ({ signInAs }) => {
  const { alice, bob, communityId, generalId } = await createCommunity();
  const page = await signInAs(bob);
  await openChannel(page);
  await getComposer(page).fill('Chapter two was my favourite so far');
  await alice.api.deleteChannel({ path: { communityId, channelId: generalId } });
  // A trial waits until the toast about the channel no longer covers the button.
  await getButton(page, '1 unsent message').tap({ trial: true });
  await captureScreen(page, 'home-unsent');
  await tapButton(page, '1 unsent message');
  await captureWithText(page, 'Copy what you want to keep', 'home-unsent-sheet');
});

test('community settings', async ({ signInAs }) => {
  const page = await signInAs();
  await openCommunitySettings(page, 'Photo Society');
  await captureScreen(page, 'community-settings-member');
  await tapButton(page, /^Nickname/);
  await captureSheet(page, 'community-nickname-sheet');
  await tapButton(page, 'Leave community');
  await captureDialog(page, 'community-leave-dialog');
  await page.goto(`${page.url()}/roles`);
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'community-no-permission');
  await page.goto('/');
  await openCommunitySettings(page, CLUB_NAME);
  await captureScreen(page, 'community-settings');
  await tapButton(page, /^Transfer ownership/);
  await captureScreen(page, 'community-transfer');
  await tapButton(page, /@maya/);
  await captureDialog(page, 'community-transfer-dialog');
  await tapButton(page, 'Back');
  await tapButton(page, 'Delete community');
  await captureSheet(page, 'community-delete-sheet');
  await tapButton(page, 'Rename');
  await captureScreen(page, 'community-rename-sheet');
  await captureQueryStates(page, 'community-settings', /v1\/communities\/\w+$/, () =>
    restartWithoutCache(page),
  );
});

test('community with an icon and nothing else', async ({ signInAs }) => {
  const { alice, bob, communityId, generalId, voiceId } = await createCommunity();
  await bob.api.leaveCommunity({ path: { communityId } });
  for (const channelId of [generalId, voiceId]) {
    await alice.api.deleteChannel({ path: { communityId, channelId } });
  }
  await alice.api.setCommunityIcon({
    path: { communityId },
    body: { file: new Blob([PHOTO.buffer]) },
  });
  const page = await signInAs(alice);
  await getRailItem(page).tap();
  await captureWithText(page, 'No channels to show', 'community-empty');
  await openCommunitySettings(page);
  await tapButton(page, 'Change icon');
  await captureSheet(page, 'community-icon-sheet');
  await tapButton(page, /^Transfer ownership/);
  await captureWithText(page, 'Nobody else is here yet', 'community-transfer-empty');
  await tapButton(page, 'Back');
  await tapButton(page, /^Channels/);
  await captureWithText(page, 'No channels to show', 'channels-empty');
  await tapButton(page, 'Back');
  await tapButton(page, /^Roles/);
  await captureScreen(page, 'roles-empty');
  await alice.api.createRole({
    path: { communityId },
    body: { name: 'Hosts', color: 'green', permissions: [] },
  });
  await tapButton(page, 'Edit Hosts');
  await tapButton(page, /^Members/);
  await captureWithText(page, 'Nobody has this role yet', 'roles-members-empty');
});

test('channel management', async ({ signInAs }) => {
  const page = await signInAs();
  await openCommunitySettings(page, CLUB_NAME);
  await tapButton(page, /^Channels/);
  await captureScreen(page, 'channels');
  await tapButton(page, 'Rename Start here');
  await captureSheet(page, 'channels-rename-category-sheet');
  await tapButton(page, 'Create channel');
  await captureScreen(page, 'channels-new');
  await tapButton(page, 'Back');
  await tapButton(page, 'Edit announcements');
  await captureScreen(page, 'channels-edit');
  await tapButton(page, 'Delete channel');
  await captureDialog(page, 'channels-delete-dialog');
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
  await captureSheet(page, 'roles-position-sheet');
  await tapButton(page, 'Delete role');
  await captureDialog(page, 'roles-delete-dialog');
});
