import type { Page } from '@playwright/test';

import { getButton, goOffline, goOnline, tapButton } from './support/actions';
import { expectAudio, test as callTest } from './support/calls';
import { getMessageRow, openConversation } from './support/chat';
import { addMember, createCommunity, createRole } from './support/communities';
import { test as base, expect } from './support/fixtures';
import {
  getBanner,
  getSystemNotifications,
  getTray,
  moveToBackground,
  openNotificationSettings,
  resetPermission,
  tapToOpenApp,
  waitForPushRegistration,
} from './support/notifications';
import { reportLastMessage } from './support/reports';
import {
  createDm,
  createUser,
  listMessageBodies,
  sendMessage,
  sendMessages,
  type TestUser,
} from './support/users';

type Phone = { alice: TestUser; bob: TestUser; dmId: string; page: Page };

const test = base.extend<{ phone: Phone }>({
  /** Bob's phone, on Home. Alice is his friend. */
  phone: async ({ openApp }, provide) => {
    const dm = await createDm();
    await provide({ ...dm, page: await openApp(dm.bob) });
  },
});

async function receiveInBackground({ alice, dmId, page }: Phone, body: string) {
  await moveToBackground(page);
  const message = await sendMessage(alice, dmId, body);
  await expect(getSystemNotifications(page)).toBeVisible();
  return message;
}

async function getBadgeCount({ api }: TestUser) {
  return (await api.getAppBadge()).data.count;
}

