import AsyncStorage from '@react-native-async-storage/async-storage';
import { SERVER } from '@test/createTestAccount';
import { ALICE_ID } from '@test/factories';
import { renderAsync, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { noop } from 'es-toolkit/function';
import * as ExpoLinking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import { sessionStore } from './account/sessionStore';
import { saveTokens } from './account/TokenManager';
import { createApp } from './createApp';
import { routeContext } from './routeContext';
import { createNativeServices } from './services/native/createNativeServices';

jest.mock('./routeContext', () => ({
  routeContext: require('expo-router/testing-library').getMockContext('src/app'),
}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: require('jest-mock-extended').mock({}, { fallbackMockImplementation: async () => ({}) }),
}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: () => ({ remove: jest.fn() }),
  createURL: (path: string) => `veranda://${path}`,
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => secrets.set(key, value),
  };
});
jest.mock('expo-splash-screen');
// Importing it logs React Native's deprecation warning for InteractionManager.
jest.mock('react-native-drawer-layout', () => ({}));
jest.mock('react-native-incall-manager', () => ({}));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('socket.io-client', () => require('@test/FakeSocket'));
jest.useFakeTimers();

axios.defaults.adapter = () => Promise.reject(new AxiosError('the device is offline'));

// Finds an import-time error in any route, and keeps transpiling outside the first test's timeout.
routeContext.keys().forEach((routePath) => routeContext(routePath));

const services = createNativeServices();
const App = createApp(services);

beforeEach(() => {
  sessionStore.setState({ sessions: [] });
  jest.mocked(SplashScreen.hide).mockClear();
});

function launchApp(initialUrl: string | null = null) {
  // expo-router asks expo-linking on iOS, and React Native on Android.
  jest.mocked(ExpoLinking.getLinkingURL).mockReturnValue(initialUrl);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  return renderAsync(<App />);
}

async function storeSession(accountId: string) {
  const tokens = { accessToken: 'access', refreshToken: 'refresh', expiresInSeconds: 86_400 };
  await saveTokens(services.secureStorage, accountId, tokens);
  sessionStore.setState({ sessions: [{ accountId, server: SERVER, userId: ALICE_ID }] });
}

test('a first launch replaces the splash screen with the server picker', async () => {
  await launchApp();

  expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a signed-in launch replaces the splash screen with Home', async () => {
  await storeSession('loaded');

  await launchApp();

  expect(await screen.findByRole('heading', { name: 'Direct messages' })).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('the splash screen stays while the account loads', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockReturnValueOnce(new Promise(noop));
  await storeSession('loading');

  await launchApp();

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('a launch from an invite link shows its server', async () => {
  await launchApp('veranda://invite?server=https%3A%2F%2Fchat.example%2Fprefix&code=ABCD1234');

  expect(await screen.findByText('https://chat.example/prefix')).toBeOnTheScreen();
});
