import { getButton, goOffline, goOnline, tapButton, tapDialogButton } from './support/actions';
import { openConversation } from './support/chat';
import {
  COMMUNITY_NAME,
  createCommunity,
  getChannelRow,
  getRailItem,
  openChannel,
  openCommunitySettings,
} from './support/communities';
import { expect, test } from './support/fixtures';
import { getSystemNotifications, moveToBackground, openMuteSheet } from './support/notifications';
import { createDm, sendMessages, type TestUser } from './support/users';

async function listSettings({ api }: TestUser) {
  return (await api.listNotificationSettings()).data.items;
}

test.describe('mutes', { tag: '@push' }, () => {
  test('a mute made offline shows at once and reaches the server later', async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    await sendMessages(alice, dmId, ['Hello']);
    const page = await openApp(bob);
    await openConversation(page, 'Alice');
    await goOffline(page);

    await openMuteSheet(page);
    await tapDialogButton(page, 'Until I unmute');
    await expect(getButton(page, 'Muted')).toBeVisible();
    await goOnline(page);

    await expect.poll(() => listSettings(bob)).toMatchObject([{ targetId: dmId, isMuted: true }]);
  });

  test('a muted community makes no unread dot', async ({ openApp }) => {
    const { alice, bob, generalId } = await createCommunity();
    await sendMessages(alice, generalId, ['Hello']);
    const page = await openApp(bob);
    await expect(getRailItem(page)).toHaveAccessibleName(/unread/i);

    await openCommunitySettings(page);
    await tapButton(page, /^Notifications/);
    await tapDialogButton(page, 'For 1 hour');
    await tapButton(page, 'Back');

    await expect(getRailItem(page)).toHaveAccessibleName(COMMUNITY_NAME);
  });

  test('a channel is unread again when its mute ends', async ({ openApp }) => {
    const { alice, bob, generalId } = await createCommunity();
    await sendMessages(alice, generalId, ['Hello']);
    const page = await openApp(bob);
    await getRailItem(page).tap();
    const mutedUntil = new Date(Date.now() + 120_000).toISOString();
    await bob.api.updateNotificationSetting({
      path: { targetId: generalId },
      body: { level: null, isMuted: true, mutedUntil },
    });
    await expect(getChannelRow(page, 'general')).toHaveAccessibleName(/channel, Muted$/);

    await page.clock.setFixedTime(mutedUntil);

    await expect(getChannelRow(page, 'general')).toHaveAccessibleName(/unread/i);
  });

  test('"All messages" notifies of a plain channel message', async ({ openApp }) => {
    const { alice, bob, generalId } = await createCommunity();
    const page = await openApp(bob);
    await openChannel(page);
    await openMuteSheet(page);
    await page.getByRole('radio', { name: 'All messages' }).tap();
    await expect.poll(() => listSettings(bob)).toHaveLength(1);
    await moveToBackground(page);

    await sendMessages(alice, generalId, ['Chapter two tonight']);

    await expect(getSystemNotifications(page)).toContainText('Chapter two tonight');
  });
});
