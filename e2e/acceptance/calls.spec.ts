import { getButton, tapButton } from '../support/actions';
import { connectCall, countDecodedVideos, expect, test } from '../support/calls';
import { getMessageRow } from '../support/chat';

test(
  'a screen shared in a video call appears as a tile',
  { tag: '@acceptance-08' },
  async ({ dm }) => {
    await connectCall(dm, 'video');

    await tapButton(dm.alicePage, 'Share screen');

    await expect(getButton(dm.bobPage, "Alice's screen")).toBeVisible();
    await expect.poll(() => countDecodedVideos(dm.bobPage)).toBe(2);
  },
);

test(
  'a call that is not answered in 45 s is logged as missed',
  { tag: '@acceptance-08' },
  async ({ dm: { alicePage, bobPage } }) => {
    test.slow();

    await tapButton(alicePage, 'Start video call');

    await expect(bobPage.getByText('Incoming video call')).toBeVisible();
    await expect(getMessageRow(bobPage, 'Missed video call')).toBeVisible({ timeout: 60_000 });
    await expect(bobPage.getByText('Incoming video call')).toBeHidden();
    await expect(getMessageRow(alicePage, 'Missed video call')).toBeVisible();
  },
);

test('a call from a blocked user is refused', { tag: '@acceptance-09' }, async ({ dm }) => {
  await dm.alice.api.blockUser({ path: { userId: dm.bob.id } });

  await tapButton(dm.bobPage, 'Start voice call');

  await expect(
    dm.bobPage.getByText("This person isn't accepting messages from you."),
  ).toBeVisible();
  expect((await dm.alice.api.listCalls()).data.items).toEqual([]);
});
