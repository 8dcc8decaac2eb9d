import notifee, {
  AuthorizationStatus,
  type Event,
  type EventDetail,
  EventType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { NOTIFICATION_ACTION_TYPES, type NotificationAction, type Notifier } from '../Notifier';
import {
  buildAndroidChannel,
  buildIosCategories,
  buildNotifeeNotification,
} from './notifeeNotification';

export const nativeNotifier: Notifier = {
  async hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  async display(notification) {
    await notifee.createChannel(buildAndroidChannel(notification.target.kind));
    await notifee.displayNotification(buildNotifeeNotification(notification, { isSilent: false }));
  },

  async update(notification) {
    const displayed = await notifee.getDisplayedNotifications();
    if (!displayed.some(({ id }) => id === notification.id)) return;
    await notifee.displayNotification(buildNotifeeNotification(notification, { isSilent: true }));
  },

  cancel: (notificationId) => notifee.cancelDisplayedNotification(notificationId),

  setBadgeCount: (count) => notifee.setBadgeCount(count),

  setActionHandler(handler) {
    async function handlePress(detail: EventDetail | null): Promise<void> {
      const action = detail && parseAction(detail);
      if (action) await handler(action);
    }

    async function handleEvent({ type, detail }: Event): Promise<void> {
      if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await handlePress(detail);
    }

    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
    void notifee.setNotificationCategories(buildIosCategories());
    // iOS reports the press that launched the app as an ordinary event.
    if (Platform.OS === 'android') void notifee.getInitialNotification().then(handlePress);
  },
};

/** Returns null for the foreground service's notification, which has no target. */
function parseAction({ notification, pressAction, input }: EventDetail): NotificationAction | null {
  const target = notification?.data?.target;
  if (typeof target !== 'string') return null;
  const type = NOTIFICATION_ACTION_TYPES.find((item) => item === pressAction?.id) ?? 'open';
  return { type, target: JSON.parse(target), replyText: input };
}
