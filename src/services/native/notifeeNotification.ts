import {
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { escape } from 'es-toolkit/string';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { colorsByScheme } from '@/theme/colors';

import type { LocalNotification, NotificationTarget } from '../Notifier';

/** `smallIcon` and the ringtone are resources that the expo-asset plugin embeds. */
export const ANDROID_ICON = {
  smallIcon: 'ic_notification',
  color: colorsByScheme.dark.primaryFill,
};
const ANDROID_RINGTONE = 'incallmanager_ringtone';

/** Each kind has a channel, so that the user can change its sound or turn it off. */
export function buildAndroidChannel(kind: NotificationTarget['kind']): AndroidChannel {
  return {
    id: kind,
    name: t(`notifications.channels.${kind}`),
    importance: AndroidImportance.HIGH,
    sound: kind === 'call' ? ANDROID_RINGTONE : 'default',
  };
}

export function buildIosCategories(): IOSNotificationCategory[] {
  return [
    {
      id: 'messages',
      actions: [
        { id: 'reply', title: t('notifications.reply'), input: true, authenticationRequired: true },
        { id: 'markRead', title: t('notifications.markRead') },
      ],
    },
    {
      id: 'call',
      actions: [
        { id: 'accept', title: t('calls.accept'), foreground: true },
        { id: 'decline', title: t('calls.decline'), destructive: true },
      ],
    },
  ];
}

export function buildNotifeeNotification(
  notification: LocalNotification,
  { isSilent }: { isSilent: boolean },
): Notification {
  const { id, target, title, subtitle, body, thread, ringTimeoutMs } = notification;
  return {
    id,
    title: escapeForPlatform(title),
    ...(subtitle && { subtitle: escapeForPlatform(subtitle) }),
    body: escapeForPlatform(body),
    data: { target: JSON.stringify(target) },
    android: {
      ...ANDROID_ICON,
      channelId: target.kind,
      onlyAlertOnce: isSilent,
      showTimestamp: true,
      pressAction: { id: 'default' },
      ...(thread && buildAndroidThreadOptions(title, thread)),
      ...(ringTimeoutMs && buildAndroidCallOptions(ringTimeoutMs)),
    },
    ios: {
      threadId: id,
      categoryId: target.kind,
      ...(isSilent ? { interruptionLevel: 'passive' } : { sound: 'default' }),
    },
  };
}

/** notifee renders text as HTML on Android. */
function escapeForPlatform(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function buildAndroidThreadOptions(
  title: string,
  { isGroup, messages }: NonNullable<LocalNotification['thread']>,
): NotificationAndroid {
  return {
    category: AndroidCategory.MESSAGE,
    badgeCount: messages.length,
    style: {
      type: AndroidStyle.MESSAGING,
      person: { name: t('common.you') },
      ...(isGroup && { group: true, title: escape(title) }),
      messages: messages.map(({ sender, text, timestamp }) => ({
        text: escape(text),
        timestamp,
        person: {
          id: sender.id,
          name: sender.name,
          ...(sender.imageUrl && { icon: sender.imageUrl }),
        },
      })),
    },
    actions: [
      { title: t('notifications.reply'), pressAction: { id: 'reply' }, input: true },
      { title: t('notifications.markRead'), pressAction: { id: 'markRead' } },
    ],
  };
}

function buildAndroidCallOptions(ringTimeoutMs: number): NotificationAndroid {
  return {
    category: AndroidCategory.CALL,
    ongoing: true,
    loopSound: true,
    lightUpScreen: true,
    timeoutAfter: ringTimeoutMs,
    actions: [
      { title: t('calls.decline'), pressAction: { id: 'decline' } },
      { title: t('calls.accept'), pressAction: { id: 'accept', launchActivity: 'default' } },
    ],
  };
}
