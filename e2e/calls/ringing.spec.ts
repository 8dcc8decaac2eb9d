import { getButton, goOffline, tapButton } from '../support/actions';
import { connectCall, expect, expectAudio, getTile, test } from '../support/calls';
import { getMessageRow, openConversation } from '../support/chat';
import { createFriendship, createUser, sendMessages } from '../support/users';

test('declining tells the caller and logs the call', async ({ dm: { alicePage, bobPage } }) => {
  await tapButton(alicePage, 'Start voice call');

  await tapButton(bobPage, 'Decline');

  await expect(alicePage.getByText('Call declined')).toBeVisible();
  await expect(getMessageRow(alicePage, 'Declined voice call')).toBeVisible();
});

test('"Call back" on a missed call rings the caller', async ({ dm: { alicePage, bobPage } }) => {
  await tapButton(alicePage, 'Start voice call');
  await tapButton(alicePage, 'Cancel call');

  await tapButton(bobPage, /Missed voice call.*Call back/);

  await expect(alicePage.getByText('Incoming voice call')).toBeVisible();
});

test('a late second device rings until the first answers', async ({ dm, openApp }) => {
  const secondPage = await openApp(dm.bob);
  await secondPage.goto('about:blank');
  await tapButton(dm.alicePage, 'Start voice call');
  await secondPage.goto('/');
  await expect(getButton(secondPage, 'Accept')).toBeVisible();

  await tapButton(dm.bobPage, 'Accept');

  await expect(getButton(secondPage, 'Accept')).toBeHidden();
});

test('answering without video leaves the camera off', async ({ dm: { alicePage, bobPage } }) => {
  await tapButton(alicePage, 'Start video call');

  await tapButton(bobPage, 'Answer without video');

  await expectAudio(alicePage);
  expect(await bobPage.evaluate(() => recordedTracks.map(({ kind }) => kind))).toEqual(['audio']);
});

test('accepting a second call ends the first', async ({ dm, openApp }) => {
  const carol = await createUser('Carol');
  await createFriendship(carol, dm.bob);
  const { data: carolDm } = await carol.api.openDm({ body: { userId: dm.bob.id } });
  await sendMessages(carol, carolDm.id, ['Urgent']);
  const carolPage = await openApp(carol);
  await openConversation(carolPage, 'Bob');
  await connectCall(dm);

  await tapButton(carolPage, 'Start voice call');
  await tapButton(dm.bobPage, 'End call and accept');

  await expect(getMessageRow(dm.alicePage, 'Voice call ·')).toBeVisible();
  await expect(getTile(dm.bobPage, 'Carol')).toBeVisible();
  await expectAudio(carolPage);
});

test('calling while offline shows a toast', async ({ dm: { alicePage } }) => {
  await goOffline(alicePage);

  await tapButton(alicePage, 'Start voice call');

  await expect(alicePage.getByText('Calls need a connection')).toBeVisible();
});