test.describe('notifications', { tag: '@push' }, () => {
  test('a push of ids becomes a notification that opens its message', async ({ openApp }) => {
    const { alice, bob, generalId } = await createCommunity();
    const page = await openApp(bob);
    const pushFrames: unknown[] = [];
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        const [, json] = String(payload).split('42/push,');
        if (json) pushFrames.push(JSON.parse(json));
      }),
    );
    await page.reload();
    await waitForPushRegistration(page);
    await moveToBackground(page);
    const chatter = Array.from({ length: 30 }, (_, index) => `Chatter ${index}`);

    await sendMessages(alice, generalId, [
      ...chatter,
      `<@${bob.id}> bring the **map**`,
      ...chatter,
    ]);
    await expect(getSystemNotifications(page)).toHaveText(
      /#general.*Book Club.*Alice: @Bob bring the map/,
    );
    await tapToOpenApp(getSystemNotifications(page));

    await expect(getMessageRow(page, 'bring the map')).toBeInViewport();
    expect(pushFrames[0]).toEqual(['push', { pushId: expect.any(String), subjectId: generalId }]);
  });

  test('a notification opens its message from a cold start', async ({ phone }) => {
    const { page } = phone;
    await receiveInBackground(phone, 'Lunch?');

    await page.goto(String(await getSystemNotifications(page).getAttribute('href')));

    await expect(getMessageRow(page, 'Lunch?')).toBeInViewport();
  });

  test('a report notification opens the queue', async ({ openApp }) => {
    const community = await createCommunity();
    const moderator = await createUser('Carol');
    await addMember(community, moderator);
    await createRole(community, moderator, ['manage_messages']);
    await sendMessages(community.bob, community.generalId, ['Gear sale']);
    const page = await openApp(moderator);
    await moveToBackground(page);

    await reportLastMessage(community);
    await tapToOpenApp(getSystemNotifications(page).filter({ hasText: 'New report to review' }));

    await expect(page.getByRole('article')).toHaveText(/Spam.*Gear sale.*Reported by Alice/);
  });

  test('a message sent while the phone was offline notifies later', async ({ phone }) => {
    const { alice, dmId, page } = phone;
    await goOffline(page);
    await moveToBackground(page);
    await sendMessages(alice, dmId, ['Still there?']);

    await goOnline(page);

    await expect(getSystemNotifications(page)).toContainText('Still there?');
  });

  test('Reply sends without opening the app', async ({ phone }) => {
    const { alice, dmId, page } = phone;
    await receiveInBackground(phone, 'Lunch?');
    page.once('dialog', (dialog) => dialog.accept('Yes please'));

    await tapButton(getTray(page), 'Reply');

    await expect.poll(() => listMessageBodies(alice, dmId)).toEqual(['Lunch?', 'Yes please']);
  });

  test('Mark as read clears the unread count and the app badge', async ({ phone }) => {
    const { bob, page } = phone;
    await receiveInBackground(phone, 'Lunch?');
    await page.evaluate(() => globalThis.runBackgroundRefresh());
    await expect(page.locator('html')).toHaveAttribute('data-badge-count', '1');

    await tapButton(getTray(page), 'Mark as read');

    await expect(page.locator('html')).toHaveAttribute('data-badge-count', '0');
    expect(await getBadgeCount(bob)).toBe(0);
  });

  test('reading on another device clears the notification', async ({ phone }) => {
    const { sequenceNumber } = await receiveInBackground(phone, 'Lunch?');

    await phone.bob.api.markRead({ path: { scopeId: phone.dmId }, body: { sequenceNumber } });

    await expect(getSystemNotifications(phone.page)).toBeHidden();
  });

  test('deleting the message clears the notification', async ({ phone }) => {
    const { id: messageId } = await receiveInBackground(phone, 'Wrong chat');

    await phone.alice.api.deleteMessage({ path: { messageId } });

    await expect(getSystemNotifications(phone.page)).toBeHidden();
  });

  test('a revoked session loses its notifications', async ({ phone }) => {
    const { bob, page } = phone;
    await receiveInBackground(phone, 'Lunch?');

    await bob.api.changePassword({
      body: { currentPassword: bob.password, newPassword: 'another password' },
    });

    await expect(getSystemNotifications(page)).toBeHidden();
  });

  test('"Hide message text" leaves only the sender', async ({ phone }) => {
    await openNotificationSettings(phone.page);
    await phone.page.getByRole('switch', { name: 'Hide message text' }).tap();

    await receiveInBackground(phone, 'The code is 1234');

    await expect(getSystemNotifications(phone.page)).toHaveText(/^Alice\s*New message$/);
  });

  test('without a connection, a background refresh collects the queue', async ({ phone }) => {
    const { alice, dmId, page } = phone;
    await openNotificationSettings(page);
    await page.getByRole('switch', { name: 'Stay connected' }).tap();
    await moveToBackground(page);

    await sendMessages(alice, dmId, ['No hurry']);

    await expect(async () => {
      await page.evaluate(() => globalThis.runBackgroundRefresh());
      expect(await getSystemNotifications(page).count()).toBe(1);
    }).toPass();
  });

  test('in the foreground, a banner opens the chat', async ({ phone: { alice, dmId, page } }) => {
    await sendMessages(alice, dmId, ['Lunch?']);

    await getBanner(page, 'Lunch?').tap();

    await expect(getMessageRow(page, 'Lunch?')).toBeVisible();
  });

  test('a friend request opens the pending requests', async ({ phone: { bob, page } }) => {
    const carol = await createUser('Carol');
    await moveToBackground(page);
    await carol.api.sendFriendRequest({ body: { username: bob.username } });

    await tapToOpenApp(getSystemNotifications(page));

    await expect(getButton(page, /^Accept/)).toBeVisible();
  });

  test('a chat asks for the permission', async ({ phone }) => {
    const { alice, dmId, page } = phone;
    await sendMessages(alice, dmId, ['Hello']);
    await resetPermission(page, 'grant');
    await openConversation(page, 'Alice');

    await tapButton(page, 'Turn on notifications');

    await expect(getButton(page, 'Turn on notifications')).toBeHidden();
    await receiveInBackground(phone, 'Lunch?');
  });

  test('a refusal leads to the phone settings', async ({ phone: { page } }) => {
    await resetPermission(page, 'refuse');
    await openNotificationSettings(page);

    await tapButton(page, 'Turn on notifications');

    await expect(page.getByText('Notifications are blocked')).toBeVisible();
    await expect(getButton(page, 'Open phone settings')).toBeVisible();
  });

  callTest('Accept joins the call', async ({ dm: { alicePage, bobPage } }) => {
    await moveToBackground(bobPage);
    await tapButton(alicePage, 'Start voice call');

    await tapToOpenApp(getButton(getTray(bobPage), 'Accept'));

    await expectAudio(bobPage);
  });

  callTest('Decline ends the call without opening the app', async ({ dm }) => {
    await moveToBackground(dm.bobPage);
    await tapButton(dm.alicePage, 'Start voice call');

    await tapButton(getTray(dm.bobPage), 'Decline');

    await expect(dm.alicePage.getByRole('log').getByText(/declined/i)).toBeVisible();
  });
});
