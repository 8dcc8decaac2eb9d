import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';

import type { ForegroundServiceHolder } from '../ForegroundService';
import { createNativeForegroundService } from './createNativeForegroundService';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

const CALL: ForegroundServiceHolder = {
  types: ['microphone'],
  priority: 2,
  title: 'Call',
  body: '',
};
const PLAYER: ForegroundServiceHolder = {
  types: ['mediaPlayback'],
  priority: 1,
  title: 'Player',
  body: '',
};

async function createServiceWithTwoHolders() {
  const service = createNativeForegroundService();
  await service.setHolder('call', CALL);
  await service.setHolder('player', PLAYER);
  return service;
}

function getLastNotification() {
  return jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
}

afterEach(() => jest.clearAllMocks());

test('the service has the types of all holders and the text of the highest', async () => {
  await createServiceWithTwoHolders();

  expect(getLastNotification()?.title).toBe('Call');
  expect(getLastNotification()?.android?.foregroundServiceTypes).toEqual([
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
  ]);
});

test('the service continues while one holder remains', async () => {
  const service = await createServiceWithTwoHolders();

  await service.removeHolder('call');

  expect(getLastNotification()?.title).toBe('Player');
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('the service stops with its last holder', async () => {
  const service = await createServiceWithTwoHolders();

  await service.removeHolder('call');
  await service.removeHolder('player');

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});
