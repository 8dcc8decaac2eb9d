import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { createTestAccount } from '@test/createTestAccount';
import { buildCallNotification, buildDmNotification } from '@test/notificationFactories';
import { Platform } from 'react-native';

import type { NotificationDetails } from '@/api/generated';
import { formatNotification } from '@/features/notifications/delivery/formatNotification';

import { buildNotifeeNotification } from './notifeeNotification';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/dist/types/NotificationAndroid'),
);

async function buildFromDetails(details: NotificationDetails) {
  const options = { hidesText: false, showsServerName: false };
  const notification = formatNotification(await createTestAccount(), details, options);
  return buildNotifeeNotification(notification, { isSilent: false });
}

test.each([
  ['a message', buildDmNotification()],
  ['a message that is only formatting', buildDmNotification({ body: '```\n```' })],
  ['a call', buildCallNotification()],
])("notifee's validator accepts %s", async (_name, details) => {
  const notification = await buildFromDetails(details);

  expect(validateNotification(notification)).toMatchObject({ title: 'Bob' });
});

test('message text is escaped only where notifee renders HTML', async () => {
  const { body } = await buildFromDetails(buildDmNotification({ body: '<b>' }));

  expect(body).toBe(Platform.OS === 'android' ? '&lt;b&gt;' : '<b>');
});
