import 'react-native-gesture-handler/jestSetup';
import '@/i18n/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// These two need their native modules at import. Playback is covered by the end-to-end tests.
jest.mock('expo-audio', () => ({ RecordingPresets: {} }));
jest.mock('expo-video', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

setUpReanimated();

// By default a cache update reaches React in a timer, which is after `act` has returned.
notifyManager.setScheduler((callback) => callback());

afterEach(() => AsyncStorage.clear());
