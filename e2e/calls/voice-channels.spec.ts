import type { Page } from '@playwright/test';

import { getButton, tapButton, tapDialogButton } from '../support/actions';
import {
  test as base,
  countAudibleStreams,
  expect,
  expectAudio,
  expectNoPackets,
  expectVideo,
  getTile,
  ignoreServerCallState,
  joinVoiceChannel,
} from '../support/calls';
import {
  addMember,
  createCommunity,
  getRailItem,
  openChannel,
  type TestCommunity,
} from '../support/communities';
import { createUser } from '../support/users';

type VoiceChannel = TestCommunity & { alicePage: Page; bobPage: Page };

const test = base.extend<{ call: VoiceChannel }>({
  /** The owner and a member, who hear each other in the voice channel. */
  call: async ({ openApp }, provide) => {
    const community = await createCommunity();
    const pages = await Promise.all([openApp(community.alice), openApp(community.bob)]);
    await Promise.all(pages.map(joinVoiceChannel));
    await Promise.all(pages.map(expectAudio));
    await provide({ ...community, alicePage: pages[0], bobPage: pages[1] });
  },
});

test('participants are listed live under the channel', async ({ openApp }) => {
  const { alice, bob } = await createCommunity();
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await getRailItem(alicePage).tap();

  await joinVoiceChannel(bobPage);
  await tapButton(bobPage, 'Mute');

  await expect(getButton(alicePage, 'Bob, muted')).toBeVisible();
});

test("a text channel's call button offers a choice of voice channels", async ({ openApp }) => {
  const { alice, communityId } = await createCommunity();
  await alice.api.createChannel({ path: { communityId }, body: { name: 'Porch', kind: 'voice' } });
  const page = await openApp(alice);
  await openChannel(page);

  await tapButton(page, 'Join voice channel');
  await tapDialogButton(page, 'Porch');

  await expect(page.getByRole('heading', { name: 'Porch' })).toBeVisible();
});

test('a member who rejoins is heard and seen again', async ({ call }) => {
  await tapButton(call.bobPage, 'Turn camera on');
  await expectVideo(call.alicePage);
  await tapButton(call.bobPage, 'Leave call');
  await expect(getTile(call.alicePage, 'Bob')).toBeHidden();

  await joinVoiceChannel(call.bobPage);
  await tapButton(call.bobPage, 'Turn camera on');

  await expect(getTile(call.alicePage, 'Bob, speaking')).toBeVisible();
  await expectVideo(call.alicePage);
});

test('a timed-out member is not heard, although they keep sending', async ({ call }) => {
  const { alice, bob, communityId, alicePage, bobPage } = call;
  await ignoreServerCallState(bobPage);

  await alice.api.timeOutMember({
    path: { communityId, userId: bob.id },
    body: { timeoutMinutes: 5 },
  });

  await expect(getTile(alicePage, 'Bob, muted')).toBeVisible();
  await expectNoPackets(bobPage, alicePage, 'audio');
});

test('a member who loses `video` is not seen, although they keep sending', async ({ call }) => {
  const { alice, communityId, voiceId, alicePage, bobPage } = call;
  await tapButton(bobPage, 'Turn camera on');
  await expectVideo(alicePage);
  await Promise.all([alicePage, bobPage].map(ignoreServerCallState));

  await alice.api.setChannelOverride({
    path: { communityId, channelId: voiceId, roleId: communityId },
    body: { allow: [], deny: ['video'] },
  });

  await expectNoPackets(bobPage, alicePage, 'video');
  await expectAudio(alicePage);
});

test('a kicked member receives nothing, although they stay connected', async ({ call }) => {
  const { alice, bob, communityId, alicePage, bobPage } = call;
  await ignoreServerCallState(bobPage);

  await alice.api.kickMember({ path: { communityId, userId: bob.id }, body: {} });

  await expectNoPackets(alicePage, bobPage, 'audio');
});

test('a blocked member receives nothing from the blocker', async ({ call }) => {
  await ignoreServerCallState(call.bobPage);

  await call.alice.api.blockUser({ path: { userId: call.bob.id } });

  await expectNoPackets(call.alicePage, call.bobPage, 'audio');
});

test('after a block, both users still hear a third member', async ({ call, openApp }) => {
  const carol = await createUser('Carol');
  await addMember(call, carol);
  await joinVoiceChannel(await openApp(carol));
  await expect.poll(() => countAudibleStreams(call.bobPage)).toBe(2);

  await call.alice.api.blockUser({ path: { userId: call.bob.id } });

  for (const page of [call.alicePage, call.bobPage]) {
    await expect.poll(() => countAudibleStreams(page)).toBe(1);
    await expect(getTile(page, 'Carol, speaking')).toBeVisible();
  }
});

test('a moderator mutes a member', async ({ call: { alicePage, bobPage } }) => {
  await tapButton(alicePage, 'People in this call');

  await tapDialogButton(alicePage, 'Mute Bob for everyone');

  await expect(bobPage.getByText('A moderator muted you.')).toBeVisible();
  await expectNoPackets(bobPage, alicePage, 'audio');
});

test('a moderator disconnects a member', async ({ call: { alicePage, bobPage } }) => {
  await tapButton(alicePage, 'People in this call');

  await tapDialogButton(alicePage, 'Disconnect Bob');
  await tapDialogButton(alicePage, 'Disconnect');

  await expect(bobPage.getByText('A moderator disconnected you')).toBeVisible();
  await expect(getButton(bobPage, 'Leave call')).toBeHidden();
});
