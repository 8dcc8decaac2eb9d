import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { maxBy, uniq } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { escape } from 'es-toolkit/string';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type {
  ForegroundService,
  ForegroundServiceHolder,
  ForegroundServiceType,
} from '../ForegroundService';
import { ANDROID_ICON } from './notifeeNotification';

// notifee runs one service, and updates it only through a notification with the same id.
const NOTIFICATION_ID = 'foreground-service';

const SERVICE_TYPES: Record<ForegroundServiceType, AndroidForegroundServiceType> = {
  mediaPlayback: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
  microphone: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
  camera: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
  remoteMessaging: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
};

export function createNativeForegroundService(): ForegroundService {
  const holders = new Map<string, ForegroundServiceHolder>();
  let lastUpdate = Promise.resolve();
  let finishTask = noop;

  // React Native keeps timers running for as long as this headless task is pending.
  notifee.registerForegroundService(() => new Promise((resolve) => (finishTask = resolve)));

  async function applyHolders(): Promise<void> {
    const currentHolders = [...holders.values()];
    const topHolder = maxBy(currentHolders, (holder) => holder.priority);
    if (topHolder) {
      await displayServiceNotification(
        topHolder,
        uniq(currentHolders.flatMap(({ types }) => types)),
      );
    } else {
      await notifee.stopForegroundService();
      finishTask();
    }
  }

  function enqueueUpdate(): Promise<void> {
    if (Platform.OS === 'android') lastUpdate = lastUpdate.then(applyHolders, applyHolders);
    return lastUpdate;
  }

  return {
    setHolder(name, holder) {
      holders.set(name, holder);
      return enqueueUpdate();
    },
    removeHolder(name) {
      return holders.delete(name) ? enqueueUpdate() : Promise.resolve();
    },
  };
}

async function displayServiceNotification(
  { title, body }: ForegroundServiceHolder,
  types: ForegroundServiceType[],
): Promise<void> {
  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: t('common.backgroundActivity'),
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    // notifee renders both as HTML on Android.
    title: escape(title),
    body: escape(body),
    android: {
      ...ANDROID_ICON,
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: types.map((type) => SERVICE_TYPES[type]),
      ongoing: true,
      pressAction: { id: 'default' },
    },
  });
}
