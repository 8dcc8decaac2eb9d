import { io, type Socket } from 'socket.io-client';

import { createAnonymousApi } from '@/api/httpClient';

import { tapButton } from '../support/actions';
import { getComposer } from '../support/chat';
import { getRailItem, openChannel, openCommunitySettings } from '../support/communities';
import { SERVER_URL } from '../support/environment';
import { captureQueryStates, captureScreen, SAM, test } from './support';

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

test('community settings', async ({ signInAs }) => {
  const page = await signInAs();
  await openCommunitySettings(page, 'Photo Society');
  await captureScreen(page, 'community-settings-member');
  await tapButton(page, /^Nickname/);
  await captureScreen(page, 'community-nickname-sheet');
  await page.goto('/');
  await openCommunitySettings(page, CLUB_NAME);
  await captureScreen(page, 'community-settings');
  await tapButton(page, /^Transfer ownership/);
  await captureScreen(page, 'community-transfer');
  await tapButton(page, 'Back');
  await tapButton(page, 'Delete community');
  await captureScreen(page, 'community-delete-sheet');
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
  await tapButton(page, 'Edit Guides');
  await captureScreen(page, 'roles-edit');
  await tapButton(page, /^Members/);
  await captureScreen(page, 'roles-members');
  await tapButton(page, 'Back');
  await tapButton(page, /^Position/);
  await captureScreen(page, 'roles-position-sheet');
});
