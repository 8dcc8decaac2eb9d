import type { Page } from '@playwright/test';
import { io } from 'socket.io-client';

import { getButton, tapButton, tapDialogButton, tapTab } from '../support/actions';
import { denyCapture, getTile, joinVoiceChannel, requireRelay } from '../support/calls';
import { openConversation } from '../support/chat';
import {
  addMember,
  createCommunity,
  getChannelRow,
  type TestCommunity,
} from '../support/communities';
import { SERVER_URL } from '../support/environment';
import { createDm, createFriendship, createUser, sendMessages } from '../support/users';
import {
  captureDialog,
  captureMovingScreen,
  captureScreen,
  closeSheet,
  expect,
  test,
} from './support';

const NAMES = ['Maya', 'Theo', 'Priya', 'Kenji', 'Noor'];

test.beforeEach(() => requireRelay());

async function waitForVideos(page: Page, count: number): Promise<void> {
  await page.waitForFunction(
    (expectedCount) =>
      [...document.querySelectorAll('video')].filter((video) => video.videoWidth).length ===
      expectedCount,
    count,
  );
}

test('one-to-one calls', async ({ signInAs, openApp }) => {
  const { alice, bob, dmId } = await createDm();
  if (test.info().project.name === 'small') {
    // That project lengthens names in HTTP responses, but calls get theirs from the socket.
    await bob.api.updateProfile({
      body: { displayName: 'Bob Wolfeschlegelsteinhausen-Ber', about: '' },
    });
  }
  await sendMessages(bob, dmId, ['Call me when you can']);
  const [page, bobPage] = await Promise.all([signInAs(alice), openApp(bob)]);
  await Promise.all([openConversation(page, 'Bob'), openConversation(bobPage, 'Alice')]);

  await tapButton(page, 'Start voice call');
  await expect(getButton(page, 'Mute').last()).toBeVisible();
  await captureMovingScreen(page, 'call-outgoing');
  await tapButton(page, 'Cancel call');

  await tapButton(bobPage, 'Start video call');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureMovingScreen(page, 'call-incoming');

  await tapButton(page, 'Accept');
  await waitForVideos(page, 2);
  await captureMovingScreen(page, 'call-video');

  await tapButton(page, 'Turn camera off');
  await tapButton(bobPage, 'Turn camera off');
  await tapButton(page, 'Share screen');
  await expect(getButton(page, 'Stop sharing')).toBeVisible();
  await captureMovingScreen(page, 'call-sharing');

  await tapButton(page, 'Minimise call');
  await captureScreen(page, 'call-minimised-chat');

  await tapButton(page, 'Leave call');
  await captureScreen(page, 'call-entries');
});

test('group call', async ({ signInAs, openApp }) => {
  const [{ alice, bob }, carol] = await Promise.all([createDm(), createUser('Carol')]);
  await createFriendship(bob, carol);
  await bob.api.createGroup({ body: { userIds: [alice.id, carol.id] } });
  const pages = await Promise.all([signInAs(alice), openApp(bob), openApp(carol)]);
  const [page, bobPage, carolPage] = pages;
  await Promise.all(pages.map((item) => openConversation(item, /created the group/)));
  await tapButton(bobPage, 'Start voice call');
  await tapButton(carolPage, 'Accept');

  await tapButton(page, 'Decline');
  await captureScreen(page, 'call-join-bar');

  await denyCapture(page, 'getUserMedia');
  await tapButton(page, 'Join call');
  await expect(getTile(page, 'You, muted')).toBeVisible();
  await captureMovingScreen(page, 'call-microphone-denied');

  await tapButton(bobPage, 'Share screen');
  await waitForVideos(page, 1);
  await captureMovingScreen(page, 'call-screen-tile');

  await tapButton(page, "Bob's screen");
  await waitForVideos(page, 1);
  await captureMovingScreen(page, 'call-full-screen');
  await tapButton(bobPage, 'Stop sharing');
  await expect(getTile(page, 'Bob')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…').filter({ visible: true })).toBeVisible();
  await captureMovingScreen(page, 'call-reconnecting');

  await expect(getButton(page, 'Try again')).toBeVisible({ timeout: 45_000 });
  await captureScreen(page, 'call-failed');
});

/** Adds members who are listed in the voice channel until they miss their heartbeats. */
async function addSilentParticipants(community: TestCommunity, names: string[]): Promise<void> {
  for (const user of await Promise.all(names.map(createUser))) {
    await addMember(community, user);
    const socket = io(SERVER_URL, { auth: { token: user.accessToken }, transports: ['websocket'] });
    await socket.emitWithAck('call.start', { scopeId: community.voiceId, kind: 'voice' });
    socket.disconnect();
  }
}

test('voice channel', async ({ signInAs, openApp }) => {
  const community = await createCommunity();
  const { alice, bob, communityId } = community;
  await alice.api.createChannel({
    path: { communityId },
    body: { name: 'Quiet room', kind: 'voice', category: 'Voice channels' },
  });
  const [page, bobPage] = await Promise.all([signInAs(alice), openApp(bob)]);
  await joinVoiceChannel(page);
  await captureMovingScreen(page, 'voice-alone');

  await joinVoiceChannel(bobPage);
  await tapButton(page, 'People in this call');
  await tapDialogButton(page, /^Mute Bob/);
  await expect(page.getByText('Muted by a moderator')).toBeVisible();
  await captureMovingScreen(page, 'voice-participants');
  await tapDialogButton(page, /^Disconnect Bob/);
  await expect(page.getByText('can join it again')).toBeVisible();
  await captureMovingScreen(page, 'voice-disconnect-dialog');
  await tapDialogButton(page, 'Cancel');
  await closeSheet(page);

  await tapButton(page, 'Mute');
  await tapButton(page, 'Minimise call');
  await expect(getButton(page, 'Return to call')).toBeVisible();
  await captureMovingScreen(page, 'voice-channel-list');

  await tapTab(page, 'You');
  await tapButton(page, 'Switch');
  await tapButton(page, 'Add a server');
  await captureDialog(page, 'server-switch-leave-call-dialog');
  await closeSheet(page);
  await tapTab(page, 'Home');

  await getChannelRow(page, 'general').tap();
  await tapButton(page, 'Join voice channel');
  await captureScreen(page, 'voice-channel-picker');

  await tapDialogButton(page, /^Lounge/);
  await addSilentParticipants(community, NAMES);
  await captureMovingScreen(page, 'voice-7-people');
  await addSilentParticipants(community, [...NAMES, ...NAMES, ...NAMES, ...NAMES.slice(0, 3)]);
  await captureMovingScreen(page, 'voice-25-people');
});
