import { getButton, pinchOut, tapButton } from '../support/actions';
import {
  connectCall,
  countAudibleStreams,
  countDecodedVideos,
  denyCapture,
  expect,
  expectAudio,
  expectNoPackets,
  expectVideo,
  getTile,
  readVideoWidth,
  test,
} from '../support/calls';
import { getMessageRow, openConversation, sendFromComposer } from '../support/chat';
import { createDm, createFriendship, createUser } from '../support/users';

test('three people in a group call exchange audio, video and a screen', async ({ openApp }) => {
  test.slow();
  const [{ alice, bob }, carol] = await Promise.all([createDm(), createUser('Carol')]);
  await createFriendship(alice, carol);
  await alice.api.createGroup({ body: { userIds: [bob.id, carol.id] } });
  const pages = await Promise.all([openApp(alice), openApp(bob), openApp(carol)]);
  const [alicePage, bobPage, carolPage] = pages;
  await Promise.all(pages.map((page) => openConversation(page, /created the group/)));

  await tapButton(alicePage, 'Start video call');
  await tapButton(bobPage, 'Accept');
  await tapButton(carolPage, 'Decline');
  await tapButton(carolPage, 'Join call');
  await tapButton(carolPage, 'Share screen');

  for (const page of pages) {
    await expect.poll(() => countAudibleStreams(page)).toBe(2);
    await expect.poll(() => countDecodedVideos(page)).toBe(2);
  }
  await expect(getButton(bobPage, "Carol's screen")).toBeVisible();
});

test('a tile shows who is speaking', async ({ dm }) => {
  await connectCall(dm);

  await expect(getTile(dm.bobPage, 'Alice, speaking')).toBeVisible();
});

test('muting disables the microphone and marks the tile', async ({ dm }) => {
  await connectCall(dm);

  await tapButton(dm.alicePage, 'Mute');

  await expect(getTile(dm.bobPage, 'Alice, muted')).toBeVisible();
  expect(await dm.alicePage.evaluate(() => recordedTracks[0]?.enabled)).toBe(false);
});

test('video resumes after the camera is switched off and on', async ({ dm }) => {
  await connectCall(dm, 'video');
  await expectVideo(dm.bobPage);
  await tapButton(dm.alicePage, 'Turn camera off');
  await expect(getTile(dm.bobPage, /^Alice.*camera on/)).toBeHidden();

  await tapButton(dm.alicePage, 'Turn camera on');

  await expectVideo(dm.bobPage);
});

test('a shared screen opens full screen until sharing stops', async ({ dm }) => {
  await connectCall(dm);
  await tapButton(dm.alicePage, 'Share screen');
  await tapButton(dm.bobPage, "Alice's screen");
  await expect(getButton(dm.bobPage, 'Close full screen')).toBeVisible();

  await tapButton(dm.alicePage, 'Stop sharing');

  await expect(getTile(dm.bobPage, 'Alice')).toBeVisible();
});

test('a pinch zooms a shared screen in full screen', async ({ dm }) => {
  await connectCall(dm);
  await tapButton(dm.alicePage, 'Share screen');
  await tapButton(dm.bobPage, "Alice's screen");
  await expect(getButton(dm.bobPage, 'Close full screen')).toBeVisible();
  const video = dm.bobPage.locator('video');
  const readDisplayedWidth = () =>
    video.evaluate((element) => element.getBoundingClientRect().width);
  const initialWidth = await readDisplayedWidth();

  await pinchOut(video);

  await expect.poll(readDisplayedWidth).toBeGreaterThan(initialWidth * 1.5);
});

test('a smaller tile receives a lower simulcast layer', async ({ dm }) => {
  await connectCall(dm);
  await tapButton(dm.alicePage, 'Turn camera on');
  await expect.poll(() => readVideoWidth(dm.bobPage), { timeout: 60_000 }).toBeGreaterThan(640);

  await tapButton(dm.bobPage, 'Share screen');

  await expect.poll(() => readVideoWidth(dm.bobPage)).toBeLessThanOrEqual(640);
});

test('a minimised call continues while chatting', async ({ dm }) => {
  await connectCall(dm);

  await tapButton(dm.bobPage, 'Minimise call');
  await sendFromComposer(dm.bobPage, 'Here is the link');

  await expect(getMessageRow(dm.bobPage, 'Here is the link')).toBeVisible();
  await expect(getButton(dm.bobPage, 'Return to call')).toContainText('Voice connected');
  await expectAudio(dm.bobPage);
});

test('the relay pauses video while it is off screen', async ({ dm }) => {
  await connectCall(dm);
  await tapButton(dm.alicePage, 'Turn camera on');
  await expectVideo(dm.bobPage);

  await tapButton(dm.bobPage, 'Minimise call');

  await expectNoPackets(dm.alicePage, dm.bobPage, 'video');
  await tapButton(dm.bobPage, 'Return to call');
  await expectVideo(dm.bobPage);
});

test('leaving releases the microphone and camera on both devices', async ({ dm }) => {
  await connectCall(dm, 'video');

  await tapButton(dm.alicePage, 'Leave call');

  for (const page of [dm.alicePage, dm.bobPage]) {
    await expect
      .poll(() => page.evaluate(() => recordedTracks.map(({ readyState }) => readyState)))
      .toEqual(['ended', 'ended']);
  }
});

test('a user who denies the microphone joins muted, with a link to Settings', async ({ dm }) => {
  await denyCapture(dm.bobPage, 'getUserMedia');

  await tapButton(dm.alicePage, 'Start voice call');
  await tapButton(dm.bobPage, 'Accept');

  await expect(getButton(dm.bobPage, 'Open Settings')).toBeVisible();
  await expect(getTile(dm.alicePage, 'Bob, muted')).toBeVisible();
  await expectAudio(dm.bobPage);
});

test('refusing screen capture shows a toast', async ({ dm }) => {
  await denyCapture(dm.alicePage, 'getDisplayMedia');
  await connectCall(dm);

  await tapButton(dm.alicePage, 'Share screen');

  await expect(dm.alicePage.getByText("Screen sharing didn't start")).toBeVisible();
});
